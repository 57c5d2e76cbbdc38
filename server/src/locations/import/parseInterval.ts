import type { HoursInterval } from '../schemas.ts';
import { CellError } from './faults.ts';

const TIME_PATTERN = /^(\d{1,2})(?:[:.h]?([0-5]\d)|h)?(am|pm)?$/;
const MERIDIEM_PATTERN = /[ap]m$/;
/** An hour that a 12-hour clock lacks: 0, or 13 to 24. */
const EXCLUSIVE_24_HOUR_PATTERN = /^(00?|1[3-9]|2[0-4])([:.h]?\d\d|h)?$/;
/** A leading zero or the French "9h". */
const STYLED_24_HOUR_PATTERN = /^0|h/;
/** Intervals up to noon, which have none of those marks: "10:00-11:30", "9:00-12:00". */
const MORNING_INTERVAL_PATTERN = /^(\d\d:\d\d-\d\d|\d:\d\d-12):\d\d$/;

/** Returns HH:mm, from 00:00 to 24:00. */
function parseTime(text: string): string {
  const [, hourText, minuteText = '00', meridiem] = TIME_PATTERN.exec(text) ?? [];
  const writtenHour = Number(hourText);
  const hour = meridiem === undefined ? writtenHour : (writtenHour % 12) + (meridiem === 'pm' ? 12 : 0);
  const time = `${String(hour).padStart(2, '0')}:${minuteText}`;
  if (hourText === undefined || time > '24:00' || (meridiem !== undefined && writtenHour > 12)) {
    throw new CellError(`has an invalid time "${text}"; write it like 09:00 or 9am`);
  }
  return time;
}

/** Without am and pm, 09:00-05:00 and 01:00-05:00 usually end at 5 in the afternoon. */
function requiresMeridiems({ open, close }: HoursInterval): boolean {
  const fitsTwelveHourClock = [open, close].every((time) => time >= '01:00' && time < '13:00');
  return fitsTwelveHourClock && (close < open || open < '05:00');
}

function isAmbiguous(timeTexts: string[], interval: HoursInterval): boolean {
  const unmarkedTexts = timeTexts.filter((text) => !MERIDIEM_PATTERN.test(text));
  if (unmarkedTexts.length === 0 || unmarkedTexts.some((text) => EXCLUSIVE_24_HOUR_PATTERN.test(text))) return false;
  if (unmarkedTexts.length === 1 || requiresMeridiems(interval)) return true;
  const has24HourStyle = timeTexts.some((text) => STYLED_24_HOUR_PATTERN.test(text));
  return !has24HourStyle && !MORNING_INTERVAL_PATTERN.test(timeTexts.join('-'));
}

/** `text` is in lower case and has no spaces: "09:00-18:00", "9am-6:30pm". */
export function parseInterval(text: string): HoursInterval {
  const [openText, closeText, ...extraTexts] = text.split('-');
  if (openText === undefined || closeText === undefined || extraTexts.length > 0) {
    throw new CellError(`has an invalid interval "${text}"; write it like 09:00-18:00`);
  }
  const open = parseTime(openText);
  const close = parseTime(closeText);
  if (open === '24:00') throw new CellError('opens at 24:00; write 00:00 on the next day');
  if (open === close)
    throw new CellError(
      `opens and closes at the same time in "${text}"; write "24 hours", "closed" or two different times`,
    );

  const interval = { open, close: close === '00:00' ? '24:00' : close };
  if (isAmbiguous([openText, closeText], interval)) {
    throw new CellError(`has an ambiguous interval "${text}"; put am or pm on both times, like 9am-5pm or 7am-2am`);
  }
  return interval;
}

/** `time` is from 01:00 to 12:59. */
function formatTwelveHourTime(time: string): string {
  return `${time.replace(/^0/, '')}${time < '12:00' ? 'am' : 'pm'}`;
}

/** The inverse of `parseInterval`. */
export function formatInterval(interval: HoursInterval): string {
  const times = [interval.open, interval.close];
  return (requiresMeridiems(interval) ? times.map(formatTwelveHourTime) : times).join('-');
}
