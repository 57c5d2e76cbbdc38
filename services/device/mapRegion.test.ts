import { Platform } from 'react-native';

import { getViewBounds } from '@/lib/mapCamera';
import { convertCameraToRegion, convertRegionToCamera } from '@/services/device/mapRegion';

it('gives a region the longitude span of the zoom', () => {
  expect(convertCameraToRegion({ lat: 45, lon: -95, zoom: 3 }, 512).longitudeDelta).toBeCloseTo(90);
});

it('recovers the centre of a continent view from the region that the platform reports', () => {
  const camera = { lat: 45, lon: -95, zoom: 3 };
  const [west, south, east, north] = getViewBounds(camera, { width: 390, height: 760 });
  const latitude = Platform.OS === 'android' ? (south + north) / 2 : camera.lat;
  const region = { latitude, longitude: -95, latitudeDelta: north - south, longitudeDelta: east - west };

  expect(convertRegionToCamera(region, 390).lat).toBeCloseTo(45);
});

it('reads a negative longitude span as one across the antimeridian', () => {
  const region = { latitude: 55, longitude: -170, latitudeDelta: 40, longitudeDelta: -270 };

  expect(convertRegionToCamera(region, 512).zoom).toBeCloseTo(3);
});
