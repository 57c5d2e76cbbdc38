import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { IconTile, ListRow } from '@/components/core';
import { describeActiveChannels } from '@/lib/channels';
import { usePrefsStore } from '@/store/prefs';
import { usePushStore } from '@/store/push';

export function NotificationsRow(): ReactElement {
  const prefs = usePrefsStore((state) => state.prefs);
  const isPushPermitted = usePushStore((state) => state.permission === 'granted');

  return (
    <ListRow
      leading={<IconTile icon="notifications" tone="info" />}
      title="Notifications"
      subtitle={prefs ? describeActiveChannels(prefs, isPushPermitted) : undefined}
      onPress={() => router.navigate('/settings/notifications')}
    />
  );
}
