import { act, screen } from '@testing-library/react-native';

import { createScenario, enterSentCode, getToggle, launchSignedIn, VERIFIED_PHONE } from '../accounts/support';
import { enterText, pressControl, settleScreen } from '../support';

it('8. Arrival alert: shows the pickup code and sends three messages', async () => {
  const { server, account, pushGateway, launch } = createScenario({
    user: VERIFIED_PHONE,
    prefs: { push: true, email: true, sms: true },
    permission: 'granted',
  });
  const savedPackage = server.createPackage(account);
  await launch(`/package/${savedPackage.id}`);

  server.emitStaffEvent(savedPackage, 'arrived', { pickupCode: '482917' });
  act(() => pushGateway.emitMessage({ packageId: savedPackage.id }));
  await settleScreen();

  expect(screen.getByText('Ready for pickup')).toBeVisible();
  expect(screen.getByLabelText('Pickup code 4 8 2 9 1 7')).toBeVisible();
  expect(server.state.messages).toMatchObject([
    { channel: 'push', recipient: pushGateway.token },
    { channel: 'email', recipient: account.user.email },
    { channel: 'sms', recipient: VERIFIED_PHONE.phone },
  ]);
});

it('10. Unverified SMS: requests a code and stays off until it is verified', async () => {
  const { server } = await launchSignedIn('/settings/notifications');
  await enterText('Mobile number', '(604) 555-0142');

  await pressControl('switch', 'Text message');
  expect(server.state.messages).toMatchObject([{ channel: 'sms', recipient: '+16045550142' }]);
  expect(getToggle('Text message')).not.toBeChecked();

  await enterSentCode(server, '+16045550142');
  expect(getToggle('Text message')).toBeChecked();
});
