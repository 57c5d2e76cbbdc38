import { useIsFocused } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';

import type { MapCamera } from '@/lib/mapCamera';
import { PlatformMapView } from '@/services/device/PlatformMapView';
import type { MapRendererProps } from '@/services/mapRenderer';

/** Spans the window's width. On Android it crashes at mount in a build without a Google Maps key. */
export function DeviceMap({ onCameraChange, ...props }: MapRendererProps): ReactElement | null {
  const { cameraTarget } = props;
  const isFocused = useIsFocused();
  const [lastChange, setLastChange] = useState({ cameraTarget, camera: cameraTarget });
  const currentCamera = lastChange.cameraTarget === cameraTarget ? lastChange.camera : cameraTarget;

  function handleCameraChange(camera: MapCamera): void {
    setLastChange({ cameraTarget, camera });
    onCameraChange(camera);
  }

  // Android's map never draws another marker if its screen is detached before the map is ready.
  if (Platform.OS === 'android' && !isFocused) return null;
  return <PlatformMapView {...props} currentCamera={currentCamera} onCameraChange={handleCameraChange} />;
}
