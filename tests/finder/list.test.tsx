import { screen } from '@testing-library/react-native';

import { pressButton } from '@/tests/support';
import { buildLocation } from '@/tests/support/locationBuilders';

import { getListedNames, launchFinder, submitSearch } from './support';

const EMPTY_MESSAGE = 'No pickup locations within 50 km, widen the search.';

async function launchList(options?: Parameters<typeof launchFinder>[0]) {
  const app = await launchFinder(options);
  await pressButton('Show list');
  return app;
}

it('asks for an origin when there is none', async () => {
  await launchList();

  expect(screen.getByText(/^Search or use your location/)).toBeOnTheScreen();
});

it('labels a row with its distance, address, open state and lowest price', async () => {
  await launchList();

  await submitSearch('V6B');

  expect(screen.getByRole('button', { name: /^Tyee/ })).toHaveAccessibleName(
    'Tyee Parcel Stop, 33 km, 480 Tyee Dr, Point Roberts, WA, Open, Closes 6:00 PM, From US$4.00',
  );
});

it('opens the details of a pressed row', async () => {
  const { getPathname } = await launchList();

  await pressButton(/^Tyee Parcel Stop/);

  expect(getPathname()).toBe('/location/tyee');
});

it('mounts a fraction of the rows of a long list', async () => {
  await launchList({
    locations: Array.from({ length: 1100 }, (_, index) => buildLocation({ name: `Depot ${index}` })),
  });

  expect(screen.getAllByText(/^Depot \d+$/).length).toBeLessThan(30);
});

it.each([
  ['US', '21 mi'],
  ['CA', '33 km'],
] as const)('shows distances to a %s account as %s', async (country, expectedDistance) => {
  await launchList({ user: { country } });

  await submitSearch('V6B');

  expect(screen.getByText(expectedDistance)).toBeOnTheScreen();
});

it.each([
  ['a Canadian account', { country: 'CA' }, 1],
  ['a US account', { country: 'US' }, 0],
  ['a guest', undefined, 0],
] as const)('shows the Border badge only to Canadians: %s', async (_, user, badgeCount) => {
  await launchList({ user });

  expect(screen.queryAllByText('Border')).toHaveLength(badgeCount);
});

describe('with no location within 50 km', () => {
  it('shows the empty message', async () => {
    await launchList({ user: { country: 'US' } });

    await submitSearch('M5V');

    expect(screen.getByText(EMPTY_MESSAGE)).toBeOnTheScreen();
  });

  it('reaches the nearest location with one press', async () => {
    await launchList();
    await submitSearch('M5V');

    await pressButton('Widen the search');

    expect(getListedNames()).toEqual(['Chelsea Print & Copy']);
  });

  it('returns to 50 km for the next search', async () => {
    await launchList();
    await submitSearch('M5V');
    await pressButton('Widen the search');

    await submitSearch('02108');

    expect(screen.getByText(EMPTY_MESSAGE)).toBeOnTheScreen();
  });
});
