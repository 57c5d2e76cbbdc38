import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { TAB_ROLE } from '@/constants/accessibility';

import { pressButton, pressControl, resumeApp, secureItems, secureStorage, setAirplaneMode } from '../support';
import {
  createScenario,
  launchSignedIn,
  launchSignedOut,
  queuePackage,
  serializeStorage,
  signOutFromProfile,
  submitSignInForm,
} from './support';

describe('launch', () => {
  it('restores the session after a restart without a connection', async () => {
    const { server, restart } = await launchSignedOut('/sign-in');
    await submitSignInForm('shopper@example.com');
    server.network = 'offline';

    await restart('/profile');

    expect(screen.getByText('shopper@example.com')).toBeVisible();
  });

  it('revokes a token that survived a reinstall', async () => {
    const { server, restart } = await launchSignedIn('/profile');
    await AsyncStorage.clear();

    const { getPathname } = await restart();

    expect(getPathname()).toBe('/welcome');
    expect(server.state.sessionsByToken.size).toBe(0);
  });

  it('removes the stored data of a user whose token is missing', async () => {
    const { account, restart } = await launchSignedIn('/profile');
    secureItems.clear();

    await restart();

    expect(await serializeStorage()).not.toContain(account.user.id);
  });

  it('keeps the session when the stored profile is corrupt', async () => {
    const { restart } = await launchSignedIn('/profile');
    await AsyncStorage.setItem('profile:0', '{');
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);

    await restart('/profile');

    expect(screen.getByText('Maya Tremblay')).toBeVisible();
  });

  it('keeps the session while the keychain is locked', async () => {
    const { account, restart } = await launchSignedIn('/profile');
    jest.spyOn(secureStorage, 'getItem').mockRejectedValueOnce(new Error('User interaction is not allowed'));
    await restart('/profile');
    expect(screen.getByText('Couldn’t open your account')).toBeVisible();

    await resumeApp();

    expect(screen.getByText(account.user.email)).toBeVisible();
  });
});

describe('sign-out', () => {
  it('leaves only Welcome in the history', async () => {
    const { getPathname, canDismiss } = await launchSignedIn('/profile');

    await signOutFromProfile();

    expect(getPathname()).toBe('/welcome');
    expect(canDismiss()).toBe(false);
  });

  it('revokes the token and removes it from the device', async () => {
    const { server } = await launchSignedIn('/profile');

    await signOutFromProfile();

    expect(server.state.sessionsByToken.size).toBe(0);
    expect([...secureItems.values()].join('')).toBe('');
  });

  it('removes everything stored for the user', async () => {
    const { server, account } = await launchSignedIn('/profile');
    await setAirplaneMode(server, true);
    await queuePackage();

    await signOutFromProfile();

    expect(await serializeStorage()).not.toContain(account.user.id);
  });

  it('unregisters the device from push', async () => {
    const { pushGateway } = await launchSignedIn('/profile');
    const unregister = jest.spyOn(pushGateway, 'unregister');

    await signOutFromProfile();

    expect(unregister).toHaveBeenCalledTimes(1);
  });

  it('warns about an unsynced package', async () => {
    const { server } = await launchSignedIn('/profile');
    await setAirplaneMode(server, true);
    await queuePackage();

    await pressButton('Sign out');

    expect(screen.getByText(/1 tracking number hasn’t synced yet/)).toBeVisible();
  });

  it('is revoked on reconnect when it happened offline', async () => {
    const { server } = await launchSignedIn('/profile');
    await setAirplaneMode(server, true);
    await signOutFromProfile();
    expect(server.state.sessionsByToken.size).toBe(1);

    await setAirplaneMode(server, false);

    expect(server.state.sessionsByToken.size).toBe(0);
  });

  it('is revoked at the next launch when its request failed', async () => {
    const { server, restart } = await launchSignedIn('/profile');
    server.network = 'serverError';
    await signOutFromProfile();
    server.network = 'online';

    await restart();

    expect(server.state.sessionsByToken.size).toBe(0);
  });
});

describe('a 401', () => {
  it('returns to Welcome from a settings screen', async () => {
    const { server, getPathname, canDismiss } = await launchSignedIn('/profile');
    await pressButton(/Notifications/);
    server.state.sessionsByToken.clear();

    await pressControl('switch', 'Email');

    expect(getPathname()).toBe('/welcome');
    expect(canDismiss()).toBe(false);
  });
});

describe.each([
  ['online', false],
  ['offline', true],
])('a second user after an %s sign-out', (_description, isOffline) => {
  async function switchUser() {
    const { server, account, launch } = createScenario({ prefs: { push: true }, permission: 'granted' });
    const firstUserPackage = server.createPackage(account, { nickname: 'Hiking boots' });
    await launch('/profile');
    await setAirplaneMode(server, isOffline);
    await signOutFromProfile();
    await setAirplaneMode(server, false);
    await pressButton('Sign in');
    await submitSignInForm(server.createAccount().user.email);
    return { server, firstUserPackage };
  }

  it('gets no push for the first user’s package', async () => {
    const { server, firstUserPackage } = await switchUser();

    server.emitStaffEvent(firstUserPackage, 'arrived');

    expect(server.state.messages.map(({ channel }) => channel)).toEqual(['email']);
  });

  it('sees none of the first user’s packages', async () => {
    await switchUser();

    await pressControl(TAB_ROLE, 'Packages');

    expect(screen.getByText('No packages yet.')).toBeVisible();
    expect(await serializeStorage()).not.toContain('Hiking boots');
  });
});
