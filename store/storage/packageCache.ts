import { z } from 'zod';

import type { PackageList } from '@/apis/generated';
import { zPackageList } from '@/apis/generated/zod.gen';
import { sortPackages } from '@/lib/packageList';

import { createPersistedValue, type PersistedValue } from './persistedValue';

export type PackageSnapshot = PackageList & {
  /** When the server last sent the whole list; null if it never has. */
  updatedAt: string | null;
};

/** What remains of Android's 6 MB after the directory, the packages' locations and the sync queue. */
const MAX_PACKAGES_JSON_LENGTH = 2_000_000;

/** Drops the end of the list order, the oldest history, so that pickup codes always fit. */
function truncateSnapshot(snapshot: PackageSnapshot): PackageSnapshot {
  let jsonLength = 0;
  const packages = sortPackages(snapshot.packages).filter((savedPackage) => {
    jsonLength += JSON.stringify(savedPackage).length;
    return jsonLength <= MAX_PACKAGES_JSON_LENGTH;
  });
  return { ...snapshot, packages };
}

export function getPackageCache(userId: string): PersistedValue<PackageSnapshot> {
  const schema = zPackageList.extend({ updatedAt: z.iso.datetime().nullable() });
  const cache = createPersistedValue<PackageSnapshot>({ key: `packages.${userId}`, version: 1, schema });
  return { ...cache, write: (snapshot) => cache.write(truncateSnapshot(snapshot)) };
}
