import { router } from 'expo-router';
import { useEffect, useState } from 'react';

import type { Location } from '@/apis/generated';
import { NO_FILTERS, type LocationFilters } from '@/lib/locationFilters';
import { useServices } from '@/services/context';
import { useDirectoryStore } from '@/store/directory';
import { refreshPositionOrigin, restoreOrigin, useSearchStore, type SearchOrigin } from '@/store/search';

import { useAndroidBack } from '../useAndroidBack';
import { useFilteredLocations } from './useFilteredLocations';
import { useNearMe, type NearMe } from './useNearMe';
import { useOnResume } from '../useOnResume';
import { usePlaceSearch, type PlaceSearch } from './usePlaceSearch';

type ViewMode = 'map' | 'list';

export type Finder = {
  /** What fills the screen below the search controls. */
  activeView: ViewMode | 'suggestions' | 'error';
  viewMode: ViewMode;
  setViewMode: (viewMode: ViewMode) => void;
  hasMap: boolean;
  hasDirectory: boolean;
  /** The locations that match `filters`, in directory order. */
  locations: Location[];
  filters: LocationFilters;
  setFilters: (filters: LocationFilters) => void;
  origin: SearchOrigin | null;
  search: PlaceSearch;
  nearMe: NearMe;
  openLocation: (location: Location) => void;
};

function openLocation({ id }: Location): void {
  router.navigate({ pathname: '/location/[id]', params: { id } });
}

export function useFinder(): Finder {
  const hasMap = useServices().MapRenderer !== null;
  const { directory, hasRefreshFailed } = useDirectoryStore();
  const origin = useSearchStore((state) => state.origin);
  const [viewMode, setViewMode] = useState<ViewMode>(hasMap ? 'map' : 'list');
  const [filters, setFilters] = useState(NO_FILTERS);
  const locations = useFilteredLocations(directory, filters);
  const search = usePlaceSearch();
  const nearMe = useNearMe();

  const hasDirectory = directory !== null;
  const directoryView = !hasDirectory && hasRefreshFailed ? 'error' : viewMode;
  const activeView = search.isEditing ? 'suggestions' : directoryView;

  useEffect(() => void restoreOrigin(), []);
  useOnResume(refreshPositionOrigin);
  useAndroidBack(hasMap && activeView === 'list', () => setViewMode('map'));

  return {
    activeView,
    viewMode,
    setViewMode,
    hasMap,
    hasDirectory,
    locations,
    filters,
    setFilters,
    origin,
    search,
    nearMe,
    openLocation,
  };
}
