import { and, eq, gt, notExists, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import { defineStatement, type Executor } from '../db/client.ts';
import { notificationPrefs, packages, statusEvents, users, type PackageRow, type UserRow } from '../db/tables.ts';
import type { Currency } from '../locations/schemas.ts';
import { locations } from '../locations/table.ts';
import { getLocalDate } from '../locations/timezones.ts';
import { calculateFees } from '../packages/fees.ts';
import type { PackageStatus } from '../packages/status.ts';
import { getDeduplicationKey } from './enqueuePackageNotifications.ts';
import type { PackageJobPayload } from './jobs.ts';
import type { NotificationKind, PackageNotification } from './messages/packageNotification.ts';
import { getDeadlineDate, type ReminderTerms } from './reminderSchedule.ts';
import type { Channel } from './senders.ts';
import type { ReminderKind } from './table.ts';

interface PackageDelivery {
  user: Pick<UserRow, 'email' | 'phone'>;
  prefs: Record<Channel, boolean>;
  notification: PackageNotification;
  identifiers: { packageId: string; deduplicationKey: string };
}

/** Returns null for a package that has never arrived. */
function getTerms(packageRow: PackageRow): (ReminderTerms & { currency: Currency; feeDue: string }) | null {
  const { timezone, arrivedAt, currency, dailyStorageFee, freeStorageEndDate, holdEndDate } = packageRow;
  const { feeDue } = calculateFees(packageRow, new Date());
  if (!timezone || !arrivedAt || !currency || !dailyStorageFee || !freeStorageEndDate || !holdEndDate || !feeDue) {
    return null;
  }
  return { timezone, arrivedAt, currency, dailyStorageFee, freeStorageEndDate, holdEndDate, feeDue };
}

/** Returns null when there is nothing to send. A reminder lapses with its deadline and with any later event. */
function getNotificationKind(
  event: { status: PackageStatus; isLatest: boolean },
  reminderKind: ReminderKind | undefined,
  terms: ReminderTerms,
): NotificationKind | null {
  if (reminderKind) {
    const isDeadlineAhead = getLocalDate(new Date(), terms.timezone) <= getDeadlineDate(reminderKind, terms);
    return event.isLatest && isDeadlineAhead ? reminderKind : null;
  }
  if (event.status === 'expected') return null;
  if (event.status === 'arrived' && !event.isLatest) return 'past_arrival';
  if (event.status === 'returned' && !event.isLatest) return 'past_return';
  return event.status;
}

const selectDelivery = defineStatement('select_notification_delivery', (executor) => {
  const laterEvents = alias(statusEvents, 'later_events');
  const laterEventQuery = executor
    .select({ id: laterEvents.id })
    .from(laterEvents)
    .where(and(eq(laterEvents.packageId, statusEvents.packageId), gt(laterEvents.sequence, statusEvents.sequence)));
  const { name, street, city, region, postalCode, phone, lat, lon } = locations;
  return executor
    .select({
      event: {
        status: statusEvents.status,
        note: statusEvents.note,
        isLatest: notExists(laterEventQuery).mapWith(Boolean),
      },
      packageRow: packages,
      location: { name, street, city, region, postalCode, phone, lat, lon },
      user: { email: users.email, phone: users.phone },
      prefs: notificationPrefs,
    })
    .from(statusEvents)
    .innerJoin(packages, eq(packages.id, statusEvents.packageId))
    .innerJoin(locations, eq(locations.id, statusEvents.locationId))
    .innerJoin(users, eq(users.id, packages.userId))
    .innerJoin(notificationPrefs, eq(notificationPrefs.userId, users.id))
    .where(eq(statusEvents.id, sql.placeholder('statusEventId')));
});

/** Returns null when the account is deleted or the notification no longer applies. */
export async function loadDelivery(executor: Executor, payload: PackageJobPayload): Promise<PackageDelivery | null> {
  const [row] = await selectDelivery(executor, { statusEventId: payload.statusEventId });
  if (!row) return null;
  const { event, packageRow, location, user, prefs } = row;
  const terms = getTerms(packageRow);
  const kind = terms && getNotificationKind(event, payload.reminderKind, terms);
  if (!kind) return null;

  const { id: packageId, carrier, trackingNumber, nickname } = packageRow;
  const pickupCode = event.status === 'arrived' && event.isLatest ? packageRow.pickupCode : null;
  return {
    user,
    prefs,
    notification: {
      kind,
      packageId,
      carrier,
      trackingNumber,
      nickname,
      location,
      note: event.note,
      pickupCode,
      ...terms,
    },
    identifiers: { packageId, deduplicationKey: getDeduplicationKey(payload) },
  };
}
