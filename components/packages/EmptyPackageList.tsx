import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button, EmptyState, ErrorState } from '@/components/core';
import type { PackageListModel } from '@/hooks/packages/usePackageList';
import { SEGMENT_LABELS } from '@/lib/packageList';
import { refreshPackages } from '@/store/packages';

import { PackageListSkeleton } from './PackageListSkeleton';

type EmptyPackageListProps = { list: PackageListModel };

/** What the list shows when it has no rows. */
export function EmptyPackageList({ list }: EmptyPackageListProps): ReactElement {
  const { loadState, query, segment, otherSegmentCount } = list;
  const otherSegment = segment === 'awaiting' ? 'history' : 'awaiting';

  if (loadState === 'loading') return <PackageListSkeleton />;
  if (loadState === 'failed') return <ErrorState title="Couldn’t load your packages" onRetry={refreshPackages} />;

  if (query) {
    return (
      <EmptyState icon="search-off" title="No matches here" message="Search by nickname or tracking number.">
        {otherSegmentCount > 0 ? (
          <Button
            label={`Show ${otherSegmentCount} in ${SEGMENT_LABELS[otherSegment]}`}
            onPress={() => list.setSegment(otherSegment)}
          />
        ) : (
          <Button label="Show all packages" variant="secondary" onPress={() => list.setQuery(null)} />
        )}
      </EmptyState>
    );
  }

  if (segment === 'history' && otherSegmentCount > 0) {
    return (
      <EmptyState icon="history" title="Nothing picked up yet." message="Packages move here once you collect them.">
        <Button label="See what’s awaiting pickup" variant="secondary" onPress={() => list.setSegment('awaiting')} />
      </EmptyState>
    );
  }

  return (
    <EmptyState
      icon="inventory"
      title={otherSegmentCount > 0 ? 'Nothing awaiting pickup.' : 'No packages yet.'}
      message="Ship an order to your pickup location and add its tracking number."
    >
      <Button label="Add tracking" icon="add" onPress={list.openAddTracking} />
      <Button label="Find a pickup location" variant="link" onPress={() => router.navigate('/map')} />
    </EmptyState>
  );
}
