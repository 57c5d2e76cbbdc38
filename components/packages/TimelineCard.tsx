import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PackageStatus, StatusEvent } from '@/apis/generated';
import { AppText, Card } from '@/components/core';
import { colors, radii, spacing } from '@/constants/theme';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { formatDateTime } from '@/lib/dates';

type TimelineCardProps = { events: StatusEvent[] };

const EVENT_APPEARANCE: Record<PackageStatus, { title: string; dotColor: string }> = {
  expected: { title: 'Tracking added', dotColor: colors.focusBorder },
  arrived: { title: 'Arrived at the store', dotColor: colors.success },
  picked_up: { title: 'Collected', dotColor: colors.textSecondary },
  returned: { title: 'Sent back', dotColor: colors.danger },
};

export function TimelineCard({ events }: TimelineCardProps): ReactElement {
  const now = useCurrentTime();

  return (
    <Card title="Timeline">
      {[...events].reverse().map(({ id, status, at, note }, index) => (
        <View key={id} accessible style={styles.event}>
          <View style={styles.rail}>
            <View style={[styles.dot, { backgroundColor: EVENT_APPEARANCE[status].dotColor }]} />
            {index < events.length - 1 && <View style={styles.connector} />}
          </View>
          <View style={styles.description}>
            <View style={styles.titleLine}>
              <AppText variant="bodyStrong">{EVENT_APPEARANCE[status].title}</AppText>
              <AppText variant="caption">{formatDateTime(at, now)}</AppText>
            </View>
            {note !== null && <AppText variant="secondary">{note}</AppText>}
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  event: { flexDirection: 'row', gap: spacing.md },
  rail: { alignItems: 'center', gap: spacing.xs, paddingTop: 5 },
  dot: { width: 12, height: 12, borderRadius: radii.pill },
  connector: { flex: 1, width: 2, marginBottom: -spacing.md, backgroundColor: colors.raisedBorder },
  description: { flex: 1, gap: spacing.xxs },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
