import { create } from 'zustand';

import type { Package } from '@/apis/generated';
import { fetchPackages } from '@/apis/packages';

import { getPackageCache, type PackageSnapshot } from './storage/packageCache';
import { createUserCache } from './storage/userCache';

type PackageState = PackageSnapshot & { ownerId: string | null; isRefreshing: boolean; hasRefreshFailed: boolean };

/** The signed-in user's packages as the server last reported them. */
export const usePackageStore = create<PackageState>(() => ({
  ownerId: null,
  packages: [],
  locations: [],
  timezoneOffsets: {},
  updatedAt: null,
  isRefreshing: false,
  hasRefreshFailed: false,
}));

let latestRequest: Promise<unknown> | null = null;

const cache = createUserCache(usePackageStore, getPackageCache);

export const openPackages = cache.open;

export function closePackages(): Promise<void> {
  latestRequest = null;
  return cache.close();
}

/** Of overlapping calls, only the latest applies its response. */
export async function refreshPackages(): Promise<void> {
  if (!usePackageStore.getState().ownerId) return;
  usePackageStore.setState({ isRefreshing: true });

  const request = fetchPackages();
  latestRequest = request;
  const result = await request;
  if (request !== latestRequest) return;

  usePackageStore.setState({ isRefreshing: false, hasRefreshFailed: !result.ok });
  if (result.ok) await cache.update({ ...result.data, updatedAt: new Date().toISOString() });
}

async function replacePackage(packageId: string, replacements: Package[]): Promise<void> {
  // A list requested before this change would undo it.
  if (usePackageStore.getState().isRefreshing) void refreshPackages();

  const otherPackages = usePackageStore.getState().packages.filter(({ id }) => id !== packageId);
  await cache.update({ packages: [...replacements, ...otherPackages] });
}

export function cachePackage(savedPackage: Package): Promise<void> {
  return replacePackage(savedPackage.id, [savedPackage]);
}

export function evictPackage(packageId: string): Promise<void> {
  return replacePackage(packageId, []);
}
