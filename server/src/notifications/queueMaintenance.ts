import { sql } from 'drizzle-orm';

import type { Executor } from '../db/client.ts';
import type { Logger } from '../logger.ts';

/**
 * Frees the jobs of worker pools that have died; graphile-worker alone would wait 4 hours. A live pool holds no lock
 * for a minute, because every send ends within `SEND_TIMEOUT_MS`.
 */
export async function releaseStaleLocks(executor: Executor): Promise<void> {
  await executor.execute(sql`
    select graphile_worker.force_unlock_workers(array_agg(distinct locked_by))
    from graphile_worker.jobs
    where locked_at < now() - interval '1 minute'
    having count(*) > 0`);
}

/** Deletes the jobs that have no attempts left, since a payload may hold an email address or a phone number. */
export async function deleteExhaustedJobs(executor: Executor): Promise<void> {
  await executor.execute(sql`
    select from graphile_worker.complete_jobs(
      array(select id from graphile_worker.jobs where attempts >= max_attempts)
    )`);
}

/**
 * Deletes the jobs of a channel for which no instance has a sender, once they have been due for as long as a status
 * notification is retried. The jobs of `localTaskNames` are kept, because this instance will run them.
 */
export async function deleteUnclaimedJobs(executor: Executor, localTaskNames: string[], logger: Logger): Promise<void> {
  const { rows } = await executor.execute(sql`
    select jobs.task_identifier as task, jobs.id as "jobId",
      deleted.payload->>'userId' as "userId", deleted.payload->>'statusEventId' as "statusEventId"
    from graphile_worker.jobs, graphile_worker.complete_jobs(array[jobs.id]) deleted
    where jobs.run_at < now() - interval '4 days' and jobs.task_identifier not in ${localTaskNames}`);
  for (const row of rows) {
    logger.error({ ...row, reason: 'No instance has a gateway for this task' }, 'Message not delivered');
  }
}
