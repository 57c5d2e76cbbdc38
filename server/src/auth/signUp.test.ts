import { describe, expect, it } from 'vitest';

import { createApiClient } from '../../tests/apiClient.ts';
import { dumpDatabase } from '../../tests/dumpDatabase.ts';
import { listMessagesTo, receiveEmailCode } from '../../tests/sentMessages.ts';
import { startTestServer } from '../../tests/testServer.ts';
import { createEmail, createUser, PASSWORD } from '../../tests/userFixtures.ts';
import type { AuthSession } from './schemas.ts';

const server = await startTestServer();

function signUp(fields: object) {
  return server.guestClient.post<AuthSession>('/auth/sign-up', {
    name: 'Ana Silva',
    password: PASSWORD,
    country: 'CA',
    ...fields,
  });
}

async function signUpNewEmail(fields: object = {}) {
  const email = createEmail();
  return signUp({ email, verificationCode: await receiveEmailCode(server, email, 'sign_up'), ...fields });
}

describe('POST /auth/sign-up', () => {
  it('creates an account with a customer ID', async () => {
    const response = await signUpNewEmail();

    expect(response.status).toBe(201);
    expect(response.body.user).toMatchObject({
      name: 'Ana Silva',
      country: 'CA',
      customerId: expect.stringMatching(/^[2-9A-HJKMNP-Z]{8}$/),
      phoneVerified: false,
    });
  });

  it('returns a token for an account without packages', async () => {
    const { body: session } = await signUpNewEmail();

    const response = await createApiClient(server.url, session.token).get('/packages');

    expect(response.body).toEqual({ packages: [], locations: [], timezoneOffsets: {} });
  });

  it('stores neither the password nor the token', async () => {
    const { body: session } = await signUpNewEmail();

    const content = await dumpDatabase(server.database);

    expect(content).toContain(session.user.email);
    expect(content).not.toContain(PASSWORD);
    expect(content).not.toContain(session.token);
  });

  it('rejects a code that was sent to another address', async () => {
    const response = await signUpNewEmail({ email: createEmail() });

    expect(response).toMatchObject({ status: 400, body: { code: 'invalid_code' } });
  });

  it('sends no code to an address that has an account', async () => {
    const { email } = await createUser(server);

    await server.guestClient.post('/auth/code', { email, purpose: 'sign_up' });

    expect(await listMessagesTo(server, email)).toMatchObject([{ body: expect.not.stringMatching(/\b\d{6}\b/) }]);
  });

  it('rejects an address that was registered after the code was sent', async () => {
    const email = createEmail();
    const verificationCode = await receiveEmailCode(server, email, 'sign_up');
    await createUser(server, { email });

    const response = await signUp({ email, verificationCode });

    expect(response.body).toMatchObject({ code: 'invalid_code' });
  });

  it('names every invalid field', async () => {
    const response = await signUp({ name: ' ', email: 'ana@', password: 'short', verificationCode: '12' });

    expect(response.body).toMatchObject({
      code: 'validation_failed',
      fieldErrors: {
        name: 'Enter your name.',
        email: 'Enter a valid email address.',
        password: 'Use at least 8 characters.',
        verificationCode: 'Enter the 6-digit code.',
      },
    });
  });

  it('keeps the code valid after a validation error', async () => {
    const email = createEmail();
    const verificationCode = await receiveEmailCode(server, email, 'sign_up');
    await signUp({ email, verificationCode, password: 'short' });

    const response = await signUp({ email, verificationCode });

    expect(response.status).toBe(201);
  });
});
