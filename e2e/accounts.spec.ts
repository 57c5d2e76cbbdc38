import { expect, test } from '@playwright/test';

import type { User } from '@/apis/generated';

import { fillSignUpForm, getField, getToggle, submitSignInForm, submitWithCode } from './support/accounts';
import {
  BORDER_LOCATION,
  callApi,
  createPackage,
  createUser,
  generateEmail,
  listMessages,
  PASSWORD,
  receiveCode,
  sendStaffEvent,
} from './support/api';
import { getButton, getText, openApp } from './support/app';

test('creates an account by typing the emailed code', async ({ page }) => {
  const email = generateEmail();
  await page.goto('/');
  await getButton(page, 'Create account').click();
  await fillSignUpForm(page, email);

  const code = await receiveCode(email, () => getButton(page, 'Continue').click());
  await expect(getField(page, 'Verification code').first()).toBeFocused();
  await page.keyboard.type(code);

  await expect(page).toHaveURL('/map');
});

test('returns a guest to the location after sign-in with a padded, upper-case email', async ({ page }) => {
  const { user } = await createUser();
  await openApp(page, `/location/${BORDER_LOCATION.id}`);
  await getButton(page, /^Sign in/).click();

  await submitSignInForm(page, ` ${user.email.toUpperCase()} `);

  await expect(getText(page, new RegExp(user.customerId))).toBeVisible();
});

test('signs in with a pasted code that has a space in it', async ({ page }) => {
  const { user } = await createUser();
  await page.goto('/sign-in-code?returnTo=/profile');
  await getField(page, 'Email').fill(user.email);
  const code = await receiveCode(user.email, () => getButton(page, 'Send code').click());

  await page.evaluate((text) => navigator.clipboard.writeText(text), `${code.slice(0, 3)} ${code.slice(3)}`);
  await getField(page, 'Verification code').first().press('ControlOrMeta+v');

  await expect(getText(page, user.customerId)).toBeVisible();
});

test('resets a forgotten password', async ({ page }) => {
  const { user } = await createUser();
  await page.goto('/sign-in?returnTo=/profile');
  await getField(page, 'Email').fill(user.email);
  await getButton(page, 'Forgot password?').click();
  await getField(page, 'New password').fill('a-new-password');

  await submitWithCode(page, 'Send code', user.email);

  await expect(page).toHaveURL('/profile');
  expect(await callApi('POST /auth/sign-in', { email: user.email, password: 'a-new-password' })).toMatchObject({
    user,
  });
});

test('changes the email', async ({ page }) => {
  const newEmail = generateEmail();
  await openApp(page, '/settings/email', await createUser());
  await getField(page, 'New email').fill(newEmail);
  await getField(page, 'Current password').fill(PASSWORD);

  await submitWithCode(page, 'Send code', newEmail);

  await expect(getButton(page, `Edit profile, Maya Tremblay, ${newEmail}`)).toBeVisible();
});

test('verifies a number copied with an invisible character', async ({ page }) => {
  const session = await createUser();
  await openApp(page, '/settings/notifications', session);
  await getField(page, 'Mobile number').fill('+1\uFE0D-613-555-0142');

  await submitWithCode(page, 'Verify', '+16135550142');

  await expect(getField(page, 'Mobile number')).toHaveValue('(613) 555-0142');
  expect((await callApi<User>('GET /me', undefined, session.token)).phone).toBe('+16135550142');
});

test('sends no push to a phone that has signed out', async ({ page }) => {
  const session = await createUser();
  const savedPackage = await createPackage(session);
  await openApp(page, '/settings/notifications', session);
  await getToggle(page, 'Push').click();
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Notifications, Push, Email')).toBeVisible();
  await getButton(page, 'Sign out').click();
  await Promise.all([page.waitForResponse('**/auth/sign-out'), getButton(page, 'Yes, sign out').click()]);

  await sendStaffEvent(session, savedPackage, 'arrived');

  await expect
    .poll(async () => (await listMessages()).filter(({ packageId }) => packageId === savedPackage.id))
    .toMatchObject([{ channel: 'email' }]);
});

test('deletes the account', async ({ page }) => {
  const session = await createUser();
  await openApp(page, '/profile', session);
  await getButton(page, 'Delete account').click();

  await getButton(page, 'Delete my account').click();

  await expect(page).toHaveURL('/welcome');
  await expect(callApi('POST /auth/sign-in', { email: session.user.email, password: PASSWORD })).rejects.toThrow('401');
});
