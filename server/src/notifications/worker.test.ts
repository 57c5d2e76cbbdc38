import { randomUUID } from 'node:crypto';

import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { createPackage } from '../../tests/packageFixtures.ts';
import { createEmail, createPhone, createUser } from '../../tests/userFixtures.ts';
import { countJobs, retryFailedJobs, startServerWithMockSenders, waitForDueJobs } from '../../tests/workerFixtures.ts';
import { runTransaction, type Executor } from '../db/client.ts';
import { enqueueEmailChangeNotice } from './enqueueAccountMessages.ts';
import { PermanentDeliveryError, SEND_CONCURRENCY } from './senders.ts';

const { server, senders } = await startServerWithMockSenders();

/** Returns the recipient. */
async function enqueueEmail(executor: Executor = server.database) {
  const previousEmail = createEmail();
  await enqueueEmailChangeNotice(executor, { userId: randomUUID(), previousEmail, newEmail: createEmail() });
  return previousEmail;
}

/** Makes every email send hang. Returns a function that lets them succeed. */
function blockEmailSender() {
  let unblock = () => {};
  senders.email.send.mockReturnValue(new Promise((resolve) => (unblock = resolve)));
  onTestFinished(async () => {
    unblock();
    await waitForDueJobs(server);
  });
  return unblock;
}

it('sends nothing for a transaction that rolls back', async () => {
  const rolledBackTransaction = runTransaction(server.database, async (transaction) => {
    await enqueueEmail(transaction);
    transaction.rollback();
  });

  await Promise.allSettled([rolledBackTransaction]);
  await waitForDueJobs(server);

  expect(senders.email.send).not.toHaveBeenCalled();
});

it('delivers push and SMS while every email worker hangs', async () => {
  const user = await createUser(server, { phone: createPhone() });
  await user.client.put('/prefs', { push: true, sms: true, pushToken: randomUUID(), pushPlatform: 'ios' });
  const packageCount = SEND_CONCURRENCY + 2;
  blockEmailSender();

  for (let index = 0; index < packageCount; index++) await createPackage(user, { status: 'arrived' });

  await expect.poll(() => senders.push.send).toHaveBeenCalledTimes(packageCount);
  await expect.poll(() => senders.sms.send).toHaveBeenCalledTimes(packageCount);
});

it('finishes a send in progress before stopping, so that a restart does not repeat it', async () => {
  const unblock = blockEmailSender();
  await enqueueEmail();
  await vi.waitUntil(() => senders.email.send.mock.lastCall, { timeout: 15_000 });

  setTimeout(unblock, 200);
  await server.restart();
  await waitForDueJobs(server);

  expect(senders.email.send).toHaveBeenCalledOnce();
});

it('stops cleanly while fetched jobs wait for a free worker', async () => {
  const unblock = blockEmailSender();
  const jobCount = SEND_CONCURRENCY + 1;
  for (let index = 0; index < jobCount; index++) await enqueueEmail();
  await vi.waitUntil(async () => (await countJobs(server, 'locked_at is not null')) === jobCount, { timeout: 15_000 });

  setTimeout(unblock, 200);
  await server.restart();

  expect(server.logLines.join()).not.toContain('did not shut down cleanly');
});

describe('a failed send', () => {
  it('waits longer after each transient failure', async () => {
    senders.email.send.mockRejectedValue(new Error('SMTP unavailable'));
    await enqueueEmail();
    await waitForDueJobs(server);

    for (let retryIndex = 0; retryIndex < 4; retryIndex++) await retryFailedJobs(server);

    expect(await countJobs(server, `run_at > now() + interval '1 minute'`)).toBe(1);
  });

  it('is not retried after a permanent failure', async () => {
    senders.email.send.mockRejectedValue(new PermanentDeliveryError('550 Mailbox disabled'));

    await enqueueEmail();
    await waitForDueJobs(server);

    expect(await countJobs(server)).toBe(0);
  });

  it('is logged, without the address, after a permanent failure', async () => {
    senders.email.send.mockRejectedValue(new PermanentDeliveryError('550 No mailbox for shopper@example.com'));

    await enqueueEmail();
    await waitForDueJobs(server);

    expect(server.logLines.at(-1)).toMatch(/550 No mailbox for \[redacted\].*Message not delivered/);
  });

  it('is logged with the IDs of its user and status event', async () => {
    senders.email.send.mockRejectedValue(new PermanentDeliveryError('550 Mailbox disabled'));

    const { userId, events } = await createPackage(await createUser(server), { status: 'arrived' });
    await waitForDueJobs(server);

    const logLine = server.logLines.findLast((line) => line.includes('Message not delivered'));
    expect(JSON.parse(logLine!)).toMatchObject({ userId, statusEventId: events.at(-1)!.id });
  });

  it('is logged after its last attempt', async () => {
    senders.email.send.mockRejectedValue(new Error('451 Try again later'));
    await enqueueEmail();
    await waitForDueJobs(server);

    while ((await countJobs(server)) > 0) await retryFailedJobs(server);

    expect(server.logLines.at(-1)).toMatch(/"attempt":25.*Message not delivered/);
  });
});

it('keeps delivering after its connection is terminated while it records a result', async () => {
  const unblock = blockEmailSender();
  await enqueueEmail();
  await vi.waitUntil(() => senders.email.send.mock.lastCall, { timeout: 15_000 });
  // Unlocking the job holds its row lock, so the worker's DELETE waits and can be terminated.
  await runTransaction(server.database, async (transaction) => {
    await transaction.execute(
      'select graphile_worker.force_unlock_workers(array_agg(locked_by)) from graphile_worker.jobs',
    );
    unblock();
    const terminateWaitingConnections = () =>
      server.database.execute(`
        select pg_terminate_backend(pid) from pg_stat_activity
        where datname = current_database() and wait_event_type = 'Lock'`);
    await vi.waitUntil(async () => (await terminateWaitingConnections()).rowCount, { timeout: 15_000 });
  });
  await vi.waitUntil(() => server.logLines.some((line) => line.includes('Worker pool failed')), { timeout: 15_000 });

  const recipient = await enqueueEmail();

  await expect.poll(() => senders.email.send).toHaveBeenCalledWith(expect.objectContaining({ recipient }));
});
