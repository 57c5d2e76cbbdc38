import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/components/core';
import { spacing } from '@/constants/theme';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { hasActiveFilter, NO_FILTERS, type LocationFilters } from '@/lib/locationFilters';

type FilterChipsProps = { filters: LocationFilters; onChange: (filters: LocationFilters) => void };

export function FilterChips({ filters, onChange }: FilterChipsProps): ReactElement {
  const { isBorderOnly, isOpenNow } = filters;
  const isNarrow = useIsNarrowWindow();

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroll}
      contentContainerStyle={styles.chips}
    >
      <Chip role="checkbox" label="All" isSelected={!hasActiveFilter(filters)} onPress={() => onChange(NO_FILTERS)} />
      <Chip
        role="checkbox"
        label="Border only"
        icon={isNarrow ? undefined : 'flag'}
        isSelected={isBorderOnly}
        onPress={() => onChange({ ...filters, isBorderOnly: !isBorderOnly })}
      />
      <Chip
        role="checkbox"
        label="Open now"
        icon={isNarrow ? undefined : 'schedule'}
        isSelected={isOpenNow}
        onPress={() => onChange({ ...filters, isOpenNow: !isOpenNow })}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, marginHorizontal: -spacing.screen },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.screen },
});
