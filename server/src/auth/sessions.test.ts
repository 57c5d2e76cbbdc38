import { describe, expect, it } from 'vitest';

import { createApiClient } from '../../tests/apiClient.ts';
import { advanceClock } from '../../tests/clock.ts';
import { startTestServer } from '../../tests/testServer.ts';
import { createSessionClient, createUser } from '../../tests/userFixtures.ts';
import { DAY_MS } from '../time.ts';

const server = await startTestServer();

describe('a session', () => {
  it.each([undefined, 'unknown-token'])('is required: token %s gives 401', async (token) => {
    const response = await createApiClient(server.url, token).get('/me');

    expect(response).toMatchObject({ status: 401, body: { code: 'unauthorized' } });
  });

  it('cannot be replaced by a staff key', async () => {
    expect((await server.staffClient.get('/packages')).status).toBe(401);
  });

  it('expires after a year without use', async () => {
    const user = await createUser(server);

    advanceClock(365 * DAY_MS);

    expect((await user.client.get('/me')).status).toBe(401);
  });

  it('is extended by use', async () => {
    const user = await createUser(server);
    advanceClock(300 * DAY_MS);
    await user.client.get('/me');

    advanceClock(300 * DAY_MS);

    expect((await user.client.get('/me')).status).toBe(200);
  });
});

describe('POST /auth/sign-out', () => {
  it('revokes only the calling session', async () => {
    const user = await createUser(server);
    const otherClient = await createSessionClient(server, user.id);

    await user.client.post('/auth/sign-out');

    expect((await user.client.get('/me')).status).toBe(401);
    expect((await otherClient.get('/me')).status).toBe(200);
  });
});
