import type { Location } from '@/apis/generated';
import { getIntervalsOnDate, getOpenState, type OpenState } from '@/lib/openingHours';
import { describeOpenState, describeTodayHours, type OpenStateDescription } from '@/lib/openingHoursText';
import { getLocalTime } from '@/lib/timezoneOffsets';
import { useTimezoneOffsets } from '@/store/knownLocations';

import { useCurrentTime } from '../useCurrentTime';

/** What follows the state: "Closes 6:00 PM" or "Today 9:00 AM – 6:00 PM". */
export type OpenStateDetailKind = 'next_change' | 'today_hours';

/** Follows the clock. */
export function useOpenStateDescription(
  location: Location,
  detailKind: OpenStateDetailKind,
): OpenStateDescription & Pick<OpenState, 'status'> {
  const timezoneOffsets = useTimezoneOffsets(location.hours.timezone);
  const now = useCurrentTime();
  const openState = getOpenState(location, timezoneOffsets, now);
  if (detailKind === 'next_change') return { status: openState.status, ...describeOpenState(openState) };

  const { date, weekday } = getLocalTime(location.hours.timezone, timezoneOffsets, now);
  return { status: openState.status, ...describeTodayHours(openState, getIntervalsOnDate(location, date, weekday)) };
}
