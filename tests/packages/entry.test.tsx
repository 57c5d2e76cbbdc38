import { fireEvent, screen } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';

import { createErrorResponse } from '@/dev/fakeServer/routing';

import { BORDER_LOCATION, enterText, pressButton, pressControl, settleScreen } from '../support';
import { addTracking, createShopper, launchAddTracking, launchPackages, TRACKING_NUMBER } from '../support/packages';

it('opens the first package when its number is added again without spaces', async () => {
  const { account, getPathname } = await launchPackages();
  await addTracking('9400 1000 0000 0000 1234 53');

  await addTracking('9400100000000000123453');

  expect(account.packages).toMatchObject([{ carrier: 'USPS' }]);
  expect(getPathname()).toBe('/package/9400100000000000123453');
});

it('opens the package that a 409 returns', async () => {
  const { server, account } = await launchPackages();
  const existingPackage = server.createPackage(account, {
    trackingNumber: '770000123455',
    nickname: 'Saved elsewhere',
  });
  server.routes['POST /packages'] = () =>
    createErrorResponse(409, 'duplicate_tracking_number', '', { existingPackage });

  await addTracking('1001900000000009823000770000123455');

  expect(screen.getByRole('heading', { name: 'Saved elsewhere' })).toBeOnTheScreen();
});

it('selects the guessed carrier', async () => {
  await launchAddTracking();

  await enterText('Tracking number', '770000123455');

  expect(screen.getByRole('radio', { name: 'FedEx' })).toBeChecked();
});

it('keeps a chosen carrier while typing continues', async () => {
  await launchAddTracking();
  await pressControl('radio', 'DHL');

  await enterText('Tracking number', TRACKING_NUMBER);

  expect(screen.getByRole('radio', { name: 'DHL' })).toBeChecked();
});

it('pastes the clipboard into the tracking number', async () => {
  jest.mocked(getStringAsync).mockResolvedValue(`${TRACKING_NUMBER}\n`);
  await launchAddTracking();

  await pressButton('Paste');

  expect(screen.getByLabelText('Tracking number')).toHaveDisplayValue(TRACKING_NUMBER);
});

it('shows an invalid number’s error and keeps its text', async () => {
  await launchPackages();

  await addTracking('1234');

  expect(screen.getByRole('alert', { name: 'A tracking number has 8 to 40 letters and digits.' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Tracking number')).toHaveDisplayValue('1234');
});

it('opens the picker when Save lacks only a destination', async () => {
  const shopper = createShopper();
  shopper.account.user.defaultLocationId = null;
  await launchPackages(shopper);

  await addTracking();

  expect(screen.getByRole('radio', { name: /^Tyee Parcel Stop/ })).toBeOnTheScreen();
});

it('saves the destination chosen in the picker', async () => {
  const { account } = await launchAddTracking();
  await enterText('Tracking number', TRACKING_NUMBER);

  await pressButton(/Your default/);
  await enterText('Name, city or postal code', 'tyee');
  await pressControl('radio', /^Tyee Parcel Stop/);
  await pressButton('Save');

  expect(account.packages).toMatchObject([{ locationId: BORDER_LOCATION.id }]);
});

it('stays on the form with the reason when the server rejects the package', async () => {
  const { server, getPathname } = await launchPackages();
  server.state.directory.locations = [];

  await addTracking();

  expect(getPathname()).toBe('/package/new');
  expect(screen.getByText('This location no longer accepts packages.')).toBeOnTheScreen();
});

it('ignores a second press of Save', async () => {
  const { server } = await launchAddTracking();
  await enterText('Tracking number', TRACKING_NUMBER);
  const saveButton = screen.getByRole('button', { name: 'Save' });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await settleScreen();

  expect(server.countRequests('POST /packages')).toBe(1);
});

it.each([
  ['Keep editing', '/package/new'],
  ['Discard', '/packages'],
])('closing a changed form and choosing %s shows %s', async (choice, expectedPathname) => {
  const { getPathname } = await launchAddTracking();
  await enterText('Tracking number', '1Z9');

  await pressButton('Close');
  await pressButton(choice);

  expect(getPathname()).toBe(expectedPathname);
});

it('does not navigate when a duplicate is reported after the form has closed', async () => {
  const { server, account, getPathname } = await launchAddTracking();
  server.createPackage(account, { trackingNumber: TRACKING_NUMBER });
  await enterText('Tracking number', TRACKING_NUMBER);
  const releaseResponses = await server.delayResponses(() => pressButton('Save'));
  await pressButton('Close');

  releaseResponses();
  await settleScreen();

  expect(getPathname()).toBe('/packages');
});
