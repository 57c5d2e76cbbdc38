import { useMemo } from 'react';

import { type ListedPackage, mergePackages } from '@/lib/packageList';
import { usePackageStore } from '@/store/packages';
import { useSyncQueueStore } from '@/store/syncQueue';

/** Returns the saved and pending packages in list order. */
export function useListedPackages(): ListedPackage[] {
  const savedPackages = usePackageStore((state) => state.packages);
  const pendingPackages = useSyncQueueStore((state) => state.pendingPackages);

  return useMemo(() => mergePackages(savedPackages, pendingPackages), [savedPackages, pendingPackages]);
}
