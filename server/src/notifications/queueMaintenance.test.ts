import { sql } from 'drizzle-orm';
import { describe, expect, it, vi } from 'vitest';

import { createTestDatabase, silentLogger } from '../../tests/database.ts';
import type { Database } from '../db/client.ts';
import { createLogger } from '../logger.ts';
import { DAY_MS } from '../time.ts';
import { deleteExhaustedJobs, deleteUnclaimedJobs, releaseStaleLocks } from './queueMaintenance.ts';
import { SEND_TIMEOUT_MS } from './senders.ts';

/** graphile-worker has no function that locks a job as another process would have. */
async function createDatabaseWithJob({ attempts = 1, lockAgeMs }: { attempts?: number; lockAgeMs?: number }) {
  const { database } = await createTestDatabase();
  const lockedAt = lockAgeMs === undefined ? null : new Date(Date.now() - lockAgeMs);
  await database.execute(`select graphile_worker.add_job('package_email', max_attempts := 3)`);
  await database.execute(sql`
    update graphile_worker._private_jobs
    set attempts = ${attempts}, locked_at = ${lockedAt}, locked_by = ${lockedAt && 'other-pool'}`);
  return database;
}

async function listJobs(database: Database) {
  return (await database.execute('select locked_by from graphile_worker.jobs')).rows;
}

it('releases a lock that is over a minute old', async () => {
  const database = await createDatabaseWithJob({ lockAgeMs: 65_000 });

  await releaseStaleLocks(database);

  expect(await listJobs(database)).toEqual([{ locked_by: null }]);
});

it('keeps the lock of a send that runs until its timeout', async () => {
  const database = await createDatabaseWithJob({ lockAgeMs: SEND_TIMEOUT_MS });

  await releaseStaleLocks(database);

  expect(await listJobs(database)).toEqual([{ locked_by: 'other-pool' }]);
});

it('deletes a job with no attempts left', async () => {
  const database = await createDatabaseWithJob({ attempts: 3 });

  await deleteExhaustedJobs(database);

  expect(await listJobs(database)).toHaveLength(0);
});

it('keeps a job with an attempt left', async () => {
  const database = await createDatabaseWithJob({ attempts: 2 });

  await deleteExhaustedJobs(database);

  expect(await listJobs(database)).toHaveLength(1);
});

describe('deleteUnclaimedJobs', () => {
  const PAYLOAD = { userId: 'user-1', statusEventId: 'event-1' };

  async function createDatabaseWithDueJob(task: string, ageInDays: number) {
    const { database } = await createTestDatabase();
    const runAt = new Date(Date.now() - ageInDays * DAY_MS);
    await database.execute(
      sql`select graphile_worker.add_job(${task}, ${JSON.stringify(PAYLOAD)}, run_at := ${runAt})`,
    );
    return database;
  }

  it.each([
    { task: 'package_sms', ageInDays: 5, jobCount: 0 },
    { task: 'package_sms', ageInDays: 3, jobCount: 1 },
    { task: 'package_email', ageInDays: 5, jobCount: 1 },
  ])(
    'on an email-only instance leaves $jobCount $task job due for $ageInDays days',
    async ({ task, ageInDays, jobCount }) => {
      const database = await createDatabaseWithDueJob(task, ageInDays);

      await deleteUnclaimedJobs(database, ['package_email', 'code_email'], silentLogger);

      expect(await listJobs(database)).toHaveLength(jobCount);
    },
  );

  it('logs the user and status event of a deleted job', async () => {
    const database = await createDatabaseWithDueJob('package_sms', 5);
    const write = vi.fn<(line: string) => void>();

    await deleteUnclaimedJobs(database, ['package_email'], createLogger('error', { write }));

    expect(JSON.parse(write.mock.lastCall![0])).toMatchObject({ ...PAYLOAD, msg: 'Message not delivered' });
  });
});
