import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Divider, Skeleton, SkeletonBlock } from '@/components/core';
import { radii, sizes, spacing } from '@/constants/theme';

export function PackageListSkeleton(): ReactElement {
  return (
    <Skeleton accessibilityLabel="Loading packages" style={styles.list}>
      {[0, 1, 2, 3].map((index) => (
        <Card key={index}>
          <View style={styles.summary}>
            <SkeletonBlock width={sizes.tile} height={sizes.tile} radius={radii.tile} />
            <View style={styles.lines}>
              <SkeletonBlock width="50%" height={16} />
              <SkeletonBlock width="80%" height={12} />
            </View>
          </View>
          <Divider />
          <SkeletonBlock width="40%" height={12} />
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
