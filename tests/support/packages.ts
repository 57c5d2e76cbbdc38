import { screen } from '@testing-library/react-native';

import type { NewPackage } from '@/apis/generated';
import { TAB_ROLE } from '@/constants/accessibility';
import type { StaffEventDetails, StaffStatus } from '@/dev/fakeServer/staffEvents';

import { createServer, enterText, launchApp, pressButton, pressControl, setAirplaneMode, STANDARD_LOCATION } from '.';

export const TRACKING_NUMBER = '1Z999AA10123456784';

export function createShopper() {
  const server = createServer();
  return { server, account: server.createAccount({ defaultLocationId: STANDARD_LOCATION.id }) };
}

export async function launchPackages(shopper = createShopper()) {
  return { ...shopper, ...(await launchApp(shopper.server, { account: shopper.account, url: '/packages' })) };
}

/** Opens "Hiking boots" from the list, after staff have logged `statuses`. */
export async function launchPackageDetail(
  statuses: StaffStatus[] = [],
  details: StaffEventDetails = {},
  fields: Partial<NewPackage> = {},
) {
  const shopper = createShopper();
  const defaults = { trackingNumber: TRACKING_NUMBER, nickname: 'Hiking boots' };
  const savedPackage = shopper.server.createPackage(shopper.account, { ...defaults, ...fields });
  statuses.forEach((status) => shopper.server.emitStaffEvent(savedPackage, status, details));

  const app = await launchPackages(shopper);
  if (savedPackage.status === 'picked_up' || savedPackage.status === 'returned') await selectSegment('Picked up');
  await pressButton(/^Hiking boots/);
  return { ...app, savedPackage };
}

export async function launchAddTracking(shopper = createShopper()) {
  const app = await launchPackages(shopper);
  await pressButton('Add a package');
  return app;
}

export async function addTracking(trackingNumber = TRACKING_NUMBER, nickname = '') {
  await pressButton('Add a package');
  await enterText('Tracking number', trackingNumber);
  await enterText('Nickname (optional)', nickname);
  await pressButton('Save');
}

export function selectSegment(label: 'Awaiting pickup' | 'Picked up') {
  return pressControl(TAB_ROLE, label);
}

/** Returns each row's accessibility label. */
export function listRows(): string[] {
  return screen.queryAllByLabelText(/ · \w{8,}$/).map(({ props }) => props.accessibilityLabel);
}

/** Adds "Board game" in airplane mode, which stays on. */
export async function launchWithPendingPackage() {
  const app = await launchPackages();
  await setAirplaneMode(app.server, true);
  await addTracking(TRACKING_NUMBER, 'Board game');
  return app;
}
