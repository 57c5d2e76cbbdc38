import { screen } from '@testing-library/react-native';

import { launchApp, resumeApp, setAirplaneMode } from '../support';
import { launchPackageDetail, TRACKING_NUMBER } from '../support/packages';

const OFFLINE_BANNER = /^Offline, last updated \d\d:\d\d$/;
const DETAIL_URL = `/package/${TRACKING_NUMBER}`;

it('shows the code and the fee after an offline cold start', async () => {
  const { server } = await launchPackageDetail(['arrived'], { pickupCode: '482917', feeDue: '9.00' });
  await setAirplaneMode(server, true);

  await launchApp(server, { url: DETAIL_URL });

  expect(screen.getByLabelText('Pickup code 4 8 2 9 1 7')).toBeOnTheScreen();
  expect(screen.getAllByText('US$9.00')).not.toHaveLength(0);
});

it('dates a fee that was cached on an earlier day', async () => {
  const { server } = await launchPackageDetail(['arrived'], {
    feeDate: '2027-01-25',
    freeStorageEndDate: '2027-01-20',
  });
  await setAirplaneMode(server, true);
  jest.setSystemTime(new Date('2027-01-27T17:00:00Z'));

  await launchApp(server, { url: DETAIL_URL });

  expect(screen.getByText('as of Jan 25, plus US$1.00 a day')).toBeOnTheScreen();
});

it.each(['offline', 'timeout', 'serverError'] as const)('shows the banner over cached data on %s', async (network) => {
  const { server } = await launchPackageDetail(['arrived']);
  server.network = network;

  await resumeApp();

  expect(screen.getByText(OFFLINE_BANNER)).toBeOnTheScreen();
  expect(screen.getByText('Ready for pickup')).toBeOnTheScreen();
});

it('removes the banner on reconnect', async () => {
  const { server } = await launchPackageDetail();
  await setAirplaneMode(server, true);
  expect(screen.getByText(OFFLINE_BANNER)).toBeOnTheScreen();

  await setAirplaneMode(server, false);

  expect(screen.queryByText(OFFLINE_BANNER)).toBeNull();
});
