import type { Page } from '@playwright/test';

import type { Directory, Location } from '@/apis/generated';
import { buildHours, EVERY_DAY } from '@/tests/support/locationBuilders';

import { callApi } from './api';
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
