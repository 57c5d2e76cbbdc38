import type { ReactElement } from 'react';

import { useCurrentTime } from '@/hooks/useCurrentTime';
import { formatLastUpdated } from '@/lib/dates';

import { Icon } from './Icon';
import { Notice } from './Notice';
import { Touchable } from './Touchable';

type OfflineBannerProps = { updatedAt: string; onRetry: () => void };

export function OfflineBanner({ updatedAt, onRetry }: OfflineBannerProps): ReactElement {
  const message = `Offline, last updated ${formatLastUpdated(updatedAt, useCurrentTime())}`;

  return (
    <Touchable accessibilityLabel={`${message}. Retry`} onPress={() => onRetry()}>
      <Notice
        tone="warning"
        icon="cloud-off"
        message={message}
        trailing={<Icon name="refresh" size={20} color="warning" />}
      />
    </Touchable>
  );
}
