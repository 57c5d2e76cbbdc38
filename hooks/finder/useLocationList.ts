import { useMemo } from 'react';

import type { Location } from '@/apis/generated';
import { formatDistance } from '@/lib/distance';
import type { LocationFilters } from '@/lib/locationFilters';
import { buildLocationList, formatListHeading, getWidenedRadiusKm } from '@/lib/locationList';
import { sortLocations } from '@/lib/locationSorting';
import { setSearchRadius, useSearchStore } from '@/store/search';

import { useDistanceUnit } from './useDistanceUnit';

export type LocationListState = {
  locations: Location[];
  heading: string;
  radiusKm: number;
  /** Both are null when the radius excludes no location. */
  nearestExcludedDistance: string | null;
  widenRadius: (() => void) | null;
};

export function useLocationList(locations: Location[], filters: LocationFilters): LocationListState {
  const { origin, radiusKm } = useSearchStore();
  const unit = useDistanceUnit();
  const list = useMemo(
    () => buildLocationList(sortLocations(locations, origin), origin, radiusKm, filters),
    [locations, origin, radiusKm, filters],
  );
  const { nearestExcludedKm } = list;
  const canWiden = nearestExcludedKm !== null;

  return {
    locations: list.locations,
    heading: formatListHeading(list, filters, origin !== null, unit),
    radiusKm,
    nearestExcludedDistance: canWiden ? formatDistance(nearestExcludedKm, unit) : null,
    widenRadius: canWiden ? () => setSearchRadius(getWidenedRadiusKm(radiusKm, nearestExcludedKm)) : null,
  };
}
