import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { IconTile, ListRow } from '@/components/core';
import { APP_VERSION } from '@/services/appVersion';

export function AboutRow(): ReactElement {
  return (
    <ListRow
      leading={<IconTile icon="info" tone="neutral" />}
      title="About Holdpoint"
      subtitle={`Version ${APP_VERSION}`}
      onPress={() => router.navigate('/settings/about')}
    />
  );
}
