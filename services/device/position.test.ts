import * as ExpoLocation from 'expo-location';
import { Platform } from 'react-native';

import { getPositionIfPermitted, requestPosition } from '@/services/device/position';
import { mockPosition } from '@/tests/support/position';

jest.useFakeTimers();

const OTTAWA = { lat: 45.42, lon: -75.7 };

async function requestPositionUntilTimeout() {
  const result = requestPosition();
  await jest.advanceTimersByTimeAsync(10_000);
  return result;
}

describe('requestPosition', () => {
  it('returns the current position once permission is granted', async () => {
    mockPosition({ permission: 'grantable', currentPosition: OTTAWA });

    expect(await requestPosition()).toEqual({ status: 'located', coordinates: OTTAWA });
  });

  it.each(['denied', 'blocked'] as const)('reports a %s permission', async (permission) => {
    mockPosition({ permission });

    expect(await requestPosition()).toEqual({ status: permission });
  });

  it('reports disabled location services', async () => {
    mockPosition({ permission: 'granted', areServicesEnabled: false });

    expect(await requestPosition()).toEqual({ status: 'services_off' });
  });

  it('attributes a refusal to disabled services on iOS only', async () => {
    mockPosition({ permission: 'blocked', areServicesEnabled: false });

    expect(await requestPosition()).toEqual({ status: Platform.OS === 'ios' ? 'services_off' : 'blocked' });
  });

  it('returns the last known position after the timeout', async () => {
    mockPosition({ permission: 'granted', lastKnownPosition: OTTAWA });

    expect(await requestPositionUntilTimeout()).toEqual({ status: 'located', coordinates: OTTAWA });
  });

  it('reports a timeout when no position is known', async () => {
    mockPosition({ permission: 'granted' });

    expect(await requestPositionUntilTimeout()).toEqual({ status: 'timeout' });
  });
});

describe('getPositionIfPermitted', () => {
  it('does not ask for permission', async () => {
    mockPosition({ permission: 'grantable', currentPosition: OTTAWA });

    await getPositionIfPermitted();

    expect(ExpoLocation.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  });

  it('does not allow the location services dialog', async () => {
    mockPosition({ permission: 'granted', currentPosition: OTTAWA });

    await getPositionIfPermitted();

    expect(ExpoLocation.getCurrentPositionAsync).toHaveBeenLastCalledWith(
      expect.objectContaining({ mayShowUserSettingsDialog: false }),
    );
  });
});
