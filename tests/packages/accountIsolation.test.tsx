import AsyncStorage from '@react-native-async-storage/async-storage';
import { act } from '@testing-library/react-native';

import type { FakeServer } from '@/dev/fakeServer/FakeServer';
import { createSession, type FakeAccount } from '@/dev/fakeServer/state';
import { signOut, startSession } from '@/store/account';
import { usePackageStore } from '@/store/packages';

import { advanceTime, enterText, resumeApp, setAirplaneMode } from '../support';
import { launchAddTracking, launchPackageDetail, launchWithPendingPackage, TRACKING_NUMBER } from '../support/packages';

async function signIn(server: FakeServer, account: FakeAccount) {
  await act(() => startSession(createSession(server.state, account)));
  await advanceTime();
}

async function expireSessionWithPendingPackage() {
  const app = await launchWithPendingPackage();
  app.server.state.sessionsByToken.clear();
  await setAirplaneMode(app.server, false);
  return app;
}

async function readAllStorage() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

it('returns to Welcome on a 401, even from a changed form', async () => {
  const { server, getPathname } = await launchAddTracking();
  await enterText('Tracking number', '1Z9');
  server.state.sessionsByToken.clear();

  await resumeApp();

  expect(getPathname()).toBe('/welcome');
});

it('syncs the queue when its owner signs in again after a 401', async () => {
  const { server, account } = await expireSessionWithPendingPackage();

  await signIn(server, account);

  expect(account.packages).toMatchObject([{ nickname: 'Board game' }]);
});

it('does not send the queue under another account', async () => {
  const { server } = await expireSessionWithPendingPackage();
  const otherAccount = server.createAccount();

  await signIn(server, otherAccount);
  await advanceTime(60_000);

  expect(otherAccount.packages).toEqual([]);
});

it('discards a package list that arrives after another account signed in', async () => {
  const { server } = await launchPackageDetail(['arrived']);
  const releaseResponses = await server.delayResponses(resumeApp);
  await act(signOut);
  await signIn(server, server.createAccount());

  releaseResponses();
  await advanceTime();

  expect(usePackageStore.getState().packages).toEqual([]);
});

it.each([
  ['cached', () => launchPackageDetail(['arrived'])],
  ['queued', launchWithPendingPackage],
])('removes %s packages from storage at sign-out', async (_kind, launchWithPackage) => {
  await launchWithPackage();
  expect(await readAllStorage()).toContain(TRACKING_NUMBER);

  await act(signOut);

  expect(await readAllStorage()).not.toContain(TRACKING_NUMBER);
});
