import { Platform } from 'react-native';
import type { Camera, Region } from 'react-native-maps';

import {
  getLongitudeSpan,
  getOffsetFromCenter,
  getZoomForLongitudeSpan,
  panCamera,
  type MapCamera,
} from '@/lib/mapCamera';

export function convertToGoogleCamera({ lat, lon, zoom }: MapCamera): Camera {
  return { center: { latitude: lat, longitude: lon }, zoom, heading: 0, pitch: 0 };
}

/** Apple Maps has no zoom parameter. It fits a region, and a flat one makes the width decide the zoom. */
export function convertCameraToRegion({ lat, lon, zoom }: MapCamera, width: number): Region {
  const longitudeDelta = getLongitudeSpan(zoom, width);
  return { latitude: lat, longitude: lon, longitudeDelta, latitudeDelta: longitudeDelta / 100 };
}

export function convertRegionToCamera(region: Region, width: number): MapCamera {
  const { latitude, latitudeDelta, longitude: lon, longitudeDelta } = region;
  // Android reports east minus west, which is negative when the view contains the antimeridian.
  const zoom = getZoomForLongitudeSpan(longitudeDelta > 0 ? longitudeDelta : longitudeDelta + 360, width);
  if (Platform.OS === 'ios') return { lat: latitude, lon, zoom };

  // Android's latitude is the mean of the two edges, which in Mercator is not the centre of the view.
  const northEdge = { lat: latitude + latitudeDelta / 2, lon, zoom };
  const height = getOffsetFromCenter(northEdge, { lat: latitude - latitudeDelta / 2, lon }).y;
  return panCamera(northEdge, { x: 0, y: height / 2 });
}
