import { isDeepStrictEqual } from 'node:util';

import { eq, inArray } from 'drizzle-orm';

import { acquireAdvisoryLock, runTransaction, type Database, type Executor } from '../../db/client.ts';
import { users } from '../../db/tables.ts';
import { locations, type LocationRow } from '../table.ts';
import { upsertLocations } from '../upsertLocations.ts';
import type { DirectoryDiff, ImportReport } from './importReport.ts';
import { parseLocationsFile, type ImportedLocation } from './parseLocationsFile.ts';

function computeDiff(existingRows: LocationRow[], importedLocations: ImportedLocation[]): DirectoryDiff {
  const existingRowsById = new Map(existingRows.map((row) => [row.id, row]));
  const diff: DirectoryDiff = { addedRows: [], changes: [], unchangedCount: 0 };
  for (const importedLocation of importedLocations) {
    const previousRow = existingRowsById.get(importedLocation.id);
    const row = {
      ...importedLocation,
      closedDates: importedLocation.closedDates ?? previousRow?.closedDates ?? [],
      active: importedLocation.active ?? previousRow?.active ?? true,
    };
    if (previousRow === undefined) diff.addedRows.push(row);
    else if (isDeepStrictEqual(row, previousRow)) diff.unchangedCount += 1;
    else diff.changes.push({ previousRow, row });
  }
  return diff;
}

async function clearInactiveDefaults(executor: Executor): Promise<void> {
  const inactiveIds = executor.select({ id: locations.id }).from(locations).where(eq(locations.active, false));
  await executor.update(users).set({ defaultLocationId: null }).where(inArray(users.defaultLocationId, inactiveIds));
}

/**
 * Adds and updates the locations of a CSV file in one transaction. Locations absent from the file are left alone.
 * Throws an `OperatorError`, having changed nothing, if any row is invalid.
 */
export function importLocations(
  database: Database,
  fileContent: Uint8Array,
  { isDryRun }: { isDryRun: boolean },
): Promise<ImportReport> {
  return runTransaction(database, async (transaction) => {
    // Concurrent imports run in turn, so that each compares its file with current rows.
    await acquireAdvisoryLock(transaction, 'location_import');
    const existingRows = await transaction.select().from(locations);
    const existingIds = existingRows.map((row) => row.id);
    const { importedLocations, ignoredColumnNames } = parseLocationsFile(fileContent, existingIds);
    const diff = computeDiff(existingRows, importedLocations);
    if (!isDryRun) {
      await upsertLocations(transaction, [...diff.addedRows, ...diff.changes.map((change) => change.row)]);
      await clearInactiveDefaults(transaction);
    }
    return { ...diff, ignoredColumnNames, isDryRun };
  });
}
