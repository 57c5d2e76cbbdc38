import { expect, type Page } from '@playwright/test';

import type { AuthSession } from '@/apis/generated';

import { BORDER_LOCATION, createUser } from '../support/api';
import { blockApi, getButton, getText, openApp, stallApi } from '../support/app';
import {
  getClusters,
  getFilterChip,
  getSearchField,
  LONG_TEXT_FIELDS,
  MONDAY_AFTERNOON,
  overrideLocation,
  pressClustersUntilPin,
  submitSearch,
  waitForIdleMap,
} from '../support/finder';
import { captureScreen, test } from '../support/screenshots';

const POINT_ROBERTS_LOCATION_COORDINATES = { lat: 48.98538, lon: -123.07797 };

test.beforeEach(({ page }) => page.clock.setSystemTime(MONDAY_AFTERNOON));

async function openMap(page: Page, session?: AuthSession) {
  await openApp(page, '/map', session);
  await expect(getClusters(page).first()).toBeVisible();
}

async function captureMap(page: Page, state: string) {
  await waitForIdleMap(page);
  await captureScreen(page, `map-${state}`);
}

async function captureMapAndList(page: Page, state: string) {
  await captureMap(page, state);
  await getButton(page, 'Show list').click();
  await captureScreen(page, `list-${state}`);
}

test('without an origin', async ({ page }) => {
  await openMap(page);
  await captureMapAndList(page, 'continent');
});

test('a US shopper selects a pin', async ({ page }) => {
  await openMap(page, await createUser());
  await submitSearch(page, '10010');
  await pressClustersUntilPin(page);
  await captureMapAndList(page, 'nearby');
});

test('a Canadian shopper filters by border', async ({ page }) => {
  await openMap(page, await createUser({ country: 'CA' }));
  await submitSearch(page, 'V6B');
  await getFilterChip(page, 'Border only').click();
  await captureMapAndList(page, 'border');
});

test('locations at the same coordinates', async ({ page }) => {
  await overrideLocation(page, BORDER_LOCATION.id, POINT_ROBERTS_LOCATION_COORDINATES);
  await openMap(page);
  await submitSearch(page, '98281');
  await pressClustersUntilPin(page);
  await expect(getText(page, '1 of 2 at this spot')).toBeVisible();
  await captureMap(page, 'same-coordinates');
});

test('long text', async ({ page }) => {
  await overrideLocation(page, BORDER_LOCATION.id, LONG_TEXT_FIELDS);
  await openMap(page, await createUser({ country: 'CA' }));
  await submitSearch(page, '98230');
  await getButton(page, /^Papeterie/).click();
  await captureMapAndList(page, 'long-text');
});

test('no location within the radius', async ({ page }) => {
  await openMap(page);
  await submitSearch(page, 'P0L');
  await captureMapAndList(page, 'empty');
});

test('no location matches the filters', async ({ page }) => {
  await page.clock.setSystemTime('2027-01-11T08:30:00Z');
  await openMap(page);
  await getFilterChip(page, 'Border only').click();
  await getFilterChip(page, 'Open now').click();
  await captureMapAndList(page, 'no-match');
});

test('loading', async ({ page }) => {
  await stallApi(page, '/locations');
  await openApp(page, '/map');
  await expect(getText(page, 'Loading pickup locations…')).toBeVisible();
  await captureMapAndList(page, 'loading');
});

test('failed load', async ({ page }) => {
  await blockApi(page);
  await openApp(page, '/map');
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureMap(page, 'error');
});

test('offline', async ({ page }) => {
  await openMap(page);
  await submitSearch(page, 'Toronto, ON');
  await blockApi(page);
  await page.reload();
  await expect(getText(page, /^Offline, last updated/)).toBeVisible();
  await captureMapAndList(page, 'offline');
});

test('search', async ({ page }) => {
  await openMap(page);
  await getSearchField(page).focus();
  await captureScreen(page, 'search-empty');
  await getSearchField(page).fill('port');
  await captureScreen(page, 'search-suggestions');
  await submitSearch(page, 'sault sainte marie');
  await captureScreen(page, 'search-ambiguous');
  await submitSearch(page, '00000');
  await captureScreen(page, 'search-not-recognised');
});

test('location permission denied', async ({ page }) => {
  await openMap(page);
  await getButton(page, 'Near me').click();
  await expect(getButton(page, 'Not now')).toBeVisible();
  await captureMap(page, 'permission-denied');
});

test('location picker', async ({ page }) => {
  await openApp(page, '/profile', await createUser({ country: 'CA' }));
  await getButton(page, /^Default location/).click();
  await page.getByRole('searchbox').fill('blaine');
  await page.getByRole('radio', { name: BORDER_LOCATION.name }).click();
  await expect(page.getByRole('searchbox')).toBeHidden();
  await getButton(page, `Default location, ${BORDER_LOCATION.name}`).click();
  await captureScreen(page, 'picker');
  await page.getByRole('searchbox').fill('zzz');
  await captureScreen(page, 'picker-empty');
});
