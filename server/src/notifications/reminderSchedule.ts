import { getInstant, getLocalDate } from '../locations/timezones.ts';
import { addDays } from '../packages/fees.ts';
import type { ReminderKind } from './table.ts';

const DAYS_BEFORE_DEADLINE = 2;
const DAYTIME_START = '10:00';
const DAYTIME_END = '17:00';

/** Dates are YYYY-MM-DD in `timezone`; each is the last day of its period. */
export interface ReminderTerms {
  timezone: string;
  arrivedAt: Date;
  freeStorageEndDate: string;
  holdEndDate: string;
  dailyStorageFee: string;
}

/** Returns `instant` if it is within the daytime of `timezone`, and otherwise the start of the next daytime. */
export function getNextDaytimeInstant(instant: Date, timezone: string): Date {
  const localDate = getLocalDate(instant, timezone);
  const daytimeStart = getInstant(localDate, DAYTIME_START, timezone);
  if (instant < daytimeStart) return daytimeStart;
  if (instant < getInstant(localDate, DAYTIME_END, timezone)) return instant;
  return getInstant(addDays(localDate, 1), DAYTIME_START, timezone);
}

export function hasPaidStoragePeriod(terms: Omit<ReminderTerms, 'timezone' | 'arrivedAt'>): boolean {
  return Number(terms.dailyStorageFee) > 0 && terms.freeStorageEndDate < terms.holdEndDate;
}

export function getDeadlineDate(kind: ReminderKind, terms: ReminderTerms): string {
  return kind === 'free_storage_ending' ? terms.freeStorageEndDate : terms.holdEndDate;
}

/** Each `dueAt` is `DAYS_BEFORE_DEADLINE` days before its deadline, but no earlier than the day after arrival. */
export function planReminders(terms: ReminderTerms): { kind: ReminderKind; dueAt: Date }[] {
  const kinds: ReminderKind[] = hasPaidStoragePeriod(terms) ? ['free_storage_ending', 'hold_ending'] : ['hold_ending'];
  const earliestDate = addDays(getLocalDate(terms.arrivedAt, terms.timezone), 1);

  return kinds
    .filter((kind) => getDeadlineDate(kind, terms) >= earliestDate)
    .map((kind) => {
      const preferredDate = addDays(getDeadlineDate(kind, terms), -DAYS_BEFORE_DEADLINE);
      const dueDate = preferredDate < earliestDate ? earliestDate : preferredDate;
      return { kind, dueAt: getInstant(dueDate, DAYTIME_START, terms.timezone) };
    });
}
