import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import MapView, { Callout, Marker, UrlTile, type MapPressEvent } from 'react-native-maps';

import { MAX_ZOOM, MIN_ZOOM, type MapCamera } from '@/lib/mapCamera';
import { appSettings } from '@/services/device/appSettings';
import { MapboxAttribution } from '@/services/device/MapboxAttribution';
import { convertCameraToRegion, convertRegionToCamera, convertToGoogleCamera } from '@/services/device/mapRegion';
import { useMapboxTileUrl } from '@/services/device/useMapboxTileUrl';
import type { MapRendererProps } from '@/services/mapRenderer';

const CAMERA_ANIMATION_MS = 450;
/** On iOS the map's own tap recogniser also fires for a marker press, once a double tap has been ruled out. */
const DUPLICATE_PRESS_WINDOW_MS = 600;
/** Pixels in a 256-point tile at @2x. */
const TILE_IMAGE_SIZE = 512;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

/** `currentCamera` is `cameraTarget`, or where gestures have moved the map since. */
type PlatformMapViewProps = MapRendererProps & { currentCamera: MapCamera };

export function PlatformMapView(props: PlatformMapViewProps): ReactElement {
  const { cameraTarget, currentCamera, isCameraAnimated, markers, bottomInset, onCameraChange, onPress } = props;
  const { width } = useWindowDimensions();
  const tileUrl = useMapboxTileUrl(appSettings.mapboxToken);
  const mapRef = useRef<MapView>(null);
  const lastMarkerPressTimeRef = useRef(0);
  const [initialCamera] = useState(currentCamera);
  const [isMapReady, setIsMapReady] = useState(false);
  const isAndroid = Platform.OS === 'android';

  // Apple Maps takes only a region. Google Maps throws when it fits one before the view has a size.
  const applyCurrentCamera = useEffectEvent(() => {
    const duration = isCameraAnimated ? CAMERA_ANIMATION_MS : 0;
    if (!isAndroid) mapRef.current?.animateToRegion(convertCameraToRegion(currentCamera, width), duration);
    else if (isCameraAnimated) mapRef.current?.animateCamera(convertToGoogleCamera(currentCamera), { duration });
    else mapRef.current?.setCamera(convertToGoogleCamera(currentCamera));
  });

  // The native map drops commands until it is ready.
  useEffect(() => {
    if (isMapReady) applyCurrentCamera();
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
        initialCamera={isAndroid ? convertToGoogleCamera(initialCamera) : undefined}
        initialRegion={isAndroid ? undefined : convertCameraToRegion(initialCamera, width)}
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
            // Both native maps give screen readers the title, and ignore React Native's accessibility props.
            title={marker.accessibilityLabel}
            stopPropagation
            onPress={() => {
              lastMarkerPressTimeRef.current = Date.now();
              marker.onPress?.();
            }}
          >
            {marker.view}
            {/* Replaces the title bubble. Android ignores a callout without a child. */}
            <Callout tooltip>
              <View collapsable={false} style={styles.emptyCallout} />
            </Callout>
          </Marker>
        ))}
      </MapView>
      {tileUrl && <MapboxAttribution bottomInset={bottomInset} />}
    </View>
  );
}

const styles = StyleSheet.create({
  emptyCallout: { width: 1, height: 1 },
});
