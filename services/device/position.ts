import * as ExpoLocation from 'expo-location';
import { Platform } from 'react-native';

import type { Coordinates } from '@/lib/coordinates';
import { awaitWithTimeout } from '@/lib/timeout';

const POSITION_TIMEOUT_MS = 10_000;
const LAST_KNOWN_POSITION_MAX_AGE_MS = 30 * 60_000;

/** `denied` can be asked again; `blocked` can be changed only in the system settings. */
export type PositionFailure = 'denied' | 'blocked' | 'services_off' | 'timeout';

export type PositionResult = { status: 'located'; coordinates: Coordinates } | { status: PositionFailure };

/** Resolves with null on an error or timeout. `getCurrentPositionAsync` has no timeout of its own and can hang. */
function getCurrentPosition(mayShowUserSettingsDialog: boolean): Promise<ExpoLocation.LocationObject | null> {
  const options = { accuracy: ExpoLocation.Accuracy.Balanced, mayShowUserSettingsDialog };
  return awaitWithTimeout(ExpoLocation.getCurrentPositionAsync(options), POSITION_TIMEOUT_MS).catch(() => null);
}

async function readPosition(options: { mayShowUserSettingsDialog: boolean }): Promise<PositionResult> {
  const currentPosition = await getCurrentPosition(options.mayShowUserSettingsDialog);
  if (!currentPosition && !(await ExpoLocation.hasServicesEnabledAsync())) return { status: 'services_off' };

  const position =
    currentPosition ?? (await ExpoLocation.getLastKnownPositionAsync({ maxAge: LAST_KNOWN_POSITION_MAX_AGE_MS }));
  if (!position) return { status: 'timeout' };
  return { status: 'located', coordinates: { lat: position.coords.latitude, lon: position.coords.longitude } };
}

/** May show the system's permission dialog and, on Android, its dialog for turning location services on. */
export async function requestPosition(): Promise<PositionResult> {
  const permission = await ExpoLocation.requestForegroundPermissionsAsync();
  if (permission.granted) return readPosition({ mayShowUserSettingsDialog: true });

  // iOS reports every app as denied while location services are off.
  if (Platform.OS === 'ios' && !(await ExpoLocation.hasServicesEnabledAsync())) return { status: 'services_off' };
  return { status: permission.canAskAgain ? 'denied' : 'blocked' };
}

/** Never shows a dialog. */
export async function getPositionIfPermitted(): Promise<PositionResult> {
  const permission = await ExpoLocation.getForegroundPermissionsAsync();
  return permission.granted ? readPosition({ mayShowUserSettingsDialog: false }) : { status: 'denied' };
}
