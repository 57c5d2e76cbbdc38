import { sql } from 'drizzle-orm';

import type { Executor } from '../db/client.ts';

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
