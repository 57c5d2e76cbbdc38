import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, EmptyState, ScreenScroll } from '@/components/core';
import type { LocationListState } from '@/hooks/finder/useLocationList';
import { formatNoMatchMessage, hasActiveFilter, NO_FILTERS, type LocationFilters } from '@/lib/locationFilters';
import { refreshDirectory } from '@/store/directory';

type EmptyLocationListProps = {
  list: LocationListState;
  filters: LocationFilters;
  onChangeFilters: (filters: LocationFilters) => void;
};

export function EmptyLocationList({ list, filters, onChangeFilters }: EmptyLocationListProps): ReactElement {
  const isFiltered = hasActiveFilter(filters);
  const clearFilters = (): void => onChangeFilters(NO_FILTERS);

  return (
    <ScreenScroll contentContainerStyle={styles.content}>
      {list.widenRadius ? (
        <EmptyState
          icon="travel-explore"
          title={`No pickup locations within ${list.radiusKm} km, widen the search.`}
          message={`The nearest ${filters.isOpenNow ? 'open one' : 'one'} is ${list.nearestExcludedDistance} away.`}
        >
          <Button label="Widen the search" icon="zoom-out-map" onPress={list.widenRadius} />
          {isFiltered && <Button label="Clear filters" variant="link" onPress={clearFilters} />}
        </EmptyState>
      ) : (
        <EmptyState icon={filters.isOpenNow ? 'schedule' : 'storefront'} title={formatNoMatchMessage(filters)}>
          {isFiltered ? (
            <Button label="Clear filters" onPress={clearFilters} />
          ) : (
            <Button label="Check again" icon="refresh" onPress={refreshDirectory} />
          )}
        </EmptyState>
      )}
    </ScreenScroll>
  );
}

const styles = StyleSheet.create({
  content: { width: '100%', maxWidth: 312, alignSelf: 'center' },
});
