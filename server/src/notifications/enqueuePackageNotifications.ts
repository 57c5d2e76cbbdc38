import { and, eq, isNotNull, sql } from 'drizzle-orm';

import { defineStatement, type Executor } from '../db/client.ts';
import { notificationPrefs, sessions } from '../db/tables.ts';
import { addJobs, type Job, type PackageJobPayload } from './jobs.ts';

/** 25 attempts span 4 days. */
const STATUS_OPTIONS = { maxAttempts: 25, priority: 0 };
/** 10 attempts span 3.6 hours, so the last one is before 21:00 local time. Status notifications run first. */
const REMINDER_OPTIONS = { maxAttempts: 10, priority: 1 };

const selectChannels = defineStatement('select_notification_channels', (executor) =>
  executor
    .select({ prefs: notificationPrefs, sessionId: sessions.id })
    .from(notificationPrefs)
    .leftJoin(sessions, and(eq(sessions.userId, notificationPrefs.userId), isNotNull(sessions.pushToken)))
    .where(eq(notificationPrefs.userId, sql.placeholder('userId'))),
);

/** Adds one job per enabled channel. Push gets one per device, so that retrying one device does not repeat another. */
async function enqueueForEnabledChannels(
  executor: Executor,
  payload: PackageJobPayload,
  options: Pick<Job, 'maxAttempts' | 'priority'>,
): Promise<void> {
  const rows = await selectChannels(executor, { userId: payload.userId });
  const prefs = rows[0]?.prefs;
  if (!prefs) return;

  const key = getDeduplicationKey(payload);
  const commonFields = { owner: payload.userId, ...options };
  const jobs: Job[] = [];
  if (prefs.email) jobs.push({ task: 'package_email', payload, key: `${key}/email`, ...commonFields });
  if (prefs.sms) jobs.push({ task: 'package_sms', payload, key: `${key}/sms`, ...commonFields });
  for (const { sessionId } of rows) {
    if (prefs.push && sessionId) {
      jobs.push({
        task: 'package_push',
        payload: { ...payload, sessionId },
        key: `${key}/${sessionId}`,
        ...commonFields,
      });
    }
  }
  await addJobs(executor, jobs);
}

export function getDeduplicationKey({ statusEventId, reminderKind }: PackageJobPayload): string {
  return reminderKind ? `${statusEventId}.${reminderKind}` : statusEventId;
}

/** Call it in the transaction that inserts the status event, so that both commit or neither does. */
export async function enqueueStatusNotifications(
  executor: Executor,
  payload: Omit<PackageJobPayload, 'reminderKind'>,
): Promise<void> {
  await enqueueForEnabledChannels(executor, payload, STATUS_OPTIONS);
}

export async function enqueueReminderNotifications(
  executor: Executor,
  payload: Required<PackageJobPayload>,
): Promise<void> {
  await enqueueForEnabledChannels(executor, payload, REMINDER_OPTIONS);
}
