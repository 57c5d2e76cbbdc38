import { useState } from 'react';

import { fitCameraToPoints, getDefaultCamera, isPointInView, type MapViewport } from '@/lib/cameraFitting';
import type { MapCamera } from '@/lib/mapCamera';

import type { Finder } from './useFinder';
import { useOnValueChange } from './useOnValueChange';

type FinderCamera = {
  /** Where the map is, or where it will be once a move to `cameraTarget` has ended. */
  camera: MapCamera;
  cameraTarget: MapCamera;
  moveCamera: (camera: MapCamera) => void;
  onCameraChange: (camera: MapCamera) => void;
};

export function useFinderCamera(finder: Finder, viewport: MapViewport): FinderCamera {
  const { origin, locations, filters, hasDirectory } = finder;
  const [cameraTarget, setCameraTarget] = useState(() => getDefaultCamera(origin, locations, viewport));
  const [camera, setCamera] = useState(cameraTarget);

  function moveCamera(nextCamera: MapCamera): void {
    setCameraTarget(nextCamera);
    setCamera(nextCamera);
  }

  function centerOnOrigin(): void {
    if (origin) moveCamera(getDefaultCamera(origin, locations, viewport));
  }

  function revealBorderLocations(): void {
    if (!filters.isBorderOnly || locations.length === 0) return;
    const isAnyInView = locations.some((location) => isPointInView(location, camera, viewport));
    if (!isAnyInView) moveCamera(fitCameraToPoints(locations, viewport));
  }

  useOnValueChange(origin, centerOnOrigin);
  // The zoom around an origin depends on the locations near it.
  useOnValueChange(hasDirectory, centerOnOrigin);
  useOnValueChange(filters, revealBorderLocations);

  return { camera, cameraTarget, moveCamera, onCameraChange: setCamera };
}
