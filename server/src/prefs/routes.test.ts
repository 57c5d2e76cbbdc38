import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { startTestServer } from '../../tests/testServer.ts';
import { createPhone, createUser, verifyPhone } from '../../tests/userFixtures.ts';

const server = await startTestServer();

describe('/prefs', () => {
  it('has only email on for a new account', async () => {
    const user = await createUser(server);

    const response = await user.client.get('/prefs');

    expect(response.body).toEqual({ push: false, email: true, sms: false, pushAvailable: true, smsAvailable: true });
  });

  it('leaves omitted fields unchanged, also in concurrent updates', async () => {
    const user = await createUser(server);

    await Promise.all([user.client.put('/prefs', { push: true }), user.client.put('/prefs', { email: false })]);

    expect((await user.client.get('/prefs')).body).toMatchObject({ push: true, email: false, sms: false });
  });

  it('requires pushPlatform with pushToken', async () => {
    const user = await createUser(server);

    const response = await user.client.put('/prefs', { pushToken: randomUUID() });

    expect(response.body.fieldErrors).toHaveProperty('pushPlatform');
  });
});

describe('acceptance check 10: unverified SMS', () => {
  it('keeps SMS off while the code is not verified', async () => {
    const user = await createUser(server);
    await user.client.post('/phone/code', { phone: createPhone() });

    const response = await user.client.put('/prefs', { sms: true });

    expect(response).toMatchObject({ status: 409, body: { code: 'phone_not_verified' } });
    expect((await user.client.get('/prefs')).body).toMatchObject({ sms: false });
  });

  it('turns SMS on once the code is verified', async () => {
    const user = await createUser(server);
    await verifyPhone(user, createPhone());

    expect((await user.client.put('/prefs', { sms: true })).body).toMatchObject({ sms: true });
  });
});
