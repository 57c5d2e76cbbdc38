import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  BORDER_LOCATION,
  enterText,
  launchApp,
  pressButton,
  pressControl,
  setAirplaneMode,
} from '../support';
import { addTracking, launchPackages, launchWithPendingPackage, listRows, TRACKING_NUMBER } from '../support/packages';

async function launchWithRejectedPackage() {
  const app = await launchWithPendingPackage();
  app.server.state.directory.locations = [BORDER_LOCATION];
  await setAirplaneMode(app.server, false);
  return app;
}

it('keeps a pending package across a restart', async () => {
  const { server } = await launchWithPendingPackage();

  await launchApp(server, { url: '/packages' });

  expect(listRows()).toEqual([expect.stringMatching(/^Board game, pending sync/)]);
});

it('syncs at a launch that is already online', async () => {
  const { server, account } = await launchPackages();
  server.network = 'offline';
  await addTracking();
  server.network = 'online';

  await launchApp(server);

  expect(account.packages).toHaveLength(1);
});

it('syncs after a timeout with no connectivity event', async () => {
  const { server, account } = await launchPackages();
  server.network = 'timeout';
  await addTracking();
  server.network = 'online';

  await advanceTime(2000);

  expect(account.packages).toHaveLength(1);
});

it('doubles the retry delay after each failure', async () => {
  const { server } = await launchPackages();
  server.routes['POST /packages'] = () => ({ status: 500 });
  await addTracking();

  await advanceTime(2000);
  await advanceTime(3999);
  expect(server.countRequests('POST /packages')).toBe(2);

  await advanceTime(1);
  expect(server.countRequests('POST /packages')).toBe(3);
});

it('clears "pending sync" without navigating when the retry of a lost response gets a 409', async () => {
  const { server, account, getPathname } = await launchPackages();
  server.network = 'lostResponse';
  await addTracking();
  server.network = 'online';

  await advanceTime(2000);

  expect(account.packages).toHaveLength(1);
  expect(listRows()).toEqual([expect.stringContaining('Expected')]);
  expect(getPathname()).toBe('/packages');
});

it('sends once for two reconnect events', async () => {
  const { server } = await launchWithPendingPackage();

  const releaseResponses = await server.delayResponses(async () => {
    await setAirplaneMode(server, false);
    await setAirplaneMode(server, true);
    await setAirplaneMode(server, false);
  });
  releaseResponses();
  await advanceTime();

  expect(server.countRequests('POST /packages')).toBe(1);
});

it('opens a pending package when its number is added again', async () => {
  await launchWithPendingPackage();

  await addTracking(TRACKING_NUMBER.toLowerCase());

  expect(screen.getByRole('heading', { name: 'Board game' })).toBeOnTheScreen();
});

it('keeps a pending package’s detail open when it syncs', async () => {
  const { server } = await launchWithPendingPackage();
  await pressButton(/^Board game/);

  await setAirplaneMode(server, false);

  expect(screen.getByText('Expected at the store')).toBeOnTheScreen();
});

it('syncs the edited number of a pending package', async () => {
  const { server, account } = await launchWithPendingPackage();
  await pressButton(/^Board game/);
  await pressButton('Edit package');
  await enterText('Tracking number', '770000123455');
  await pressButton('Save');

  await setAirplaneMode(server, false);

  expect(account.packages).toMatchObject([
    { trackingNumber: '770000123455', carrier: 'FedEx', nickname: 'Board game' },
  ]);
});

it('never sends a removed pending package', async () => {
  const { server } = await launchWithPendingPackage();
  await pressButton(/^Board game/);
  await pressButton('Delete package');
  await pressButton('Delete');

  await setAirplaneMode(server, false);

  expect(server.countRequests('POST /packages')).toBe(0);
});

it('keeps a rejected package with the reason', async () => {
  await launchWithRejectedPackage();

  expect(listRows()).toEqual([
    expect.stringMatching(/^Board game, Not saved, This location no longer accepts packages/),
  ]);
});

it('syncs a rejected package once it is fixed', async () => {
  const { account } = await launchWithRejectedPackage();
  await pressButton(/^Board game/);

  await pressButton('Fix details');
  await pressButton(/location$/);
  await pressControl('radio', /^Tyee Parcel Stop/);
  await pressButton('Save');

  expect(account.packages).toMatchObject([{ locationId: BORDER_LOCATION.id }]);
});

it('does not acknowledge a package that it failed to store', async () => {
  const { server } = await launchPackages();
  await setAirplaneMode(server, true);
  jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error('database or disk is full'));

  await addTracking();

  expect(screen.getByText(/Couldn’t save on this phone/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Tracking number')).toHaveDisplayValue(TRACKING_NUMBER);
});

it('keeps the details of a package that another device saved first', async () => {
  const { server, account } = await launchWithPendingPackage();
  const fields = { trackingNumber: TRACKING_NUMBER, nickname: 'Chess set', locationId: BORDER_LOCATION.id };
  server.createPackage(account, fields);

  await setAirplaneMode(server, false);

  expect(account.packages).toMatchObject([fields]);
});
