import { and, eq, max, ne } from 'drizzle-orm';

import { getFirstRow, type Executor } from '../db/client.ts';
import { statusEvents } from '../db/tables.ts';
import { createFieldError } from '../http/errors.ts';
import { DAY_MS, MINUTE_MS } from '../time.ts';

const MAX_EVENT_AGE_DAYS = 365;
const CLOCK_SKEW_TOLERANCE_MS = 5 * MINUTE_MS;

async function findLastStaffEventTime(executor: Executor, packageId: string): Promise<Date | null> {
  const rows = await executor
    .select({ at: max(statusEvents.at) })
    .from(statusEvents)
    .where(and(eq(statusEvents.packageId, packageId), ne(statusEvents.status, 'expected')));
  return getFirstRow(rows).at;
}

/**
 * Returns `occurredAt`, or the current time without it. It must lie between the package's previous staff event and
 * now; a value outside that range by no more than the clock skew tolerance is moved into it.
 */
export async function resolveEventTime(executor: Executor, packageId: string, occurredAt?: string): Promise<Date> {
  const now = Date.now();
  if (occurredAt === undefined) return new Date(now);

  const eventTime = Date.parse(occurredAt);
  if (eventTime > now + CLOCK_SKEW_TOLERANCE_MS) throw createFieldError('occurredAt', 'occurredAt is in the future.');
  if (eventTime < now - MAX_EVENT_AGE_DAYS * DAY_MS) {
    throw createFieldError('occurredAt', `occurredAt is more than ${MAX_EVENT_AGE_DAYS} days ago.`);
  }

  const previousEventAt = (await findLastStaffEventTime(executor, packageId)) ?? new Date(0);
  if (eventTime < previousEventAt.getTime() - CLOCK_SKEW_TOLERANCE_MS) {
    const message = `occurredAt is before the package's previous event at ${previousEventAt.toISOString()}.`;
    throw createFieldError('occurredAt', message);
  }
  return new Date(Math.min(now, Math.max(eventTime, previousEventAt.getTime())));
}
