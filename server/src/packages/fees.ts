import type { PackageRow } from '../db/tables.ts';
import { getLocalDate } from '../locations/timezones.ts';
import { DAY_MS } from '../time.ts';
import type { Package } from './schemas.ts';

export type FeeInputs = Pick<
  PackageRow,
  'status' | 'timezone' | 'sizeFee' | 'dailyStorageFee' | 'freeStorageEndDate' | 'storageFeeAtPickup'
>;
export type Fees = Pick<Package, 'feeDue' | 'sizeFee' | 'storageFee' | 'feeDate'>;

const ZERO_AMOUNT = '0.00';

/** `amount` has exactly two decimals, as PostgreSQL returns it. */
function parseCents(amount: string): number {
  return Number(amount.replace('.', ''));
}

function formatCents(cents: number): string {
  return (cents / 100).toFixed(2);
}

/** `date` and the result are YYYY-MM-DD. The arithmetic is in UTC, where every day has 24 hours. */
export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

function countChargeableDays(freeStorageEndDate: string, feeDate: string): number {
  return Math.max(0, (Date.parse(feeDate) - Date.parse(freeStorageEndDate)) / DAY_MS);
}

function sumFees(sizeFee: string, storageFee: string, feeDate: string | null): Fees {
  return { feeDue: formatCents(parseCents(sizeFee) + parseCents(storageFee)), sizeFee, storageFee, feeDate };
}

/**
 * Returns what a package owes at `instant`: its size fee, plus storage for each calendar day in its location's time
 * zone after `freeStorageEndDate`. Storage stops at pickup, and a returned package owes nothing.
 */
export function calculateFees(inputs: FeeInputs, instant: Date): Fees {
  const { status, timezone, sizeFee, dailyStorageFee, freeStorageEndDate, storageFeeAtPickup } = inputs;
  if (timezone === null || sizeFee === null || dailyStorageFee === null || freeStorageEndDate === null) {
    return { feeDue: null, sizeFee: null, storageFee: null, feeDate: null };
  }
  if (status === 'returned') return sumFees(ZERO_AMOUNT, ZERO_AMOUNT, null);
  if (storageFeeAtPickup !== null) return sumFees(sizeFee, storageFeeAtPickup, null);

  const feeDate = getLocalDate(instant, timezone);
  const storageCents = parseCents(dailyStorageFee) * countChargeableDays(freeStorageEndDate, feeDate);
  return sumFees(sizeFee, formatCents(storageCents), feeDate);
}
