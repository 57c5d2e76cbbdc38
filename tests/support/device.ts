import NetInfo, { type NetInfoChangeHandler, type NetInfoState } from '@react-native-community/netinfo';
import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import type { FakeServer } from '@/dev/fakeServer/FakeServer';
import type { SecureStorage } from '@/services/secureStorage';

const appStateListeners = new Set<(state: AppStateStatus) => void>();
const connectivityListeners = new Set<NetInfoChangeHandler>();
let isConnected = true;

export const secureItems = new Map<string, string>();

export const secureStorage: SecureStorage = {
  getItem: async (key) => secureItems.get(key) ?? null,
  setItem: async (key, value) => void secureItems.set(key, value),
  removeItem: async (key) => void secureItems.delete(key),
};

function reportConnectivity(listener: NetInfoChangeHandler) {
  listener({ isConnected, isInternetReachable: isConnected } as NetInfoState);
}

beforeEach(() => {
  isConnected = true;
  secureItems.clear();
  jest.mocked(AppState.addEventListener).mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  jest.mocked(NetInfo.addEventListener).mockImplementation((listener) => {
    connectivityListeners.add(listener);
    reportConnectivity(listener);
    return () => connectivityListeners.delete(listener);
  });
});

/** Advances the fake clock, running every timer and promise that becomes due. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function resumeApp() {
  await act(async () => appStateListeners.forEach((listener) => listener('active')));
  await advanceTime();
}

/** Emits a connectivity event. For failures without one, set `server.network`. */
export async function setAirplaneMode(server: FakeServer, isEnabled: boolean) {
  isConnected = !isEnabled;
  server.network = isEnabled ? 'offline' : 'online';
  await act(async () => connectivityListeners.forEach(reportConnectivity));
  await advanceTime();
}
