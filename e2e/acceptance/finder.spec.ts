import { expect, test, type Page } from '@playwright/test';

import { buildHours, MONDAY } from '@/tests/support/locationBuilders';

import { createUser, STANDARD_LOCATION } from '../support/api';
import { getButton, getText, openApp } from '../support/app';
import {
  getClusters,
  getFilterChip,
  getSearchField,
  overrideLocation,
  pressDirections,
  submitSearch,
} from '../support/finder';

async function countLocationsOnMap(page: Page) {
  const pinCount = await getButton(page, /, (pickup|border) location$/).count();
  const clusterSizes = await getClusters(page).allTextContents();
  return clusterSizes.reduce((count, clusterSize) => count + Number(clusterSize), pinCount);
}

/** From top to bottom; recycled rows can be in any order in the document. */
function listRowDistances(page: Page) {
  return getText(page, /^(< )?[\d.]+ km$/).evaluateAll((elements) =>
    elements
      .sort((first, second) => first.getBoundingClientRect().top - second.getBoundingClientRect().top)
      .map(({ textContent }) => parseFloat(textContent.replace('<', ''))),
  );
}

test('2. Postcode search: centres the map on 10001 and sorts the list by distance', async ({ page }) => {
  await openApp(page, '/map');

  await submitSearch(page, '10001');

  await expect(page.getByRole('img', { name: '10001 · New York, NY' })).toBeInViewport();
  await expect(getButton(page, /, pickup location$/).first()).toBeVisible();

  await getButton(page, 'Show list').click();

  await expect(getText(page, STANDARD_LOCATION.name)).toBeInViewport();
  const distances = await listRowDistances(page);
  expect(distances.length).toBeGreaterThan(3);
  expect(distances).toEqual([...distances].sort((first, second) => first - second));
});

test('3. Border filter: leaves exactly the 26 border locations', async ({ page }) => {
  await openApp(page, '/map');
  await expect.poll(() => countLocationsOnMap(page)).toBeGreaterThan(1000);

  await getFilterChip(page, 'Border only').click();

  await expect.poll(() => countLocationsOnMap(page)).toBe(26);
});

test('4. Location details: shows weekly hours, prices with currency and the address with the customer ID', async ({
  page,
}) => {
  const session = await createUser();

  await openApp(page, `/location/${STANDARD_LOCATION.id}`, session);

  await expect(getText(page, /^(To|Mon|Tues|Wednes|Thurs|Fri|Satur|Sun)day$/)).toHaveCount(7);
  await expect(getText(page, /^US\$\d+\.\d\d( a day)?$/)).toHaveCount(4);
  await expect(getText(page, `#${session.user.customerId}`)).toBeVisible();
});

test('5. Directions: opens the maps app at the coordinates of the location', async ({ page }) => {
  await openApp(page, `/location/${STANDARD_LOCATION.id}`);

  expect(await pressDirections(page)).toBe('40.7468,-73.9958');
});

test('Near me shows the locations around the position', async ({ page, context }) => {
  await openApp(page, '/map');
  await expect(getClusters(page).first()).toBeVisible();
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 48.99, longitude: -123.07 });

  await getButton(page, 'Near me').click();

  await expect(getSearchField(page)).toHaveValue('Your location');
  await expect(getButton(page, 'Tyee Parcel Stop, border location')).toBeInViewport();
});

test.describe('on a phone in Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('a location in St. John’s opens at its own 9:00 AM', async ({ page }) => {
    await overrideLocation(page, STANDARD_LOCATION.id, {
      hours: buildHours([MONDAY], '09:00-17:00', 'America/St_Johns'),
    });
    await page.clock.setFixedTime('2027-01-11T12:29:59Z');
    await openApp(page, `/location/${STANDARD_LOCATION.id}`);
    await expect(getText(page, 'Closed · Opens 9:00 AM')).toBeVisible();

    await page.clock.setFixedTime('2027-01-11T12:30:00Z');

    await expect(getText(page, 'Open · Closes 5:00 PM')).toBeVisible();
  });
});
