import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Location } from '@/apis/generated';
import { AppText, Badge } from '@/components/core';
import { spacing } from '@/constants/theme';
import { useLocationSummary } from '@/hooks/finder/useLocationSummary';

import { OpenStateText } from './OpenStateText';

const KIND_LABELS: Record<Location['kind'], string> = { standard: 'Standard', border: 'Border location' };

type LocationHeaderProps = { location: Location };

export function LocationHeader({ location }: LocationHeaderProps): ReactElement {
  const { distance, hasBorderBadge } = useLocationSummary(location);

  return (
    <View style={styles.header}>
      <AppText variant="title" role="heading">
        {location.name}
      </AppText>
      <View style={styles.statusLine}>
        {hasBorderBadge ? (
          <Badge label="Border" tone="warning" icon="flag" />
        ) : (
          <Badge label={KIND_LABELS[location.kind]} tone="neutral" />
        )}
        <OpenStateText location={location} suffix={distance} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 6, marginBottom: spacing.xxs },
  statusLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm, rowGap: 6 },
});
