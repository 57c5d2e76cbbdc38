import type { Location } from '@/apis/generated';
import { AppText, Icon } from '@/components/core';
import { LOCATION_ICONS } from '@/components/locations/LocationIcon';
import type { Cluster } from '@/lib/clustering';
import type { MapMarker } from '@/services/mapRenderer';
import type { SearchOrigin } from '@/store/search';

import { MARKER_COLORS, MarkerCircle } from './MarkerCircle';

const Z_INDEXES = { origin: 1, location: 2, cluster: 3, selectedLocation: 4 };

export function buildOriginMarker({ lat, lon, label }: SearchOrigin): MapMarker {
  return {
    key: `origin:${lat},${lon}`,
    lat,
    lon,
    zIndex: Z_INDEXES.origin,
    accessibilityLabel: label,
    view: <MarkerCircle kind="standard" diameter={18} haloWidth={13} outlineWidth={3} />,
  };
}

export function buildLocationMarker(location: Location, isSelected: boolean, onPress: () => void): MapMarker {
  const { id, kind, lat, lon } = location;
  return {
    key: `${isSelected ? 'selected' : 'location'}:${id}:${kind}:${lat},${lon}`,
    lat,
    lon,
    zIndex: isSelected ? Z_INDEXES.selectedLocation : Z_INDEXES.location,
    accessibilityLabel: `${location.name}, ${kind === 'border' ? 'border' : 'pickup'} location${isSelected ? ', selected' : ''}`,
    onPress,
    view: (
      <MarkerCircle kind={kind} diameter={isSelected ? 48 : 34} haloWidth={isSelected ? 9 : 0} outlineWidth={2}>
        <Icon name={LOCATION_ICONS[kind]} size={isSelected ? 24 : 18} color={MARKER_COLORS[kind].content} />
      </MarkerCircle>
    ),
  };
}

export function buildClusterMarker(cluster: Cluster, kind: Location['kind'], onPress: () => void): MapMarker {
  const { locationCount, lat, lon } = cluster;
  const digitCount = String(locationCount).length;
  return {
    key: `cluster:${locationCount}:${kind}:${lat},${lon}`,
    lat,
    lon,
    zIndex: Z_INDEXES.cluster,
    accessibilityLabel: `Group of ${locationCount} locations`,
    onPress,
    view: (
      <MarkerCircle kind={kind} diameter={28 + 6 * digitCount} haloWidth={5} outlineWidth={0}>
        <AppText variant="secondaryStrong" color={MARKER_COLORS[kind].content} allowFontScaling={false}>
          {locationCount}
        </AppText>
      </MarkerCircle>
    ),
  };
}
