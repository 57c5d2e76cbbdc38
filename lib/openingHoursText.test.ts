import type { OpenState } from '@/lib/openingHours';
import {
  buildDailyHoursRows,
  describeOpenState,
  describeTodayHours,
  formatTimeOfDay,
  formatUpcomingClosedDates,
  formatWeeklyHoursSummary,
} from '@/lib/openingHoursText';
import { getLocalTime } from '@/lib/timezoneOffsets';
import {
  buildHours,
  buildLocation,
  EVERY_DAY,
  MONDAY,
  MONDAY_TO_FRIDAY,
  TIMEZONE_OFFSETS,
} from '@/tests/support/locationBuilders';

it.each([
  ['00:00', '12:00 AM'],
  ['09:05', '9:05 AM'],
  ['12:00', '12:00 PM'],
  ['24:00', '12:00 AM'],
])('formats %s as %s', (time, expected) => {
  expect(formatTimeOfDay(time)).toBe(expected);
});

describe('describeOpenState', () => {
  function buildClosedState(daysAhead: number): OpenState {
    return { status: 'closed', nextOpening: { daysAhead, date: '2027-11-29', time: '09:00' } };
  }

  it.each<[string, string | null, OpenState]>([
    ['Open', 'Closes 6:00 PM', { status: 'open', closingTime: '18:00' }],
    ['Closes soon', '6:00 PM', { status: 'closing_soon', closingTime: '18:00' }],
    ['Open 24 hours', null, { status: 'open_all_day' }],
    ['Closed', 'Opens 9:00 AM', buildClosedState(0)],
    ['Closed', 'Opens Monday 9:00 AM', buildClosedState(6)],
    ['Closed', 'Opens Nov 29, 9:00 AM', buildClosedState(7)],
    ['Closed', null, { status: 'closed', nextOpening: null }],
  ])('gives %s with detail %s', (label, detail, openState) => {
    expect(describeOpenState(openState)).toEqual({ label, detail });
  });
});

describe('describeTodayHours', () => {
  it('lists the intervals of today', () => {
    const description = describeTodayHours({ status: 'open', closingTime: '20:00' }, [
      { open: '08:00', close: '20:00' },
    ]);

    expect(description).toEqual({ label: 'Open', detail: 'Today 8:00 AM – 8:00 PM' });
  });

  it('gives the closing time when only the previous night’s interval applies', () => {
    expect(describeTodayHours({ status: 'open', closingTime: '02:00' }, []).detail).toBe('Closes 2:00 AM');
  });
});

describe('buildDailyHoursRows', () => {
  const fridayEvening = getLocalTime('America/New_York', TIMEZONE_OFFSETS, new Date('2027-01-16T02:00Z'));

  it('starts with the current day in the location’s time zone', () => {
    const dayLabels = buildDailyHoursRows(buildLocation(), fridayEvening).map(({ dayLabel }) => dayLabel);

    expect(dayLabels).toEqual(['Today', 'Saturday', 'Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday']);
  });

  it('replaces the hours of a closed date', () => {
    const rows = buildDailyHoursRows(buildLocation({ closedDates: ['2027-01-18'] }), fridayEvening);

    expect(rows[3]?.hoursLines).toEqual(['Closed on Jan 18']);
  });
});

describe('formatWeeklyHoursSummary', () => {
  it('joins consecutive days with equal hours', () => {
    expect(formatWeeklyHoursSummary(buildHours(MONDAY_TO_FRIDAY, '09:00-18:00'))).toEqual([
      'Mon–Fri 9:00 AM – 6:00 PM',
      'Sat–Sun Closed',
    ]);
  });

  it('lists both intervals of a split day', () => {
    const [mondayLine] = formatWeeklyHoursSummary(buildHours([MONDAY], '09:00-12:00,13:00-17:00'));

    expect(mondayLine).toBe('Mon 9:00 AM – 12:00 PM, 1:00 PM – 5:00 PM');
  });

  it('names 00:00–24:00 as open 24 hours', () => {
    expect(formatWeeklyHoursSummary(buildHours(EVERY_DAY, '00:00-24:00'))).toEqual(['Mon–Sun Open 24 hours']);
  });
});

describe('formatUpcomingClosedDates', () => {
  it('omits past dates', () => {
    expect(formatUpcomingClosedDates(['2027-01-01', '2027-01-11'], '2027-01-11')).toEqual(['Mon, Jan 11']);
  });

  it('joins consecutive dates given in any order', () => {
    expect(formatUpcomingClosedDates(['2027-11-26', '2027-11-25'], '2027-01-11')).toEqual([
      'Thu, Nov 25 – Fri, Nov 26',
    ]);
  });

  it('adds the year to a date in another year', () => {
    expect(formatUpcomingClosedDates(['2028-01-01'], '2027-01-11')).toEqual(['Sat, Jan 1, 2028']);
  });
});
