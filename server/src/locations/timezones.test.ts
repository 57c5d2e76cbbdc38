import { describe, expect, it } from 'vitest';

import { findTimezone, getInstant, getLocalDate, listTimezoneOffsets } from './timezones.ts';

describe('listTimezoneOffsets', () => {
  it('starts with the offset in force at the start of the previous year', () => {
    expect(listTimezoneOffsets('America/St_Johns', 2027)[0]).toEqual({
      startsAt: '2026-01-01T00:00:00.000Z',
      offsetMinutes: -210,
    });
  });

  it('lists the instant at which daylight saving time starts', () => {
    expect(listTimezoneOffsets('America/New_York', 2027)).toContainEqual({
      startsAt: '2027-03-14T07:00:00.000Z',
      offsetMinutes: -240,
    });
  });

  it('ends with the last transition of the year after next', () => {
    expect(listTimezoneOffsets('America/New_York', 2027).at(-1)?.startsAt).toBe('2029-11-04T06:00:00.000Z');
  });

  it.each([
    ['America/Vancouver', -420],
    ['America/Edmonton', -360],
    ['America/Winnipeg', -300],
  ])('keeps %s at its permanent offset since 2026', (timezone, offsetMinutes) => {
    expect(listTimezoneOffsets(timezone, 2028)).toEqual([{ startsAt: '2027-01-01T00:00:00.000Z', offsetMinutes }]);
  });
});

describe('getLocalDate', () => {
  it.each([
    ['2027-01-06T04:59:59Z', '2027-01-05'],
    ['2027-01-06T05:00:00Z', '2027-01-06'],
    ['2027-07-06T04:00:00Z', '2027-07-06'],
  ])('converts %s to %s in New York', (instant, localDate) => {
    expect(getLocalDate(new Date(instant), 'America/New_York')).toBe(localDate);
  });
});

describe('getInstant', () => {
  it('uses the new offset on the day of a transition', () => {
    expect(getInstant('2027-03-14', '10:00', 'America/New_York')).toEqual(new Date('2027-03-14T14:00:00Z'));
  });

  it('throws for an unknown time zone', () => {
    expect(() => getInstant('2027-03-14', '10:00', 'America/Atlantis')).toThrow('America/Atlantis');
  });
});

describe('findTimezone', () => {
  it.each([
    ['america/new_york', 'America/New_York'],
    ['US/Eastern', 'America/New_York'],
    ['America/Montreal', 'America/Toronto'],
  ])('resolves %s to %s', (name, timezone) => {
    expect(findTimezone(name)).toBe(timezone);
  });

  it.each(['EST', 'Etc/GMT+5', 'Europe/Paris', 'America/Seattle'])('returns null for %s', (name) => {
    expect(findTimezone(name)).toBeNull();
  });
});
