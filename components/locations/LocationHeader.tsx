import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Location } from '@/apis/generated';
import { AppText, Badge } from '@/components/core';
import { spacing } from '@/constants/theme';
import { useLocationSummary } from '@/hooks/useLocationSummary';

import { OpenStateText } from './OpenStateText';

const KIND_LABELS: Record<Location['kind'], string> = { standard: 'Standard location', border: 'US border location' };

type LocationHeaderProps = { location: Location };

export function LocationHeader({ location }: LocationHeaderProps): ReactElement {
  const { distance, hasBorderBadge } = useLocationSummary(location);

  return (
    <View style={styles.header}>
      <AppText variant="title" role="heading">
        {location.name}
      </AppText>
      <AppText variant="secondary">
        {KIND_LABELS[location.kind]}
        {distance && ` · ${distance}`}
      </AppText>
      <View style={styles.statusLine}>
        {hasBorderBadge && <Badge label="Border" tone="warning" icon="flag" />}
        <OpenStateText location={location} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xs, marginBottom: spacing.xxs },
  statusLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
});
