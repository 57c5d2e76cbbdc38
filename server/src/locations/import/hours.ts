import type { HoursInterval } from '../schemas.ts';
import { CellError } from './faults.ts';
import { formatInterval, parseInterval } from './parseInterval.ts';

const DAY_NAMES = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];
const MONDAY_FIRST_DAY_INDEXES = [1, 2, 3, 4, 5, 6, 0];
const FORMAT_HINT = 'write it like "Mon-Fri 09:00-18:00; Sat 10:00-14:00"';

/** Applied in order, these reduce the accepted spellings to one. */
const REPLACEMENTS: [pattern: RegExp, replacement: string][] = [
  [/^(open )?24\/7$/, 'mon-sun 00:00-24:00'],
  [/(open )?24 ?(hours|hrs)\b/g, '00:00-24:00'],
  [/\b(daily|every ?day)\b/g, 'mon-sun'],
  [/\bweekdays\b/g, 'mon-fri'],
  [/\bweekends?\b/g, 'sat-sun'],
  [/(12 )?\bnoon\b/g, '12pm'],
  [/(12 )?\bmidnight\b/g, '12am'],
  [/([ap])\.m\.?/g, '$1m'],
  [/[\u2010-\u2015\u2212]|\b(to|through|thru)\b/g, '-'],
  [/[&/]|\band\b/g, ','],
  // A comma or space between a time and a day name separates two entries.
  [/(?<=\d|[ap]m|closed)[ ,]+(?=mon|tue|wed|thu|fri|sat|sun)/g, ';'],
  [/ /g, ''],
];

/** Group 1 lists the days; group 2 is "closed" or lists the intervals. */
const ENTRY_PATTERN = /^([a-z,.-]+?):?(closed|\d.*?)\.?$/;

function parseDay(text: string): number {
  const prefix = text.replace(/\.$/, '');
  const dayIndex = DAY_NAMES.findIndex((name) => prefix.length >= 2 && `${name.toLowerCase()}s`.startsWith(prefix));
  if (dayIndex === -1) throw new CellError(`has an unknown day "${text}"; ${FORMAT_HINT}`);
  return dayIndex;
}

/** A range may wrap around the week: "fri-mon". */
function parseDayRange(text: string): number[] {
  const [, firstDayText = text, lastDayText = text] = /^(.+?)-(.+)$/.exec(text) ?? [];
  const firstDayIndex = parseDay(firstDayText);
  const dayCount = ((parseDay(lastDayText) - firstDayIndex + 7) % 7) + 1;
  return Array.from({ length: dayCount }, (_, offset) => (firstDayIndex + offset) % 7);
}

function parseIntervals(text: string): HoursInterval[] {
  if (text === 'closed') return [];
  const intervals = text.split(',').map(parseInterval);
  const hasOverlap = intervals.some(({ open, close }, index) => {
    const nextInterval = intervals[index + 1];
    return nextInterval !== undefined && (close <= open || close > nextInterval.open);
  });
  if (hasOverlap) throw new CellError(`has overlapping or unordered intervals "${text}"`);
  return intervals;
}

/** Returns seven entries; index 0 is Sunday. A day that `text` does not name is closed. */
export function parseHours(text: string): HoursInterval[][] {
  const compactText = REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text.toLowerCase(),
  );
  const intervalsByDay = new Map<number, HoursInterval[]>();
  for (const entry of compactText.replace(/;$/, '').split(/[;|]/)) {
    const [, daysText, intervalsText] = ENTRY_PATTERN.exec(entry) ?? [];
    if (daysText === undefined || intervalsText === undefined) {
      throw new CellError(`needs days followed by times; ${FORMAT_HINT}`);
    }
    const intervals = parseIntervals(intervalsText);
    for (const dayIndex of daysText.replace(/,$/, '').split(',').flatMap(parseDayRange)) {
      if (intervalsByDay.has(dayIndex)) throw new CellError(`names ${DAY_NAMES[dayIndex]} twice`);
      intervalsByDay.set(dayIndex, intervals);
    }
  }
  return DAY_NAMES.map((_, dayIndex) => intervalsByDay.get(dayIndex) ?? []);
}

/** The inverse of `parseHours`. Consecutive days with the same intervals become one range. */
export function formatHours(days: HoursInterval[][]): string {
  const ranges: { firstDay: string; lastDay: string; intervalsText: string }[] = [];
  for (const dayIndex of MONDAY_FIRST_DAY_INDEXES) {
    const day = DAY_NAMES[dayIndex]?.slice(0, 3) ?? '';
    const intervalsText = days[dayIndex]?.map(formatInterval).join(', ') || 'closed';
    const previousRange = ranges.at(-1);
    if (previousRange?.intervalsText === intervalsText) {
      previousRange.lastDay = day;
    } else {
      ranges.push({ firstDay: day, lastDay: day, intervalsText });
    }
  }
  return ranges
    .map(
      ({ firstDay, lastDay, intervalsText }) =>
        `${firstDay === lastDay ? firstDay : `${firstDay}-${lastDay}`} ${intervalsText}`,
    )
    .join('; ');
}
