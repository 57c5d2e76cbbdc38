import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { AppText, IconTile, ListRow, Notice } from '@/components/core';
import { spacing } from '@/constants/theme';
import type { PlaceSearch } from '@/hooks/finder/usePlaceSearch';

type SearchSuggestionsProps = { search: PlaceSearch; onLocate: () => void };

export function SearchSuggestions({ search, onLocate }: SearchSuggestionsProps): ReactElement {
  function handleLocate(): void {
    search.stopEditing();
    onLocate();
  }

  return (
    <KeyboardAwareScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {search.submitError === 'not_found' && (
        <Notice tone="danger" icon="error-outline" message="Postcode not recognised" />
      )}
      {search.submitError === 'ambiguous' && (
        <Notice tone="info" icon="help-outline" message="Which one do you mean?" />
      )}
      <View>
        {search.places.map((place) => (
          <ListRow
            key={place.label}
            leading={<IconTile icon="place" tone="neutral" />}
            title={place.label}
            subtitle={place.isApproximate ? 'Large rural area' : undefined}
            trailing={null}
            onPress={() => search.selectPlace(place)}
            style={styles.row}
          />
        ))}
        <ListRow
          leading={<IconTile icon="near-me" tone="info" />}
          title="Use my location"
          titleColor="textLink"
          trailing={null}
          onPress={handleLocate}
          style={styles.row}
        />
      </View>
      {search.places.length === 0 && (
        <AppText variant="secondary" color="textMuted">
          Try a ZIP code like 10001, a postal code like V6B&nbsp;1A1, or a city in the US or Canada.
        </AppText>
      )}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.xs,
    paddingBottom: spacing.screen,
  },
  row: { paddingVertical: 6 },
});
