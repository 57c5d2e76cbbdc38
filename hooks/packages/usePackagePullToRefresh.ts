import { useState } from 'react';
import type { RefreshControlProps } from 'react-native';

import { colors } from '@/constants/theme';
import { refreshPackages } from '@/store/packages';
import { syncPackages } from '@/store/packageSync';

/** Returns the props of a `RefreshControl` that refreshes the packages and retries the sync queue. */
export function usePackagePullToRefresh(): RefreshControlProps {
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh(): Promise<void> {
    setIsRefreshing(true);
    await Promise.all([syncPackages(), refreshPackages()]);
    setIsRefreshing(false);
  }

  return {
    refreshing: isRefreshing,
    onRefresh: handleRefresh,
    tintColor: colors.textLink,
    colors: [colors.textLink],
    progressBackgroundColor: colors.overlayBackground,
  };
}
