import { z } from 'zod';

import type { PriceRow, WeeklyHours } from '@/apis/generated';
import { zLocation, zTimezoneOffsets } from '@/apis/generated/zod.gen';
import type { VersionedDirectory } from '@/apis/locations';

import { createPersistedValue } from './persistedValue';

// Hours and prices are two thirds of a location and repeat across locations, so each distinct value is stored once.
const persistedDirectory = createPersistedValue({
  key: 'directory',
  version: 1,
  maxLength: 3_400_000,
  schema: z.object({
    etag: z.string().nullable(),
    timezoneOffsets: zTimezoneOffsets,
    distinctHours: z.array(zLocation.shape.hours),
    distinctPrices: z.array(zLocation.shape.prices),
    locations: z.array(zLocation.extend({ hours: z.number(), prices: z.number() })),
  }),
});

// Separate, so that a 304 response does not rewrite the directory.
const persistedUpdatedAt = createPersistedValue({ key: 'directoryUpdatedAt', version: 1, schema: z.iso.datetime() });

/** Returns a function that gives a value's index in `distinctValues`, appending the value if it is new. */
function createInterner<Value>(distinctValues: Value[]): (value: Value) => number {
  const indexByJson = new Map<string, number>();

  return (value) => {
    const json = JSON.stringify(value);
    const index = indexByJson.get(json) ?? distinctValues.push(value) - 1;
    indexByJson.set(json, index);
    return index;
  };
}

export async function readDirectoryCache(): Promise<(VersionedDirectory & { updatedAt: string }) | null> {
  const [stored, updatedAt] = await Promise.all([persistedDirectory.read(), persistedUpdatedAt.read()]);
  if (!stored || !updatedAt) return null;

  const locations = [];
  for (const location of stored.locations) {
    const hours = stored.distinctHours[location.hours];
    const prices = stored.distinctPrices[location.prices];
    if (!hours || !prices) return null;
    locations.push({ ...location, hours, prices });
  }
  return { directory: { locations, timezoneOffsets: stored.timezoneOffsets }, etag: stored.etag, updatedAt };
}

function writeDirectory({ directory, etag }: VersionedDirectory): Promise<void> {
  const distinctHours: WeeklyHours[] = [];
  const distinctPrices: PriceRow[][] = [];
  const internHours = createInterner(distinctHours);
  const internPrices = createInterner(distinctPrices);
  const locations = directory.locations.map((location) => ({
    ...location,
    hours: internHours(location.hours),
    prices: internPrices(location.prices),
  }));
  return persistedDirectory.write({ ...directory, etag, distinctHours, distinctPrices, locations });
}

/** `changedDirectory` is null when the server confirmed the cached one at `updatedAt`. */
export async function writeDirectoryCache(
  changedDirectory: VersionedDirectory | null,
  updatedAt: string,
): Promise<void> {
  if (changedDirectory) await writeDirectory(changedDirectory);
  await persistedUpdatedAt.write(updatedAt);
}
