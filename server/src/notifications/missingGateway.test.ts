import { expect, it, onTestFinished, vi } from 'vitest';

import { createFakeSenders } from '../../dev/fakeSenders.ts';
import { createTestDatabase, silentLogger } from '../../tests/database.ts';
import { createEmail, createPhone } from '../../tests/userFixtures.ts';
import { enqueueCodeEmail, enqueueCodeSms } from './enqueueAccountMessages.ts';
import type { Senders } from './senders.ts';
import { createTaskLists } from './tasks.ts';
import { startWorker } from './worker.ts';

const SECRET_KEY = 'test-secret-key';

function startInstance(databaseUrl: string, senders: Senders) {
  return startWorker({ databaseUrl, secretKey: SECRET_KEY, senders, logger: silentLogger });
}

it.each(['push', 'sms'])('registers no %s task without that sender', async (channel) => {
  const { database } = await createTestDatabase();
  const senders = { ...createFakeSenders(vi.fn()), [channel]: undefined };

  const taskLists = createTaskLists({ database, secretKey: SECRET_KEY, senders, logger: silentLogger });

  expect(taskLists.flatMap((taskList) => Object.keys(taskList))).not.toContainEqual(expect.stringContaining(channel));
});

it('leaves an SMS job to the instance that has an SMS gateway', async () => {
  const { database, url } = await createTestDatabase();
  const onMessage = vi.fn();
  const senders = createFakeSenders(onMessage);
  await enqueueCodeSms(database, SECRET_KEY, { userId: 'user-1', phone: createPhone(), code: '047593' });
  await enqueueCodeEmail(database, SECRET_KEY, { email: createEmail(), purpose: 'sign_up', code: '047593' });
  const emailOnlyInstance = await startInstance(url, { email: senders.email });
  await vi.waitUntil(() => onMessage.mock.lastCall, { timeout: 15_000 });
  await emailOnlyInstance.stop();

  const smsInstance = await startInstance(url, senders);
  onTestFinished(() => smsInstance.stop());

  await expect.poll(() => onMessage).toHaveBeenCalledWith(expect.objectContaining({ channel: 'sms' }));
});
