import type { PriceRow } from '@/apis/generated';
import { describePrices, findLowestPackagePrice } from '@/lib/prices';
import { buildLocation } from '@/tests/support/locationBuilders';

const SMALL: PriceRow = { kind: 'small', label: 'Small, up to 10 lb', amount: '4.00', currency: 'USD' };
const LARGE: PriceRow = { kind: 'large', label: 'Large, up to 70 lb', amount: '12.00', currency: 'USD' };
const STORAGE: PriceRow = { kind: 'storage_per_day', label: 'Storage per day', amount: '1.00', currency: 'USD' };

describe('findLowestPackagePrice', () => {
  it('compares amounts as numbers', () => {
    expect(findLowestPackagePrice([LARGE, SMALL])).toBe(SMALL);
  });

  it('ignores the storage fee', () => {
    expect(findLowestPackagePrice([STORAGE, LARGE])).toBe(LARGE);
  });
});

it.each([
  [14, 'Storage after 14 free days'],
  [1, 'Storage after 1 free day'],
  [0, 'Storage after the arrival day'],
])('labels the storage fee for %d free days', (freeStorageDays, label) => {
  expect(describePrices(buildLocation({ prices: [STORAGE], freeStorageDays }))).toEqual([
    { label, price: 'US$1.00 a day' },
  ]);
});
