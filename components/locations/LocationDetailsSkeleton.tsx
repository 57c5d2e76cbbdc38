import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonBlock } from '@/components/core';
import { radii, spacing } from '@/constants/theme';

export function LocationDetailsSkeleton(): ReactElement {
  return (
    <Skeleton accessibilityLabel="Loading location" style={styles.skeleton}>
      <SkeletonBlock width="70%" height={32} />
      <SkeletonBlock width="40%" height={14} />
      <SkeletonBlock width="50%" height={14} />
      <View style={styles.actions}>
        <SkeletonBlock width="28%" height={68} radius={radii.notice} />
        <SkeletonBlock width="28%" height={68} radius={radii.notice} />
        <SkeletonBlock width="39%" height={68} radius={radii.notice} />
      </View>
      <SkeletonBlock height={272} radius={radii.card} />
      <SkeletonBlock height={188} radius={radii.card} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, overflow: 'hidden', gap: spacing.md, paddingHorizontal: spacing.screen },
  actions: { flexDirection: 'row', justifyContent: 'space-between' },
});
