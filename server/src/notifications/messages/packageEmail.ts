import { parsePhoneNumberWithError } from 'libphonenumber-js/max';

import { hasPaidStoragePeriod } from '../reminderSchedule.ts';
import { renderEmail, type EmailContent, type EmailRow, type RenderedEmail } from './emailContent.ts';
import { formatDateWithWeekday, formatMoney } from './formatting.ts';
import type { PackageNotification } from './packageNotification.ts';
import { composeSummary, getDisplayNames, HEADINGS } from './packageText.ts';

function listTermRows(notification: PackageNotification): EmailRow[] {
  const { currency, feeDue, dailyStorageFee, freeStorageEndDate, holdEndDate } = notification;
  const storageRows = [
    { label: 'Free storage', value: `Until ${formatDateWithWeekday(freeStorageEndDate)}` },
    { label: 'After that', value: `${formatMoney(dailyStorageFee, currency)} a day` },
  ];
  return [
    { label: 'Pickup fee', value: formatMoney(feeDue, currency), isMoney: true },
    ...(hasPaidStoragePeriod(notification) ? storageRows : []),
    { label: 'Pick up by', value: formatDateWithWeekday(holdEndDate) },
  ];
}

function listPackageRows({ location, trackingNumber, note }: PackageNotification): EmailRow[] {
  return [
    { label: 'Store', value: location.name },
    { label: 'Address', value: `${location.street}, ${location.city}, ${location.region} ${location.postalCode}` },
    { label: 'Phone', value: parsePhoneNumberWithError(location.phone).formatNational() },
    { label: 'Tracking', value: trackingNumber },
    ...(note ? [{ label: 'Store’s note', value: note }] : []),
  ];
}

/** The parts that differ between a package that awaits pickup and one that has left the location. */
function composeDetails(notification: PackageNotification): Pick<EmailContent, 'code' | 'sections' | 'links'> {
  const { packageId, pickupCode, location } = notification;
  const appLink = { label: 'Open in Holdpoint', url: `holdpoint://package/${packageId}` };
  if (pickupCode === null) return { sections: [listPackageRows(notification)], links: [appLink] };

  const directionsUrl = `https://www.google.com/maps/dir/?api=1&destination=${location.lat}%2C${location.lon}`;
  return {
    code: { kind: 'pickup', label: 'Pickup code', value: pickupCode, hint: 'Show this code at the counter.' },
    sections: [listTermRows(notification), listPackageRows(notification)],
    links: [{ label: 'Get directions', url: directionsUrl }, appLink],
  };
}

export function composePackageEmail(notification: PackageNotification): RenderedEmail {
  const names = getDisplayNames(notification);
  const heading = HEADINGS[notification.kind];
  return renderEmail({
    subject: `${heading}: ${names.packageName}`,
    heading,
    summary: composeSummary(notification, names),
    ...composeDetails(notification),
    footer: 'You get this email because email alerts are on. Change that in the app under Profile, then Notifications.',
  });
}
