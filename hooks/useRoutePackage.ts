import { useLocalSearchParams } from 'expo-router';

import { findPackage, type ListedPackage } from '@/lib/packageList';

import { useListedPackages } from './useListedPackages';
import { type PackageLoadState, usePackageLoadState } from './usePackageLoadState';

type RoutePackage = { listedPackage: ListedPackage | undefined; loadState: PackageLoadState };

/** Returns the package that the route's `id` parameter names. */
export function useRoutePackage(): RoutePackage {
  const { id } = useLocalSearchParams<{ id: string }>();

  return { listedPackage: findPackage(useListedPackages(), id), loadState: usePackageLoadState() };
}
