import { eq, sql } from 'drizzle-orm';

import { defineStatement, getFirstRow } from '../db/client.ts';
import { packages } from '../db/tables.ts';
import type { Dependencies } from '../dependencies.ts';
import { type PackageView, packageView, serializePackage } from './packageView.ts';
import type { PackageList } from './schemas.ts';

// One aggregated row, because pg and drizzle both have a cost per row.
const selectPackages = defineStatement('select_packages', (executor) =>
  executor
    .select({
      views: sql<PackageView[] | null>`json_agg(${packageView} order by ${packages.updatedAt} desc, ${packages.id})`,
    })
    .from(packages)
    .where(eq(packages.userId, sql.placeholder('userId'))),
);

/** The most frequent request: one prepared statement, with the locations read from memory. */
export async function listPackages({ database, directoryCache }: Dependencies, userId: string): Promise<PackageList> {
  const views = getFirstRow(await selectPackages(database, { userId })).views ?? [];
  const directory = await directoryCache.getLocations(views.map((view) => view.locationId));
  const now = new Date();
  return { packages: views.map((view) => serializePackage(view, now)), ...directory };
}
