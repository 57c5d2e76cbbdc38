import { act, screen } from '@testing-library/react-native';

import { setSearchedPlace } from '@/store/search';

import { pressButton } from '../support';
import { launchSignedIn, serializeStorage } from './support';

it('deletes the account after confirmation and returns to Welcome', async () => {
  const { server, getPathname } = await launchSignedIn('/profile');
  await pressButton('Delete account');

  await pressButton('Delete my account');

  expect(server.state.accounts.size).toBe(0);
  expect(getPathname()).toBe('/welcome');
});

it('removes everything stored for the user', async () => {
  const { account } = await launchSignedIn('/profile');
  await pressButton('Delete account');

  await pressButton('Delete my account');

  expect(await serializeStorage()).not.toContain(account.user.id);
});

it('deletes nothing on Cancel', async () => {
  const { server } = await launchSignedIn('/profile');
  await pressButton('Delete account');

  await pressButton('Cancel');

  expect(server.state.accounts.size).toBe(1);
});

it('lists the code of a package that arrived since the last refresh', async () => {
  const { server, account } = await launchSignedIn('/profile');
  const savedPackage = server.createPackage(account, { nickname: 'Hiking boots' });
  server.emitStaffEvent(savedPackage, 'arrived', { pickupCode: '048291' });

  await pressButton('Delete account');

  expect(screen.getByText('Hiking boots')).toBeVisible();
  expect(screen.getByLabelText('Pickup code 0 4 8 2 9 1')).toHaveTextContent('048291');
});

it('says what is retained', async () => {
  await launchSignedIn('/profile');

  await pressButton('Delete account');

  expect(screen.getByText(/stay on record under your customer ID/)).toBeVisible();
});

it('stays signed in when the request fails', async () => {
  const { server, getPathname } = await launchSignedIn('/profile');
  await pressButton('Delete account');
  server.network = 'offline';

  await pressButton('Delete my account');

  expect(screen.getByText(/needs a connection/)).toBeVisible();
  expect(getPathname()).toBe('/profile');
});

it('asks again when a package arrived while the dialog was open', async () => {
  const { server, account } = await launchSignedIn('/profile');
  await pressButton('Delete account');
  server.emitStaffEvent(server.createPackage(account), 'arrived', { pickupCode: '048291' });

  await pressButton('Delete my account');

  expect(server.state.accounts.size).toBe(1);
  expect(screen.getByText('048291')).toBeVisible();
});

it('removes the last search', async () => {
  await launchSignedIn('/profile');
  await act(() => setSearchedPlace({ label: 'Calais, ME', lat: 45, lon: -67, isApproximate: false }));
  await pressButton('Delete account');

  await pressButton('Delete my account');

  expect(await serializeStorage()).not.toContain('Calais');
});
