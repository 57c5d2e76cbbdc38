import type { Country } from '../../src/locations/schemas.ts';
import { DAY_MS } from '../../src/time.ts';

/** A fixed date or, with `weekday` (0 is Sunday), the first such weekday on or after that date. */
interface HolidayRule {
  month: number;
  day: number;
  weekday?: number;
}

const UPCOMING_HOLIDAY_COUNT = 3;
const MONDAY = 1;
const THURSDAY = 4;

const SHARED_HOLIDAYS = {
  newYearsDay: { month: 1, day: 1 },
  presidentsOrFamilyDay: { month: 2, day: 15, weekday: MONDAY },
  laborDay: { month: 9, day: 1, weekday: MONDAY },
  christmasDay: { month: 12, day: 25 },
};

const HOLIDAYS: Record<Country, Record<string, HolidayRule>> = {
  US: {
    ...SHARED_HOLIDAYS,
    memorialDay: { month: 5, day: 25, weekday: MONDAY },
    independenceDay: { month: 7, day: 4 },
    thanksgiving: { month: 11, day: 22, weekday: THURSDAY },
  },
  CA: {
    ...SHARED_HOLIDAYS,
    victoriaDay: { month: 5, day: 18, weekday: MONDAY },
    canadaDay: { month: 7, day: 1 },
    thanksgiving: { month: 10, day: 8, weekday: MONDAY },
  },
};

function getHolidayDate({ month, day, weekday }: HolidayRule, year: number): string {
  const earliestDate = new Date(Date.UTC(year, month - 1, day));
  const dayOffset = weekday === undefined ? 0 : (weekday - earliestDate.getUTCDay() + 7) % 7;
  return new Date(earliestDate.getTime() + dayOffset * DAY_MS).toISOString().slice(0, 10);
}

/** Lists the next holidays after `now` as YYYY-MM-DD dates. */
export function listUpcomingHolidays(country: Country, now: Date): string[] {
  const currentYear = now.getUTCFullYear();
  return Object.values(HOLIDAYS[country])
    .flatMap((rule) => [getHolidayDate(rule, currentYear), getHolidayDate(rule, currentYear + 1)])
    .filter((date) => date > now.toISOString())
    .sort()
    .slice(0, UPCOMING_HOLIDAY_COUNT);
}
