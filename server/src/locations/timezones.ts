// The only module that reads time zone data. It uses moment-timezone's copy because Node's own can be a year old.
import { isDeepStrictEqual } from 'node:util';

import moment from 'moment-timezone';

import { MINUTE_MS } from '../time.ts';
import { COUNTRIES, type TimezoneOffset } from './schemas.ts';

const SUPPORTED_TIMEZONES = COUNTRIES.flatMap((country) => moment.tz.zonesForCountry(country));

/**
 * Returns the US or Canadian time zone that `name` denotes, in any case or by an alias such as US/Eastern, or null.
 * Abbreviations are not accepted: the IANA zone EST has no daylight saving time, which is rarely what is meant.
 */
export function findTimezone(name: string): string | null {
  const zone = name.includes('/') ? moment.tz.zone(name) : null;
  if (zone === null) return null;
  if (SUPPORTED_TIMEZONES.includes(zone.name)) return zone.name;
  return SUPPORTED_TIMEZONES.find((timezone) => isDeepStrictEqual(getZone(timezone).untils, zone.untils)) ?? null;
}

/** Returns the YYYY-MM-DD date of `instant` in `timezone`. */
export function getLocalDate(instant: Date, timezone: string): string {
  const localTime = instant.getTime() + getOffsetMinutes(instant.getTime(), timezone) * MINUTE_MS;
  return new Date(localTime).toISOString().slice(0, 10);
}

/** Returns the instant at which clocks in `timezone` show `localTime` (HH:mm) on `localDate` (YYYY-MM-DD). */
export function getInstant(localDate: string, localTime: string, timezone: string): Date {
  return moment.tz(`${localDate}T${localTime}`, getZone(timezone).name).toDate();
}

/** Lists the offsets of `timezone` from the start of `currentYear - 1` to the end of `currentYear + 2`, in UTC years. */
export function listTimezoneOffsets(timezone: string, currentYear: number): TimezoneOffset[] {
  const startTime = Date.UTC(currentYear - 1, 0, 1);
  const endTime = Date.UTC(currentYear + 3, 0, 1);
  const transitionTimes = getZone(timezone).untils.filter((time) => time > startTime && time < endTime);
  return [startTime, ...transitionTimes].map((time) => ({
    startsAt: new Date(time).toISOString(),
    offsetMinutes: getOffsetMinutes(time, timezone),
  }));
}

function getZone(timezone: string): moment.MomentZone {
  const zone = moment.tz.zone(timezone);
  if (zone === null) {
    throw new RangeError(`timezone "${timezone}" is not an IANA time zone`);
  }
  return zone;
}

/** moment-timezone counts minutes west of UTC. Subtracting from 0 avoids a negative zero. */
function getOffsetMinutes(time: number, timezone: string): number {
  return 0 - getZone(timezone).utcOffset(time);
}
