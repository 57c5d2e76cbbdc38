import type { ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/theme';
import type { Finder } from '@/hooks/finder/useFinder';

import { FilterChips } from './FilterChips';
import { FinderNotices } from './FinderNotices';
import { SearchBar } from './SearchBar';

type FinderHeaderProps = { finder: Finder; onLayout: (event: LayoutChangeEvent) => void };

export function FinderHeader({ finder, onLayout }: FinderHeaderProps): ReactElement {
  const insets = useSafeAreaInsets();
  const showsLocations = finder.activeView === 'map' || finder.activeView === 'list';

  return (
    <View onLayout={onLayout} style={[styles.header, { paddingTop: insets.top + spacing.md }]}>
      <SearchBar finder={finder} />
      {showsLocations && <FilterChips filters={finder.filters} onChange={finder.setFilters} />}
      {showsLocations && <FinderNotices finder={finder} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 6, paddingHorizontal: spacing.screen, paddingBottom: spacing.sm, pointerEvents: 'box-none' },
});
