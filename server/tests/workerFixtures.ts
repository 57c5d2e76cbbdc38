import { beforeEach, vi } from 'vitest';

import type { EmailSender, PushSender, SmsSender } from '../src/notifications/senders.ts';
import { startTestServer, type TestServer } from './testServer.ts';

/** A test server whose senders succeed unless a test says otherwise. Await it at the top level. */
export async function startServerWithMockSenders() {
  const senders = {
    email: { send: vi.fn<EmailSender['send']>() },
    push: { send: vi.fn<PushSender['send']>() },
    sms: { send: vi.fn<SmsSender['send']>() },
  };
  const server = await startTestServer({ senders });
  beforeEach(async () => {
    await server.database.execute(
      'select from graphile_worker.complete_jobs(array(select id from graphile_worker.jobs))',
    );
    vi.resetAllMocks();
  });
  return { server, senders };
}

export async function countJobs(server: TestServer, condition = 'true') {
  return (await server.database.execute(`select from graphile_worker.jobs where ${condition}`)).rows.length;
}

/** Waits until no job is due: each one has finished or is waiting for its retry. */
export async function waitForDueJobs(server: TestServer) {
  await vi.waitUntil(async () => (await countJobs(server, 'run_at <= now()')) === 0, { timeout: 20_000, interval: 10 });
}

/** Waits for the due jobs, then keeps the failed ones from running until `retryFailedJobs`. */
export async function suspendFailedJobs(server: TestServer) {
  await waitForDueJobs(server);
  await server.database.execute(
    `select from graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at := '2999-01-01')`,
  );
}

/** Runs the next attempt of every failed job without waiting for its backoff. */
export async function retryFailedJobs(server: TestServer) {
  await server.database.execute(`
    select from graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at := now());
    notify "jobs:insert"`);
  await waitForDueJobs(server);
}
