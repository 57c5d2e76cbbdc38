import { cleanupAsync } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { router } from 'expo-router';

import { FakeMap } from '@/dev/FakeMap';
import { FakePushGateway } from '@/dev/FakePushGateway';
import type { FakeServer } from '@/dev/fakeServer/FakeServer';
import { createSession, type FakeAccount } from '@/dev/fakeServer/state';
import { type Services, ServicesContext } from '@/services/context';
import { configureTokenStorage, persistedProfile, writeToken } from '@/store/storage/sessionStorage';

import { secureStorage } from './device';
import { settleScreen } from './interactions';
import { resetStores } from './resettableStores';

/** A Monday: noon in New York, 9:00 in Point Roberts. */
const DEFAULT_TIME = new Date('2027-01-11T17:00:00Z');

type LaunchOptions = {
  /** Stores a session for this account before the launch. */
  account?: FakeAccount;
  url?: string;
  services?: Partial<Services>;
};

beforeEach(() => {
  jest.useFakeTimers({ now: DEFAULT_TIME });
});

/** Starts the whole app against `server`. A second call in one test is a restart: only device storage survives. */
export async function launchApp(server: FakeServer, { account, url = '/', services: overrides }: LaunchOptions = {}) {
  await cleanupAsync();
  resetStores();

  if (account) {
    const { token, user } = createSession(server.state, account);
    configureTokenStorage(secureStorage);
    await Promise.all([writeToken(token), persistedProfile.write({ user, isGuest: false })]);
  }

  const services: Services = {
    apiUrl: 'https://api.holdpoint.test',
    httpAdapter: server.adapter,
    secureStorage,
    pushGateway: new FakePushGateway(),
    MapRenderer: FakeMap,
    shareText: jest.fn(async () => undefined),
    openSystemSettings: jest.fn(async () => undefined),
    ...overrides,
  };
  const { getPathname } = renderRouter('./app', {
    initialUrl: url,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await settleScreen();

  return { services, getPathname, canDismiss: router.canDismiss, openLink: router.navigate };
}
