import { daysInWeek, minutesInDay } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';

import type { HoursInterval, Location, WeeklyHours } from '@/apis/generated';
import { formatCalendarDate } from '@/lib/dates';
import { parseTimeOfDay, type Opening, type OpenState } from '@/lib/openingHours';
import { createLocalTime, type LocalTime } from '@/lib/timezoneOffsets';

const MAX_CLOSED_DATE_LINES = 5;
const WEEKDAY_ABBREVIATIONS_FROM_MONDAY = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

export type OpenStateDescription = { label: string; detail: string | null };

export type DailyHoursRow = { date: string; dayLabel: string; hoursLines: string[]; isToday: boolean };

/** Converts HH:mm to "6:00 PM". */
export function formatTimeOfDay(time: string): string {
  return format(new Date(2001, 0, 1, 0, parseTimeOfDay(time)), 'h:mm a');
}

function formatInterval({ open, close }: HoursInterval): string {
  return `${formatTimeOfDay(open)} – ${formatTimeOfDay(close)}`;
}

function formatIntervals(intervals: HoursInterval[]): string[] {
  if (intervals.length === 0) return ['Closed'];
  const isAllDay = intervals.some(({ open, close }) => open === '00:00' && (close === '24:00' || close === '00:00'));
  return isAllDay ? ['Open 24 hours'] : intervals.map(formatInterval);
}

function formatOpening({ daysAhead, date, time }: Opening): string {
  if (daysAhead === 0) return `Opens ${formatTimeOfDay(time)}`;
  return `Opens ${format(parseISO(date), daysAhead < daysInWeek ? 'EEEE' : 'MMM d,')} ${formatTimeOfDay(time)}`;
}

/** Pairs the state with its next change: "Open", "Closes 6:00 PM". */
export function describeOpenState(openState: OpenState): OpenStateDescription {
  switch (openState.status) {
    case 'open':
      return { label: 'Open', detail: `Closes ${formatTimeOfDay(openState.closingTime)}` };
    case 'closing_soon':
      return { label: 'Closes soon', detail: formatTimeOfDay(openState.closingTime) };
    case 'open_all_day':
      return { label: 'Open 24 hours', detail: null };
    case 'closed':
      return { label: 'Closed', detail: openState.nextOpening && formatOpening(openState.nextOpening) };
  }
}

/** Pairs the state with today's hours, or with its next change when no interval starts today. */
export function describeTodayHours(openState: OpenState, todayIntervals: HoursInterval[]): OpenStateDescription {
  const description = describeOpenState(openState);
  if (openState.status === 'open_all_day' || todayIntervals.length === 0) return description;
  return { label: description.label, detail: `Today ${todayIntervals.map(formatInterval).join(',\n')}` };
}

/** Returns seven rows, starting today, with closed dates applied. */
export function buildDailyHoursRows(location: Location, localTime: LocalTime): DailyHoursRow[] {
  return Array.from({ length: daysInWeek }, (_, daysAhead) => {
    const { date, weekday } = createLocalTime(localTime.epochMinutes + daysAhead * minutesInDay);
    const isToday = daysAhead === 0;
    return {
      date,
      isToday,
      dayLabel: isToday ? 'Today' : format(parseISO(date), 'EEEE'),
      hoursLines: location.closedDates.includes(date)
        ? [`Closed on ${formatCalendarDate(date)}`]
        : formatIntervals(location.hours.days[weekday] ?? []),
    };
  });
}

/** Returns one line for each run of days with equal hours, from Monday: "Mon–Fri 9:00 AM – 6:00 PM". */
export function formatWeeklyHoursSummary(hours: WeeklyHours): string[] {
  const runs: { firstDay: string; lastDay: string; hoursText: string }[] = [];
  WEEKDAY_ABBREVIATIONS_FROM_MONDAY.forEach((day, index) => {
    const hoursText = formatIntervals(hours.days[(index + 1) % daysInWeek] ?? []).join(', ');
    const currentRun = runs.at(-1);
    if (currentRun?.hoursText === hoursText) currentRun.lastDay = day;
    else runs.push({ firstDay: day, lastDay: day, hoursText });
  });
  return runs.map(
    ({ firstDay, lastDay, hoursText }) => `${firstDay === lastDay ? firstDay : `${firstDay}–${lastDay}`} ${hoursText}`,
  );
}

/** Returns the next closures from `today`, with consecutive dates joined: "Thu, Nov 25 – Fri, Nov 26". */
export function formatUpcomingClosedDates(closedDates: string[], today: string): string[] {
  const isoDates = [...new Set(closedDates)].filter((date) => date >= today).sort();
  const ranges: { start: Date; end: Date }[] = [];
  for (const date of isoDates.map((isoDate) => parseISO(isoDate))) {
    const currentRange = ranges.at(-1);
    if (currentRange && differenceInCalendarDays(date, currentRange.end) === 1) currentRange.end = date;
    else ranges.push({ start: date, end: date });
  }

  const formatDate = (date: Date): string =>
    format(date, isSameYear(date, parseISO(today)) ? 'EEE, MMM d' : 'EEE, MMM d, yyyy');
  return ranges
    .slice(0, MAX_CLOSED_DATE_LINES)
    .map(({ start, end }) => (start === end ? formatDate(start) : `${formatDate(start)} – ${formatDate(end)}`));
}
