import { screen } from '@testing-library/react-native';

import { enterText, pressButton, pressControl, resumeApp, setAirplaneMode, settleScreen } from '../support';
import {
  createScenario,
  enterCellText,
  enterSentCode,
  getToggle,
  launchSignedIn,
  rateLimitRoute,
  VERIFIED_PHONE,
} from './support';

const URL = '/settings/notifications';

describe('states', () => {
  it('shows a skeleton during the first load', async () => {
    const { server, launch } = createScenario();

    await server.delayResponses(() => launch(URL));

    expect(screen.getByRole('progressbar', { name: 'Loading notification settings' })).toBeVisible();
  });

  it('loads on Retry after a failed first load', async () => {
    const { server, launch } = createScenario();
    server.network = 'serverError';
    await launch(URL);
    server.network = 'online';

    await pressButton('Retry');

    expect(getToggle('Email')).toBeChecked();
  });

  it('shows the cached preferences after an offline restart', async () => {
    const { server, restart } = await launchSignedIn(URL);
    await setAirplaneMode(server, true);

    await restart(URL);

    expect(screen.getByText(/^Offline, last updated \d\d:\d\d$/)).toBeVisible();
    expect(getToggle('Email')).toBeChecked();
  });

  it.each([
    ['Push', { pushAvailable: false }],
    ['Text message', { smsAvailable: false }],
  ])('disables %s when the server has no gateway for it', async (label, prefs) => {
    await launchSignedIn(URL, { prefs });

    expect(getToggle(label)).toBeDisabled();
    expect(screen.getByText('Not available right now')).toBeVisible();
  });

  it('warns when every channel is off', async () => {
    await launchSignedIn(URL, { prefs: { email: false } });

    expect(screen.getByRole('alert')).toHaveTextContent(/All alerts are off/);
  });
});

describe('toggle', () => {
  it('saves the change', async () => {
    const { account } = await launchSignedIn(URL);

    await pressControl('switch', 'Email');

    expect(account.prefs.email).toBe(false);
  });

  it('moves before the server answers', async () => {
    const { server } = await launchSignedIn(URL);

    await server.delayResponses(() => pressControl('switch', 'Email'));

    expect(getToggle('Email')).not.toBeChecked();
  });

  it('moves back when the save fails', async () => {
    const { server } = await launchSignedIn(URL);
    server.network = 'offline';

    await pressControl('switch', 'Email');

    expect(getToggle('Email')).toBeChecked();
    expect(screen.getByText(/needs a connection/)).toBeVisible();
  });

  it('is not reverted by a refresh that started earlier', async () => {
    const { server } = await launchSignedIn(URL);
    const releaseResponses = await server.delayResponses(resumeApp);
    await pressControl('switch', 'Email');

    releaseResponses();
    await settleScreen();

    expect(getToggle('Email')).not.toBeChecked();
  });

  it('is not reverted by the late response to another toggle', async () => {
    const { server } = await launchSignedIn(URL, { user: VERIFIED_PHONE });
    const releaseResponses = await server.delayResponses(() => pressControl('switch', 'Text message'));
    await pressControl('switch', 'Email');

    releaseResponses();
    await settleScreen();

    expect(getToggle('Email')).not.toBeChecked();
  });
});

describe('mobile number', () => {
  async function requestPhoneCode(phone: string) {
    await enterText('Mobile number', phone);
    await pressButton('Verify');
  }

  it.each(['+1\uFE0D-613-555-0142', '(613) 555 0142'])('verifies %j as +16135550142', async (phone) => {
    const { server } = await launchSignedIn(URL);

    await requestPhoneCode(phone);
    await enterSentCode(server, '+16135550142');

    expect(screen.getByLabelText('Mobile number')).toHaveDisplayValue('(613) 555-0142');
    expect(getToggle('Text message')).toBeChecked();
  });

  it('is requested when text messages are switched on without one', async () => {
    await launchSignedIn(URL);

    await pressControl('switch', 'Text message');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter your mobile number to get text alerts.');
  });

  it('shows the server’s reason for rejecting a number', async () => {
    await launchSignedIn(URL);

    await requestPhoneCode('+44 20 7946 0958');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a US or Canadian mobile number.');
  });

  it('shows the wait after a 429', async () => {
    const { server } = await launchSignedIn(URL);
    rateLimitRoute(server, 'POST /phone/code', 45);

    await requestPhoneCode('613 555 0142');

    expect(screen.getByRole('alert')).toHaveTextContent('Too many attempts. Try again in 45 seconds.');
  });

  it('leaves text messages off after a wrong code', async () => {
    const { server, account } = await launchSignedIn(URL);
    await requestPhoneCode('613 555 0142');
    server.state.codesByRecipient.set('+16135550142', '047593');

    await enterCellText('111111');

    expect(account.prefs.sms).toBe(false);
  });

  it('stays in force until its replacement is verified', async () => {
    const { account } = await launchSignedIn(URL, { user: VERIFIED_PHONE });

    await requestPhoneCode('613 555 0199');

    expect(screen.getByText('We texted 6 digits to (613) 555-0199.')).toBeVisible();
    expect(account.user.phone).toBe(VERIFIED_PHONE.phone);
  });

  it('is replaced without switching text messages on', async () => {
    const { server, account } = await launchSignedIn(URL, { user: VERIFIED_PHONE });

    await requestPhoneCode('613 555 0199');
    await enterSentCode(server, '+16135550199');

    expect(account).toMatchObject({ user: { phone: '+16135550199' }, prefs: { sms: false } });
  });
});
