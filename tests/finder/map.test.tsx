import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { BORDER_LOCATION, pressButton, STANDARD_LOCATION } from '@/tests/support';
import { buildLocation } from '@/tests/support/locationBuilders';

import { countLocationsOnMap, getMapProps, launchFinder, moveMap, submitSearch, ZIP_10001 } from './support';

const CHELSEA_PIN = 'Chelsea Print & Copy, pickup location';

function queryCard() {
  return screen.queryByRole('button', { name: 'Details' });
}

it('zooms in on a pressed cluster until its pins separate', async () => {
  await launchFinder({ locations: [STANDARD_LOCATION, buildLocation({ name: 'Bowery Hardware', lat: 40.72 })] });

  await pressButton('Group of 2 locations');

  expect(screen.getAllByRole('button', { name: /, pickup location$/ })).toHaveLength(2);
});

it('mounts only the markers in view', async () => {
  await launchFinder();

  moveMap({ ...ZIP_10001, zoom: 12 });

  expect(countLocationsOnMap()).toBe(1);
});

it('does not move the camera after a gesture', async () => {
  await launchFinder();
  const { cameraTarget } = getMapProps();

  moveMap({ ...ZIP_10001, zoom: 12 });

  expect(getMapProps().cameraTarget).toBe(cameraTarget);
});

describe('the card of a selected pin', () => {
  it('shows the name, distance and hours of today', async () => {
    await launchFinder();
    await submitSearch('V6B');

    await pressButton(/^Tyee Parcel Stop/);

    expect(screen.getByRole('heading', { name: 'Tyee Parcel Stop' })).toBeOnTheScreen();
    expect(screen.getByText('33 km · From US$4.00')).toBeOnTheScreen();
    expect(screen.getByText('Open · Today 9:00 AM – 6:00 PM')).toBeOnTheScreen();
  });

  it('opens the details', async () => {
    const { getPathname } = await launchFinder();
    await pressButton(CHELSEA_PIN);

    await pressButton('Details');

    expect(getPathname()).toBe('/location/chelsea');
  });

  it('opens directions', async () => {
    await launchFinder();
    await pressButton(/^Tyee Parcel Stop/);

    await pressButton('Directions');

    expect(Linking.openURL).toHaveBeenCalledWith(expect.stringContaining(String(BORDER_LOCATION.lat)));
  });

  it('moves the camera when it would cover the pin', async () => {
    await launchFinder();
    const camera = { lat: STANDARD_LOCATION.lat + 0.16, lon: STANDARD_LOCATION.lon, zoom: 12 };
    moveMap(camera);

    await pressButton(CHELSEA_PIN);

    expect(getMapProps().cameraTarget.zoom).toBe(camera.zoom);
    expect(getMapProps().cameraTarget.lat).toBeLessThan(camera.lat);
  });

  it.each([
    ['its Close button', () => pressButton('Close')],
    ['a press on the map', () => fireEvent.press(screen.getByTestId('map'))],
    ['a new search', () => submitSearch('V6B')],
  ])('closes on %s', async (_, closeCard) => {
    await launchFinder();
    await pressButton(CHELSEA_PIN);

    await closeCard();

    expect(queryCard()).toBeNull();
  });
});

describe('two locations at the same coordinates', () => {
  async function selectSharedPin() {
    const app = await launchFinder({
      locations: [STANDARD_LOCATION, buildLocation({ id: 'upstairs', name: 'Upstairs Books' })],
    });
    await pressButton('Group of 2 locations');
    return app;
  }

  it('opens the first', async () => {
    const { getPathname } = await selectSharedPin();

    await pressButton('Details');

    expect(getPathname()).toBe('/location/chelsea');
  });

  it('opens the second', async () => {
    const { getPathname } = await selectSharedPin();

    await pressButton('Next location');
    await pressButton('Details');

    expect(getPathname()).toBe('/location/upstairs');
  });
});

describe('without a map renderer', () => {
  it('shows the list', async () => {
    await launchFinder({ services: { MapRenderer: null } });

    expect(screen.getByText('2 locations, A to Z')).toBeOnTheScreen();
  });

  it('has no map toggle', async () => {
    await launchFinder({ services: { MapRenderer: null } });

    expect(screen.queryByRole('button', { name: 'Show map' })).toBeNull();
  });
});
