import { act, screen } from '@testing-library/react-native';

import { pressButton, setAirplaneMode, settleScreen } from '../support';
import { createScenario, launchSignedIn, listPushTokens, submitSignInForm } from './support';

describe('registration', () => {
  it('happens at launch when permission is granted', async () => {
    const { server, pushGateway } = await launchSignedIn('/', { permission: 'granted' });

    expect(listPushTokens(server)).toEqual([pushGateway.token]);
  });

  it('does not prompt at launch', async () => {
    const { pushGateway } = await launchSignedIn('/', { prefs: { push: true } });

    expect(pushGateway.permission).toBe('undetermined');
  });

  it('happens at sign-in', async () => {
    const { server, account, pushGateway, restart } = createScenario({ permission: 'granted' });
    await restart('/sign-in');

    await submitSignInForm(account.user.email);

    expect(listPushTokens(server)).toEqual([pushGateway.token]);
  });

  it('follows a token rotation', async () => {
    const { server, pushGateway } = await launchSignedIn('/', { permission: 'granted' });

    pushGateway.rotateToken();
    await settleScreen();

    expect(listPushTokens(server)).toEqual([pushGateway.token]);
  });

  it('follows an offline rotation on reconnect', async () => {
    const { server, pushGateway } = await launchSignedIn('/', { permission: 'granted' });
    await setAirplaneMode(server, true);
    pushGateway.rotateToken();
    await settleScreen();

    await setAirplaneMode(server, false);

    expect(listPushTokens(server)).toEqual([pushGateway.token]);
  });
});

describe('tap', () => {
  function createArrivalScenario() {
    const scenario = createScenario({ permission: 'granted' });
    const { server, account } = scenario;
    return { ...scenario, packageId: server.emitStaffEvent(server.createPackage(account), 'arrived').id };
  }

  it('opens a package that the device has not loaded yet', async () => {
    const { server, account, pushGateway } = await launchSignedIn('/');
    const { id: packageId } = server.emitStaffEvent(server.createPackage(account), 'arrived');

    act(() => pushGateway.emitTap({ packageId }));
    await settleScreen();

    expect(screen.getByText('Ready for pickup')).toBeVisible();
  });

  it('opens the package once, above Map, on a cold start', async () => {
    const { pushGateway, packageId, launch } = createArrivalScenario();
    pushGateway.emitTap({ packageId });

    const { getPathname } = await launch();
    expect(getPathname()).toBe(`/package/${packageId}`);

    await pressButton('Back');
    expect(getPathname()).toBe('/map');
  });

  it('has no effect on the next launch', async () => {
    const { pushGateway, packageId, launch, restart } = createArrivalScenario();
    pushGateway.emitTap({ packageId });
    await launch();

    const { getPathname } = await restart();

    expect(getPathname()).toBe('/map');
  });

  it('adds no history entry for the package that is already open', async () => {
    const { pushGateway, packageId, launch } = createArrivalScenario();
    const { canDismiss } = await launch(`/package/${packageId}`);

    act(() => pushGateway.emitTap({ packageId }));
    await settleScreen();

    expect(canDismiss()).toBe(false);
  });

  it('opens the package after a signed-out user signs in', async () => {
    const { account, pushGateway, packageId, restart } = createArrivalScenario();
    pushGateway.emitTap({ packageId });
    const { getPathname } = await restart();

    await pressButton('Sign in');
    await submitSignInForm(account.user.email);
    expect(screen.getByText('Ready for pickup')).toBeVisible();

    await pressButton('Back');
    expect(getPathname()).toBe('/map');
  });
});
