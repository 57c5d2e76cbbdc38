import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonBlock } from '@/components/core';
import { RowGroup } from '@/components/profile/RowGroup';
import { radii, sizes, spacing } from '@/constants/theme';
import { CHANNEL_LABELS } from '@/lib/channels';

export function NotificationSettingsSkeleton(): ReactElement {
  return (
    <Skeleton accessibilityLabel="Loading notification settings" style={styles.sections}>
      <View style={styles.lines}>
        <SkeletonBlock height={14} />
        <SkeletonBlock height={14} width="50%" />
      </View>
      <RowGroup>
        {Object.keys(CHANNEL_LABELS).map((channel) => (
          <View key={channel} style={styles.row}>
            <SkeletonBlock height={sizes.tile} width={sizes.tile} radius={radii.tile} />
            <View style={[styles.lines, styles.rowText]}>
              <SkeletonBlock height={14} width="45%" />
              <SkeletonBlock height={10} width="75%" />
            </View>
            <SkeletonBlock height={31} width={51} radius={radii.pill} />
          </View>
        ))}
      </RowGroup>
      {['email', 'phone'].map((fieldName) => (
        <View key={fieldName} style={styles.lines}>
          <SkeletonBlock height={14} width="30%" />
          <SkeletonBlock height={sizes.control} radius={radii.input} />
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.lg },
  lines: { gap: spacing.sm, paddingVertical: spacing.xs },
  row: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  rowText: { flex: 1 },
});
