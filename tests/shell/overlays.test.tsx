import { act, screen } from '@testing-library/react-native';

import { pressButton, settleScreen } from '../support';
import { launchPackageDetail } from '../support/packages';

it('closes a dialog when a link opens another screen', async () => {
  const { openLink } = await launchPackageDetail();
  await pressButton('Delete package');

  act(() => openLink('/location/tyee'));
  await settleScreen();
  await pressButton('Back');

  expect(screen.queryByText('Delete this package?')).toBeNull();
});
