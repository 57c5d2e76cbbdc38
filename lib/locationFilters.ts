import type { Location, TimezoneOffsets } from '@/apis/generated';
import { findActiveInterval } from '@/lib/openingHours';
import { getLocalTime, type LocalTime } from '@/lib/timezoneOffsets';

export type LocationFilters = { isBorderOnly: boolean; isOpenNow: boolean };

export const NO_FILTERS: LocationFilters = { isBorderOnly: false, isOpenNow: false };

function filterOpenLocations(locations: Location[], timezoneOffsets: TimezoneOffsets, now: Date): Location[] {
  const localTimeByZone: Record<string, LocalTime> = {};
  return locations.filter((location) => {
    const { timezone } = location.hours;
    const localTime = (localTimeByZone[timezone] ??= getLocalTime(timezone, timezoneOffsets, now));
    return findActiveInterval(location, localTime) !== undefined;
  });
}

/** Preserves order, and returns `locations` itself when no filter is set. */
export function filterLocations(
  locations: Location[],
  filters: LocationFilters,
  timezoneOffsets: TimezoneOffsets,
  now: Date,
): Location[] {
  const candidates = filters.isBorderOnly ? locations.filter(({ kind }) => kind === 'border') : locations;
  return filters.isOpenNow ? filterOpenLocations(candidates, timezoneOffsets, now) : candidates;
}

export function hasActiveFilter({ isBorderOnly, isOpenNow }: LocationFilters): boolean {
  return isBorderOnly || isOpenNow;
}

/** The message for a directory in which `filters` match nothing. */
export function formatNoMatchMessage({ isBorderOnly, isOpenNow }: LocationFilters): string {
  return `No ${isBorderOnly ? 'border' : 'pickup'} locations ${isOpenNow ? 'are open right now' : 'are listed yet'}.`;
}
