import { describe, expect, it } from 'vitest';

import { countStatuses, createApiClient } from '../../tests/apiClient.ts';
import { receiveEmailCode } from '../../tests/sentMessages.ts';
import { startTestServer } from '../../tests/testServer.ts';
import { createEmail, createUser, PASSWORD } from '../../tests/userFixtures.ts';
import type { AuthSession } from './schemas.ts';

const server = await startTestServer();

function signIn(body: object) {
  return server.guestClient.post('/auth/sign-in', body);
}

async function resetPassword(email: string, password: string) {
  const verificationCode = await receiveEmailCode(server, email, 'password_reset');
  return server.guestClient.post<AuthSession>('/auth/password-reset', { email, verificationCode, password });
}

describe('POST /auth/sign-in', () => {
  it('accepts the password', async () => {
    const { id, email } = await createUser(server);

    const response = await signIn({ email, password: PASSWORD });

    expect(response).toMatchObject({ status: 200, body: { token: expect.any(String), user: { id } } });
  });

  it('accepts an emailed code', async () => {
    const { id, email } = await createUser(server);

    const response = await signIn({ email, verificationCode: await receiveEmailCode(server, email, 'sign_in') });

    expect(response.body).toMatchObject({ user: { id } });
  });

  it('finds shopper@example.com from " Shopper@Example.com "', async () => {
    const { id } = await createUser(server, { email: 'shopper@example.com' });

    const response = await signIn({ email: ' Shopper@Example.com ', password: PASSWORD });

    expect(response.body).toMatchObject({ user: { id } });
  });

  it.each([
    [{ password: 'wrong password' }, 401, 'invalid_credentials'],
    [{ verificationCode: '123456' }, 400, 'invalid_code'],
  ])('rejects %j identically for a known and an unknown email', async (credentials, status, code) => {
    const { email } = await createUser(server);

    const knownResponse = await signIn({ email, ...credentials });
    const unknownResponse = await signIn({ email: createEmail(), ...credentials });

    expect(knownResponse).toMatchObject({ status, body: { code } });
    expect(unknownResponse.body).toEqual({ ...knownResponse.body, requestId: expect.any(String) });
  });

  it.each([{}, { password: PASSWORD, verificationCode: '123456' }])(
    'requires exactly one credential: %j',
    async (credentials) => {
      const { email } = await createUser(server);

      const response = await signIn({ email, ...credentials });

      expect(response.body.code).toBe('validation_failed');
    },
  );
});

describe('POST /auth/password-reset', () => {
  it('replaces the password', async () => {
    const { email } = await createUser(server);

    await resetPassword(email, 'a new password');

    expect((await signIn({ email, password: 'a new password' })).status).toBe(200);
    expect((await signIn({ email, password: PASSWORD })).status).toBe(401);
  });

  it('leaves only the new session valid', async () => {
    const user = await createUser(server);

    const { body: session } = await resetPassword(user.email, 'a new password');

    expect((await createApiClient(server.url, session.token).get('/me')).status).toBe(200);
    expect((await user.client.get('/me')).status).toBe(401);
  });

  it('lifts the limit that wrong passwords reached', async () => {
    const { email } = await createUser(server);
    await countStatuses(11, () => signIn({ email, password: 'wrong password' }));

    await resetPassword(email, 'a new password');

    expect((await signIn({ email, password: 'a new password' })).status).toBe(200);
  });
});
