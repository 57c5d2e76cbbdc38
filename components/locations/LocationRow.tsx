import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Location } from '@/apis/generated';
import { AppText, Badge, cardStyle, Touchable } from '@/components/core';
import { spacing } from '@/constants/theme';
import { useLocationSummary } from '@/hooks/finder/useLocationSummary';
import { useOpenStateDescription } from '@/hooks/finder/useOpenStateDescription';

import { LocationIcon } from './LocationIcon';
import { LowestPriceText } from './LowestPriceText';
import { OpenStateText } from './OpenStateText';

type LocationRowProps = { location: Location; onPress: (location: Location) => void };

export function LocationRow({ location, onPress }: LocationRowProps): ReactElement {
  const { address, distance, lowestPrice, hasBorderBadge, isDefault } = useLocationSummary(location);
  const openState = useOpenStateDescription(location, 'next_change');
  const labelParts = [
    location.name,
    distance,
    address,
    openState.label,
    openState.detail,
    hasBorderBadge && 'Border',
    isDefault && 'Your default',
    lowestPrice && `From ${lowestPrice}`,
  ];

  return (
    <Touchable
      accessibilityLabel={labelParts.filter(Boolean).join(', ')}
      onPress={() => onPress(location)}
      style={[cardStyle, styles.row]}
    >
      <LocationIcon kind={location.kind} />
      <View style={styles.content}>
        <View style={styles.titleLine}>
          <AppText variant="bodyStrong" numberOfLines={3} style={styles.name}>
            {location.name}
          </AppText>
          {distance && <AppText variant="secondary">{distance}</AppText>}
        </View>
        <AppText variant="caption">{address}</AppText>
        <OpenStateText location={location} />
        <View style={styles.footer}>
          {hasBorderBadge && <Badge label="Border" tone="warning" />}
          {isDefault && <Badge label="Your default" tone="info" />}
          {lowestPrice && <LowestPriceText price={lowestPrice} />}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginBottom: spacing.md },
  content: { flex: 1, gap: spacing.xxs },
  titleLine: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  name: { flex: 1 },
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm, marginTop: spacing.xs },
});
