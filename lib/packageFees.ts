import type { Package } from '@/apis/generated';

import { formatCalendarDate } from './dates';
import { formatMoney } from './money';
import type { ListedPackage } from './packageList';

type WithValues<Field extends keyof Package> = Package & { [Key in Field]: NonNullable<Package[Key]> };

/** The API sets the fee fields on arrival and keeps them after pickup. */
export type ChargedPackage = WithValues<
  'currency' | 'feeDue' | 'sizeFee' | 'storageFee' | 'dailyStorageFee' | 'freeStorageEndDate' | 'holdEndDate'
>;

export type ArrivedPackage = ChargedPackage & WithValues<'pickupCode' | 'feeDate'>;

export function isArrivedPackage(listedPackage: ListedPackage): listedPackage is ArrivedPackage {
  return listedPackage.status === 'arrived';
}

export function isChargedPackage(listedPackage: ListedPackage): listedPackage is ChargedPackage {
  return listedPackage.status === 'arrived' || listedPackage.status === 'picked_up';
}

/** Returns the line under the fee. `today` is YYYY-MM-DD in the location's time zone. */
export function describeFeeTerms(arrivedPackage: ArrivedPackage, today: string): string {
  const { feeDate, freeStorageEndDate, dailyStorageFee, currency } = arrivedPackage;
  if (today <= freeStorageEndDate) return `Free storage until ${formatCalendarDate(freeStorageEndDate)}`;
  if (Number(dailyStorageFee) === 0) return 'No storage fee';

  const dailyRate = `${formatMoney(dailyStorageFee, currency)} a day`;
  if (feeDate >= today) return `Storage adds ${dailyRate}`;

  // A fee cached during the free days stays correct until they end.
  const lastCorrectDate = feeDate > freeStorageEndDate ? feeDate : freeStorageEndDate;
  return `as of ${formatCalendarDate(lastCorrectDate)}, plus ${dailyRate}`;
}
