import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { buildClusterMarker, buildLocationMarker, buildOriginMarker } from '@/components/map/markers';
import { MAP_ATTRIBUTION_HEIGHT } from '@/constants/mapTheme';
import { sizes } from '@/constants/theme';
import { fitCameraToPoints, isPointInView, revealPoint } from '@/lib/cameraFitting';
import { getClusterContents, getClusterIndex, getIndexZoom, getVisibleFeatures, type Cluster } from '@/lib/clustering';
import type { MapRendererProps } from '@/services/mapRenderer';

import type { Finder } from './useFinder';
import { useFinderCamera } from './useFinderCamera';
import { useMapSelection, type MapSelection } from './useMapSelection';
import { useMeasuredSize } from '../useMeasuredSize';
import { useOnValueChange } from '../useOnValueChange';

/** The Near me button and the attribution below it. */
const BOTTOM_CONTROLS_HEIGHT = MAP_ATTRIBUTION_HEIGHT + sizes.touchTarget;

type LocationMap = {
  rendererProps: MapRendererProps;
  selection: MapSelection;
  onMapLayout: (event: LayoutChangeEvent) => void;
  onCardLayout: (event: LayoutChangeEvent) => void;
};

/** `topInset` is the height that the search controls cover. */
export function useLocationMap(finder: Finder, topInset: number): LocationMap {
  const [size, onMapLayout] = useMeasuredSize(useWindowDimensions());
  const [{ height: cardHeight }, onCardLayout] = useMeasuredSize();
  const viewport = { width: size.width, height: size.height, topInset, bottomInset: BOTTOM_CONTROLS_HEIGHT };
  const selection = useMapSelection(finder);
  const { camera, cameraTarget, moveCamera, onCameraChange } = useFinderCamera(finder, viewport, selection.count > 0);
  const isMotionReduced = useReducedMotion();
  const clusterIndex = getClusterIndex(finder.locations);

  function expandCluster(cluster: Cluster): void {
    const { locations, expansionZoom } = getClusterContents(clusterIndex, cluster);
    if (expansionZoom === null) return selection.selectLocations(locations);
    const fittedCamera = fitCameraToPoints(locations, viewport);
    const splitsCluster = getIndexZoom(fittedCamera.zoom) >= expansionZoom;
    moveCamera(splitsCluster ? fittedCamera : { lat: cluster.lat, lon: cluster.lon, zoom: expansionZoom });
  }

  function revealSelection(): void {
    const viewportAboveCard = { ...viewport, bottomInset: viewport.bottomInset + cardHeight };
    if (!selection.location || isPointInView(selection.location, camera, viewportAboveCard)) return;
    moveCamera(revealPoint(selection.location, camera, viewportAboveCard));
  }

  useOnValueChange(selection.location?.id, revealSelection);
  useOnValueChange(cardHeight, revealSelection);

  const { clusters, locations } = getVisibleFeatures(clusterIndex, camera, size);
  const clusterKind = finder.filters.isBorderOnly ? 'border' : 'standard';
  const markers = [
    ...clusters.map((cluster) => buildClusterMarker(cluster, clusterKind, () => expandCluster(cluster))),
    ...locations
      .filter((location) => location !== selection.location)
      .map((location) => buildLocationMarker(location, false, () => selection.selectLocations([location]))),
  ];
  if (finder.origin) markers.push(buildOriginMarker(finder.origin));
  if (selection.location) markers.push(buildLocationMarker(selection.location, true, revealSelection));

  const rendererProps = {
    cameraTarget,
    isCameraAnimated: !isMotionReduced,
    markers,
    bottomInset: MAP_ATTRIBUTION_HEIGHT + (selection.location ? cardHeight : 0),
    onCameraChange,
    onPress: selection.clearSelection,
  };
  return { rendererProps, selection, onMapLayout, onCardLayout };
}
