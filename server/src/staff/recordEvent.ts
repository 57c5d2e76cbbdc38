import { and, eq } from 'drizzle-orm';

import { computeSha256 } from '../crypto.ts';
import { acquireAdvisoryLock, getFirstRow, runTransaction, type Database, type Transaction } from '../db/client.ts';
import { packages, staffEvents, statusEvents, type PackageRow } from '../db/tables.ts';
import { ApiError } from '../http/errors.ts';
import { enqueueStatusNotifications } from '../notifications/enqueuePackageNotifications.ts';
import { scheduleReminders } from '../notifications/reminders.ts';
import { getEventLocation, lockEventPackage } from './eventTarget.ts';
import { resolveEventTime } from './eventTime.ts';
import { getPackageChanges, getStorageTerms } from './packageChanges.ts';
import { checkPickupCode } from './pickupCode.ts';
import type { StaffEvent, StaffEventResult } from './schemas.ts';
import { summarizePackage } from './summarizePackage.ts';

/** Returns the changed package, or the error of `checkPickupCode`. */
async function applyEvent(transaction: Transaction, event: StaffEvent): Promise<PackageRow | ApiError> {
  const location = await getEventLocation(transaction, event);
  const row = await lockEventPackage(transaction, event, location);
  const occurredAt = await resolveEventTime(transaction, row.id, event.occurredAt);
  if (event.status === 'picked_up' && event.pickupCode !== undefined) {
    const codeError = await checkPickupCode(transaction, row, event.pickupCode);
    if (codeError) return codeError;
  }

  const changes = {
    ...getPackageChanges(row, event, location, occurredAt),
    status: event.status,
    updatedAt: new Date(),
  };
  const changedRow = getFirstRow(
    await transaction.update(packages).set(changes).where(eq(packages.id, row.id)).returning(),
  );
  const statusEvent = { packageId: row.id, status: event.status, at: occurredAt, note: event.note || null };
  const { id: statusEventId } = getFirstRow(await transaction.insert(statusEvents).values(statusEvent).returning());

  if (row.userId !== null) await enqueueStatusNotifications(transaction, { userId: row.userId, statusEventId });
  if (event.status === 'arrived') {
    await scheduleReminders(transaction, { ...getStorageTerms(location, occurredAt), statusEventId });
  }
  return changedRow;
}

/** Applies `event` once per `locationId` and `eventId`. The change and its notification jobs commit together. */
export async function recordStaffEvent(
  database: Database,
  staffKeyId: string,
  event: StaffEvent,
): Promise<StaffEventResult> {
  const { locationId, eventId } = event;
  // Validation puts the fields in the schema's order, so equal events serialize equally.
  const requestHash = computeSha256(JSON.stringify(event));

  const outcome = await runTransaction(database, async (transaction) => {
    await acquireAdvisoryLock(transaction, `${locationId}/${eventId}`);
    const [previousEvent] = await transaction
      .select()
      .from(staffEvents)
      .where(and(eq(staffEvents.locationId, locationId), eq(staffEvents.eventId, eventId)));
    if (previousEvent?.requestHash === requestHash) return previousEvent.result;
    if (previousEvent)
      throw new ApiError('event_conflict', `eventId "${eventId}" was already used with a different body.`);

    const rowOrError = await applyEvent(transaction, event);
    if (rowOrError instanceof ApiError) return rowOrError;
    const result = { eventId, ...summarizePackage(rowOrError, new Date()) };
    await transaction.insert(staffEvents).values({ locationId, eventId, staffKeyId, requestHash, result });
    return result;
  });
  if (outcome instanceof ApiError) throw outcome;
  return outcome;
}
