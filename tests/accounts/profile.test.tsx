import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { BORDER_LOCATION, enterText, pressButton, pressControl } from '../support';
import { enterSentCode, launchSignedIn, launchSignedOut, VERIFIED_PHONE } from './support';

describe('Profile', () => {
  it('copies the customer ID', async () => {
    await launchSignedIn('/profile', { user: { customerId: 'K7M2Q9XD' } });

    await pressButton('Copy customer ID');

    expect(setStringAsync).toHaveBeenCalledWith('K7M2Q9XD');
  });

  it('spells out the customer ID for screen readers', async () => {
    await launchSignedIn('/profile', { user: { customerId: 'K7M2Q9XD' } });

    expect(screen.getByLabelText('Customer ID K 7 M 2 Q 9 X D')).toBeVisible();
  });

  it('names the active notification channels', async () => {
    await launchSignedIn('/profile', { user: VERIFIED_PHONE, prefs: { sms: true } });

    expect(screen.getByRole('button', { name: 'Notifications, Email, Text message' })).toBeVisible();
  });

  it('saves the country', async () => {
    const { account } = await launchSignedIn('/profile');
    await pressButton('Country, United States');

    await pressControl('radio', 'Canada');

    expect(account.user.country).toBe('CA');
    expect(screen.getByRole('button', { name: 'Country, Canada' })).toBeVisible();
  });

  it('keeps the country when the save fails', async () => {
    const { server } = await launchSignedIn('/profile');
    await pressButton('Country, United States');
    server.network = 'offline';

    await pressControl('radio', 'Canada');

    expect(screen.getByText(/needs a connection/)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Country, United States' })).toBeVisible();
  });

  it('saves the default location', async () => {
    const { account } = await launchSignedIn('/profile');
    await pressButton('Default location, Not set');

    await pressControl('radio', /Tyee Parcel Stop/);

    expect(account.user.defaultLocationId).toBe(BORDER_LOCATION.id);
    expect(screen.getByRole('button', { name: 'Default location, Tyee Parcel Stop' })).toBeVisible();
  });

  it('shows a guest the data credits', async () => {
    await launchSignedOut('/profile');

    await pressButton(/About Holdpoint/);

    expect(screen.getByRole('button', { name: /GeoNames.*CC BY 4.0/ })).toBeVisible();
  });

  it.each(['/profile', '/settings/account', '/settings/email', '/settings/notifications'])(
    'offers sign-in to a guest at %s',
    async (url) => {
      await launchSignedOut(url);

      expect(screen.getByRole('button', { name: 'Sign in' })).toBeVisible();
    },
  );
});

describe('name', () => {
  async function editName(name: string) {
    const app = await launchSignedIn('/profile');
    await pressButton(/Edit profile/);
    await enterText('Full name', name);
    return app;
  }

  it('appears on Profile after a save', async () => {
    await editName('Maya Côté');

    await pressButton('Save');

    expect(screen.getByText('Maya Côté')).toBeVisible();
  });

  it('cannot be blank', async () => {
    await editName('  ');

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter your name as it appears on your ID.');
  });

  it('is not discarded without confirmation', async () => {
    await editName('Maya Côté');

    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeVisible();
  });
});

describe('email change', () => {
  async function requestEmailChange(email: string, password?: string) {
    const app = await launchSignedIn('/settings/account', { user: { email: 'old@example.com' } });
    await pressButton(/Change email/);
    await enterText('New email', email);
    await enterText('Current password', password ?? app.account.password);
    await pressButton('Send code');
    return app;
  }

  it('shows the new address once its code is entered', async () => {
    const { server } = await requestEmailChange('new@example.com');

    await enterSentCode(server, 'new@example.com');

    expect(screen.getByRole('button', { name: 'Change email, new@example.com, verified' })).toBeVisible();
  });

  it('rejects the current address', async () => {
    await requestEmailChange('Old@example.com');

    expect(screen.getByRole('alert')).toHaveTextContent('That’s already your email address.');
  });

  it('returns to the password field when the password is wrong', async () => {
    const { server } = await requestEmailChange('new@example.com', 'wrong-password');

    await enterSentCode(server, 'new@example.com');

    expect(screen.queryByText('Enter your code')).toBeNull();
    expect(screen.getByLabelText('Current password')).toHaveProp('accessibilityHint', 'That password is wrong.');
  });
});
