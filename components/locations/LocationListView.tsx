import { LegendList } from '@legendapp/list/react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Button } from '@/components/core';
import { spacing } from '@/constants/theme';
import type { Finder } from '@/hooks/finder/useFinder';
import { useLocationList } from '@/hooks/finder/useLocationList';

import { EmptyLocationList } from './EmptyLocationList';
import { LocationRow } from './LocationRow';
import { OriginPrompt } from './OriginPrompt';

const ESTIMATED_ROW_HEIGHT = 136;

type LocationListViewProps = { finder: Finder };

export function LocationListView({ finder }: LocationListViewProps): ReactElement {
  const { origin, filters, nearMe } = finder;
  const list = useLocationList(finder.locations, filters);

  if (list.locations.length === 0) {
    return <EmptyLocationList list={list} filters={filters} onChangeFilters={finder.setFilters} />;
  }

  return (
    <LegendList
      // A new search or filter starts at the top.
      key={JSON.stringify([origin?.label, filters])}
      data={list.locations}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <LocationRow location={item} onPress={finder.openLocation} />}
      estimatedItemSize={ESTIMATED_ROW_HEIGHT}
      recycleItems
      style={styles.list}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          {!origin && <OriginPrompt isLocating={nearMe.isLocating} onLocate={nearMe.locateUser} />}
          <AppText variant="label" role="heading">
            {list.heading}
          </AppText>
        </View>
      }
      ListFooterComponent={
        list.widenRadius && (
          <View>
            <Button label="Widen the search" icon="zoom-out-map" variant="secondary" onPress={list.widenRadius} />
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { paddingLeft: spacing.screen, paddingRight: spacing.screen, paddingBottom: spacing.screen },
  header: { gap: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.md },
});
