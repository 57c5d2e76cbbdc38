import { expect, type Page } from '@playwright/test';

import type { Directory, Location } from '@/apis/generated';
import { buildHours, EVERY_DAY } from '@/tests/support/locationBuilders';

import { callApi } from './api';
import { getButton } from './app';
import { API_URL } from './environment';

/** 5:20 PM in New York: some locations are open, some close soon and some have closed. */
export const MONDAY_AFTERNOON = '2027-01-11T22:20:00Z';

export const LONG_TEXT_FIELDS: Partial<Location> = {
  name: 'Papeterie et centre d’expédition Saint-Jean-Baptiste-de-Rouville',
  street: '12450 Boulevard Maurice-Duplessis Nord-Ouest, Suite 1200',
  hours: buildHours(EVERY_DAY, '10:00-12:30,13:30-22:30'),
  closedDates: ['2027-01-14', '2027-01-15', '2027-02-15', '2028-01-01'],
};

export function getSearchField(page: Page) {
  return page.getByRole('searchbox', { name: 'Postal code, ZIP or city' });
}

export async function submitSearch(page: Page, query: string) {
  await getSearchField(page).fill(query);
  await getSearchField(page).press('Enter');
}

export function getFilterChip(page: Page, name: 'All' | 'Border only' | 'Open now') {
  return page.getByRole('checkbox', { name });
}

export function getClusters(page: Page) {
  return page.getByRole('button', { name: /^Group of \d+ locations$/ });
}

/** Changes one location in the directory that the page receives. */
export async function overrideLocation(page: Page, locationId: string, fields: Partial<Location>) {
  const directory = await callApi<Directory>('GET /locations');
  const locations = directory.locations.map((location) =>
    location.id === locationId ? { ...location, ...fields } : location,
  );
  await page.route(`${API_URL}/locations`, (route) => route.fulfill({ json: { ...directory, locations } }));
}

export async function waitForIdleMap(page: Page) {
  await expect(page.locator('.maplibregl-map')).toHaveAttribute('aria-busy', 'false');
}

/** Presses the marker nearest the centre of the screen, which no control covers, until a location's card opens. */
export async function pressClustersUntilPin(page: Page) {
  const markers = getButton(page, /^Group of \d+ locations$|, (pickup|border) location$/);

  await expect(async () => {
    await waitForIdleMap(page);
    if (await getButton(page, 'Details').isVisible()) return;

    const distances = await markers.evaluateAll((elements) =>
      elements.map((element) => {
        const { x, y, width, height } = element.getBoundingClientRect();
        return Math.hypot(x + (width - innerWidth) / 2, y + (height - innerHeight) / 2);
      }),
    );
    await markers.nth(distances.indexOf(Math.min(...distances))).click({ timeout: 5000 });
    await expect(getButton(page, 'Details')).toBeVisible({ timeout: 500 });
  }).toPass({ intervals: [0] });
}

/** Returns the destination, as "lat,lon", of the maps URL that Directions opens, and cancels that navigation. */
export async function pressDirections(page: Page) {
  const openedUrls = await page.evaluateHandle(() => {
    const urls: string[] = [];
    navigation.addEventListener('navigate', (event) => {
      if (event.destination.sameDocument) return;
      event.preventDefault();
      urls.push(event.destination.url);
    });
    return urls;
  });

  await getButton(page, 'Directions').click();
  await expect.poll(() => openedUrls.jsonValue()).toHaveLength(1);
  const [mapsUrl] = await openedUrls.jsonValue();
  return new URL(mapsUrl!).searchParams.get('destination');
}
