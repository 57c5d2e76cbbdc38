import { LegendList } from '@legendapp/list/react-native';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Location } from '@/apis/generated';
import { EmptyState, ScreenScroll, SearchField } from '@/components/core';
import { spacing } from '@/constants/theme';
import { usePickerLocations } from '@/hooks/finder/usePickerLocations';

import { LocationPickerRow } from './LocationPickerRow';

const ESTIMATED_ROW_HEIGHT = 76;

type LocationPickerListProps = {
  locations: Location[];
  selectedLocationId: string | null;
  onSelect: (location: Location) => void;
};

export function LocationPickerList({ locations, selectedLocationId, onSelect }: LocationPickerListProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const matches = usePickerLocations(locations, deferredQuery);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <View style={styles.search}>
        <SearchField placeholder="Name, city or postal code" value={query} onChangeText={setQuery} />
      </View>
      {matches.length === 0 ? (
        <ScreenScroll>
          <EmptyState
            icon="search-off"
            title="No matching locations"
            message="Try the store’s name, street, city or postal code."
          />
        </ScreenScroll>
      ) : (
        <LegendList
          // A new query starts at the top.
          key={deferredQuery}
          data={matches}
          extraData={selectedLocationId}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <LocationPickerRow location={item} isSelected={item.id === selectedLocationId} onSelect={onSelect} />
          )}
          estimatedItemSize={ESTIMATED_ROW_HEIGHT}
          recycleItems
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          style={styles.fill}
          contentContainerStyle={{ paddingBottom: insets.bottom + spacing.lg }}
        />
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  search: { paddingHorizontal: spacing.screen, paddingBottom: spacing.sm },
});
