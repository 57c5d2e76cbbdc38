import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, cardStyle } from '@/components/core';
import { colors, gradients, radii, spacing } from '@/constants/theme';
import { formatMoney } from '@/lib/money';
import { type ArrivedPackage, describeFeeTerms } from '@/lib/packageFees';
import { spellOutCode } from '@/lib/spokenText';

type PickupCardProps = { arrivedPackage: ArrivedPackage; today: string };

export function PickupCard({ arrivedPackage, today }: PickupCardProps): ReactElement {
  const { pickupCode, feeDue, currency } = arrivedPackage;

  return (
    <LinearGradient colors={gradients.readyCard} style={[cardStyle, styles.card]}>
      <View>
        <AppText variant="heading" color="success" role="heading" isCentered>
          Ready for pickup
        </AppText>
        <AppText variant="secondary" isCentered>
          Show this code at the counter
        </AppText>
      </View>
      <View accessible aria-label={`Pickup code ${spellOutCode(pickupCode)}`} style={styles.code}>
        {[...pickupCode].map((digit, index) => (
          <View key={index} style={styles.digit}>
            <AppText variant="code">{digit}</AppText>
          </View>
        ))}
      </View>
      <View accessible style={styles.fee}>
        <View style={styles.feeLabel}>
          <AppText variant="bodyStrong">Pickup fee</AppText>
          <AppText variant="caption" color="textSecondary">
            {describeFeeTerms(arrivedPackage, today)}
          </AppText>
        </View>
        <AppText variant="heading" color="money" isTabular>
          {formatMoney(feeDue, currency)}
        </AppText>
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { borderColor: colors.successBorder, backgroundColor: colors.screenBackground },
  code: { flexDirection: 'row', gap: 6 },
  digit: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: 10,
    borderRadius: radii.tile,
    backgroundColor: colors.insetBackground,
  },
  fee: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  feeLabel: { flexGrow: 1, flexBasis: 130 },
});
