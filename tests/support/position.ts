import * as ExpoLocation from 'expo-location';

import type { Coordinates } from '@/lib/coordinates';

type PositionScenario = {
  /** `grantable` and `denied` are the user's answer when the app asks. */
  permission: 'granted' | 'grantable' | 'denied' | 'blocked';
  areServicesEnabled?: boolean;
  /** When absent, the request never settles. */
  currentPosition?: Coordinates;
  delayMs?: number;
  lastKnownPosition?: Coordinates;
};

function buildPosition({ lat, lon }: Coordinates) {
  return { coords: { latitude: lat, longitude: lon } } as ExpoLocation.LocationObject;
}

export function mockPosition(scenario: PositionScenario) {
  const { permission, areServicesEnabled = true, currentPosition, delayMs, lastKnownPosition } = scenario;
  const buildPermission = (granted: boolean) =>
    ({ granted, canAskAgain: permission !== 'blocked' }) as ExpoLocation.LocationPermissionResponse;
  const mockedLocation = jest.mocked(ExpoLocation);

  mockedLocation.getForegroundPermissionsAsync.mockResolvedValue(buildPermission(permission === 'granted'));
  mockedLocation.requestForegroundPermissionsAsync.mockResolvedValue(
    buildPermission(permission === 'granted' || permission === 'grantable'),
  );
  mockedLocation.hasServicesEnabledAsync.mockResolvedValue(areServicesEnabled);
  mockedLocation.getLastKnownPositionAsync.mockResolvedValue(
    lastKnownPosition ? buildPosition(lastKnownPosition) : null,
  );
  mockedLocation.getCurrentPositionAsync.mockImplementation(async () => {
    if (!areServicesEnabled) throw new Error('Location request failed due to unsatisfied device settings');
    if (delayMs) await new Promise((resolve) => setTimeout(resolve, delayMs));
    return currentPosition ? buildPosition(currentPosition) : new Promise<never>(jest.fn());
  });
}
