import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Linking } from 'react-native';

import { launchApp, pressButton, pressControl, resumeApp } from '../support';
import { createShopper, launchPackageDetail, TRACKING_NUMBER } from '../support/packages';

it.each([
  { statuses: [], heading: 'Expected at the store' },
  { statuses: ['arrived'], heading: 'Ready for pickup' },
  { statuses: ['arrived', 'picked_up'], heading: 'Picked up' },
  { statuses: ['arrived', 'returned'], heading: 'Returned to sender' },
] as const)('shows "$heading" after the events $statuses', async ({ statuses, heading }) => {
  await launchPackageDetail([...statuses]);

  expect(screen.getByRole('heading', { name: heading })).toBeOnTheScreen();
});

it('labels the pickup code digit by digit', async () => {
  await launchPackageDetail(['arrived'], { pickupCode: '047593' });

  expect(screen.getByLabelText('Pickup code 0 4 7 5 9 3')).toBeOnTheScreen();
});

it('splits the fee into size and storage', async () => {
  await launchPackageDetail(['arrived'], { sizeFee: '7.00', storageFee: '3.00', feeDue: '10.00' });

  const amounts = screen.getAllByText(/^US\$[\d.]+$/).map(({ props }) => props.children);

  expect(amounts).toEqual(['US$10.00', 'US$7.00', 'US$3.00', 'US$10.00']);
});

it('shows the free storage and hold deadlines', async () => {
  await launchPackageDetail(['arrived'], { freeStorageEndDate: '2027-01-19', holdEndDate: '2027-02-04' });

  expect(screen.getByText('Free storage until Jan 19')).toBeOnTheScreen();
  expect(screen.getByText('Held until Feb 4')).toBeOnTheScreen();
});

it('warns once the hold has ended', async () => {
  await launchPackageDetail(['arrived'], { holdEndDate: '2027-01-10' });

  expect(screen.getByText(/The hold ended on Jan 10/)).toBeOnTheScreen();
});

it('shows a staff note in the timeline', async () => {
  await launchPackageDetail(['arrived'], { note: 'Box is dented' });

  expect(screen.getByText('Box is dented')).toBeOnTheScreen();
});

it('keeps showing a deactivated location', async () => {
  const { server } = await launchPackageDetail(['arrived']);
  server.state.directory.locations.forEach((location) => (location.active = false));

  await resumeApp();

  expect(screen.getByText('Chelsea Print & Copy')).toBeOnTheScreen();
});

it('copies the tracking number', async () => {
  await launchPackageDetail();

  await pressButton(/^Copy tracking number/);

  expect(setStringAsync).toHaveBeenCalledWith(TRACKING_NUMBER);
});

it('opens the carrier’s tracking page', async () => {
  await launchPackageDetail();

  await pressControl('link', 'Track on UPS');

  expect(Linking.openURL).toHaveBeenCalledWith(`https://www.ups.com/track?tracknum=${TRACKING_NUMBER}`);
});

it('shares the code, location and hours', async () => {
  const { services } = await launchPackageDetail(['arrived'], { pickupCode: '482917' });

  await pressButton('Share pickup');

  expect(services.shareText).toHaveBeenCalledWith(
    expect.stringMatching(/Pickup code: 482917.*Chelsea Print & Copy.*Mon–Fri 9:00\sAM/s),
  );
});

describe('deep link', () => {
  it('opens a package by its ID', async () => {
    const { server, account } = createShopper();
    const { id } = server.createPackage(account, { nickname: 'Boots' });

    await launchApp(server, { account, url: `/package/${id}` });

    expect(screen.getByRole('heading', { name: 'Boots' })).toBeOnTheScreen();
  });

  it('goes back to Packages', async () => {
    const { server, account } = createShopper();
    const { getPathname } = await launchApp(server, { account, url: `/package/${server.createPackage(account).id}` });

    await pressButton('Back');

    expect(getPathname()).toBe('/packages');
  });

  it('reports another account’s package as not found', async () => {
    const { server, account } = createShopper();

    await launchApp(server, { account, url: `/package/${server.createPackage(server.createAccount()).id}` });

    expect(screen.getByText('Package not found')).toBeOnTheScreen();
  });

  it('asks a signed-out user to sign in', async () => {
    const { server, account } = createShopper();

    await launchApp(server, { url: `/package/${server.createPackage(account).id}` });

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });
});
