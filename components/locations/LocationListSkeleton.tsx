import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Skeleton, SkeletonBlock } from '@/components/core';
import { radii, sizes, spacing } from '@/constants/theme';

const ROW_COUNT = 6;

export function LocationListSkeleton(): ReactElement {
  return (
    <Skeleton accessibilityLabel="Loading pickup locations" style={styles.list}>
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <Card key={index} style={styles.row}>
          <SkeletonBlock width={sizes.tile} height={sizes.tile} radius={radii.tile} />
          <View style={styles.lines}>
            <SkeletonBlock width="60%" height={18} />
            <SkeletonBlock width="85%" height={14} />
            <SkeletonBlock width="55%" height={14} />
            <SkeletonBlock width="35%" height={14} />
          </View>
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, overflow: 'hidden', gap: spacing.md, paddingHorizontal: spacing.screen, paddingTop: spacing.xs },
  row: { flexDirection: 'row' },
  lines: { flex: 1, gap: spacing.sm },
});
