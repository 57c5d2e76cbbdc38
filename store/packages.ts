import { create } from 'zustand';

import type { Package } from '@/apis/generated';
import { fetchPackages } from '@/apis/packages';
import { logFailure } from '@/services/errorLog';

import { getPackageCache, type PackageSnapshot } from './storage/packageCache';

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

async function updateSnapshot(change: Partial<PackageSnapshot>): Promise<void> {
  usePackageStore.setState(change);
  const { ownerId, isRefreshing, hasRefreshFailed, ...snapshot } = usePackageStore.getState();
  if (ownerId) await getPackageCache(ownerId).write(snapshot).catch(logFailure('Caching packages'));
}

export async function openPackages(userId: string): Promise<void> {
  const snapshot = await getPackageCache(userId).read();
  usePackageStore.setState({ ...usePackageStore.getInitialState(), ...snapshot, ownerId: userId });
}

export async function closePackages(): Promise<void> {
  const { ownerId } = usePackageStore.getState();
  latestRequest = null;
  usePackageStore.setState(usePackageStore.getInitialState());
  if (ownerId) await getPackageCache(ownerId).remove().catch(logFailure('Removing cached packages'));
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
  if (result.ok) await updateSnapshot({ ...result.data, updatedAt: new Date().toISOString() });
}

async function replacePackage(packageId: string, replacements: Package[]): Promise<void> {
  // A list requested before this change would undo it.
  if (usePackageStore.getState().isRefreshing) void refreshPackages();

  const otherPackages = usePackageStore.getState().packages.filter(({ id }) => id !== packageId);
  await updateSnapshot({ packages: [...replacements, ...otherPackages] });
}

export function cachePackage(savedPackage: Package): Promise<void> {
  return replacePackage(savedPackage.id, [savedPackage]);
}

export function evictPackage(packageId: string): Promise<void> {
  return replacePackage(packageId, []);
}
