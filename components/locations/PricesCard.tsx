import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Location } from '@/apis/generated';
import { AppText, Card, ValueRow } from '@/components/core';
import { spacing } from '@/constants/theme';
import { describePrices } from '@/lib/prices';

type PricesCardProps = { location: Location };

export function PricesCard({ location }: PricesCardProps): ReactElement {
  const { holdDays } = location;

  return (
    <Card title="Prices" style={styles.card}>
      {describePrices(location).map(({ label, price }) => (
        <ValueRow key={label} label={label} value={price} valueColor="money" />
      ))}
      <AppText variant="caption">
        Per package. Held for up to {holdDays} {holdDays === 1 ? 'day' : 'days'}.
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
});
