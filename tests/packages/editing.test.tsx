import { screen } from '@testing-library/react-native';

import { BORDER_LOCATION, enterText, pressButton, pressControl, setAirplaneMode } from '../support';
import { launchPackageDetail, listRows } from '../support/packages';

const CONNECTION_MESSAGE = 'This needs a connection. Try again when you’re online.';

async function renamePackage(nickname: string) {
  await pressButton('Edit package');
  await enterText('Nickname (optional)', nickname);
  await pressButton('Save');
}

it('shows a changed nickname in the list', async () => {
  await launchPackageDetail(['arrived']);

  await renamePackage('Winter boots');

  expect(listRows()).toEqual([expect.stringMatching(/^Winter boots/)]);
});

it('changes the location of an expected package', async () => {
  const { savedPackage } = await launchPackageDetail();
  await pressButton('Edit package');

  await pressButton(/Your default/);
  await pressControl('radio', /^Tyee Parcel Stop/);
  await pressButton('Save');

  expect(savedPackage.locationId).toBe(BORDER_LOCATION.id);
});

it('offers no location change after arrival', async () => {
  await launchPackageDetail(['arrived']);

  await pressButton('Edit package');

  expect(screen.queryByRole('button', { name: /Chelsea Print & Copy/ })).toBeNull();
});

it.each([
  ['Delete', 0],
  ['Cancel', 1],
])('choosing %s in the delete confirmation leaves %i packages', async (choice, expectedCount) => {
  const { account } = await launchPackageDetail();

  await pressButton('Delete package');
  await pressButton(choice);

  expect(account.packages).toHaveLength(expectedCount);
});

it('returns to the list after a deletion from the edit form', async () => {
  await launchPackageDetail();
  await pressButton('Edit package');
  await enterText('Nickname (optional)', 'Unsaved');

  await pressButton('Delete package');
  await pressButton('Delete');

  expect(screen.getByText('No packages yet.')).toBeOnTheScreen();
});

it('shows the pickup code when the package arrived before its deletion', async () => {
  const { server, savedPackage } = await launchPackageDetail();
  await pressButton('Delete package');
  server.emitStaffEvent(savedPackage, 'arrived');

  await pressButton('Delete');

  expect(screen.getByText('Ready for pickup')).toBeOnTheScreen();
});

it('says that an edit needs a connection', async () => {
  const { server } = await launchPackageDetail();
  await setAirplaneMode(server, true);

  await renamePackage('Winter boots');

  expect(screen.getByText(CONNECTION_MESSAGE)).toBeOnTheScreen();
});

it('says that a deletion needs a connection', async () => {
  const { server } = await launchPackageDetail();
  await setAirplaneMode(server, true);

  await pressButton('Delete package');
  await pressButton('Delete');

  expect(screen.getByText(CONNECTION_MESSAGE)).toBeOnTheScreen();
});
