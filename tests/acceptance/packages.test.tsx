import { screen } from '@testing-library/react-native';

import { TAB_ROLE } from '@/constants/accessibility';

import { pressButton, resumeApp, setAirplaneMode, settleScreen } from '../support';
import {
  addTracking,
  launchPackageDetail,
  launchPackages,
  listRows,
  selectSegment,
  TRACKING_NUMBER,
} from '../support/packages';

it.each(['Awaiting pickup', 'Picked up'] as const)(
  '1. a fresh account shows the empty message under %s',
  async (segment) => {
    await launchPackages();

    await selectSegment(segment);

    expect(
      screen.getByLabelText('No packages yet. Ship an order to your pickup location and add its tracking number.'),
    ).toBeOnTheScreen();
  },
);

it('6. an added tracking number appears under Awaiting pickup as expected', async () => {
  await launchPackages();

  await addTracking('1Z999AA10123456784');

  expect(screen.getByRole(TAB_ROLE, { name: 'Awaiting pickup' })).toBeSelected();
  expect(listRows()).toEqual(['UPS package, Expected, Chelsea Print & Copy, Just now, UPS · 1Z999AA10123456784']);
});

it('7. a duplicate tracking number opens the existing package', async () => {
  const { getPathname } = await launchPackages();
  await addTracking();

  await addTracking();

  expect(getPathname()).toBe(`/package/${TRACKING_NUMBER}`);
  await pressButton('Back');
  expect(listRows()).toHaveLength(1);
});

it('9. a picked_up event moves the package to Picked up', async () => {
  const { server, savedPackage } = await launchPackageDetail(['arrived']);
  await pressButton('Back');

  server.emitStaffEvent(savedPackage, 'picked_up');
  await resumeApp();

  expect(listRows()).toEqual([]);
  await selectSegment('Picked up');
  expect(listRows()).toEqual([expect.stringContaining('Hiking boots, Picked up')]);
});

it('11. a number added offline shows "pending sync" until it syncs on reconnect', async () => {
  const { server, account } = await launchPackages();
  await setAirplaneMode(server, true);
  await addTracking();
  expect(screen.getByText('pending sync')).toBeOnTheScreen();

  await setAirplaneMode(server, false);
  await settleScreen();

  expect(listRows()).toEqual([expect.stringContaining('Expected')]);
  expect(account.packages).toMatchObject([{ trackingNumber: TRACKING_NUMBER }]);
});

it('12. an arrived package has no Delete option', async () => {
  await launchPackageDetail(['arrived']);
  expect(screen.queryByText(/Delete/)).toBeNull();

  await pressButton('Edit package');

  expect(screen.getByText('Edit tracking')).toBeOnTheScreen();
  expect(screen.queryByText(/Delete/)).toBeNull();
});
