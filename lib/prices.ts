import type { Location, PriceRow } from '@/apis/generated';
import { formatMoney } from '@/lib/money';

export type PriceDescription = { label: string; price: string };

/** The lowest per-package fee; daily storage is not one. */
export function findLowestPackagePrice(prices: PriceRow[]): PriceRow | undefined {
  const packagePrices = prices.filter(({ kind }) => kind !== 'storage_per_day');
  return packagePrices.sort((first, second) => Number(first.amount) - Number(second.amount))[0];
}

export function describePrices({ prices, freeStorageDays }: Location): PriceDescription[] {
  const freePeriod = `${freeStorageDays} free ${freeStorageDays === 1 ? 'day' : 'days'}`;
  const storageLabel = freeStorageDays === 0 ? 'Storage after the arrival day' : `Storage after ${freePeriod}`;
  return prices.map(({ kind, label, amount, currency }) => {
    const price = formatMoney(amount, currency);
    return kind === 'storage_per_day' ? { label: storageLabel, price: `${price} a day` } : { label, price };
  });
}
