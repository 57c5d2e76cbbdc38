import type { Location } from '@/apis/generated';
import type { Coordinates } from '@/lib/coordinates';
import { formatDistance, getDistanceKm, type DistanceUnit } from '@/lib/distance';
import type { LocationFilters } from '@/lib/locationFilters';

export const DEFAULT_RADIUS_KM = 50;

export type LocationList = {
  locations: Location[];
  /** Null when the list is not limited by distance. */
  radiusKm: number | null;
  /** Distance to the nearest location that the radius excludes; null when it excludes none. */
  nearestExcludedKm: number | null;
};

/** `sortedLocations` is nearest first. Border only ignores the radius: most Canadian cities lie beyond it. */
export function buildLocationList(
  sortedLocations: Location[],
  origin: Coordinates | null,
  radiusKm: number,
  filters: LocationFilters,
): LocationList {
  if (!origin || filters.isBorderOnly) return { locations: sortedLocations, radiusKm: null, nearestExcludedKm: null };

  const nearestExcluded = sortedLocations.find((location) => getDistanceKm(origin, location) > radiusKm);
  if (!nearestExcluded) return { locations: sortedLocations, radiusKm, nearestExcludedKm: null };
  return {
    locations: sortedLocations.slice(0, sortedLocations.indexOf(nearestExcluded)),
    radiusKm,
    nearestExcludedKm: getDistanceKm(origin, nearestExcluded),
  };
}

/** At least doubles the radius, and always reaches the nearest excluded location. */
export function getWidenedRadiusKm(radiusKm: number, nearestExcludedKm: number): number {
  return Math.max(radiusKm * 2, Math.ceil(nearestExcludedKm / DEFAULT_RADIUS_KM) * DEFAULT_RADIUS_KM);
}

/** For example "26 border locations, nearest first" or "1 open location within 50 km". */
export function formatListHeading(
  list: LocationList,
  filters: LocationFilters,
  hasOrigin: boolean,
  unit: DistanceUnit,
): string {
  const count = list.locations.length;
  const qualifiers = `${filters.isOpenNow ? 'open ' : ''}${filters.isBorderOnly ? 'border ' : ''}`;
  const subject = `${count.toLocaleString('en-US')} ${qualifiers}${count === 1 ? 'location' : 'locations'}`;
  if (list.radiusKm !== null) return `${subject} within ${formatDistance(list.radiusKm, unit)}`;
  return `${subject}, ${hasOrigin ? 'nearest first' : 'A to Z'}`;
}
