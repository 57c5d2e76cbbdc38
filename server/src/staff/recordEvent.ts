import { and, eq } from 'drizzle-orm';

import { computeSha256 } from '../crypto.ts';
import { runTransaction, type Database } from '../db/client.ts';
import { staffEvents } from '../db/tables.ts';
import { ApiError } from '../http/errors.ts';
import { applyEvent } from './applyEvent.ts';
import { insertStaffEvent } from './eventStatements.ts';
import type { StaffEvent, StaffEventResult } from './schemas.ts';
import { summarizePackage } from './summarizePackage.ts';

/** Validation puts the fields in the schema's order, so equal events serialize equally. */
function hashEvent(event: StaffEvent): string {
  return computeSha256(JSON.stringify(event));
}

function createConflictError({ eventId }: StaffEvent): ApiError {
  return new ApiError('event_conflict', `eventId "${eventId}" was already used with a different body.`);
}

/** The change, its notification jobs and the record of `eventId` commit together. A used `eventId` rolls all back. */
async function commitNewEvent(database: Database, staffKeyId: string, event: StaffEvent): Promise<StaffEventResult> {
  const { locationId, eventId } = event;
  const resultOrError = await runTransaction(database, async (transaction) => {
    const rowOrError = await applyEvent(transaction, event);
    if (rowOrError instanceof ApiError) return rowOrError;

    const result = { eventId, ...summarizePackage(rowOrError, new Date()) };
    const record = { locationId, eventId, staffKeyId, requestHash: hashEvent(event), result };
    const { rowCount } = await insertStaffEvent(transaction, record);
    if (rowCount === 0) throw createConflictError(event);
    return result;
  });
  if (resultOrError instanceof ApiError) throw resultOrError;
  return resultOrError;
}

/** Applies `event` once per `locationId` and `eventId`. A repeat is rejected first and then answered from its record. */
export async function recordStaffEvent(
  database: Database,
  staffKeyId: string,
  event: StaffEvent,
): Promise<StaffEventResult> {
  try {
    return await commitNewEvent(database, staffKeyId, event);
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    const [record] = await database
      .select()
      .from(staffEvents)
      .where(and(eq(staffEvents.locationId, event.locationId), eq(staffEvents.eventId, event.eventId)));
    if (!record) throw error;
    if (record.requestHash !== hashEvent(event)) throw createConflictError(event);
    return record.result;
  }
}
