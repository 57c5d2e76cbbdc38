import { expect, it } from 'vitest';

import { advanceClock } from '../../tests/clock.ts';
import { dumpDatabase } from '../../tests/dumpDatabase.ts';
import { createEmail, createPhone, createUser } from '../../tests/userFixtures.ts';
import {
  countJobs,
  retryFailedJobs,
  startServerWithMockSenders,
  suspendFailedJobs,
} from '../../tests/workerFixtures.ts';
import { MINUTE_MS } from '../time.ts';

const { server, senders } = await startServerWithMockSenders();

/** Returns the text of the email that the request led to. */
async function requestEmailCode(email: string, purpose = 'sign_up') {
  await server.guestClient.post('/auth/code', { email, purpose });
  await suspendFailedJobs(server);
  return senders.email.send.mock.lastCall![0].text;
}

function requestUndeliveredCode(email: string, purpose?: string) {
  senders.email.send.mockRejectedValueOnce(new Error('SMTP unavailable'));
  return requestEmailCode(email, purpose);
}

/** Matches the code in `message` as a value of its own, and not as digits within a timestamp or a hash. */
function createCodePattern(message: string) {
  return new RegExp(`(?<![\\w.])${/\d{6}/.exec(message)![0]}\\b`);
}

it('keeps an unsent email code out of the database and the logs', async () => {
  const text = await requestUndeliveredCode(createEmail());

  expect((await dumpDatabase(server.database)) + server.logLines.join()).not.toMatch(createCodePattern(text));
});

it('keeps an unsent SMS code out of the database and the logs', async () => {
  const user = await createUser(server);
  senders.sms.send.mockRejectedValueOnce(new Error('Gateway unavailable'));

  await user.client.post('/phone/code', { phone: createPhone() });
  await suspendFailedJobs(server);

  const codePattern = createCodePattern(senders.sms.send.mock.lastCall![0].body);
  expect((await dumpDatabase(server.database)) + server.logLines.join()).not.toMatch(codePattern);
});

it('sends the same code on a retry', async () => {
  const text = await requestUndeliveredCode(createEmail());

  await retryFailedJobs(server);

  expect(senders.email.send).toHaveBeenNthCalledWith(2, expect.objectContaining({ text }));
});

it('discards an unsent code when a new one is requested', async () => {
  const email = createEmail();
  await requestUndeliveredCode(email);

  await requestEmailCode(email);

  expect(await countJobs(server)).toBe(0);
});

it('does not send a code that has expired', async () => {
  await requestUndeliveredCode(createEmail());
  advanceClock(11 * MINUTE_MS);

  await retryFailedJobs(server);

  expect(senders.email.send).toHaveBeenCalledOnce();
});

it('removes an unsent code with the account', async () => {
  const user = await createUser(server);
  await requestUndeliveredCode(user.email, 'sign_in');

  await user.client.delete('/me');

  expect(await countJobs(server)).toBe(0);
});

it('answers a sign-up for a registered address by saying that it has an account', async () => {
  const user = await createUser(server);

  expect(await requestEmailCode(user.email, 'sign_up')).toContain('You already have an account');
});

it('answers a sign-in for an unknown address by saying that it has no account', async () => {
  expect(await requestEmailCode(createEmail(), 'sign_in')).toContain('No account uses this address');
});
