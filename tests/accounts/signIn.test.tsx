import { fireEvent, screen } from '@testing-library/react-native';

import { TAB_ROLE } from '@/constants/accessibility';

import { enterText, pressButton, pressControl, settleScreen } from '../support';
import { enterSentCode, launchSignedIn, launchSignedOut, rateLimitRoute, submitSignInForm } from './support';

describe('Welcome', () => {
  it('opens at the first launch', async () => {
    const { getPathname } = await launchSignedOut('/');

    expect(getPathname()).toBe('/welcome');
  });

  it('opens Map for a guest', async () => {
    const { getPathname } = await launchSignedOut('/');

    await pressButton('Browse as guest');

    expect(getPathname()).toBe('/map');
  });

  it('is skipped at the next launch of a guest', async () => {
    const { restart } = await launchSignedOut('/');
    await pressButton('Browse as guest');

    const { getPathname } = await restart();

    expect(getPathname()).toBe('/map');
  });
});

describe('password sign-in', () => {
  it('opens Map with no auth screen in the history', async () => {
    const { getPathname, canDismiss } = await launchSignedOut('/');
    await pressButton('Sign in');

    await submitSignInForm('shopper@example.com');

    expect(getPathname()).toBe('/map');
    expect(canDismiss()).toBe(false);
  });

  it('accepts a padded, mixed-case email', async () => {
    const { getPathname } = await launchSignedOut('/sign-in');

    await submitSignInForm(' Shopper@Example.com ');

    expect(getPathname()).toBe('/map');
  });

  it('shows an error for each empty field', async () => {
    await launchSignedOut('/sign-in');

    await pressButton('Sign in');

    expect(screen.getByText('Enter your email address.')).toBeVisible();
    expect(screen.getByText('Enter your password.')).toBeVisible();
  });

  it('reports a wrong password', async () => {
    await launchSignedOut('/sign-in');

    await submitSignInForm('shopper@example.com', 'wrong-password');

    expect(screen.getByRole('alert')).toHaveTextContent('That email and password don’t match.');
  });

  it('shows the wait after a 429', async () => {
    const { server } = await launchSignedOut('/sign-in');
    rateLimitRoute(server, 'POST /auth/sign-in', 700);

    await submitSignInForm('shopper@example.com');

    expect(screen.getByRole('alert')).toHaveTextContent('Too many attempts. Try again in 12 minutes.');
  });

  it('sends one request for a double tap', async () => {
    const { server, account } = await launchSignedOut('/sign-in');
    await enterText('Email', account.user.email);
    await enterText('Password', account.password);

    const button = screen.getByRole('button', { name: 'Sign in' });
    fireEvent.press(button);
    fireEvent.press(button);
    await settleScreen();

    expect(server.countRequests('POST /auth/sign-in')).toBe(1);
  });

  it('reveals the password on request', async () => {
    await launchSignedOut('/sign-in');

    await pressButton('Show password');

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });
});

describe('emailed codes', () => {
  it('signs in with a code sent to the email typed on the previous screen', async () => {
    const { server, getPathname } = await launchSignedOut('/sign-in');
    await enterText('Email', 'shopper@example.com');
    await pressButton('Email me a code instead');

    await pressButton('Send code');
    await enterSentCode(server, 'shopper@example.com');

    expect(getPathname()).toBe('/map');
  });

  it('keeps the plus sign of an email passed between screens', async () => {
    await launchSignedOut('/sign-in');
    await enterText('Email', 'shopper+orders@example.com');

    await pressButton('Forgot password?');

    expect(screen.getByLabelText('Email')).toHaveDisplayValue('shopper+orders@example.com');
  });

  it('signs in by resetting the password', async () => {
    const { server, account, getPathname } = await launchSignedOut('/reset-password');
    await enterText('Email', 'shopper@example.com');
    await enterText('New password', 'a-new-password');

    await pressButton('Send code');
    await enterSentCode(server, 'shopper@example.com');

    expect(account.password).toBe('a-new-password');
    expect(getPathname()).toBe('/map');
  });
});

describe('returnTo', () => {
  it.each(['/profile', '/packages', '/settings/notifications'])('returns a guest to %s', async (url) => {
    const { getPathname, canDismiss } = await launchSignedOut(url);
    await pressButton('Sign in');

    await submitSignInForm('shopper@example.com');

    expect(getPathname()).toBe(url);
    expect(canDismiss()).toBe(false);
  });

  it('is passed between the auth screens', async () => {
    const { server, getPathname } = await launchSignedOut('/map');
    await pressControl(TAB_ROLE, 'Profile');
    await pressButton('Create account');
    await pressButton('Have an account? Sign in');
    await pressButton('Email me a code instead');

    await enterText('Email', 'shopper@example.com');
    await pressButton('Send code');
    await enterSentCode(server, 'shopper@example.com');

    expect(getPathname()).toBe('/profile');
  });

  it('is ignored when it is not an in-app path', async () => {
    const { getPathname } = await launchSignedOut(`/sign-in?returnTo=${encodeURIComponent('//shop.example')}`);

    await submitSignInForm('shopper@example.com');

    expect(getPathname()).toBe('/map');
  });
});

it('redirects a signed-in user from an auth screen to Map', async () => {
  const { getPathname } = await launchSignedIn('/sign-in');

  expect(getPathname()).toBe('/map');
});
