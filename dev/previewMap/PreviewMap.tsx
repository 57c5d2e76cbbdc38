import { MapLibreMap, type CameraOptions, type MapLibreEvent, type MapMouseEvent } from 'maplibre-gl';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { mapColors } from '@/constants/mapTheme';
import { colors, fonts, spacing } from '@/constants/theme';
import { MAX_ZOOM, MIN_ZOOM, type MapCamera } from '@/lib/mapCamera';
import { appSettings } from '@/services/device/appSettings';
import { MapboxAttribution } from '@/services/device/MapboxAttribution';
import { useMapboxTileUrl } from '@/services/device/useMapboxTileUrl';
import type { MapRendererProps } from '@/services/mapRenderer';

import { createGridImage, GRID_IMAGE_ID } from './gridImage';
import { createOfflineStyle, createTileStyle } from './mapStyles';
import { PreviewMarker } from './PreviewMarker';

/** MapLibre's zoom is for 512-point tiles, so it is one less than the app's. */
const ZOOM_OFFSET = 1;

/** The layout that MapLibre needs. Its stylesheet is not imported because `expo start --no-dev` drops CSS imports. */
const MAP_CSS = `
  .maplibregl-map { position: absolute; inset: 0; overflow: clip; isolation: isolate; }
  .maplibregl-canvas-container { cursor: grab; user-select: none; }
  .maplibregl-canvas, .maplibregl-marker { position: absolute; top: 0; left: 0; touch-action: none; }
`;

function toCameraOptions({ lat, lon, zoom }: MapCamera): CameraOptions {
  return { center: [lon, lat], zoom: zoom - ZOOM_OFFSET };
}

/** The browser's map: Mapbox tiles when a token is set and they load, otherwise a bundled base map. */
export function PreviewMap(props: MapRendererProps): ReactElement {
  const { cameraTarget, isCameraAnimated, markers, bottomInset, onCameraChange, onPress } = props;
  const tileUrl = useMapboxTileUrl(appSettings.mapboxToken);
  const containerRef = useRef<HTMLDivElement>(null);
  const [initialCamera] = useState(cameraTarget);
  const [map, setMap] = useState<MapLibreMap | null>(null);
  const [isDrawing, setIsDrawing] = useState(true);

  const handleMoveEnd = useEffectEvent(({ target }: MapLibreEvent) => {
    const { lat, lng } = target.getCenter().wrap();
    onCameraChange({ lat, lon: lng, zoom: target.getZoom() + ZOOM_OFFSET });
  });

  const handleClick = useEffectEvent(({ target, originalEvent }: MapMouseEvent) => {
    if (originalEvent.target === target.getCanvas()) onPress();
  });

  const moveCamera = useEffectEvent((camera: MapCamera) => {
    map?.easeTo({ ...toCameraOptions(camera), animate: isCameraAnimated && camera !== initialCamera });
  });

  useEffect(() => {
    if (!containerRef.current) return;
    const createdMap = new MapLibreMap({
      container: containerRef.current,
      ...toCameraOptions(initialCamera),
      minZoom: MIN_ZOOM - ZOOM_OFFSET,
      maxZoom: MAX_ZOOM - ZOOM_OFFSET,
      maxPitch: 0,
      dragRotate: false,
      attributionControl: false,
      fadeDuration: 0,
    });
    createdMap.touchZoomRotate.disableRotation();
    createdMap.keyboard.disableRotation();
    createdMap.on('styleimagemissing', () => createdMap.addImage(GRID_IMAGE_ID, createGridImage()));
    createdMap.on('dataloading', () => setIsDrawing(true));
    createdMap.on('movestart', () => setIsDrawing(true));
    createdMap.on('idle', () => setIsDrawing(false));
    createdMap.on('moveend', (event) => handleMoveEnd(event));
    createdMap.on('click', (event) => handleClick(event));
    setMap(createdMap);
    return () => createdMap.remove();
  }, [initialCamera]);

  useEffect(() => {
    map?.setStyle(tileUrl ? createTileStyle(tileUrl) : createOfflineStyle(), { diff: false });
  }, [map, tileUrl]);

  useEffect(() => {
    if (map) moveCamera(cameraTarget);
  }, [map, cameraTarget]);

  return (
    <View style={StyleSheet.absoluteFill}>
      <style>{MAP_CSS}</style>
      <div ref={containerRef} aria-busy={isDrawing} />
      {map && markers.map((marker) => <PreviewMarker key={marker.key} map={map} marker={marker} />)}
      {tileUrl ? (
        <MapboxAttribution bottomInset={bottomInset} />
      ) : (
        <Text style={styles.credit}>© OpenStreetMap contributors · GeoNames</Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  credit: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.xs,
    paddingHorizontal: spacing.xs,
    backgroundColor: mapColors.attributionBackground,
    color: colors.textMuted,
    fontFamily: fonts.regular,
    fontSize: 10,
  },
});
