import { getLocalDate, getLocalTime, getOffsetMinutes } from '@/lib/timezoneOffsets';
import { TIMEZONE_OFFSETS } from '@/tests/support/locationBuilders';

describe('getOffsetMinutes', () => {
  it.each([
    ['2027-03-14T06:59:59Z', -300],
    ['2027-03-14T07:00:00Z', -240],
  ])('changes at the instant of a transition: %s', (instant, expectedOffset) => {
    expect(getOffsetMinutes('America/New_York', TIMEZONE_OFFSETS, new Date(instant))).toBe(expectedOffset);
  });

  it('prefers the server offsets to the time zone data of the runtime', () => {
    const timezoneOffsets = { 'America/Chicago': [{ startsAt: '2026-01-01T00:00:00Z', offsetMinutes: 60 }] };

    expect(getOffsetMinutes('America/Chicago', timezoneOffsets, new Date('2027-01-11T12:00Z'))).toBe(60);
  });

  it('uses the time zone data of the runtime for an instant before the first server offset', () => {
    expect(getOffsetMinutes('America/New_York', TIMEZONE_OFFSETS, new Date('2024-07-01T12:00Z'))).toBe(-240);
  });
});

describe('getLocalTime', () => {
  it('applies a half-hour offset', () => {
    expect(getLocalTime('America/St_Johns', TIMEZONE_OFFSETS, new Date('2027-01-01T03:45Z'))).toMatchObject({
      date: '2027-01-01',
      previousDate: '2026-12-31',
      weekday: 5,
      time: '00:15',
    });
  });

  it('returns a time that lies in the DST gap of US zones', () => {
    expect(getLocalTime('America/Vancouver', TIMEZONE_OFFSETS, new Date('2027-03-14T09:30Z')).time).toBe('02:30');
  });
});

describe('getLocalDate', () => {
  it('returns the previous date before local midnight', () => {
    expect(getLocalDate('America/New_York', TIMEZONE_OFFSETS, new Date('2027-01-06T04:30Z'))).toBe('2027-01-05');
  });
});
