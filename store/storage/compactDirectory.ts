import { z } from 'zod';

import type { Directory } from '@/apis/generated';
import { zLocation, zTimezoneOffsets } from '@/apis/generated/zod.gen';

const TERM_FIELDS = {
  kind: true,
  country: true,
  active: true,
  freeStorageDays: true,
  holdDays: true,
  closedDates: true,
} as const;

/** Hours, prices and terms are most of a location and repeat, so locations refer to them by index. */
export const compactDirectorySchema = z.object({
  timezoneOffsets: zTimezoneOffsets,
  distinctHours: z.array(zLocation.shape.hours),
  distinctPrices: z.array(zLocation.shape.prices),
  distinctTerms: z.array(zLocation.pick(TERM_FIELDS)),
  locations: z.array(zLocation.omit(TERM_FIELDS).extend({ hours: z.number(), prices: z.number(), terms: z.number() })),
});

type CompactDirectory = z.infer<typeof compactDirectorySchema>;

/** Returns a function that gives a value's index in `distinctValues`, appending the value if it is new. */
function createInterner<Value>(distinctValues: Value[]): (value: Value) => number {
  const indexByJson = new Map<string, number>();

  return (value) => {
    const json = JSON.stringify(value);
    const existingIndex = indexByJson.get(json);
    if (existingIndex !== undefined) return existingIndex;

    const index = distinctValues.length;
    distinctValues.push(value);
    indexByJson.set(json, index);
    return index;
  };
}

export function compactDirectory({ locations, timezoneOffsets }: Directory): CompactDirectory {
  const compact: CompactDirectory = {
    timezoneOffsets,
    distinctHours: [],
    distinctPrices: [],
    distinctTerms: [],
    locations: [],
  };
  const internHours = createInterner(compact.distinctHours);
  const internPrices = createInterner(compact.distinctPrices);
  const internTerms = createInterner(compact.distinctTerms);
  compact.locations = locations.map(
    ({ kind, country, active, freeStorageDays, holdDays, closedDates, ...location }) => ({
      ...location,
      hours: internHours(location.hours),
      prices: internPrices(location.prices),
      terms: internTerms({ kind, country, active, freeStorageDays, holdDays, closedDates }),
    }),
  );
  return compact;
}

/** Returns null when a location refers to a missing value. */
export function expandDirectory(compact: CompactDirectory): Directory | null {
  const locations = [];
  for (const { terms: termsIndex, ...location } of compact.locations) {
    const hours = compact.distinctHours[location.hours];
    const prices = compact.distinctPrices[location.prices];
    const terms = compact.distinctTerms[termsIndex];
    if (!hours || !prices || !terms) return null;
    // Unlike a spread, this gives every location the same hidden class, which keeps later property reads fast.
    locations.push(Object.assign({}, location, terms, { hours, prices }));
  }
  return { locations, timezoneOffsets: compact.timezoneOffsets };
}
