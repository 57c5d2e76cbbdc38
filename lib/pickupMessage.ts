import type { Location, User } from '@/apis/generated';

import { formatCalendarDate } from './dates';
import { formatMoney } from './money';
import { formatWeeklyHoursSummary } from './openingHoursText';
import { type ArrivedPackage, describeFeeTerms } from './packageFees';
import { formatPhone } from './phone';
import { formatCityLine } from './shippingAddress';

/** Returns the text for someone who collects the package on the user's behalf. */
export function buildPickupMessage(
  arrivedPackage: ArrivedPackage,
  location: Location,
  user: User,
  today: string,
): string {
  const { pickupCode, feeDue, currency, holdEndDate } = arrivedPackage;
  const closedDates = location.closedDates.filter((date) => date >= today && date <= holdEndDate);

  return [
    `Package pickup for ${user.name} (customer ID ${user.customerId})`,
    `Pickup code: ${pickupCode}`,
    `Fee: ${formatMoney(feeDue, currency)} (${describeFeeTerms(arrivedPackage, today)})`,
    `Held until ${formatCalendarDate(holdEndDate)}`,
    '',
    location.name,
    `${location.street}, ${formatCityLine(location)}`,
    formatPhone(location.phone),
    '',
    ...formatWeeklyHoursSummary(location.hours),
    ...closedDates.map((date) => `Closed ${formatCalendarDate(date)}`),
  ].join('\n');
}
