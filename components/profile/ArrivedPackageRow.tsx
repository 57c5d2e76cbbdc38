import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/core';
import { radii, spacing, tones } from '@/constants/theme';
import type { ArrivedPackage } from '@/lib/packageFees';
import { spellOutCode } from '@/lib/spokenText';
import { useLocationById } from '@/store/knownLocations';

type ArrivedPackageRowProps = { arrivedPackage: ArrivedPackage };

export function ArrivedPackageRow({ arrivedPackage }: ArrivedPackageRowProps): ReactElement {
  const { nickname, trackingNumber, locationId, pickupCode } = arrivedPackage;
  const location = useLocationById(locationId);

  return (
    <View style={styles.row}>
      <View accessible style={styles.text}>
        <AppText variant="secondaryStrong" numberOfLines={1} ellipsizeMode="middle">
          {nickname ?? trackingNumber}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {location?.name}
        </AppText>
      </View>
      <AppText variant="heading" color="success" isTabular aria-label={`Pickup code ${spellOutCode(pickupCode)}`}>
        {pickupCode}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.input,
    backgroundColor: tones.success.background,
  },
  text: { flex: 1 },
});
