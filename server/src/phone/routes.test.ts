import { describe, expect, it } from 'vitest';

import { findLatestCode } from '../../tests/sentMessages.ts';
import { startTestServer } from '../../tests/testServer.ts';
import { createPhone, createUser, verifyPhone } from '../../tests/userFixtures.ts';

const server = await startTestServer();

describe('POST /phone/code', () => {
  it('texts a code to the normalized number', async () => {
    const user = await createUser(server);

    const response = await user.client.post('/phone/code', { phone: '(613) 555 0142' });

    expect(response.body).toEqual({ phone: '+16135550142' });
    expect(await findLatestCode(server, '+16135550142')).toBeDefined();
  });

  it('rejects a foreign number', async () => {
    const user = await createUser(server);

    const response = await user.client.post('/phone/code', { phone: '+1 876 210 1234' });

    expect(response.body.fieldErrors).toEqual({ phone: 'Enter a US or Canadian mobile number, with its area code.' });
  });

  it('keeps the current number until the new one is verified', async () => {
    const user = await createUser(server, { phone: '+12125550100' });

    await user.client.post('/phone/code', { phone: createPhone() });

    expect((await user.client.get('/me')).body).toMatchObject({ phone: '+12125550100', phoneVerified: true });
  });
});

describe('POST /phone/verify', () => {
  it('stores the number that received the code', async () => {
    const user = await createUser(server, { phone: '+12125550100' });
    const phone = createPhone();

    expect((await verifyPhone(user, phone)).body).toMatchObject({ phone, phoneVerified: true });
  });

  it("rejects the first number's code after a second number was entered", async () => {
    const user = await createUser(server);
    await user.client.post('/phone/code', { phone: '+12125550101' });
    const verificationCode = await findLatestCode(server, '+12125550101');
    await user.client.post('/phone/code', { phone: '+12125550102' });

    expect((await user.client.post('/phone/verify', { verificationCode })).body.code).toBe('invalid_code');
  });

  it("rejects another user's code", async () => {
    const [user, otherUser] = [await createUser(server), await createUser(server)];
    const phone = createPhone();
    await otherUser.client.post('/phone/code', { phone });

    const response = await user.client.post('/phone/verify', { verificationCode: await findLatestCode(server, phone) });

    expect(response.body.code).toBe('invalid_code');
  });
});
