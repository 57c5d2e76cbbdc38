import { describe, expect, it, vi } from 'vitest';

import { createFakeSenders } from '../../dev/fakeSenders.ts';
import { startTestServer } from '../../tests/testServer.ts';
import { createPhone, createUser } from '../../tests/userFixtures.ts';

const server = await startTestServer({ senders: { email: createFakeSenders(vi.fn()).email } });

describe('a server without push and SMS gateways', () => {
  it('reports both channels as unavailable', async () => {
    const user = await createUser(server);

    expect((await user.client.get('/prefs')).body).toMatchObject({ pushAvailable: false, smsAvailable: false });
  });

  it.each([{ push: true }, { sms: true }])('rejects %j', async (update) => {
    const user = await createUser(server, { phone: createPhone() });

    expect(await user.client.put('/prefs', update)).toMatchObject({
      status: 409,
      body: { code: 'channel_unavailable' },
    });
  });

  it('rejects a request for a texted code', async () => {
    const user = await createUser(server);

    expect((await user.client.post('/phone/code', { phone: createPhone() })).body.code).toBe('channel_unavailable');
  });
});
