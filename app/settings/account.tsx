import type { ReactElement } from 'react';

import { ProfileForm } from '@/components/profile/ProfileForm';
import { SettingsScreen } from '@/components/profile/SettingsScreen';

export default function EditProfileRoute(): ReactElement {
  return <SettingsScreen title="Edit profile">{(user) => <ProfileForm user={user} />}</SettingsScreen>;
}
