import { getFirstRow, type Transaction } from '../db/client.ts';
import type { PackageRow } from '../db/tables.ts';
import type { ApiError } from '../http/errors.ts';
import { enqueueStatusNotifications } from '../notifications/enqueuePackageNotifications.ts';
import { scheduleReminders } from '../notifications/reminders.ts';
import { insertStatusEvent, savePackageChanges } from './eventStatements.ts';
import { lockEventPackage } from './eventTarget.ts';
import { resolveEventTime } from './eventTime.ts';
import { requireLocation } from './location.ts';
import { getPackageChanges, getStorageTerms } from './packageChanges.ts';
import { checkPickupCode } from './pickupCode.ts';
import type { StaffEvent } from './schemas.ts';

/** Changes the package and queues its notifications. Returns the changed package, or the error of `checkPickupCode`. */
export async function applyEvent(transaction: Transaction, event: StaffEvent): Promise<PackageRow | ApiError> {
  const location = await requireLocation(transaction, event.locationId);
  const row = await lockEventPackage(transaction, event, location);
  const occurredAt = await resolveEventTime(transaction, row.id, event.occurredAt);
  if (event.status === 'picked_up' && !event.identityChecked) {
    const codeError = await checkPickupCode(transaction, row, event.pickupCode);
    if (codeError) return codeError;
  }

  const changedRow = { ...row, ...getPackageChanges(row, event, location, occurredAt), status: event.status };
  await savePackageChanges(transaction, changedRow);
  const statusEvent = {
    packageId: row.id,
    status: event.status,
    locationId: location.id,
    at: occurredAt,
    note: event.note || null,
  };
  const { id: statusEventId } = getFirstRow(await insertStatusEvent(transaction, statusEvent));

  if (row.userId !== null) await enqueueStatusNotifications(transaction, { userId: row.userId, statusEventId });
  if (event.status === 'arrived') {
    await scheduleReminders(transaction, { statusEventId, ...getStorageTerms(location, occurredAt) });
  }
  return changedRow;
}
