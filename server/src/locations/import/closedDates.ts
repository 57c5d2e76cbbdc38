import { z } from 'zod';

import { CellError } from './faults.ts';

const MAX_CLOSED_DATES = 100;
const YEAR_FIRST_PATTERN = /^(20\d\d)[-/.](\d{1,2})[-/.](\d{1,2})$/;
const YEAR_LAST_PATTERN = /^(\d{1,2})[-/.](\d{1,2})[-/.](20\d\d)$/;
const MONTH_ABBREVIATIONS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];

const isoDateSchema = z.iso.date();

/** Rewrites "Dec 25, 2027" and "25-Dec-2027" as "2027-12-25", so that no date contains a list separator. */
function replaceMonthNames(text: string): string {
  return text
    .toLowerCase()
    .replace(/\b([a-z]{3})[a-z]*\.? (\d{1,2}),? (20\d\d)\b/g, '$3-$1-$2')
    .replace(/\b(\d{1,2})[ -]([a-z]{3})[a-z]*\.?[ -](20\d\d)\b/g, '$3-$2-$1')
    .replace(/(?<=-)[a-z]{3}(?=-)/g, (abbreviation) => String(MONTH_ABBREVIATIONS.indexOf(abbreviation) + 1));
}

/** A spreadsheet rewrites a lone date in its locale's order, which only a day above 12 reveals. */
function convertToYearFirst(text: string): string {
  const [, firstPart, secondPart, year] = YEAR_LAST_PATTERN.exec(text) ?? [];
  if (year === undefined) return text;
  const month = Math.min(Number(firstPart), Number(secondPart));
  const day = Math.max(Number(firstPart), Number(secondPart));
  if (day <= 12 && day !== month) {
    throw new CellError(`has a date "${text}" that could be month-first or day-first; write it as YYYY-MM-DD`);
  }
  return `${year}-${month}-${day}`;
}

function parseDate(text: string): string {
  const [, year = '', month = '', day = ''] = YEAR_FIRST_PATTERN.exec(convertToYearFirst(text)) ?? [];
  const date = `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  if (!isoDateSchema.safeParse(date).success) {
    throw new CellError('has an invalid date; write the dates like "2027-12-25; 2028-01-01"');
  }
  return date;
}

/** Returns distinct YYYY-MM-DD dates in ascending order. */
export function parseClosedDates(text: string): string[] {
  const dateTexts = replaceMonthNames(text)
    .split(/[;,| ]+/)
    .filter((dateText) => dateText !== '');
  if (dateTexts.length > MAX_CLOSED_DATES) throw new CellError(`has more than ${MAX_CLOSED_DATES} dates`);
  return [...new Set(dateTexts.map(parseDate))].sort();
}

/** A lone date ends with a semicolon, or a spreadsheet would rewrite it in its locale's order. */
export function formatClosedDates(dates: string[]): string {
  return `${dates.join('; ')}${dates.length === 1 ? ';' : ''}`;
}
