import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { Notice } from '@/components/core';
import { DirectoryOfflineBanner } from '@/components/locations/DirectoryOfflineBanner';
import { colors } from '@/constants/theme';
import type { Finder } from '@/hooks/finder/useFinder';
import { formatNoMatchMessage } from '@/lib/locationFilters';

type FinderNoticesProps = { finder: Finder };

export function FinderNotices({ finder }: FinderNoticesProps): ReactElement {
  const { activeView, hasDirectory, locations, filters, origin } = finder;
  const isMapActive = activeView === 'map';

  return (
    <>
      <DirectoryOfflineBanner />
      {origin?.isApproximate && (
        <Notice
          tone="info"
          icon="info-outline"
          message="This area is approximate. Search by town for better distances."
        />
      )}
      {isMapActive && !hasDirectory && (
        <Notice
          tone="neutral"
          icon="storefront"
          message="Loading pickup locations…"
          trailing={<ActivityIndicator color={colors.textLink} />}
        />
      )}
      {isMapActive && hasDirectory && locations.length === 0 && (
        <Notice tone="neutral" icon="search-off" message={formatNoMatchMessage(filters)} />
      )}
    </>
  );
}
