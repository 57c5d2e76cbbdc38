import { onTestFinished } from 'vitest';

import { generateSampleLocations } from '../dev/sampleDirectory/sampleDirectory.ts';
import { startDirectoryCache } from '../src/locations/directoryCache.ts';
import type { LocationRow } from '../src/locations/table.ts';
import { upsertLocations } from '../src/locations/upsertLocations.ts';
import { createTestDatabase, silentLogger } from './database.ts';

/** An active location in New York with the ID NY-0001, unless `overrides` says otherwise. */
export function buildLocationRow(overrides: Partial<LocationRow> = {}): LocationRow {
  return { ...generateSampleLocations(1)[0]!, ...overrides };
}

/** Starts a cache over a new database that has one location for each entry of `locationOverrides`. */
export async function startTestDirectory(locationOverrides: Partial<LocationRow>[]) {
  const { database, url } = await createTestDatabase();
  await upsertLocations(database, locationOverrides.map(buildLocationRow));
  const directoryCache = await startDirectoryCache(database, silentLogger);
  onTestFinished(directoryCache.stop);
  return { database, url, directoryCache };
}
