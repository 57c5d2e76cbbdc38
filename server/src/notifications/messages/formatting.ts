import type { Currency } from '../../locations/schemas.ts';
import type { Carrier } from '../../tracking/carrier.ts';

const CURRENCY_SYMBOLS: Record<Currency, string> = { USD: 'US$', CAD: 'CA$' };

// A YYYY-MM-DD string parses as midnight UTC, so formatting in UTC keeps its calendar date.
const SHORT_DATE_FORMAT = new Intl.DateTimeFormat('en-US', { timeZone: 'UTC', month: 'short', day: 'numeric' });
const WEEKDAY_FORMAT = new Intl.DateTimeFormat('en-US', { timeZone: 'UTC', weekday: 'long' });

export function formatMoney(amount: string, currency: Currency): string {
  return `${CURRENCY_SYMBOLS[currency]}${amount}`;
}

/** "2027-02-08" → "Feb 8" */
export function formatDate(date: string): string {
  return SHORT_DATE_FORMAT.format(new Date(date));
}

/** "2027-02-08" → "Monday, Feb 8" */
export function formatDateWithWeekday(date: string): string {
  return `${WEEKDAY_FORMAT.format(new Date(date))}, ${formatDate(date)}`;
}

/** Names a package that has no nickname: "UPS package ending 6784". */
export function describePackage({ carrier, trackingNumber }: { carrier: Carrier; trackingNumber: string }): string {
  const suffix = `ending ${trackingNumber.slice(-4)}`;
  if (carrier === 'Other') return `Package ${suffix}`;
  return `${carrier === 'CanadaPost' ? 'Canada Post' : carrier} package ${suffix}`;
}
