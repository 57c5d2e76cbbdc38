import { screen } from '@testing-library/react-native';
import { requestForegroundPermissionsAsync } from 'expo-location';

import { advanceTime, pressButton, resumeApp } from '@/tests/support';
import { mockPosition } from '@/tests/support/position';

import {
  getListedNames,
  getMapProps,
  launchFinder,
  matchCoordinates,
  moveMap,
  submitSearch,
  ZIP_10001,
} from './support';

const VANCOUVER = { lat: 49.28, lon: -123.12 };

it('does not ask for permission at launch', async () => {
  mockPosition({ permission: 'grantable', currentPosition: VANCOUVER });

  await launchFinder();

  expect(requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

it('centres the map on the position', async () => {
  mockPosition({ permission: 'grantable', currentPosition: VANCOUVER });
  await launchFinder();

  await pressButton('Near me');

  expect(getMapProps().cameraTarget).toMatchObject(VANCOUVER);
});

it('lists the locations near the position', async () => {
  mockPosition({ permission: 'grantable', currentPosition: VANCOUVER });
  await launchFinder();
  await pressButton('Show list');

  await pressButton('Near me');

  expect(getListedNames()).toEqual(['Tyee Parcel Stop']);
});

it('starts at the position when permission is already granted', async () => {
  mockPosition({ permission: 'granted', currentPosition: VANCOUVER });

  await launchFinder();

  expect(getMapProps().cameraTarget).toMatchObject(VANCOUVER);
});

it('keeps a search made while the position was pending', async () => {
  await launchFinder();
  mockPosition({ permission: 'grantable', currentPosition: VANCOUVER, delayMs: 5000 });
  await pressButton('Near me');

  await submitSearch('10001');
  await advanceTime(5000);

  expect(getMapProps().cameraTarget).toEqual(matchCoordinates(ZIP_10001));
});

it('stays on the last search when permission is denied', async () => {
  await launchFinder();
  await submitSearch('10001');

  await pressButton('Near me');

  expect(getMapProps().cameraTarget).toEqual(matchCoordinates(ZIP_10001));
});

it('asks again from the dialog after a denial', async () => {
  await launchFinder();
  await pressButton('Near me');
  mockPosition({ permission: 'grantable', currentPosition: VANCOUVER });

  await pressButton('Try again');

  expect(getMapProps().cameraTarget).toMatchObject(VANCOUVER);
});

it('opens the system settings when permission is blocked', async () => {
  mockPosition({ permission: 'blocked' });
  const { services } = await launchFinder();
  await pressButton('Near me');

  await pressButton('Open Settings');

  expect(services.openSystemSettings).toHaveBeenCalledTimes(1);
});

it('says that location services are off', async () => {
  mockPosition({ permission: 'grantable', areServicesEnabled: false });
  await launchFinder();

  await pressButton('Near me');

  expect(screen.getByText('Location services are off')).toBeOnTheScreen();
});

it('shows progress while the position is pending', async () => {
  mockPosition({ permission: 'grantable' });
  await launchFinder();

  await pressButton('Near me');

  expect(screen.getByRole('button', { name: 'Near me' })).toBeBusy();
});

it('reports a timeout after 10 seconds', async () => {
  mockPosition({ permission: 'grantable' });
  await launchFinder();
  await pressButton('Near me');

  await advanceTime(10_000);

  expect(screen.getByText('Couldn’t find your location')).toBeOnTheScreen();
});

it('keeps the dialog open during a retry', async () => {
  await launchFinder();
  await pressButton('Near me');
  mockPosition({ permission: 'grantable' });

  await pressButton('Try again');

  expect(screen.getByRole('button', { name: 'Try again' })).toBeBusy();
});

describe('a position that arrives 5 seconds after launch', () => {
  function launchWithSlowPosition() {
    mockPosition({ permission: 'granted', currentPosition: VANCOUVER, delayMs: 5000 });
    return launchFinder();
  }

  it('does not move a map that the user has panned', async () => {
    await launchWithSlowPosition();
    moveMap({ ...ZIP_10001, zoom: 10 });
    const { cameraTarget } = getMapProps();

    await advanceTime(5000);

    expect(getMapProps().cameraTarget).toBe(cameraTarget);
  });

  it('adds the distance to an open card', async () => {
    await launchWithSlowPosition();
    await pressButton(/^Tyee Parcel Stop/);

    await advanceTime(5000);

    expect(screen.getByText('33 km · From US$4.00')).toBeOnTheScreen();
  });
});

describe('resuming in another city', () => {
  async function launchAndResumeInNewYork() {
    mockPosition({ permission: 'granted', currentPosition: VANCOUVER });
    await launchFinder();
    mockPosition({ permission: 'granted', currentPosition: ZIP_10001 });
    await resumeApp();
  }

  it('lists the locations near the new position', async () => {
    await launchAndResumeInNewYork();

    await pressButton('Show list');

    expect(getListedNames()).toEqual(['Chelsea Print & Copy']);
  });

  it('does not move the camera', async () => {
    await launchAndResumeInNewYork();

    expect(getMapProps().cameraTarget).toMatchObject(VANCOUVER);
  });
});
