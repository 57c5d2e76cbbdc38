import { useState } from 'react';

import { fitCameraToPoints, getDefaultCamera, isPointInView, type MapViewport } from '@/lib/cameraFitting';
import { areCamerasClose, type MapCamera } from '@/lib/mapCamera';

import type { Finder } from './useFinder';
import { useOnValueChange } from '../useOnValueChange';

type FinderCamera = {
  /** Where the map is, or where it will be once a move to `cameraTarget` has ended. */
  camera: MapCamera;
  cameraTarget: MapCamera;
  moveCamera: (camera: MapCamera) => void;
  onCameraChange: (camera: MapCamera) => void;
};

export function useFinderCamera(finder: Finder, viewport: MapViewport, hasSelection: boolean): FinderCamera {
  const { origin, locations, filters, hasDirectory } = finder;
  const [defaultCamera, setDefaultCamera] = useState(() => getDefaultCamera(origin, locations, viewport));
  const [cameraTarget, setCameraTarget] = useState(defaultCamera);
  const [camera, setCamera] = useState(defaultCamera);
  const hasUserInteracted = hasSelection || !areCamerasClose(camera, defaultCamera);

  function moveCamera(nextCamera: MapCamera): void {
    setCameraTarget(nextCamera);
    setCamera(nextCamera);
  }

  function centerOnOrigin(): void {
    const nextCamera = getDefaultCamera(origin, locations, viewport);
    setDefaultCamera(nextCamera);
    moveCamera(nextCamera);
  }

  function revealBorderLocations(): void {
    if (!filters.isBorderOnly || locations.length === 0) return;
    const isAnyInView = locations.some((location) => isPointInView(location, camera, viewport));
    if (!isAnyInView) moveCamera(fitCameraToPoints(locations, viewport));
  }

  useOnValueChange(origin, () => {
    if (origin?.trigger === 'user' || (origin?.trigger === 'launch' && !hasUserInteracted)) centerOnOrigin();
  });
  // The zoom around an origin depends on the locations near it.
  useOnValueChange(hasDirectory, () => {
    if (origin && !hasUserInteracted) centerOnOrigin();
  });
  useOnValueChange(filters, revealBorderLocations);

  return { camera, cameraTarget, moveCamera, onCameraChange: setCamera };
}
