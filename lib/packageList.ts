import type { Package } from '@/apis/generated';

import { CARRIER_NAMES } from './carriers';
import type { PendingPackage } from './pendingPackage';

export type ListedPackage = Package | PendingPackage;
export type ListedStatus = ListedPackage['status'];
export type PackageSegment = 'awaiting' | 'history';

export const SEGMENT_LABELS: Record<PackageSegment, string> = { awaiting: 'Awaiting pickup', history: 'Picked up' };

const STATUS_RANKS: Record<ListedStatus, number> = {
  arrived: 0,
  rejected: 1,
  pending: 2,
  expected: 3,
  picked_up: 4,
  returned: 4,
};

export function isSavedPackage(listedPackage: ListedPackage): listedPackage is Package {
  return 'id' in listedPackage;
}

export function getPackageTitle({ nickname, carrier }: ListedPackage): string {
  return nickname ?? (carrier === 'Other' ? 'Package' : `${CARRIER_NAMES[carrier]} package`);
}

export function getSegment({ status }: ListedPackage): PackageSegment {
  return status === 'picked_up' || status === 'returned' ? 'history' : 'awaiting';
}

/** True until the package arrives. Only then can the user delete it or change its location. */
export function isBeforeArrival({ status }: ListedPackage): boolean {
  return status === 'expected' || status === 'pending' || status === 'rejected';
}

/** Orders by status, arrived first, then by latest update. */
export function sortPackages<Item extends ListedPackage>(packages: Item[]): Item[] {
  return packages
    .map((item) => ({ item, rank: STATUS_RANKS[item.status], updateTime: Date.parse(item.updatedAt) }))
    .sort((first, second) => first.rank - second.rank || second.updateTime - first.updateTime)
    .map(({ item }) => item);
}

/** After a lost response a tracking number is in both lists. The saved package represents it. */
export function mergePackages(savedPackages: Package[], pendingPackages: PendingPackage[]): ListedPackage[] {
  const savedNumbers = new Set(savedPackages.map(({ trackingNumber }) => trackingNumber));
  const unsavedPackages = pendingPackages.filter(({ trackingNumber }) => !savedNumbers.has(trackingNumber));
  return sortPackages([...savedPackages, ...unsavedPackages]);
}

/** `key` is a package ID or a tracking number. Only the latter stays valid when a pending package syncs. */
export function findPackage(packages: ListedPackage[], key: string): ListedPackage | undefined {
  return packages.find((item) => item.trackingNumber === key || (isSavedPackage(item) && item.id === key));
}
