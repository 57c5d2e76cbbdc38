import { Marker, type MapLibreMap } from 'maplibre-gl';
import { useEffect, useState, type ReactElement } from 'react';
import { createPortal } from 'react-dom';
import { Pressable, View } from 'react-native';

import type { MapMarker } from '@/services/mapRenderer';

type PreviewMarkerProps = { map: MapLibreMap; marker: MapMarker };

export function PreviewMarker({ map, marker }: PreviewMarkerProps): ReactElement {
  const { lat, lon, zIndex, view, accessibilityLabel, onPress } = marker;
  const [element] = useState(() => document.createElement('div'));

  useEffect(() => {
    const mapMarker = new Marker({ element }).setLngLat([lon, lat]).addTo(map);
    // MapLibre makes every element a button named "Map marker". The content has the real role and name.
    element.removeAttribute('role');
    element.removeAttribute('aria-label');
    element.style.setProperty('z-index', String(zIndex));
    return () => {
      mapMarker.remove();
    };
  }, [map, element, lat, lon, zIndex]);

  const content = onPress ? (
    <Pressable role="button" aria-label={accessibilityLabel} onPress={onPress}>
      {view}
    </Pressable>
  ) : (
    <View role="img" aria-label={accessibilityLabel}>
      {view}
    </View>
  );
  return createPortal(content, element);
}
