import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import type { MapRendererProps } from '@/services/mapRenderer';

/** The map for Jest tests: markers are buttons, and a test reads and moves the camera through the props. */
export function FakeMap({ markers, onPress }: MapRendererProps): ReactElement {
  return (
    <Pressable testID="map" accessible={false} onPress={onPress}>
      {markers.map((marker) => (
        <Pressable
          key={marker.key}
          role={marker.onPress ? 'button' : 'img'}
          aria-label={marker.accessibilityLabel}
          onPress={marker.onPress}
        >
          {marker.view}
        </Pressable>
      ))}
    </Pressable>
  );
}
