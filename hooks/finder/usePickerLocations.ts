import { useMemo } from 'react';

import type { Location } from '@/apis/generated';
import { searchLocations } from '@/lib/locationSearch';
import { sortLocations } from '@/lib/locationSorting';
import { useSearchStore } from '@/store/search';
import { useCurrentUser } from '@/store/session';

/** Returns the locations that match `query`: the user's default first, then nearest first. */
export function usePickerLocations(locations: Location[], query: string): Location[] {
  const origin = useSearchStore((state) => state.origin);
  const defaultLocationId = useCurrentUser()?.defaultLocationId;

  const orderedLocations = useMemo(() => {
    const defaultLocations = locations.filter(({ id }) => id === defaultLocationId);
    const otherLocations = locations.filter(({ id }) => id !== defaultLocationId);
    return defaultLocations.concat(sortLocations(otherLocations, origin));
  }, [locations, origin, defaultLocationId]);

  return useMemo(() => searchLocations(orderedLocations, query), [orderedLocations, query]);
}
