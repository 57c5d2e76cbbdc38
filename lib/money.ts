import type { Currency } from '@/apis/generated';

const CURRENCY_PREFIXES: Record<Currency, string> = { USD: 'US$', CAD: 'CA$' };

/** `amount` is the API's decimal string. The prefix names the currency, since border shoppers handle both. */
export function formatMoney(amount: string, currency: Currency): string {
  return `${CURRENCY_PREFIXES[currency]}${amount}`;
}
