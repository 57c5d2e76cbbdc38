import { useNetInfo, type NetInfoState } from '@react-native-community/netinfo';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import axios from 'axios';
import { openURL } from 'expo-linking';
import { useIsFocused } from 'expo-router';
import { Dimensions, Platform, View } from 'react-native';
import MapView, { Callout, Marker, UrlTile } from 'react-native-maps';

import { getLongitudeSpan } from '@/lib/mapCamera';
import { appSettings } from '@/services/device/appSettings';
import { DeviceMap } from '@/services/device/DeviceMap';
import type { MapMarker, MapRendererProps } from '@/services/mapRenderer';

jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({ __esModule: true, default: {} }));
jest.mock('expo-router', () => ({ useIsFocused: jest.fn() }));
jest.mock('expo-linking', () => ({ openURL: jest.fn() }));

const NEW_YORK = { lat: 40.75, lon: -73.99, zoom: 12 };
const VANCOUVER = { lat: 49.28, lon: -123.12, zoom: 10 };

/** Called with the latitude and duration of each camera command that the platform supports. */
const recordCameraMove = jest.fn();
if (Platform.OS === 'android') {
  jest.spyOn(MapView.prototype, 'setCamera').mockImplementation(({ center }) => recordCameraMove(center?.latitude, 0));
  jest
    .spyOn(MapView.prototype, 'animateCamera')
    .mockImplementation(({ center }, options) => recordCameraMove(center?.latitude, options?.duration));
} else {
  jest
    .spyOn(MapView.prototype, 'animateToRegion')
    .mockImplementation(({ latitude }, duration) => recordCameraMove(latitude, duration));
}

const requestTile = jest.spyOn(axios, 'get');

beforeEach(() => {
  jest.useFakeTimers();
  appSettings.mapboxToken = 'pk.test';
  jest.mocked(useIsFocused).mockReturnValue(true);
  requestTile.mockReset().mockResolvedValue({ status: 200 });
  setConnected(true);
});

function setConnected(isConnected: boolean) {
  jest.mocked(useNetInfo).mockReturnValue({ isConnected } as NetInfoState);
}

function fireMapEvent(eventName: string, nativeEvent: object = {}) {
  const [nativeMap] = screen
    .UNSAFE_getByType(MapView)
    .findAll(({ type }: { type: unknown }) => typeof type === 'string');
  fireEvent(nativeMap!, eventName, { nativeEvent });
}

function getInitialCenter() {
  const { initialCamera, initialRegion } = screen.UNSAFE_getByType(MapView).props;
  return Platform.OS === 'android' ? initialCamera.center : initialRegion;
}

function pressMarker() {
  fireEvent.press(screen.getByTestId('marker-view'), { stopPropagation: jest.fn() });
}

function buildMarker(): MapMarker {
  const view = <View testID="marker-view" />;
  return { key: 'pin', lat: 40.7, lon: -74, view, zIndex: 2, accessibilityLabel: 'Chelsea Print', onPress: jest.fn() };
}

async function renderMap(overrides: Partial<MapRendererProps> = {}) {
  const props: MapRendererProps = {
    cameraTarget: NEW_YORK,
    isCameraAnimated: true,
    markers: [],
    bottomInset: 0,
    onCameraChange: jest.fn(),
    onPress: jest.fn(),
    ...overrides,
  };
  render(<DeviceMap {...props} />);
  await act(() => jest.advanceTimersByTimeAsync(0));
  return props;
}

async function renderReadyMap(overrides: Partial<MapRendererProps> = {}) {
  const props = await renderMap(overrides);
  fireMapEvent('mapReady');
  return props;
}

describe('tiles', () => {
  it('draws 512-pixel Mapbox dark tiles', async () => {
    await renderReadyMap();

    expect(screen.UNSAFE_getByType(UrlTile).props).toMatchObject({
      urlTemplate: 'https://api.mapbox.com/styles/v1/mapbox/dark-v11/tiles/256/{z}/{x}/{y}@2x?access_token=pk.test',
      tileSize: 512,
    });
  });

  it('hides the base map with the prop that the platform supports', async () => {
    await renderReadyMap();

    expect(screen.UNSAFE_getByType(MapView).props.mapType).toBe(Platform.OS === 'android' ? 'none' : 'standard');
    expect(screen.UNSAFE_getByType(UrlTile).props.shouldReplaceMapContent).toBe(Platform.OS === 'ios');
  });

  it.each([
    ['there is no token', () => delete appSettings.mapboxToken],
    ['the probe fails', () => requestTile.mockRejectedValue(new Error('Request failed with status code 401'))],
  ])('shows only the base map when %s', async (_, arrange) => {
    arrange();

    await renderReadyMap();

    expect(screen.UNSAFE_getByType(MapView).props.mapType).toBe('standard');
    expect(screen.UNSAFE_queryByType(UrlTile)).toBeNull();
    expect(screen.queryByLabelText('Mapbox')).toBeNull();
  });

  it('sends no request without a token', async () => {
    delete appSettings.mapboxToken;

    await renderReadyMap();

    expect(requestTile).not.toHaveBeenCalled();
  });

  it('restores the tiles after reconnecting', async () => {
    setConnected(false);
    requestTile.mockRejectedValueOnce(new Error('Network Error'));
    const props = await renderReadyMap();

    setConnected(true);
    screen.rerender(<DeviceMap {...props} />);

    expect(await screen.findByLabelText('Mapbox')).toBeOnTheScreen();
  });

  it.each([
    ['© Mapbox', 'https://www.mapbox.com/about/maps'],
    ['© OpenStreetMap', 'https://www.openstreetmap.org/copyright'],
    ['Improve this map', 'https://apps.mapbox.com/feedback/'],
  ])('links the attribution %s', async (name, url) => {
    await renderReadyMap();

    fireEvent.press(screen.getByRole('link', { name }));

    expect(openURL).toHaveBeenLastCalledWith(url);
  });
});

describe('camera', () => {
  it('starts at the camera target', async () => {
    await renderMap();

    expect(getInitialCenter()).toMatchObject({ latitude: 40.75, longitude: -73.99 });
  });

  it.each([
    [true, 450],
    [false, 0],
  ])('moves to a new target; isCameraAnimated %s takes %d ms', async (isCameraAnimated, durationMs) => {
    const props = await renderReadyMap({ isCameraAnimated });

    screen.rerender(<DeviceMap {...props} cameraTarget={VANCOUVER} />);

    expect(recordCameraMove).toHaveBeenLastCalledWith(49.28, durationMs);
  });

  it('defers a new target until the map is ready', async () => {
    const props = await renderMap();
    screen.rerender(<DeviceMap {...props} cameraTarget={VANCOUVER} />);

    fireMapEvent('mapReady');

    expect(recordCameraMove.mock.calls).toEqual([[49.28, 450]]);
  });

  it('stays where it is when only the markers change', async () => {
    const props = await renderReadyMap();
    recordCameraMove.mockClear();

    screen.rerender(<DeviceMap {...props} markers={[buildMarker()]} />);

    expect(recordCameraMove).not.toHaveBeenCalled();
  });

  it('reports the camera when the region has changed', async () => {
    const { onCameraChange } = await renderReadyMap();
    const longitudeDelta = getLongitudeSpan(14, Dimensions.get('window').width);

    fireMapEvent('regionChangeComplete', {
      region: { latitude: 45, longitude: -75, latitudeDelta: 0.05, longitudeDelta },
    });

    expect(onCameraChange).toHaveBeenCalledWith({ lat: expect.closeTo(45), lon: -75, zoom: expect.closeTo(14) });
  });
});

describe('markers and presses', () => {
  it('centres a labelled marker on its coordinates', async () => {
    await renderReadyMap({ markers: [buildMarker()] });

    expect(screen.UNSAFE_getByType(Marker).props).toMatchObject({
      coordinate: { latitude: 40.7, longitude: -74 },
      anchor: { x: 0.5, y: 0.5 },
      title: 'Chelsea Print',
    });
  });

  it('replaces the title bubble with an empty tooltip', async () => {
    await renderReadyMap({ markers: [buildMarker()] });

    expect(screen.UNSAFE_getByType(Callout).props.tooltip).toBe(true);
  });

  it('reports a marker press', async () => {
    const marker = buildMarker();
    await renderReadyMap({ markers: [marker] });

    pressMarker();

    expect(marker.onPress).toHaveBeenCalledTimes(1);
  });

  it('ignores a map press whose action is marker-press', async () => {
    const { onPress } = await renderReadyMap();

    fireMapEvent('press', { action: 'marker-press' });

    expect(onPress).not.toHaveBeenCalled();
  });

  it.each([
    [350, 0],
    [1000, 1],
  ])('reports a map press %d ms after a marker press %d times', async (delayMs, callCount) => {
    const { onPress } = await renderReadyMap({ markers: [buildMarker()] });
    pressMarker();

    jest.advanceTimersByTime(delayMs);
    fireMapEvent('press');

    expect(onPress).toHaveBeenCalledTimes(callCount);
  });
});

describe('screen focus', () => {
  function setFocused(props: MapRendererProps, isFocused: boolean) {
    jest.mocked(useIsFocused).mockReturnValue(isFocused);
    screen.rerender(<DeviceMap {...props} />);
    return act(() => jest.advanceTimersByTimeAsync(0));
  }

  it('unmounts the map of an unfocused screen on Android only', async () => {
    await setFocused(await renderReadyMap(), false);

    expect(screen.UNSAFE_queryAllByType(MapView)).toHaveLength(Platform.OS === 'android' ? 0 : 1);
  });

  it('remounts at the last camera on Android only', async () => {
    const props = await renderReadyMap();
    fireMapEvent('regionChangeComplete', {
      region: { latitude: 45, longitude: -75, latitudeDelta: 1, longitudeDelta: 1 },
    });

    await setFocused(props, false);
    await setFocused(props, true);

    expect(getInitialCenter().longitude).toBe(Platform.OS === 'android' ? -75 : NEW_YORK.lon);
  });
});
