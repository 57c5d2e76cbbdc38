import { router } from 'expo-router';
import { useMemo, useState } from 'react';

import { getSegment, type ListedPackage, type PackageSegment } from '@/lib/packageList';
import { createPackageSearch } from '@/lib/packageSearch';
import { usePackageStore } from '@/store/packages';

import { useAndroidBack } from '../useAndroidBack';
import { useListedPackages } from './useListedPackages';
import { type PackageLoadState, usePackageLoadState } from './usePackageLoadState';

export type PackageListModel = {
  /** A cached list counts as loaded. */
  loadState: PackageLoadState;
  packages: ListedPackage[];
  /** How many packages match the query in the segment that is not shown. */
  otherSegmentCount: number;
  segment: PackageSegment;
  setSegment: (segment: PackageSegment) => void;
  /** Null while the search field is closed. */
  query: string | null;
  setQuery: (query: string | null) => void;
  openAddTracking: () => void;
};

export function usePackageList(): PackageListModel {
  const allPackages = useListedPackages();
  const refreshState = usePackageLoadState();
  const hasLoaded = usePackageStore(({ updatedAt }) => updatedAt !== null);
  const [segment, setSegment] = useState<PackageSegment>('awaiting');
  const [query, setQuery] = useState<string | null>(null);

  const isSearching = query !== null;
  const searchPackages = useMemo(
    () => (isSearching ? createPackageSearch(allPackages) : null),
    [isSearching, allPackages],
  );
  const matches = useMemo(() => searchPackages?.(query ?? '') ?? allPackages, [searchPackages, query, allPackages]);
  const packages = useMemo(() => matches.filter((item) => getSegment(item) === segment), [matches, segment]);

  useAndroidBack(isSearching, () => setQuery(null));

  function openAddTracking(): void {
    // The new package must be in view on return.
    setSegment('awaiting');
    setQuery(null);
    router.push('/package/new');
  }

  return {
    loadState: hasLoaded ? 'loaded' : refreshState,
    packages,
    otherSegmentCount: matches.length - packages.length,
    segment,
    setSegment,
    query,
    setQuery,
    openAddTracking,
  };
}
