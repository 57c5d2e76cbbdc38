import { describe, expect, it } from 'vitest';

import { advanceClock } from '../../tests/clock.ts';
import { receiveEmailCode } from '../../tests/sentMessages.ts';
import { startTestServer } from '../../tests/testServer.ts';
import { createUser } from '../../tests/userFixtures.ts';
import { rateLimitCounters, sessions, verificationCodes } from '../db/tables.ts';
import { DAY_MS } from '../time.ts';
import { deleteExpiredRecords } from './expiredRecords.ts';

const server = await startTestServer();

async function createRecords() {
  const { email } = await createUser(server);
  await receiveEmailCode(server, email, 'sign_in');
}

function countRecords() {
  return Promise.all([sessions, verificationCodes, rateLimitCounters].map((table) => server.database.$count(table)));
}

describe('deleteExpiredRecords', () => {
  it('keeps current sessions, codes and counters', async () => {
    await createRecords();
    const initialCounts = await countRecords();

    await deleteExpiredRecords(server.database);

    expect(await countRecords()).toEqual(initialCounts);
  });

  it('deletes expired ones', async () => {
    await createRecords();
    advanceClock(366 * DAY_MS);

    await deleteExpiredRecords(server.database);

    expect(await countRecords()).toEqual([0, 0, 0]);
  });
});
