import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon, SearchField, Touchable } from '@/components/core';
import { radii, sizes, spacing } from '@/constants/theme';
import type { Finder } from '@/hooks/finder/useFinder';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';

import { overlayStyle } from './overlayStyle';

const FIELD_LABEL = 'Postal code, ZIP or city';

type SearchBarProps = { finder: Finder };

export function SearchBar({ finder }: SearchBarProps): ReactElement {
  const { search, hasMap, viewMode, setViewMode } = finder;
  const isNarrow = useIsNarrowWindow();
  const otherViewMode = viewMode === 'map' ? 'list' : 'map';

  return (
    <View style={styles.bar}>
      <View style={styles.field}>
        <SearchField
          aria-label={FIELD_LABEL}
          placeholder={isNarrow ? 'Postal code or city' : FIELD_LABEL}
          value={search.text}
          autoComplete="postal-code"
          autoCapitalize="words"
          selectTextOnFocus
          submitBehavior="submit"
          onFocus={search.startEditing}
          onChangeText={search.changeText}
          onSubmitEditing={search.submitQuery}
          onClear={search.clearSearch}
        />
      </View>
      {search.isEditing && (
        <Touchable accessibilityLabel="Cancel search" onPress={search.stopEditing} style={styles.sideButton}>
          <AppText variant="secondaryStrong" color="textLink">
            Cancel
          </AppText>
        </Touchable>
      )}
      {!search.isEditing && hasMap && (
        <Touchable
          accessibilityLabel={`Show ${otherViewMode}`}
          onPress={() => setViewMode(otherViewMode)}
          style={[overlayStyle, styles.sideButton]}
        >
          <Icon name={otherViewMode === 'map' ? 'map' : 'format-list-bulleted'} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  field: { flex: 1 },
  sideButton: {
    minWidth: sizes.control,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
