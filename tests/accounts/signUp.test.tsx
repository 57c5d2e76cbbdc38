import { screen } from '@testing-library/react-native';

import { enterText, pressButton, pressControl } from '../support';
import { enterSentCode, launchSignedOut, serializeStorage } from './support';

const EMAIL = 'maya@example.com';
const PASSWORD = 'a-long-password';

async function fillSignUpForm() {
  const app = await launchSignedOut('/');
  await pressButton('Create account');
  await enterText('Full name', ' Maya Tremblay ');
  await enterText('Email', EMAIL);
  await enterText('Password', PASSWORD);
  return app;
}

it('creates the account once the emailed code is entered', async () => {
  const { server } = await fillSignUpForm();
  await pressControl('radio', 'Canada');

  await pressButton('Continue');
  await enterSentCode(server, EMAIL);

  expect([...server.state.accounts].at(-1)).toMatchObject({
    user: { name: 'Maya Tremblay', email: EMAIL, country: 'CA' },
    password: PASSWORD,
  });
});

it('opens Map with no auth screen in the history', async () => {
  const { server, getPathname, canDismiss } = await fillSignUpForm();

  await pressButton('Continue');
  await enterSentCode(server, EMAIL);

  expect(getPathname()).toBe('/map');
  expect(canDismiss()).toBe(false);
});

it('writes neither the password nor the token to unencrypted storage', async () => {
  const { server } = await fillSignUpForm();

  await pressButton('Continue');
  await enterSentCode(server, EMAIL);

  const [token] = server.state.sessionsByToken.keys();
  expect(await serializeStorage()).not.toMatch(new RegExp(`${PASSWORD}|${token}`));
});

it('requests no code while the password is too short', async () => {
  const { server } = await fillSignUpForm();
  await enterText('Password', 'short');

  await pressButton('Continue');

  expect(screen.getByRole('alert')).toHaveTextContent('Use at least 8 characters.');
  expect(server.state.messages).toEqual([]);
});

it('keeps the input when the code request fails', async () => {
  const { server } = await fillSignUpForm();
  server.network = 'offline';

  await pressButton('Continue');

  expect(screen.getByRole('alert')).toHaveTextContent(/needs a connection/);
  expect(screen.getByLabelText('Password')).toHaveDisplayValue(PASSWORD);
});

it('sends no second code when the sheet is closed and reopened', async () => {
  const { server } = await fillSignUpForm();
  await pressButton('Continue');
  await pressButton('Close');

  await pressButton('Continue');

  expect(screen.getByText('Enter your code')).toBeVisible();
  expect(server.state.messages).toHaveLength(1);
});

it('sends a new code after the email is corrected', async () => {
  const { server } = await fillSignUpForm();
  await pressButton('Continue');
  await pressButton('Close');

  await enterText('Email', 'maya.t@example.com');
  await pressButton('Continue');

  expect(server.state.messages.at(-1)?.recipient).toBe('maya.t@example.com');
});

it('asks before discarding typed input', async () => {
  const { getPathname } = await fillSignUpForm();

  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeVisible();
  expect(getPathname()).toBe('/sign-up');
});

it('returns to Profile after discarding input', async () => {
  const { getPathname } = await launchSignedOut('/profile');
  await pressButton('Create account');
  await enterText('Full name', 'Maya');

  await pressButton('Back');
  await pressButton('Discard');

  expect(getPathname()).toBe('/profile');
});

it('opens Welcome after discarding input when a deep link opened the screen', async () => {
  const { getPathname } = await launchSignedOut('/sign-up');
  await enterText('Full name', 'Maya');

  await pressButton('Back');
  await pressButton('Discard');

  expect(getPathname()).toBe('/welcome');
});
