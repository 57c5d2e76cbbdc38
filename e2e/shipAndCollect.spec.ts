import { expect, test } from '@playwright/test';

import type { AuthSession, Directory } from '@/apis/generated';

import { fillSignUpForm, getField, submitWithCode } from './support/accounts';
import { callApi, generateEmail, listMessages, PASSWORD, sendStaffEvent, TRACKING_NUMBER } from './support/api';
import { getButton, getText } from './support/app';
import { getClusters, pressDirections, pressClustersUntilPin } from './support/finder';
import { getPackageRows } from './support/packages';

test('a new user finds a location, ships a package there and collects it with the code', async ({ page }) => {
  const email = generateEmail();

  const session = await test.step('sign up', async () => {
    await page.goto('/');
    await getButton(page, 'Create account').click();
    await fillSignUpForm(page, email);
    await submitWithCode(page, 'Continue', email);
    await expect(getClusters(page).first()).toBeVisible();
    return callApi<AuthSession>('POST /auth/sign-in', { email, password: PASSWORD });
  });

  const location = await test.step('press clusters down to a pin and open its location', async () => {
    await pressClustersUntilPin(page);
    await getButton(page, 'Details').click();
    await page.waitForURL('/location/*');
    const { locations } = await callApi<Directory>('GET /locations');
    return locations.find(({ id }) => page.url().endsWith(`/${id}`))!;
  });
  const shipment = { trackingNumber: TRACKING_NUMBER, locationId: location.id };

  await test.step('get directions', async () => {
    expect(await pressDirections(page)).toBe(`${location.lat},${location.lon}`);
  });

  await test.step('copy the shipping address', async () => {
    await getButton(page, 'Copy shipping address').click();
    await expect
      .poll(() => page.evaluate(() => navigator.clipboard.readText()))
      .toContain(`${session.user.customerId}\n${location.street}`);
  });

  await test.step('save the tracking number', async () => {
    await getButton(page, 'Back').click();
    await page.getByRole('tab', { name: 'Packages' }).click();
    await getButton(page, 'Add tracking').click();
    await getField(page, 'Tracking number').fill(TRACKING_NUMBER);
    await getButton(page, 'Shipping to, Choose a location').click();
    await page
      .getByRole('searchbox', { name: 'Name, city or postal code' })
      .fill(`${location.name} ${location.street}`);
    await page.getByRole('radio', { name: location.street }).click();
    await getButton(page, 'Save').click();
    await getButton(page, 'Not now').click();
    await expect(getPackageRows(page)).toHaveText([/Expected/]);
  });

  const pickupCode = await test.step('staff log the arrival, and the email and the app show one code', async () => {
    const findEmail = async () =>
      (await listMessages()).find(({ recipient, packageId }) => recipient === email && packageId);
    await sendStaffEvent(session, shipment, 'arrived');
    await expect.poll(findEmail).toBeDefined();
    const emailedCode = /\b\d{6}\b/.exec((await findEmail())!.body)![0];

    await getPackageRows(page).click();
    await expect(page.getByLabel(`Pickup code ${[...emailedCode].join(' ')}`)).toBeVisible();
    return emailedCode;
  });

  await test.step('staff log the handover, and the package moves to Picked up', async () => {
    await sendStaffEvent(session, shipment, 'picked_up', { pickupCode, identityChecked: undefined });
    await getButton(page, 'Back').click();
    await expect(getText(page, 'Nothing awaiting pickup.')).toBeVisible();
    await page.getByRole('tab', { name: 'Picked up' }).click();
    await expect(getPackageRows(page)).toHaveText([/Picked up/]);
  });
});
