import type { Location } from '@/apis/generated';
import { useDirectoryStore } from '@/store/directory';
import { useLocationById } from '@/store/knownLocations';
import { usePackageStore } from '@/store/packages';

type LocationLookup = { status: 'found'; location: Location } | { status: 'loading' | 'failed' | 'not_found' };

/** The directory lists only active locations; a deactivated one is known through the user's packages. */
export function useLocationLookup(locationId: string): LocationLookup {
  const { directory, isRefreshing, hasRefreshFailed } = useDirectoryStore();
  const location = useLocationById(locationId);
  const arePackagesLoading = usePackageStore(
    (state) => state.ownerId !== null && state.updatedAt === null && !state.hasRefreshFailed,
  );

  if (location) return { status: 'found', location };
  if (isRefreshing) return { status: 'loading' };
  if (hasRefreshFailed) return { status: 'failed' };
  return { status: !directory || arePackagesLoading ? 'loading' : 'not_found' };
}
