import { z } from 'zod';

import type { Directory } from '@/apis/generated';
import { zLocation, zTimezoneOffsets } from '@/apis/generated/zod.gen';

/** Hours, prices and closed dates are most of a location and repeat, so locations refer to them by index. */
export const compactDirectorySchema = z.object({
  timezoneOffsets: zTimezoneOffsets,
  distinctHours: z.array(zLocation.shape.hours),
  distinctPrices: z.array(zLocation.shape.prices),
  distinctClosedDates: z.array(zLocation.shape.closedDates),
  locations: z.array(zLocation.extend({ hours: z.number(), prices: z.number(), closedDates: z.number() })),
});

type CompactDirectory = z.infer<typeof compactDirectorySchema>;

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

export function compactDirectory({ locations, timezoneOffsets }: Directory): CompactDirectory {
  const compact: CompactDirectory = {
    timezoneOffsets,
    distinctHours: [],
    distinctPrices: [],
    distinctClosedDates: [],
    locations: [],
  };
  const internHours = createInterner(compact.distinctHours);
  const internPrices = createInterner(compact.distinctPrices);
  const internClosedDates = createInterner(compact.distinctClosedDates);
  compact.locations = locations.map((location) => ({
    ...location,
    hours: internHours(location.hours),
    prices: internPrices(location.prices),
    closedDates: internClosedDates(location.closedDates),
  }));
  return compact;
}

/** Returns null when a location refers to a missing value. */
export function expandDirectory(compact: CompactDirectory): Directory | null {
  const locations = [];
  for (const location of compact.locations) {
    const hours = compact.distinctHours[location.hours];
    const prices = compact.distinctPrices[location.prices];
    const closedDates = compact.distinctClosedDates[location.closedDates];
    if (!hours || !prices || !closedDates) return null;
    locations.push({ ...location, hours, prices, closedDates });
  }
  return { locations, timezoneOffsets: compact.timezoneOffsets };
}
