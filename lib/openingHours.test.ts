import fc from 'fast-check';

import type { WeeklyHours } from '@/apis/generated';
import { getOpenState } from '@/lib/openingHours';
import {
  buildHours,
  EVERY_DAY,
  FRIDAY,
  MONDAY,
  MONDAY_TO_FRIDAY,
  SUNDAY,
  TIMEZONE_OFFSETS,
} from '@/tests/support/locationBuilders';

function getStateAt(hours: WeeklyHours, instant: string | number, closedDates: string[] = []) {
  return getOpenState({ hours, closedDates }, TIMEZONE_OFFSETS, new Date(instant));
}

function isOpenAt(hours: WeeklyHours, instant: string | number, closedDates: string[] = []) {
  return getStateAt(hours, instant, closedDates).status !== 'closed';
}

describe('interval boundaries', () => {
  it.each([
    ['2027-01-11T13:59Z', 'closed'],
    ['2027-01-11T14:00Z', 'open'],
    ['2027-01-11T21:00Z', 'open'],
    ['2027-01-11T21:01Z', 'closing_soon'],
    ['2027-01-11T21:59:59Z', 'closing_soon'],
    ['2027-01-11T22:00Z', 'closed'],
  ])('09:00–17:00 in New York at %s is %s', (instant, expectedStatus) => {
    expect(getStateAt(buildHours([MONDAY], '09:00-17:00'), instant).status).toBe(expectedStatus);
  });

  it.each([
    ['2027-01-16T06:00Z', true],
    ['2027-01-15T06:00Z', false],
  ])('Friday 18:00–02:00 extends into Saturday only: %s', (instant, isOpen) => {
    expect(isOpenAt(buildHours([FRIDAY], '18:00-02:00'), instant)).toBe(isOpen);
  });

  it.each(['2027-01-11T05:00Z', '2027-01-12T04:59:30Z'])('00:00–24:00 every day is open all day at %s', (instant) => {
    expect(getStateAt(buildHours(EVERY_DAY, '00:00-24:00'), instant)).toEqual({ status: 'open_all_day' });
  });

  it('closes at midnight when a closed day follows 00:00–24:00', () => {
    expect(getStateAt(buildHours([MONDAY], '00:00-24:00'), '2027-01-12T04:59:30Z')).toEqual({
      status: 'closing_soon',
      closingTime: '00:00',
    });
  });

  it('ends an interval with equal open and close on the next day', () => {
    expect(getStateAt(buildHours([MONDAY], '09:00-09:00'), '2027-01-12T10:00Z')).toEqual({
      status: 'open',
      closingTime: '09:00',
    });
  });

  it('joins adjoining intervals', () => {
    expect(getStateAt(buildHours([MONDAY], '09:00-12:00,12:00-18:00'), '2027-01-11T16:45Z')).toEqual({
      status: 'open',
      closingTime: '18:00',
    });
  });
});

describe('time zones', () => {
  it.each([
    ['2027-01-11T12:29Z', false],
    ['2027-01-11T12:30Z', true],
  ])('opens at 09:00 Newfoundland time: %s', (instant, isOpen) => {
    expect(isOpenAt(buildHours([MONDAY], '09:00-17:00', 'America/St_Johns'), instant)).toBe(isOpen);
  });

  it.each([
    ['2027-03-14T13:30Z', true],
    ['2027-11-07T13:30Z', false],
  ])('follows a DST change on its first day: %s', (instant, isOpen) => {
    expect(isOpenAt(buildHours([SUNDAY], '09:00-17:00'), instant)).toBe(isOpen);
  });

  it.each([
    ['America/Vancouver', false],
    ['America/Los_Angeles', true],
  ])('keeps Vancouver an hour ahead of Blaine in January: %s', (timezone, isOpen) => {
    expect(isOpenAt(buildHours([MONDAY], '09:00-17:00', timezone), '2027-01-12T00:30Z')).toBe(isOpen);
  });
});

describe('closed dates', () => {
  it('skips closed dates when finding the next opening', () => {
    const hours = buildHours(MONDAY_TO_FRIDAY, '09:00-17:00');

    expect(getStateAt(hours, '2027-11-25T17:00Z', ['2027-11-25', '2027-11-26'])).toEqual({
      status: 'closed',
      nextOpening: { daysAhead: 4, date: '2027-11-29', time: '09:00' },
    });
  });

  it('cancels the whole of an overnight interval that starts on a closed date', () => {
    expect(isOpenAt(buildHours([FRIDAY], '18:00-02:00'), '2027-01-16T06:00Z', ['2027-01-15'])).toBe(false);
  });

  it('keeps an overnight interval that ends on a closed date', () => {
    expect(isOpenAt(buildHours([FRIDAY], '18:00-02:00'), '2027-01-16T06:00Z', ['2027-01-16'])).toBe(true);
  });
});

describe('next opening', () => {
  it('is the same day during a midday break', () => {
    expect(getStateAt(buildHours([MONDAY], '09:00-12:00,13:00-18:00'), '2027-01-11T17:30Z')).toMatchObject({
      nextOpening: { daysAhead: 0, time: '13:00' },
    });
  });

  it('is found beyond one week', () => {
    expect(getStateAt(buildHours([MONDAY], '09:00-17:00'), '2027-01-11T23:00Z', ['2027-01-18'])).toMatchObject({
      nextOpening: { daysAhead: 14, date: '2027-01-25' },
    });
  });

  it('is null without any interval', () => {
    expect(getStateAt(buildHours([], '09:00-17:00'), '2027-01-11T17:00Z')).toEqual({
      status: 'closed',
      nextOpening: null,
    });
  });
});

it('agrees with hour-of-week arithmetic for any weekly interval', () => {
  const sundayMidnight = Date.parse('2027-01-10T05:00Z');
  const formatHour = (hour: number) => `${String(hour).padStart(2, '0')}:00`;

  fc.assert(
    fc.property(fc.nat(6), fc.nat(23), fc.nat(24), fc.nat(167), (weekday, openHour, closeHour, hourOfWeek) => {
      const hours = buildHours([weekday], `${formatHour(openHour)}-${formatHour(closeHour)}`);
      const duration = closeHour > openHour ? closeHour - openHour : closeHour - openHour + 24;
      const hoursSinceOpening = (hourOfWeek - weekday * 24 - openHour + 168) % 168;

      expect(isOpenAt(hours, sundayMidnight + hourOfWeek * 3_600_000)).toBe(hoursSinceOpening < duration);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
