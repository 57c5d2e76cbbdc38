import { daysInWeek, minutesInDay, minutesInHour } from 'date-fns/constants';

import type { HoursInterval, Location, TimezoneOffsets } from '@/apis/generated';
import { createLocalTime, getLocalTime, type LocalTime } from '@/lib/timezoneOffsets';

const CLOSING_SOON_MINUTES = 60;

type Schedule = Pick<Location, 'hours' | 'closedDates'>;

export type Opening = { daysAhead: number; date: string; time: string };

/** Times are HH:mm in the location's time zone. `open_all_day` means open for at least the next 24 hours. */
export type OpenState =
  | { status: 'open' | 'closing_soon'; closingTime: string }
  | { status: 'open_all_day' }
  | { status: 'closed'; nextOpening: Opening | null };

/** Converts HH:mm to minutes since midnight. */
export function parseTimeOfDay(time: string): number {
  return Number(time.slice(0, 2)) * minutesInHour + Number(time.slice(3));
}

/** Returns the intervals that start on `date`. A closed date does not shorten the previous night's interval. */
export function getIntervalsOnDate(schedule: Schedule, date: string, weekday: number): HoursInterval[] {
  return schedule.closedDates.includes(date) ? [] : (schedule.hours.days[weekday] ?? []);
}

/**
 * An interval whose `close` is not after its `open` ends on the next day. The Open now filter calls this for every
 * location, so it uses indexed loops and reads `closedDates` only after an interval has matched.
 */
export function findActiveInterval({ hours, closedDates }: Schedule, localTime: LocalTime): HoursInterval | undefined {
  const { weekday, time } = localTime;

  const intervals = hours.days[weekday] ?? [];
  for (let index = 0; index < intervals.length; index++) {
    const { open, close } = intervals[index] as HoursInterval;
    if (open <= time && (time < close || close <= open) && !closedDates.includes(localTime.date))
      return intervals[index];
  }

  const previousIntervals = hours.days[weekday === 0 ? 6 : weekday - 1] ?? [];
  for (let index = 0; index < previousIntervals.length; index++) {
    const { open, close } = previousIntervals[index] as HoursInterval;
    if (close <= open && time < close && !closedDates.includes(localTime.previousDate)) return previousIntervals[index];
  }
  return undefined;
}

/** Follows adjoining and overlapping intervals, and stops counting once a full day is reached. */
function countMinutesUntilClosed(schedule: Schedule, start: LocalTime): number {
  let minuteCount = 0;
  while (minuteCount < minutesInDay) {
    const localTime = createLocalTime(start.epochMinutes + minuteCount);
    const interval = findActiveInterval(schedule, localTime);
    if (!interval) break;
    const difference = parseTimeOfDay(interval.close) - parseTimeOfDay(localTime.time);
    minuteCount += difference > 0 ? difference : difference + minutesInDay;
  }
  return minuteCount;
}

function findNextOpening(schedule: Schedule, start: LocalTime): Opening | null {
  // Each closed date postpones the next opening by at most one week.
  const maxDaysAhead = (schedule.closedDates.length + 1) * daysInWeek;
  for (let daysAhead = 0; daysAhead <= maxDaysAhead; daysAhead++) {
    const { date, weekday } = createLocalTime(start.epochMinutes + daysAhead * minutesInDay);
    const [time] = getIntervalsOnDate(schedule, date, weekday)
      .map(({ open }) => open)
      .filter((open) => daysAhead > 0 || open > start.time)
      .sort();
    if (time) return { daysAhead, date, time };
  }
  return null;
}

export function getOpenState(schedule: Schedule, timezoneOffsets: TimezoneOffsets, now: Date): OpenState {
  const localTime = getLocalTime(schedule.hours.timezone, timezoneOffsets, now);
  const remainingMinutes = countMinutesUntilClosed(schedule, localTime);
  if (remainingMinutes === 0) return { status: 'closed', nextOpening: findNextOpening(schedule, localTime) };
  if (remainingMinutes >= minutesInDay) return { status: 'open_all_day' };
  return {
    status: remainingMinutes < CLOSING_SOON_MINUTES ? 'closing_soon' : 'open',
    closingTime: createLocalTime(localTime.epochMinutes + remainingMinutes).time,
  };
}
