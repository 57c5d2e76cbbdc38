import { expect, type Page } from '@playwright/test';

import type { AuthSession } from '@/apis/generated';

import { BORDER_LOCATION, createUser, STANDARD_LOCATION } from '../support/api';
import { blockApi, getButton, getText, openApp, stallApi } from '../support/app';
import { LONG_TEXT_FIELDS, MONDAY_AFTERNOON, overrideLocation } from '../support/finder';
import { captureScreen, test } from '../support/screenshots';

test.beforeEach(({ page }) => page.clock.setSystemTime(MONDAY_AFTERNOON));

async function openLocation(page: Page, locationId: string, session?: AuthSession) {
  await openApp(page, `/location/${locationId}`, session);
  await expect(getButton(page, 'Directions')).toBeVisible();
}

async function captureTopAndBottom(page: Page, name: string) {
  await captureScreen(page, name);
  await getButton(page, 'Directions').hover();
  await page.mouse.wheel(0, 3000);
  await captureScreen(page, `${name}-hours`);
}

test('a Canadian shopper at a border location', async ({ page }) => {
  await openLocation(page, BORDER_LOCATION.id, await createUser({ country: 'CA' }));
  await captureTopAndBottom(page, 'location-border');
});

test('default location', async ({ page }) => {
  await openLocation(page, STANDARD_LOCATION.id, await createUser());
  await getButton(page, 'Set as my default').click();
  await expect(getButton(page, 'Your default')).toBeVisible();
  await captureScreen(page, 'location-default');
});

test('field-by-field copy', async ({ page }) => {
  await openLocation(page, STANDARD_LOCATION.id, await createUser());
  await getButton(page, 'Copy one field at a time').click();
  await getButton(page, /^Copy Last name/).click();
  await captureScreen(page, 'location-fields');
});

test('guest', async ({ page }) => {
  await openLocation(page, STANDARD_LOCATION.id);
  await captureScreen(page, 'location-guest');
});

test('long text', async ({ page }) => {
  await overrideLocation(page, STANDARD_LOCATION.id, LONG_TEXT_FIELDS);
  await openLocation(
    page,
    STANDARD_LOCATION.id,
    await createUser({ name: 'Marie-Alexandrine de la Rochefoucauld-Tremblay' }),
  );
  await captureTopAndBottom(page, 'location-long-text');
});

test('deactivated', async ({ page }) => {
  await overrideLocation(page, STANDARD_LOCATION.id, { active: false });
  await openLocation(page, STANDARD_LOCATION.id, await createUser());
  await captureScreen(page, 'location-deactivated');
});

test('offline', async ({ page }) => {
  await openLocation(page, STANDARD_LOCATION.id, await createUser());
  await blockApi(page);
  await page.reload();
  await expect(getText(page, /^Offline, last updated/)).toBeVisible();
  await captureScreen(page, 'location-offline');
});

test('loading', async ({ page }) => {
  await stallApi(page, '/locations');
  await openApp(page, `/location/${STANDARD_LOCATION.id}`);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'location-loading');
});

test('failed load', async ({ page }) => {
  await blockApi(page);
  await openApp(page, `/location/${STANDARD_LOCATION.id}`);
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'location-error');
});

test('unknown ID', async ({ page }) => {
  await openApp(page, '/location/unknown');
  await expect(getButton(page, 'Find a pickup location')).toBeVisible();
  await captureScreen(page, 'location-not-found');
});
