import { desc, eq, sql } from 'drizzle-orm';

import { packages } from '../db/tables.ts';
import type { Dependencies } from '../dependencies.ts';
import { packageView, serializePackage } from './packageView.ts';
import type { PackageList } from './schemas.ts';

type ListPackages = (userId: string) => Promise<PackageList>;

/** The most frequent request: one prepared statement, with the locations read from memory. */
export function prepareListPackages({ database, directoryCache }: Dependencies): ListPackages {
  const selectPackages = database
    .select({ view: packageView })
    .from(packages)
    .where(eq(packages.userId, sql.placeholder('userId')))
    .orderBy(desc(packages.updatedAt), packages.id)
    .prepare('select_packages');

  return async (userId) => {
    const rows = await selectPackages.execute({ userId });
    const directory = await directoryCache.getLocations(rows.map(({ view }) => view.locationId));
    const now = new Date();
    return { packages: rows.map(({ view }) => serializePackage(view, now)), ...directory };
  };
}
