import { describe, expect, it } from 'vitest';

import { createPackage } from '../../tests/packageFixtures.ts';
import { createUser } from '../../tests/userFixtures.ts';
import { countJobs, retryFailedJobs, startServerWithMockSenders, waitForDueJobs } from '../../tests/workerFixtures.ts';
import { DAY_MS, MINUTE_MS } from '../time.ts';
import { RetryAfterError } from './senders.ts';

const { server, senders } = await startServerWithMockSenders();

async function createPostponedJob(delayMs: number) {
  senders.email.send.mockRejectedValue(new RetryAfterError('Status 429', delayMs));
  await createPackage(await createUser(server), { status: 'arrived' });
  await waitForDueJobs(server);
}

describe('a job that fails with RetryAfterError', () => {
  it('waits for delayMs', async () => {
    await createPostponedJob(30 * MINUTE_MS);

    expect(await countJobs(server, `run_at - now() between '29 minutes' and '30 minutes'`)).toBe(1);
  });

  it('waits no longer than the maximum backoff', async () => {
    await createPostponedJob(365 * DAY_MS);

    expect(await countJobs(server, `run_at - now() between '6 hours' and '7 hours'`)).toBe(1);
  });

  it('waits for its backoff when that exceeds delayMs', async () => {
    await createPostponedJob(1000);

    for (let retryIndex = 0; retryIndex < 4; retryIndex++) await retryFailedJobs(server);

    expect(await countJobs(server, `run_at - now() > '1 minute'`)).toBe(1);
  });

  it('sends the same message on its next attempt', async () => {
    await createPostponedJob(MINUTE_MS);

    await retryFailedJobs(server);

    expect(senders.email.send).toHaveBeenNthCalledWith(2, senders.email.send.mock.calls[0]![0]);
  });

  it('keeps its limit of attempts', async () => {
    await createPostponedJob(MINUTE_MS);

    while ((await countJobs(server)) > 0) await retryFailedJobs(server);

    expect(senders.email.send).toHaveBeenCalledTimes(25);
  });

  it('is not retried if the account was deleted during the send', async () => {
    const user = await createUser(server);
    senders.email.send.mockImplementation(async () => {
      await user.client.delete('/me');
      throw new RetryAfterError('Status 429', MINUTE_MS);
    });

    await server.guestClient.post('/auth/code', { email: user.email, purpose: 'sign_in' });
    await waitForDueJobs(server);

    expect(await countJobs(server)).toBe(0);
  });
});
