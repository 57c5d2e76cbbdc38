import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, SearchField, Touchable, type IconName } from '@/components/core';
import { radii, sizes, spacing } from '@/constants/theme';
import type { Finder } from '@/hooks/useFinder';

import { overlayStyle } from './overlayStyle';

type SearchBarProps = { finder: Finder };

type SideAction = { icon: IconName; label: string; onPress: () => void };

function getSideAction({ search, hasMap, viewMode, setViewMode }: Finder): SideAction | null {
  if (search.isEditing) return { icon: 'close', label: 'Cancel search', onPress: search.stopEditing };
  if (!hasMap) return null;
  return viewMode === 'map'
    ? { icon: 'format-list-bulleted', label: 'Show list', onPress: () => setViewMode('list') }
    : { icon: 'map', label: 'Show map', onPress: () => setViewMode('map') };
}

export function SearchBar({ finder }: SearchBarProps): ReactElement {
  const { search } = finder;
  const sideAction = getSideAction(finder);

  return (
    <View style={styles.bar}>
      <View style={styles.field}>
        <SearchField
          placeholder="Postal code, ZIP or city"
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
      {sideAction && (
        <Touchable
          accessibilityLabel={sideAction.label}
          onPress={sideAction.onPress}
          style={[overlayStyle, styles.sideButton]}
        >
          <Icon name={sideAction.icon} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  field: { flex: 1 },
  sideButton: {
    width: sizes.control,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
