import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { findPackage, type ListedPackage } from '@/lib/packageList';
import { usePackageStore } from '@/store/packages';

import { useListedPackages } from './useListedPackages';
import { useOnValueChange } from '../useOnValueChange';
import { type PackageLoadState, usePackageLoadState } from './usePackageLoadState';

type RoutePackage = { listedPackage: ListedPackage | undefined; loadState: PackageLoadState };

/**
 * Returns the package that the route's `id` parameter names. One deleted on this device stays until the next refresh,
 * so that its screen does not show "not found" while it closes.
 */
export function useRoutePackage(): RoutePackage {
  const { id } = useLocalSearchParams<{ id: string }>();
  const currentPackage = findPackage(useListedPackages(), id);
  const updatedAt = usePackageStore((state) => state.updatedAt);
  const [listedPackage, setListedPackage] = useState(currentPackage);

  useOnValueChange(currentPackage, () => setListedPackage(currentPackage ?? listedPackage));
  useOnValueChange(`${id} ${updatedAt}`, () => setListedPackage(currentPackage));

  return { listedPackage, loadState: usePackageLoadState() };
}
