import type { HoursInterval, Location, TimezoneOffsets, WeeklyHours } from '@/apis/generated';

export const SUNDAY = 0;
export const MONDAY = 1;
export const FRIDAY = 5;
export const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5];
export const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

export const TIMEZONE_OFFSETS: TimezoneOffsets = {
  'America/New_York': [
    { startsAt: '2026-11-01T06:00:00.000Z', offsetMinutes: -300 },
    { startsAt: '2027-03-14T07:00:00.000Z', offsetMinutes: -240 },
    { startsAt: '2027-11-07T06:00:00.000Z', offsetMinutes: -300 },
  ],
  'America/Los_Angeles': [{ startsAt: '2026-11-01T09:00:00.000Z', offsetMinutes: -480 }],
  'America/St_Johns': [{ startsAt: '2026-11-01T04:30:00.000Z', offsetMinutes: -210 }],
  'America/Vancouver': [{ startsAt: '2026-03-08T10:00:00.000Z', offsetMinutes: -420 }],
};

/** `ranges` is a comma-separated list such as "09:00-12:00,13:00-17:00". */
export function buildHours(weekdays: number[], ranges: string, timezone = 'America/New_York'): WeeklyHours {
  const intervals: HoursInterval[] = ranges
    .split(',')
    .map((range) => ({ open: range.slice(0, 5), close: range.slice(6) }));
  return { timezone, days: EVERY_DAY.map((weekday) => (weekdays.includes(weekday) ? intervals : [])) };
}

export function buildLocation(overrides: Partial<Location> = {}): Location {
  return {
    id: overrides.name ?? 'chelsea',
    name: 'Chelsea Print & Copy',
    kind: 'standard',
    street: '245 W 29th St',
    city: 'New York',
    region: 'NY',
    postalCode: '10001',
    country: 'US',
    lat: 40.7486,
    lon: -73.9947,
    phone: '+12125550142',
    hours: buildHours(MONDAY_TO_FRIDAY, '09:00-18:00'),
    prices: [],
    active: true,
    freeStorageDays: 14,
    holdDays: 30,
    closedDates: [],
    ...overrides,
  };
}
