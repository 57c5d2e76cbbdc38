import type { ReactElement } from 'react';

import { EmailChangeForm } from '@/components/profile/EmailChangeForm';
import { SettingsScreen } from '@/components/profile/SettingsScreen';

export default function EmailChangeRoute(): ReactElement {
  return (
    <SettingsScreen title="Change email">{(user) => <EmailChangeForm currentEmail={user.email} />}</SettingsScreen>
  );
}
