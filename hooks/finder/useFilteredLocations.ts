import { useMemo, useState } from 'react';

import type { Directory, Location } from '@/apis/generated';
import { filterLocations, type LocationFilters } from '@/lib/locationFilters';

import { useCurrentTime } from '../useCurrentTime';

function haveSameItems(first: Location[], second: Location[]): boolean {
  return first === second || (first.length === second.length && first.every((item, index) => item === second[index]));
}

/** Follows the clock. The array's identity changes only with its items, so a clock tick rebuilds no cluster index. */
export function useFilteredLocations(directory: Directory | null, filters: LocationFilters): Location[] {
  const now = useCurrentTime();
  const latestLocations = useMemo(
    () => (directory ? filterLocations(directory.locations, filters, directory.timezoneOffsets, now) : []),
    [directory, filters, now],
  );
  const [stableLocations, setStableLocations] = useState(latestLocations);

  if (haveSameItems(stableLocations, latestLocations)) return stableLocations;
  setStableLocations(latestLocations);
  return latestLocations;
}
