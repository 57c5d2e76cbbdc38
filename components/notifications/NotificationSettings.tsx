import { type ReactElement, useEffect } from 'react';

import type { User } from '@/apis/generated';
import { AppText, ErrorState, FormLayout, OfflineBanner, ScreenScroll } from '@/components/core';
import { refreshPrefs, usePrefsStore } from '@/store/prefs';

import { ChannelSettings } from './ChannelSettings';
import { NotificationSettingsSkeleton } from './NotificationSettingsSkeleton';

type NotificationSettingsProps = { user: User };

export function NotificationSettings({ user }: NotificationSettingsProps): ReactElement {
  const { prefs, updatedAt, hasRefreshFailed } = usePrefsStore();

  useEffect(() => {
    void refreshPrefs();
  }, []);

  if (!prefs) {
    return (
      <ScreenScroll>
        {hasRefreshFailed ? (
          <ErrorState title="Couldn’t load your settings" onRetry={refreshPrefs} />
        ) : (
          <NotificationSettingsSkeleton />
        )}
      </ScreenScroll>
    );
  }

  return (
    <FormLayout>
      {hasRefreshFailed && updatedAt !== null && <OfflineBanner updatedAt={updatedAt} onRetry={refreshPrefs} />}
      <AppText variant="secondary">
        We tell you when a package arrives, is picked up or goes back to the sender.
      </AppText>
      <ChannelSettings user={user} prefs={prefs} />
    </FormLayout>
  );
}
