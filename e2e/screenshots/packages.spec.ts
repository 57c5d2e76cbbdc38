import { expect } from '@playwright/test';
import { subHours } from 'date-fns/subHours';

import type { AuthSession, NewPackage } from '@/apis/generated';

import { BORDER_LOCATION, createPackage, createUser, sendStaffEvent, TRACKING_NUMBER } from '../support/api';
import { blockApi, getButton, getText, openApp, stallApi } from '../support/app';
import { API_URL } from '../support/environment';
import { addTracking, createShopper, getPackageRows } from '../support/packages';
import { captureScreen, test } from '../support/screenshots';

const LONG_TEXT_FIELDS = {
  nickname: 'Replacement filter cartridges for the basement dehumidifier',
  trackingNumber: 'WWWW567890123456789012345678901234567890',
  carrier: 'CanadaPost',
} as const;

async function createArrivedPackage(session: AuthSession, fields: Partial<NewPackage>, ageHours = 0, note?: string) {
  const savedPackage = await createPackage(session, { locationId: BORDER_LOCATION.id, ...fields });
  await sendStaffEvent(session, savedPackage, 'arrived', { occurredAt: subHours(new Date(), ageHours), note });
  return savedPackage;
}

async function createShopperWithPackages() {
  const session = await createShopper(BORDER_LOCATION.id, { country: 'CA' });
  await createPackage(session, {
    nickname: 'Coffee grinder',
    carrier: 'USPS',
    trackingNumber: '9400100000000000123453',
  });
  await createArrivedPackage(session, { nickname: 'Camera lens', carrier: 'FedEx', trackingNumber: '770000123455' });
  await createArrivedPackage(session, { nickname: 'Hiking boots' });
  const jacket = await createArrivedPackage(session, {
    nickname: 'Rain jacket',
    carrier: 'DHL',
    trackingNumber: '1234567891',
  });
  await sendStaffEvent(session, jacket, 'picked_up');
  const lamp = await createArrivedPackage(session, {
    nickname: 'Desk lamp',
    carrier: 'Other',
    trackingNumber: 'TBA000000012345',
  });
  await sendStaffEvent(session, lamp, 'returned', { note: 'Not collected within the hold period.' });
  return session;
}

test('list', async ({ page }) => {
  await openApp(page, '/packages', await createShopperWithPackages());
  await expect(getPackageRows(page)).toHaveCount(3);
  await captureScreen(page, 'packages-awaiting');

  await page.getByRole('tab', { name: 'Picked up' }).click();
  await captureScreen(page, 'packages-picked-up');

  await getButton(page, 'Search packages').click();
  await page.getByRole('searchbox').fill('boots');
  await captureScreen(page, 'packages-search');
});

for (const [status, trackingNumber] of Object.entries({
  expected: '9400100000000000123453',
  arrived: TRACKING_NUMBER,
  'picked-up': '1234567891',
  returned: 'TBA000000012345',
})) {
  test(`detail, ${status}`, async ({ page }) => {
    await openApp(page, `/package/${trackingNumber}`, await createShopperWithPackages());
    await expect(getButton(page, 'Edit package')).toBeVisible();
    await captureScreen(page, `package-${status}`);
  });
}

test('long text and an ended hold', async ({ page }) => {
  const session = await createUser();
  const note = 'The box is dented on one corner and was taped up again by the courier. Please check it at the counter.';
  await createArrivedPackage(session, LONG_TEXT_FIELDS, 24 * 95, note);
  await openApp(page, '/packages', session);
  await expect(getPackageRows(page)).toHaveCount(1);
  await captureScreen(page, 'packages-long-text');

  await getPackageRows(page).click();
  await captureScreen(page, 'package-long-text');
  await getText(page, 'Total').scrollIntoViewIfNeeded();
  await captureScreen(page, 'package-long-text-end');

  await getButton(page, 'Edit package').click();
  await captureScreen(page, 'tracking-edit-long-text');
});

test('offline, pending and rejected', async ({ page, context }) => {
  await openApp(page, '/packages', await createShopperWithPackages());
  await expect(getPackageRows(page)).toHaveCount(3);
  await context.setOffline(true);
  await addTracking(page, '7000000000123456', 'Board game');
  await captureScreen(page, 'packages-offline-toast');
  await expect(getText(page, 'Saved on this phone')).toBeHidden();
  await captureScreen(page, 'packages-offline');

  await getButton(page, /^Board game/).click();
  await captureScreen(page, 'package-pending');

  const json = { code: 'validation_failed', message: 'This location no longer accepts packages. Choose another.' };
  await page.route(`${API_URL}/packages`, (route, request) =>
    request.method() === 'POST' ? route.fulfill({ status: 400, json }) : route.continue(),
  );
  await context.setOffline(false);
  await expect(getButton(page, 'Fix details')).toBeVisible();
  await captureScreen(page, 'package-rejected');

  await getButton(page, 'Delete package').click();
  await captureScreen(page, 'package-delete');
});

test('form', async ({ page }) => {
  await openApp(page, '/packages', await createShopper(BORDER_LOCATION.id));
  await expect(getText(page, 'No packages yet.')).toBeVisible();
  await captureScreen(page, 'packages-empty');

  await getButton(page, 'Add tracking').click();
  await page.getByRole('textbox', { name: 'Nickname' }).fill('Hiking boots');
  await page.getByRole('textbox', { name: 'Tracking number' }).fill(TRACKING_NUMBER);
  await captureScreen(page, 'tracking-add');

  await getButton(page, 'Close').click();
  await captureScreen(page, 'tracking-discard');
});

test('form errors', async ({ page }) => {
  await openApp(page, '/packages', await createUser());
  await addTracking(page, 'https://shop.example/orders/12345678');
  await expect(page.getByRole('alert')).toHaveCount(2);
  await captureScreen(page, 'tracking-errors');
});

for (const [name, path] of Object.entries({ packages: '/packages', package: `/package/${TRACKING_NUMBER}` })) {
  test(`${name}, loading`, async ({ page }) => {
    await stallApi(page, '/packages');
    await openApp(page, path, await createUser());
    await expect(page.getByRole('progressbar')).toBeVisible();
    await captureScreen(page, `${name}-loading`);
  });

  test(`${name}, error`, async ({ page }) => {
    await blockApi(page);
    await openApp(page, path, await createUser());
    await expect(getButton(page, 'Retry')).toBeVisible();
    await captureScreen(page, `${name}-error`);
  });

  test(`${name}, guest`, async ({ page }) => {
    await openApp(page, path);
    await expect(getButton(page, 'Sign in')).toBeVisible();
    await captureScreen(page, `${name}-guest`);
  });
}

test('unknown package', async ({ page }) => {
  await openApp(page, `/package/${TRACKING_NUMBER}`, await createUser());
  await expect(getText(page, 'Package not found')).toBeVisible();
  await captureScreen(page, 'package-not-found');
});

test('unknown route', async ({ page }) => {
  await openApp(page, '/no/such/route');
  await expect(getButton(page, 'Go to the map')).toBeVisible();
  await captureScreen(page, 'route-not-found');
});
