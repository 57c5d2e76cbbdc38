import { desc, eq, sql } from 'drizzle-orm';

import { defineStatement } from '../db/client.ts';
import { packages } from '../db/tables.ts';
import type { Dependencies } from '../dependencies.ts';
import { packageView, serializePackage } from './packageView.ts';
import type { PackageList } from './schemas.ts';

const selectPackages = defineStatement('select_packages', (executor) =>
  executor
    .select({ view: packageView })
    .from(packages)
    .where(eq(packages.userId, sql.placeholder('userId')))
    .orderBy(desc(packages.updatedAt), packages.id),
);

/** The most frequent request: one prepared statement, with the locations read from memory. */
export async function listPackages({ database, directoryCache }: Dependencies, userId: string): Promise<PackageList> {
  const rows = await selectPackages(database, { userId });
  const directory = await directoryCache.getLocations(rows.map(({ view }) => view.locationId));
  const now = new Date();
  return { packages: rows.map(({ view }) => serializePackage(view, now)), ...directory };
}
