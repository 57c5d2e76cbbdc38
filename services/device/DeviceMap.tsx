import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import MapView, { Marker, UrlTile, type MapPressEvent } from 'react-native-maps';

import { MAX_ZOOM, MIN_ZOOM, type MapCamera } from '@/lib/mapCamera';
import { appSettings } from '@/services/device/appSettings';
import { MapboxAttribution } from '@/services/device/MapboxAttribution';
import { convertCameraToRegion, convertRegionToCamera } from '@/services/device/mapRegion';
import { useMapboxTileUrl } from '@/services/device/useMapboxTileUrl';
import type { MapRendererProps } from '@/services/mapRenderer';

const CAMERA_ANIMATION_MS = 450;
/** On iOS the map's own tap recogniser also fires for a marker press, once a double tap has been ruled out. */
const DUPLICATE_PRESS_WINDOW_MS = 600;
/** Pixels in a 256-point tile at @2x. */
const TILE_IMAGE_SIZE = 512;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

/** Spans the window's width. On Android it crashes at mount in a build without a Google Maps key. */
export function DeviceMap(props: MapRendererProps): ReactElement {
  const { cameraTarget, isCameraAnimated, markers, bottomInset, onCameraChange, onPress } = props;
  const { width } = useWindowDimensions();
  const tileUrl = useMapboxTileUrl(appSettings.mapboxToken);
  const mapRef = useRef<MapView>(null);
  const lastMarkerPressTimeRef = useRef(0);
  const [initialRegion] = useState(() => convertCameraToRegion(cameraTarget, width));
  const [isMapReady, setIsMapReady] = useState(false);
  const isAndroid = Platform.OS === 'android';

  const moveCamera = useEffectEvent((camera: MapCamera) => {
    mapRef.current?.animateToRegion(convertCameraToRegion(camera, width), isCameraAnimated ? CAMERA_ANIMATION_MS : 0);
  });

  // The native map drops commands until it is ready.
  useEffect(() => {
    if (isMapReady) moveCamera(cameraTarget);
  }, [cameraTarget, isMapReady]);

  function handleMapPress({ nativeEvent }: MapPressEvent): void {
    const followsMarkerPress = Date.now() - lastMarkerPressTimeRef.current < DUPLICATE_PRESS_WINDOW_MS;
    if (nativeEvent.action !== 'marker-press' && !followsMarkerPress) onPress();
  }

  return (
    <View style={StyleSheet.absoluteFill}>
      <MapView
        ref={mapRef}
        style={StyleSheet.absoluteFill}
        initialRegion={initialRegion}
        mapType={tileUrl && isAndroid ? 'none' : 'standard'}
        userInterfaceStyle="dark"
        // Deprecated on Apple Maps, whose own limits are close to these.
        minZoomLevel={isAndroid ? MIN_ZOOM : undefined}
        maxZoomLevel={isAndroid ? MAX_ZOOM : undefined}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        showsPointsOfInterests={false}
        onMapReady={() => setIsMapReady(true)}
        onRegionChangeComplete={(region) => onCameraChange(convertRegionToCamera(region, width))}
        onPress={handleMapPress}
      >
        {tileUrl && <UrlTile urlTemplate={tileUrl} tileSize={TILE_IMAGE_SIZE} shouldReplaceMapContent={!isAndroid} />}
        {markers.map((marker) => (
          <Marker
            key={marker.key}
            coordinate={{ latitude: marker.lat, longitude: marker.lon }}
            anchor={CENTER_ANCHOR}
            zIndex={marker.zIndex}
            accessible
            accessibilityRole={marker.onPress ? 'button' : 'image'}
            accessibilityLabel={marker.accessibilityLabel}
            stopPropagation
            onPress={() => {
              lastMarkerPressTimeRef.current = Date.now();
              marker.onPress?.();
            }}
          >
            {marker.view}
          </Marker>
        ))}
      </MapView>
      {tileUrl && <MapboxAttribution bottomInset={bottomInset} />}
    </View>
  );
}
