import { formatCalendarDate, formatDateTime, formatLastUpdated, formatRelativeTime, formatWaitTime } from './dates';

// Instants without an offset are in the device's time zone.
const NOW = new Date('2027-01-09T09:40:00');

it.each([
  ['2027-01-09T09:45:00', 'Just now'],
  ['2027-01-09T09:39:30', 'Just now'],
  ['2027-01-09T09:35:00', '5 minutes ago'],
  ['2027-01-09T07:00:00', '2 hours ago'],
  ['2027-01-08T23:00:00', 'Yesterday'],
  ['2027-01-05T12:00:00', 'Jan 5'],
  ['2026-12-20T12:00:00', 'Dec 20, 2026'],
])('formatRelativeTime formats %s as "%s"', (instant, expected) => {
  expect(formatRelativeTime(instant, NOW)).toBe(expected);
});

it.each([
  ['2027-01-09T07:38:00', 'Today, 7:38 AM'],
  ['2027-01-04T20:15:00', 'Jan 4, 8:15 PM'],
])('formatDateTime formats %s as "%s"', (instant, expected) => {
  expect(formatDateTime(instant, NOW)).toBe(expected);
});

it.each([
  ['2027-01-09T09:12:00', '09:12'],
  ['2027-01-05T21:12:00', '21:12 on Jan 5'],
])('formatLastUpdated formats %s as "%s"', (instant, expected) => {
  expect(formatLastUpdated(instant, NOW)).toBe(expected);
});

it('formatCalendarDate keeps the calendar day', () => {
  expect(formatCalendarDate('2027-02-04')).toBe('Feb 4');
});

it.each([
  [24, '24 seconds'],
  [61, '2 minutes'],
])('formatWaitTime formats %i seconds as "%s"', (seconds, expected) => {
  expect(formatWaitTime(seconds)).toBe(expected);
});
