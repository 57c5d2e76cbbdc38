import type { ReactElement } from 'react';

import { DirectoryError } from '@/components/locations/DirectoryError';
import { LocationListSkeleton } from '@/components/locations/LocationListSkeleton';
import { LocationListView } from '@/components/locations/LocationListView';
import { FinderLayout } from '@/components/map/FinderLayout';
import { PositionFailureDialog } from '@/components/map/PositionFailureDialog';
import { SearchSuggestions } from '@/components/map/SearchSuggestions';
import { useFinder } from '@/hooks/finder/useFinder';

export default function MapRoute(): ReactElement {
  const finder = useFinder();
  const { activeView, hasDirectory, search, nearMe } = finder;

  return (
    <FinderLayout finder={finder}>
      {activeView === 'suggestions' && <SearchSuggestions search={search} onLocate={nearMe.locateUser} />}
      {activeView === 'list' && (hasDirectory ? <LocationListView finder={finder} /> : <LocationListSkeleton />)}
      {activeView === 'error' && <DirectoryError />}
      {nearMe.failure && (
        <PositionFailureDialog
          failure={nearMe.failure}
          isRetrying={nearMe.isLocating}
          onRetry={nearMe.locateUser}
          onDismiss={nearMe.dismissFailure}
        />
      )}
    </FinderLayout>
  );
}
