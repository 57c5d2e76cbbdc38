import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, IconButton } from '@/components/core';
import { spacing } from '@/constants/theme';

type SelectionPagerProps = { index: number; count: number; onChangeIndex: (index: number) => void };

/** Steps through locations that no zoom level separates. */
export function SelectionPager({ index, count, onChangeIndex }: SelectionPagerProps): ReactElement {
  return (
    <View style={styles.pager}>
      <IconButton
        icon="chevron-left"
        accessibilityLabel="Previous location"
        variant="plain"
        onPress={() => onChangeIndex((index + count - 1) % count)}
      />
      <AppText variant="secondary" isCentered style={styles.label}>
        {index + 1} of {count} at this spot
      </AppText>
      <IconButton
        icon="chevron-right"
        accessibilityLabel="Next location"
        variant="plain"
        onPress={() => onChangeIndex((index + 1) % count)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center', marginTop: -spacing.sm, marginBottom: -spacing.md },
  label: { flex: 1 },
});
