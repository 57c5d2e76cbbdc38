import type { ReactElement } from 'react';

import { NotificationSettings } from '@/components/notifications/NotificationSettings';
import { SettingsScreen } from '@/components/profile/SettingsScreen';

export default function NotificationsRoute(): ReactElement {
  return <SettingsScreen title="Notifications">{(user) => <NotificationSettings user={user} />}</SettingsScreen>;
}
