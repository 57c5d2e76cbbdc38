import type { HoursInterval } from '../schemas.ts';
import { CellError } from './faults.ts';

const TIME_PATTERN = /^(\d{1,2})(?:[:.h]?([0-5]\d)|h)?(am|pm)?$/;
const MERIDIEM_PATTERN = /[ap]m$/;
/** A leading zero, an hour above 12, or the French "9h". */
const EXPLICIT_24_HOUR_PATTERN = /^(0|(1[3-9]|2[0-4])([:.]?\d\d)?$)|h/;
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

function hasUnambiguousClock(timeTexts: string[]): boolean {
  const textsWithoutMeridiem = timeTexts.filter((text) => !MERIDIEM_PATTERN.test(text));
  return (
    textsWithoutMeridiem.length === 0 ||
    textsWithoutMeridiem.some((text) => EXPLICIT_24_HOUR_PATTERN.test(text)) ||
    MORNING_INTERVAL_PATTERN.test(timeTexts.join('-'))
  );
}

/** `text` is in lower case and has no spaces: "09:00-18:00", "9am-6:30pm". */
export function parseInterval(text: string): HoursInterval {
  const [openText, closeText, ...extraTexts] = text.split('-');
  if (openText === undefined || closeText === undefined || extraTexts.length > 0) {
    throw new CellError(`has an invalid interval "${text}"; write it like 09:00-18:00`);
  }
  const open = parseTime(openText);
  const close = parseTime(closeText).replace('00:00', '24:00');
  if (open === '24:00') {
    throw new CellError('opens at 24:00; write 00:00 on the next day');
  }
  // 09:00-05:00 is more often a mistake for 17:00 than a 20-hour day.
  const isImplausibleOvernight = close <= open && open < '13:00' && close >= '04:00';
  if (isImplausibleOvernight || !hasUnambiguousClock([openText, closeText])) {
    throw new CellError(`has an ambiguous interval "${text}"; write it like 09:00-17:00 or 9am-5pm`);
  }
  return { open, close };
}
