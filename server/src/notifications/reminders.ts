import { and, eq, lte } from 'drizzle-orm';

import { runTransaction, type Database, type Executor } from '../db/client.ts';
import { packages, statusEvents } from '../db/tables.ts';
import { enqueueReminderNotifications } from './enqueuePackageNotifications.ts';
import { getNextDaytimeInstant, planReminders, type ReminderTerms } from './reminderSchedule.ts';
import { reminders } from './table.ts';

const BATCH_SIZE = 100;

/** Call it in the transaction that inserts the arrival's status event. */
export async function scheduleReminders(
  executor: Executor,
  { statusEventId, ...terms }: ReminderTerms & { statusEventId: string },
): Promise<void> {
  const rows = planReminders(terms).map((reminder) => ({ statusEventId, ...reminder }));
  if (rows.length > 0) await executor.insert(reminders).values(rows);
}

/** Returns the number of reminders handled. SKIP LOCKED gives each one to a single server instance. */
async function dispatchBatch(transaction: Executor, now: Date): Promise<number> {
  const dueReminders = await transaction
    .select({
      statusEventId: reminders.statusEventId,
      kind: reminders.kind,
      userId: packages.userId,
      status: packages.status,
      timezone: packages.timezone,
    })
    .from(reminders)
    .innerJoin(statusEvents, eq(statusEvents.id, reminders.statusEventId))
    .innerJoin(packages, eq(packages.id, statusEvents.packageId))
    .where(lte(reminders.dueAt, now))
    .limit(BATCH_SIZE)
    .for('update', { of: reminders, skipLocked: true });

  for (const { statusEventId, kind, userId, status, timezone } of dueReminders) {
    const isThisReminder = and(eq(reminders.statusEventId, statusEventId), eq(reminders.kind, kind));
    if (status === 'arrived' && userId && timezone) {
      const dueAt = getNextDaytimeInstant(now, timezone);
      if (dueAt > now) {
        await transaction.update(reminders).set({ dueAt }).where(isThisReminder);
        continue;
      }
      await enqueueReminderNotifications(transaction, { userId, statusEventId, reminderKind: kind });
    }
    await transaction.delete(reminders).where(isThisReminder);
  }
  return dueReminders.length;
}

/** Enqueues the reminders due at `now`. One that is found outside its location's daytime waits for the next. */
export async function dispatchDueReminders(database: Database, now: Date): Promise<void> {
  let reminderCount: number;
  do {
    reminderCount = await runTransaction(database, (transaction) => dispatchBatch(transaction, now));
  } while (reminderCount === BATCH_SIZE);
}
