import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';

// The launch helper is imported first, because it registers module mocks that the app's modules rely on.
import { createServer, enterText, launchApp, pressButton, settleScreen, STANDARD_LOCATION } from '@/tests/support';

import type { NotificationPrefs, User } from '@/apis/generated';
import { FakePushGateway } from '@/dev/FakePushGateway';
import type { FakeServer } from '@/dev/fakeServer/FakeServer';
import { createErrorResponse } from '@/dev/fakeServer/routing';
import { DEFAULT_PASSWORD } from '@/dev/fakeServer/state';
import type { PushPermission } from '@/services/pushGateway';
import { addPackage } from '@/store/packageActions';

type SignedInOptions = { user?: Partial<User>; prefs?: Partial<NotificationPrefs>; permission?: PushPermission };

export const VERIFIED_PHONE = { phone: '+16045550142', phoneVerified: true };

/** Returns a server with one account and one phone, and `launch`, which starts the app signed in to it. */
export function createScenario({ user, prefs, permission }: SignedInOptions = {}) {
  const server = createServer();
  const account = server.createAccount(user);
  Object.assign(account.prefs, prefs);
  const pushGateway = new FakePushGateway(permission);
  const services = { pushGateway };

  return {
    server,
    account,
    pushGateway,
    launch: (url = '/') => launchApp(server, { account, url, services }),
    restart: (url = '/') => launchApp(server, { url, services }),
  };
}

export async function launchSignedIn(url: string, options?: SignedInOptions) {
  const scenario = createScenario(options);
  return { ...scenario, ...(await scenario.launch(url)) };
}

/** The server has an account for shopper@example.com. */
export async function launchSignedOut(url: string) {
  const scenario = createScenario({ user: { email: 'shopper@example.com' } });
  return { ...scenario, ...(await scenario.restart(url)) };
}

export function getToggle(name: string) {
  return screen.getByRole('switch', { name });
}

export function getCodeCell(cellIndex: number) {
  return screen.getByTestId(`otp_input_${cellIndex}`);
}

export function getCodeCellValues() {
  return screen.getAllByLabelText('Verification code').map(({ props }) => props.value);
}

/** Sends both events that a native input emits when its text changes. */
export async function enterCellText(text: string, cellIndex = 0) {
  fireEvent(getCodeCell(cellIndex), 'change', { nativeEvent: { text } });
  fireEvent.changeText(getCodeCell(cellIndex), text);
  await settleScreen();
}

export function enterSentCode(server: FakeServer, recipient: string) {
  return enterCellText(String(server.state.codesByRecipient.get(recipient)));
}

export async function submitSignInForm(email: string, password = DEFAULT_PASSWORD) {
  await enterText('Email', email);
  await enterText('Password', password);
  await pressButton('Sign in');
}

export async function signOutFromProfile() {
  await pressButton('Sign out');
  await pressButton(/Yes, sign out|Sign out anyway/);
}

/** The server must be unreachable. */
export async function queuePackage() {
  const draft = { trackingNumber: '1Z999AA10123456784', nickname: null, locationId: STANDARD_LOCATION.id };
  await act(() => addPackage({ ...draft, carrier: 'UPS' }));
}

export function rateLimitRoute(server: FakeServer, route: string, retryAfterSeconds: number) {
  const headers = { 'retry-after': String(retryAfterSeconds) };
  server.routes[route] = () => ({ ...createErrorResponse(429, 'rate_limited', 'Too many requests.'), headers });
}

export function listPushTokens(server: FakeServer) {
  return [...server.state.sessionsByToken.values()].flatMap(({ pushToken }) => pushToken ?? []);
}

export async function serializeStorage() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}
