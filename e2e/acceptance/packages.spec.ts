import { expect, test } from '@playwright/test';

import { createPackage, createUser, sendStaffEvent } from '../support/api';
import { getButton, getText, openApp } from '../support/app';
import { addTracking, createShopper, getPackageRows, refocusPackages } from '../support/packages';

test('1. a fresh account shows the empty message in both segments', async ({ page }) => {
  await openApp(page, '/packages', await createUser());

  for (const name of ['Picked up', 'Awaiting pickup']) {
    await page.getByRole('tab', { name }).click();
    await expect(page.getByRole('tab', { name, selected: true })).toBeVisible();
    await expect(getText(page, 'No packages yet.')).toBeVisible();
    await expect(getText(page, 'Ship an order to your pickup location and add its tracking number.')).toBeVisible();
  }
});

test('6. an added tracking number appears under Awaiting pickup as expected', async ({ page }) => {
  await openApp(page, '/packages', await createShopper());

  await addTracking(page, '1Z999AA10123456784');

  await expect(page.getByRole('tab', { name: 'Awaiting pickup', selected: true })).toBeVisible();
  await expect(getPackageRows(page)).toHaveText([/Expected.*UPS · 1Z999AA10123456784/]);
});

test('7. a duplicate tracking number opens the existing package', async ({ page }) => {
  await openApp(page, '/packages', await createShopper());
  await addTracking(page, '1Z999AA10123456784', 'Hiking boots');
  await getButton(page, 'Not now').click();

  await addTracking(page, '1Z999AA10123456784');

  await expect(page.getByRole('heading', { name: 'Hiking boots' })).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getPackageRows(page)).toHaveCount(1);
});

test('9. a picked_up event moves the package to Picked up', async ({ page }) => {
  const session = await createUser();
  const savedPackage = await createPackage(session);
  await sendStaffEvent(session, savedPackage, 'arrived');
  await openApp(page, '/packages', session);
  await expect(getPackageRows(page)).toHaveText([/Arrived/]);

  await sendStaffEvent(session, savedPackage, 'picked_up');
  await refocusPackages(page);

  await expect(getText(page, 'Nothing awaiting pickup.')).toBeVisible();
  await page.getByRole('tab', { name: 'Picked up' }).click();
  await expect(getPackageRows(page)).toHaveText([/Picked up/]);
});

test('11. a number added offline shows "pending sync" until it syncs on reconnect', async ({ page, context }) => {
  await openApp(page, '/packages', await createShopper());
  await expect(getText(page, 'No packages yet.')).toBeVisible();
  await context.setOffline(true);
  await addTracking(page);
  await expect(getPackageRows(page)).toHaveText([/pending sync/]);

  await context.setOffline(false);

  await expect(getPackageRows(page)).toHaveText([/Expected/]);
});

test('12. an arrived package has no Delete option', async ({ page }) => {
  const session = await createUser();
  const savedPackage = await createPackage(session);
  await sendStaffEvent(session, savedPackage, 'arrived');
  await openApp(page, `/package/${savedPackage.id}`, session);

  await getButton(page, 'Edit package').click();

  // The count covers the form and the detail screen, which stays mounted below it.
  await expect(getButton(page, 'Save')).toBeVisible();
  await expect(page.getByText('Delete')).toHaveCount(0);
});
