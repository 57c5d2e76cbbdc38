import { expect, type Page } from '@playwright/test';

import type { NotificationPrefs } from '@/apis/generated';

import {
  enterCode,
  fillSignUpForm,
  generatePhone,
  getField,
  getToggle,
  submitSignInForm,
  submitWithCode,
} from '../support/accounts';
import { BORDER_LOCATION, createPackage, createUser, generateEmail, receiveCode, sendStaffEvent } from '../support/api';
import { blockApi, getButton, getText, openApp, stallApi } from '../support/app';
import { API_URL } from '../support/environment';
import { addTracking, createShopper } from '../support/packages';
import { captureScreen, test } from '../support/screenshots';

const LONG_NAME = 'Marie-Ève Alexandrina de la Rochefoucauld-Wolfeschlegelsteinhausen';

async function captureWithText(page: Page, text: string | RegExp, name: string) {
  await expect(getText(page, text).first()).toBeVisible();
  await captureScreen(page, name);
}

function createCanadianUser() {
  return createShopper(BORDER_LOCATION.id, { country: 'CA' });
}

test('welcome', async ({ page }) => {
  await page.goto('/');
  await captureWithText(page, 'Browse as guest', 'welcome');
});

test('sign in', async ({ page }) => {
  await page.goto('/sign-in');
  await captureWithText(page, 'Welcome back', 'sign-in');
  await submitSignInForm(page, generateEmail());
  await captureWithText(page, /don’t match/, 'sign-in-error');
  await getButton(page, 'Forgot password?').click();
  await captureWithText(page, 'Reset password', 'sign-in-reset-password');
  await getButton(page, 'Back').click();
  await getButton(page, 'Email me a code instead').click();
  await blockApi(page);
  await getButton(page, 'Send code').click();
  await captureWithText(page, /needs a connection/, 'sign-in-code-offline');
});

test('create account', async ({ page }) => {
  const email = generateEmail();
  await page.goto('/sign-up');
  await captureWithText(page, 'Create account', 'sign-up');
  await getButton(page, 'Continue').click();
  await captureWithText(page, 'Enter your email address.', 'sign-up-errors');
  await fillSignUpForm(page, email);
  const code = await receiveCode(email, () => getButton(page, 'Continue').click());
  await captureWithText(page, 'Enter your code', 'sign-up-code');
  await enterCode(page, code === '000000' ? '111111' : '000000');
  await captureWithText(page, /code is wrong/, 'sign-up-code-wrong');
});

test('profile', async ({ page }) => {
  await openApp(page, '/profile', await createCanadianUser());
  await captureWithText(page, BORDER_LOCATION.name, 'profile');
  await getButton(page, /^Country/).click();
  await captureWithText(page, 'Where do you live?', 'profile-country');
  await getButton(page, 'Close').click();
  await getButton(page, 'Sign out').click();
  await captureWithText(page, 'Sign out?', 'profile-sign-out');
  await getButton(page, 'Cancel').click();
  await getButton(page, /^Edit profile/).click();
  await captureWithText(page, 'Full name', 'profile-edit');
  await getButton(page, /^Change email/).click();
  await captureWithText(page, 'New email', 'profile-email');
});

test('profile as a guest', async ({ page }) => {
  await openApp(page, '/profile');
  await captureWithText(page, 'Get your customer ID', 'profile-guest');
  await getButton(page, /^About/).click();
  await captureWithText(page, 'GeoNames', 'profile-about');
});

test('sign out with an unsynced package', async ({ page }) => {
  await openApp(page, '/profile', await createCanadianUser());
  await expect(getText(page, BORDER_LOCATION.name)).toBeVisible();
  await blockApi(page);
  await page.goto('/packages');
  await addTracking(page);
  await page.getByRole('tab', { name: 'Profile' }).click();
  await getButton(page, 'Sign out').click();
  await captureWithText(page, 'Sign out anyway', 'profile-sign-out-unsynced');
});

test('push offer', async ({ page }) => {
  await openApp(page, '/packages', await createCanadianUser());
  await addTracking(page);
  await captureWithText(page, 'Not now', 'notifications-push-offer');
});

test('delete account', async ({ page }) => {
  const session = await createUser();
  await sendStaffEvent(session, await createPackage(session, { nickname: 'Hiking boots' }), 'arrived');
  await sendStaffEvent(session, await createPackage(session, { trackingNumber: '9400100000000000123453' }), 'arrived');
  await openApp(page, '/profile', session);
  await getButton(page, 'Delete account').click();
  await captureWithText(page, 'Hiking boots', 'profile-delete');
});

test('long name and email', async ({ page }) => {
  const email = `marie-eve.de.la.rochefoucauld.${generateEmail()}`;
  await openApp(page, '/profile', await createUser({ name: LONG_NAME, email }));
  await captureWithText(page, 'Email', 'profile-long-text');
  await getButton(page, /^Notifications/).click();
  await captureWithText(page, 'Push', 'notifications-long-text');
});

test('notifications', async ({ page }) => {
  const phone = generatePhone();
  await openApp(page, '/settings/notifications', await createUser());
  await captureWithText(page, 'Push', 'notifications');
  await getToggle(page, 'Email').click();
  await getToggle(page, 'Text message').click();
  await captureWithText(page, /All alerts are off/, 'notifications-all-off');
  await getToggle(page, 'Email').click();
  await getToggle(page, 'Push').click();
  await getField(page, 'Mobile number').fill(phone);
  await submitWithCode(page, 'Verify', phone);
  await captureWithText(page, 'Message rates may apply.', 'notifications-all-on');
});

test('push denied and phone verification', async ({ page }) => {
  await openApp(page, '/settings/notifications', await createUser());
  await page.evaluate(() => localStorage.setItem('fakePushPermission', 'denied'));
  await page.reload();
  await getField(page, 'Mobile number').fill('(250) 555-0142');
  await captureWithText(page, 'Off in system settings.', 'notifications-push-denied');
  await getButton(page, 'Verify').click();
  await expect(getField(page, 'Verification code').first()).toBeFocused();
  await page.keyboard.type('730');
  await captureWithText(page, 'Enter your code', 'notifications-phone-code');
});

test('notifications while loading', async ({ page }) => {
  await stallApi(page, '/prefs');
  await openApp(page, '/settings/notifications', await createUser());
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'notifications-loading');
});

test('notifications after a failed load', async ({ page }) => {
  await blockApi(page);
  await openApp(page, '/settings/notifications', await createUser());
  await captureWithText(page, 'Retry', 'notifications-error');
});

test('notifications offline', async ({ page }) => {
  await openApp(page, '/settings/notifications', await createUser());
  await expect(getToggle(page, 'Email')).toBeChecked();
  await blockApi(page);
  await page.reload();
  await captureWithText(page, /^Offline, last updated/, 'notifications-offline');
});

test('notifications without gateways', async ({ page }) => {
  const json: NotificationPrefs = { push: false, email: true, sms: false, pushAvailable: false, smsAvailable: false };
  await page.route(`${API_URL}/prefs`, (route) => route.fulfill({ json }));
  await openApp(page, '/settings/notifications', await createUser());
  await captureWithText(page, 'Not available right now', 'notifications-unavailable');
});

test('notifications as a guest', async ({ page }) => {
  await openApp(page, '/settings/notifications');
  await captureWithText(page, 'Sign in to continue', 'notifications-guest');
});
