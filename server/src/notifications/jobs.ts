import { sql } from 'drizzle-orm';
import type { Job as RunningJob } from 'graphile-worker';

import type { EmailCodePurpose } from '../auth/schemas.ts';
import { computeSha256 } from '../crypto.ts';
import type { Executor } from '../db/client.ts';
import type { ReminderKind } from './table.ts';

/** Holds IDs only: the recipient, the preferences and the package are read again on every attempt. */
export interface PackageJobPayload {
  userId: string;
  statusEventId: string;
  /** Set for a reminder about that arrival; absent for the event's own notification. */
  reminderKind?: ReminderKind;
}

export interface CodeJobPayload {
  encryptedCode: string;
  /** Milliseconds since the epoch. */
  issuedAt: number;
}

export interface JobPayloads {
  package_push: PackageJobPayload & { sessionId: string };
  package_email: PackageJobPayload;
  package_sms: PackageJobPayload;
  code_email: CodeJobPayload & { email: string; purpose: EmailCodePurpose };
  code_sms: CodeJobPayload & { userId: string; phone: string };
  account_notice: { email: string; notice: 'account_exists' | 'no_account'; purpose: EmailCodePurpose };
  email_change_notice: { userId: string; previousEmail: string; newEmail: string };
}

export type TaskName = keyof JobPayloads;

export type JobHandlers = { [Name in TaskName]: (payload: JobPayloads[Name]) => Promise<void> };

export type Job = {
  [Name in TaskName]: {
    task: Name;
    payload: JobPayloads[Name];
    /** The user ID, or the SHA-256 of an email address. */
    owner: string;
    /** Unique per `owner`. A job replaces the unsent one with the same `owner` and `key`. */
    key: string;
    /** The delay after attempt n is e^n seconds, at most 6 hours. */
    maxAttempts: number;
    /** Lower values run first. */
    priority: number;
  };
}[TaskName];

/** Inside a transaction, the jobs become visible to the workers only when it commits. */
export async function addJobs(executor: Executor, jobs: Job[]): Promise<void> {
  if (jobs.length === 0) return;
  const jobSpecs = jobs.map((job) => ({
    identifier: job.task,
    payload: job.payload,
    job_key: `${job.owner}/${job.key}`,
    max_attempts: job.maxAttempts,
    priority: job.priority,
  }));
  await executor.execute(sql`
    select from graphile_worker.add_jobs(
      array(select json_populate_recordset(null::graphile_worker.job_spec, ${JSON.stringify(jobSpecs)}))
    )`);
}

/**
 * Schedules the next attempt of `job` after `delayMs`, bounded by its own backoff and by the maximum backoff of e^10
 * seconds. graphile-worker cannot reschedule a running job, so a copy replaces it. A job that was removed or replaced
 * while it ran has no key, and is not copied.
 */
export async function postponeJob(executor: Executor, job: RunningJob, delayMs: number): Promise<void> {
  const delaySeconds = Math.min(Math.max(delayMs / 1000, Math.exp(job.attempts)), Math.exp(10));
  await executor.execute(sql`
    select graphile_worker.reschedule_jobs(array[replacement.id], attempts := original.attempts)
    from graphile_worker.jobs original,
      graphile_worker.add_job(
        original.task_identifier,
        ${JSON.stringify(job.payload)},
        run_at := now() + make_interval(secs => ${delaySeconds}),
        max_attempts := original.max_attempts,
        job_key := original.key,
        priority := original.priority
      ) replacement
    where original.id = ${job.id} and original.key is not null`);
}

/** A job that is running at this moment cannot be deleted; it is left with no further attempts. */
export async function removeUnsentNotifications(
  executor: Executor,
  user: { id: string; email: string },
): Promise<void> {
  await executor.execute(sql`
    select graphile_worker.remove_job(key)
    from graphile_worker.jobs
    where split_part(key, '/', 1) in (${user.id}, ${computeSha256(user.email)})`);
}
