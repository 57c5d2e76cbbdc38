import type { ReactElement } from 'react';

import { AppText, Card, Divider, ValueRow } from '@/components/core';
import { formatCalendarDate } from '@/lib/dates';
import { formatMoney } from '@/lib/money';
import type { ChargedPackage } from '@/lib/packageFees';

type FeeCardProps = { chargedPackage: ChargedPackage };

export function FeeCard({ chargedPackage }: FeeCardProps): ReactElement {
  const { sizeFee, storageFee, dailyStorageFee, feeDue, currency, freeStorageEndDate } = chargedPackage;
  const storageTerms = `${formatMoney(dailyStorageFee, currency)} a day after ${formatCalendarDate(freeStorageEndDate)}`;

  return (
    <Card title="Fee">
      <ValueRow label="Size fee" value={formatMoney(sizeFee, currency)} />
      <ValueRow label="Storage" value={formatMoney(storageFee, currency)} />
      <Divider />
      <ValueRow label="Total" value={formatMoney(feeDue, currency)} valueColor="money" />
      <AppText variant="caption">Storage costs {storageTerms}.</AppText>
    </Card>
  );
}
