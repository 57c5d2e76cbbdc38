import { fireEventAsync, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { TAB_ROLE } from '@/constants/accessibility';

import { createServer, enterText, launchApp, pressButton, pressControl, resumeApp, settleScreen } from '../support';
import { createShopper, launchPackages, listRows } from '../support/packages';

function createShopperWithPackages() {
  const { server, account } = createShopper();
  const expectedPackage = server.createPackage(account, { nickname: 'Café grinder', trackingNumber: '770000123455' });
  server.emitStaffEvent(server.createPackage(account, { nickname: 'Boots' }), 'arrived');
  server.emitStaffEvent(server.createPackage(account, { nickname: 'Lamp' }), 'returned');
  return { server, account, expectedPackage };
}

function listTitles() {
  return listRows().map((label) => label.split(',')[0]);
}

async function searchPackages(query: string) {
  await pressButton('Search packages');
  await enterText('Nickname or number', query);
}

it('lists arrived packages first', async () => {
  await launchPackages(createShopperWithPackages());

  expect(listTitles()).toEqual(['Boots', 'Café grinder']);
});

it('counts arrived packages on the tab', async () => {
  await launchPackages(createShopperWithPackages());

  expect(screen.getByRole(TAB_ROLE, { name: 'Packages, 1 ready for pickup' })).toBeOnTheScreen();
});

it('filters the list by the search query', async () => {
  await launchPackages(createShopperWithPackages());

  await searchPackages('cafe');

  expect(listTitles()).toEqual(['Café grinder']);
});

it('leads to search matches in the other segment', async () => {
  await launchPackages(createShopperWithPackages());
  await searchPackages('lamp');

  await pressButton('Show 1 in Picked up');

  expect(listTitles()).toEqual(['Lamp']);
});

it.each([
  ['resume', resumeApp],
  ['pull to refresh', () => fireEventAsync(screen.UNSAFE_getByType(RefreshControl), 'refresh')],
  ['focus', () => pressControl(TAB_ROLE, 'Profile').then(() => pressControl(TAB_ROLE, /^Packages/))],
])('refreshes on %s', async (_trigger, triggerRefresh) => {
  const shopper = createShopperWithPackages();
  await launchPackages(shopper);
  shopper.server.emitStaffEvent(shopper.expectedPackage, 'arrived');

  await triggerRefresh();
  await settleScreen();

  expect(screen.getAllByText('Arrived')).toHaveLength(2);
});

it('mounts only the rows near the viewport of 2,000 packages', async () => {
  const shopper = createShopper();
  for (let index = 0; index < 2000; index++) shopper.server.createPackage(shopper.account);

  await launchPackages(shopper);

  expect(listRows().length).toBeGreaterThan(0);
  expect(listRows().length).toBeLessThan(30);
});

it('loads on Retry after the first load failed', async () => {
  const shopper = createShopperWithPackages();
  shopper.server.network = 'serverError';
  await launchPackages(shopper);
  shopper.server.network = 'online';

  await pressButton('Retry');

  expect(listRows()).toHaveLength(2);
});

it('asks a guest to sign in', async () => {
  await launchApp(createServer(), { url: '/packages' });

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
