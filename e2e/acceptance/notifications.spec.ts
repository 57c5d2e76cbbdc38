import { expect, test } from '@playwright/test';

import type { NotificationPrefs } from '@/apis/generated';

import { enterCode, generatePhone, getField, getToggle, submitWithCode } from '../support/accounts';
import { callApi, createPackage, createUser, listMessages, receiveCode, sendStaffEvent } from '../support/api';
import { getText, openApp } from '../support/app';

test('8. Arrival alert: shows the pickup code and sends three messages', async ({ page }) => {
  const session = await createUser();
  const savedPackage = await createPackage(session);
  const phone = generatePhone();
  await openApp(page, '/settings/notifications', session);
  await getToggle(page, 'Push').click();
  await getField(page, 'Mobile number').fill(phone);
  await submitWithCode(page, 'Verify', phone);
  await expect
    .poll(() => callApi<NotificationPrefs>('GET /prefs', undefined, session.token))
    .toMatchObject({ push: true, email: true, sms: true });
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Packages' }).click();
  await page.getByRole('button', { name: /Expected/ }).click();

  await sendStaffEvent(session, savedPackage, 'arrived');

  const listPackageMessages = async () =>
    (await listMessages()).filter(({ packageId }) => packageId === savedPackage.id);
  await expect.poll(listPackageMessages).toHaveLength(3);
  const messages = await listPackageMessages();
  expect(messages.map(({ channel }) => channel).sort()).toEqual(['email', 'push', 'sms']);

  const pickupCode = String(/\b\d{6}\b/.exec(String(messages.find(({ channel }) => channel === 'sms')?.body)));
  await expect(getText(page, 'Ready for pickup')).toBeVisible();
  await expect(page.getByLabel(`Pickup code ${[...pickupCode].join(' ')}`)).toBeVisible();
});

test('10. Unverified SMS: requests a code and stays off until it is verified', async ({ page }) => {
  const phone = generatePhone();
  const toggle = getToggle(page, 'Text message');
  await openApp(page, '/settings/notifications', await createUser());
  await getField(page, 'Mobile number').fill(phone);

  const code = await receiveCode(phone, () => toggle.click());
  await expect(getText(page, 'Enter your code')).toBeVisible();
  await expect(toggle).not.toBeChecked();

  await enterCode(page, code);
  await expect(toggle).toBeChecked();
});
