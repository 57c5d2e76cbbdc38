import { getTimezoneOffset } from 'date-fns-tz/getTimezoneOffset';
import { millisecondsInMinute, minutesInDay } from 'date-fns/constants';

import type { TimezoneOffsets } from '@/apis/generated';

/** A wall-clock reading in a location's time zone. */
export type LocalTime = {
  /** Wall-clock minutes since 1970-01-01 00:00. */
  epochMinutes: number;
  /** YYYY-MM-DD. */
  date: string;
  previousDate: string;
  /** 0 is Sunday. */
  weekday: number;
  /** HH:mm. */
  time: string;
};

/** The server's offsets take precedence because the device's time zone data may be stale. */
export function getOffsetMinutes(timezone: string, timezoneOffsets: TimezoneOffsets, now: Date): number {
  const offset = timezoneOffsets[timezone]?.findLast(({ startsAt }) => Date.parse(startsAt) <= now.getTime());
  return offset?.offsetMinutes ?? getTimezoneOffset(timezone, now) / millisecondsInMinute;
}

/** Reads UTC fields: a device-local Date, as `toZonedTime` returns, cannot hold a time in the device's DST gap. */
export function createLocalTime(epochMinutes: number): LocalTime {
  const wallClock = new Date(epochMinutes * millisecondsInMinute);
  const isoString = wallClock.toISOString();
  return {
    epochMinutes,
    date: isoString.slice(0, 10),
    previousDate: new Date((epochMinutes - minutesInDay) * millisecondsInMinute).toISOString().slice(0, 10),
    weekday: wallClock.getUTCDay(),
    time: isoString.slice(11, 16),
  };
}

export function getLocalTime(timezone: string, timezoneOffsets: TimezoneOffsets, now: Date): LocalTime {
  const utcMinutes = Math.floor(now.getTime() / millisecondsInMinute);
  return createLocalTime(utcMinutes + getOffsetMinutes(timezone, timezoneOffsets, now));
}

/** Returns YYYY-MM-DD. */
export function getLocalDate(timezone: string, timezoneOffsets: TimezoneOffsets, now: Date): string {
  return getLocalTime(timezone, timezoneOffsets, now).date;
}
