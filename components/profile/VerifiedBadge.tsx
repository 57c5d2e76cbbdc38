import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge, Icon } from '@/components/core';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';

/** Shrinks to its icon where the word would crowd out the verified value. */
export function VerifiedBadge(): ReactElement {
  if (!useIsNarrowWindow()) return <Badge label="Verified" tone="success" icon="check" />;

  return (
    <View accessible aria-label="Verified">
      <Icon name="check-circle" color="success" />
    </View>
  );
}
