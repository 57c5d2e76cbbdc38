import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';

function formatDay(instant: string, now: Date): string {
  return format(instant, isSameYear(instant, now) ? 'MMM d' : 'MMM d, yyyy');
}

/** `date` is YYYY-MM-DD. The result, such as "Feb 4", is the same in every device time zone. */
export function formatCalendarDate(date: string): string {
  return format(parseISO(date), 'MMM d');
}

/** Returns "Just now", "2 hours ago", "Yesterday" or "Jan 5". */
export function formatRelativeTime(instant: string, now: Date): string {
  if (differenceInMinutes(now, instant) < 1) return 'Just now';
  if (isSameDay(instant, now)) return formatDistanceStrict(instant, now, { addSuffix: true, roundingMethod: 'trunc' });
  return differenceInCalendarDays(now, instant) === 1 ? 'Yesterday' : formatDay(instant, now);
}

/** Returns "Today, 7:38 AM" or "Jan 4, 8:15 PM", in the device's time zone. */
export function formatDateTime(instant: string, now: Date): string {
  return `${isSameDay(instant, now) ? 'Today' : formatDay(instant, now)}, ${format(instant, 'h:mm a')}`;
}

/** Returns "09:12", or "09:12 on Jan 5" for an earlier day. */
export function formatLastUpdated(instant: string, now: Date): string {
  const time = format(instant, 'HH:mm');
  return isSameDay(instant, now) ? time : `${time} on ${formatDay(instant, now)}`;
}

/** Rounds up, so that the user does not retry early: 61 seconds is "2 minutes". */
export function formatWaitTime(seconds: number): string {
  return formatDistanceStrict(0, seconds * 1000, { roundingMethod: 'ceil' });
}
