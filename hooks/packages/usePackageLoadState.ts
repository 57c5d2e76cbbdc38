import { useFocusEffect } from 'expo-router';

import { refreshPackages, usePackageStore } from '@/store/packages';

export type PackageLoadState = 'loading' | 'failed' | 'loaded';

function startRefresh(): void {
  void refreshPackages();
}

/** Refreshes the packages whenever the screen gains focus, and returns the state of the latest refresh. */
export function usePackageLoadState(): PackageLoadState {
  useFocusEffect(startRefresh);

  return usePackageStore(({ isRefreshing, hasRefreshFailed, updatedAt }) => {
    if (isRefreshing) return 'loading';
    if (hasRefreshFailed) return 'failed';
    return updatedAt ? 'loaded' : 'loading';
  });
}
