import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { getInstant } from '../locations/timezones.ts';
import { DAY_MS } from '../time.ts';
import { addDays, calculateFees, type FeeInputs } from './fees.ts';

const PROPERTY_OPTIONS = { seed: 20_270_106, numRuns: 300 };

const ARRIVED_PACKAGE: FeeInputs = {
  status: 'arrived',
  timezone: 'America/New_York',
  sizeFee: '4.50',
  dailyStorageFee: '0.10',
  freeStorageEndDate: '2027-03-13',
  storageFeeAtPickup: null,
};

/** Uses string operations only, so it shares no rounding with the implementation. */
function formatAmount(cents: bigint) {
  return cents
    .toString()
    .padStart(3, '0')
    .replace(/(\d\d)$/, '.$1');
}

function parseAmount(amount: string | null) {
  return BigInt(amount!.replace('.', ''));
}

const amountArbitrary = fc.bigInt(0n, 99_999_999n).map(formatAmount);
const instantArbitrary = fc.date({ min: new Date('2026-01-01'), max: new Date('2029-12-31'), noInvalidDate: true });
const packageArbitrary = fc.record({
  status: fc.constant('arrived' as const),
  timezone: fc.constantFrom(
    'America/New_York',
    'America/St_Johns',
    'America/Vancouver',
    'Pacific/Honolulu',
    'Pacific/Guam',
  ),
  sizeFee: amountArbitrary,
  dailyStorageFee: amountArbitrary,
  freeStorageEndDate: instantArbitrary.map((instant) => instant.toISOString().slice(0, 10)),
  storageFeeAtPickup: fc.constant(null),
});

describe('calculateFees', () => {
  it.each([
    ['the last second of free storage', '2027-03-14T04:59:59Z', '4.50'],
    ['local midnight after it', '2027-03-14T05:00:00Z', '4.60'],
    ['the end of a 23-hour day', '2027-03-15T03:59:59Z', '4.60'],
    ['the midnight after a 23-hour day', '2027-03-15T04:00:00Z', '4.70'],
  ])('at %s (%s) is %s', (_description, instant, expectedFee) => {
    expect(calculateFees(ARRIVED_PACKAGE, new Date(instant)).feeDue).toBe(expectedFee);
  });

  it('is the size fee plus the daily fee for each local day after the free ones', () => {
    const localTimeArbitrary = fc.constantFrom('00:00', '12:00', '23:59');
    fc.assert(
      fc.property(
        packageArbitrary,
        fc.integer({ min: -30, max: 800 }),
        localTimeArbitrary,
        (inputs, dayOffset, localTime) => {
          const feeDate = addDays(inputs.freeStorageEndDate, dayOffset);
          const storageCents = parseAmount(inputs.dailyStorageFee) * BigInt(Math.max(0, dayOffset));

          expect(calculateFees(inputs, getInstant(feeDate, localTime, inputs.timezone))).toEqual({
            feeDate,
            sizeFee: inputs.sizeFee,
            storageFee: formatAmount(storageCents),
            feeDue: formatAmount(parseAmount(inputs.sizeFee) + storageCents),
          });
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  it('never decreases over time', () => {
    fc.assert(
      fc.property(packageArbitrary, instantArbitrary, fc.nat(2 * DAY_MS), (inputs, instant, delayMs) => {
        const earlierFee = calculateFees(inputs, instant).feeDue;
        const laterFee = calculateFees(inputs, new Date(instant.getTime() + delayMs)).feeDue;

        expect(parseAmount(laterFee)).toBeGreaterThanOrEqual(parseAmount(earlierFee));
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('stays at the amount owed at pickup', () => {
    fc.assert(
      fc.property(packageArbitrary, instantArbitrary, instantArbitrary, (inputs, pickedUpAt, instant) => {
        const feesAtPickup = calculateFees(inputs, pickedUpAt);
        const pickedUpInputs: FeeInputs = {
          ...inputs,
          status: 'picked_up',
          storageFeeAtPickup: feesAtPickup.storageFee,
        };

        expect(calculateFees(pickedUpInputs, instant)).toEqual({ ...feesAtPickup, feeDate: null });
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('is zero for a returned package', () => {
    fc.assert(
      fc.property(packageArbitrary, instantArbitrary, (inputs, instant) => {
        expect(calculateFees({ ...inputs, status: 'returned' }, instant).feeDue).toBe('0.00');
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('addDays', () => {
  it.each([
    ['2027-12-25', 7, '2028-01-01'],
    ['2028-02-28', 2, '2028-03-01'],
  ])('%s plus %i days is %s', (date, dayCount, expectedDate) => {
    expect(addDays(date, dayCount)).toBe(expectedDate);
  });
});
