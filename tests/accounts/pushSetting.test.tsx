import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  enterText,
  pressButton,
  pressControl,
  resumeApp,
  setAirplaneMode,
  STANDARD_LOCATION,
} from '../support';
import { getToggle, launchSignedIn, listPushTokens } from './support';

describe('toggle', () => {
  const URL = '/settings/notifications';

  it('asks for permission, registers the device and saves the preference', async () => {
    const { server, account, pushGateway } = await launchSignedIn(URL);

    await pressControl('switch', 'Push');

    expect(listPushTokens(server)).toEqual([pushGateway.token]);
    expect(account.prefs.push).toBe(true);
    expect(getToggle('Push')).toBeChecked();
  });

  it('shows "Off in system settings." when the prompt is refused', async () => {
    const { pushGateway } = await launchSignedIn(URL);
    pushGateway.promptResult = 'denied';

    await pressControl('switch', 'Push');

    expect(screen.getByText('Off in system settings.')).toBeVisible();
    expect(getToggle('Push')).not.toBeChecked();
  });

  it('keeps a refusal that Android later reports as undetermined', async () => {
    const { pushGateway } = await launchSignedIn(URL, { permission: 'denied' });

    pushGateway.permission = 'undetermined';
    await resumeApp();

    expect(screen.getByText('Off in system settings.')).toBeVisible();
  });

  it('links to system settings', async () => {
    const { services } = await launchSignedIn(URL, { permission: 'denied' });

    await pressControl('link', /Open/);

    expect(services.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  it('turns on when the user returns from system settings with permission', async () => {
    const { pushGateway } = await launchSignedIn(URL, { permission: 'denied' });
    await pressControl('switch', 'Push');

    pushGateway.permission = 'granted';
    await resumeApp();

    expect(getToggle('Push')).toBeChecked();
  });

  it('turns off on resume when permission was withdrawn', async () => {
    const { pushGateway } = await launchSignedIn(URL, { prefs: { push: true }, permission: 'granted' });

    pushGateway.permission = 'denied';
    await resumeApp();

    expect(getToggle('Push')).not.toBeChecked();
  });

  it('is off on a second phone until that phone has permission', async () => {
    await launchSignedIn(URL, { prefs: { push: true } });

    expect(getToggle('Push')).not.toBeChecked();
  });

  it('stays off when the token request times out', async () => {
    const { pushGateway } = await launchSignedIn(URL);
    jest.spyOn(pushGateway, 'getToken').mockReturnValue(new Promise(jest.fn()));

    await pressControl('switch', 'Push');
    await advanceTime(10_000);

    expect(screen.getByText(/Couldn’t turn on push alerts/)).toBeVisible();
    expect(getToggle('Push')).not.toBeChecked();
  });
});

describe('offer after a saved package', () => {
  const user = { defaultLocationId: STANDARD_LOCATION.id };

  async function addTracking(trackingNumber = '1Z999AA10123456784') {
    await enterText('Tracking number', trackingNumber);
    await pressButton('Save');
  }

  function queryOffer() {
    return screen.queryByRole('button', { name: 'Turn on push alerts' });
  }

  it('turns push on when accepted', async () => {
    const { account } = await launchSignedIn('/package/new', { user });
    await addTracking();

    await pressButton('Turn on push alerts');

    expect(account.prefs.push).toBe(true);
    expect(queryOffer()).toBeNull();
  });

  it('is not repeated once declined, even after a restart', async () => {
    const { restart } = await launchSignedIn('/package/new', { user });
    await addTracking();
    await pressButton('Not now');

    await restart('/package/new');
    await addTracking('9400100000000000123453');

    expect(queryOffer()).toBeNull();
  });

  it.each([
    ['permission is denied', { permission: 'denied' }],
    ['push is already on', { permission: 'granted', prefs: { push: true } }],
    ['the server has no push gateway', { prefs: { pushAvailable: false } }],
  ] as const)('is not made when %s', async (_description, options) => {
    const { account } = await launchSignedIn('/package/new', { user, ...options });

    await addTracking();

    expect(account.packages).toHaveLength(1);
    expect(queryOffer()).toBeNull();
  });

  it('is not made offline', async () => {
    const { server } = await launchSignedIn('/package/new', { user });
    await setAirplaneMode(server, true);

    await addTracking();

    expect(queryOffer()).toBeNull();
  });
});
