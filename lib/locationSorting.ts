import type { Location } from '@/apis/generated';
import type { Coordinates } from '@/lib/coordinates';
import { createDistanceFunction } from '@/lib/distance';
import { normalizeSearchText } from '@/lib/searchText';

/**
 * Sorts numeric keys of the form metres × count + index. A typed array sorts natively, whereas a comparator runs
 * in Hermes's interpreter about 130,000 times for 11,000 locations. Ties within a metre keep their order.
 */
function sortByDistance(locations: Location[], origin: Coordinates): Location[] {
  const count = locations.length;
  const getKmFromOrigin = createDistanceFunction(origin);
  const sortKeys = new Float64Array(count);
  locations.forEach((location, index) => {
    sortKeys[index] = Math.round(getKmFromOrigin(location) * 1000) * count + index;
  });
  sortKeys.sort();
  return locations.map((_, rank) => locations[(sortKeys[rank] as number) % count] as Location);
}

/** Compares normalised names, because Hermes makes a native call for each `localeCompare`. */
function sortByName(locations: Location[]): Location[] {
  return locations
    .map((location) => ({ location, sortKey: normalizeSearchText(`${location.name} ${location.city}`) }))
    .sort((first, second) => Number(first.sortKey > second.sortKey) - Number(first.sortKey < second.sortKey))
    .map(({ location }) => location);
}

/** Nearest first, or by name when there is no origin. */
export function sortLocations(locations: Location[], origin: Coordinates | null): Location[] {
  return origin ? sortByDistance(locations, origin) : sortByName(locations);
}
