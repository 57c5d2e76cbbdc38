import { describe, expect, it } from 'vitest';

import { countStatuses } from '../../tests/apiClient.ts';
import { advanceClock } from '../../tests/clock.ts';
import { createWrongCode, listMessagesTo, receiveEmailCode } from '../../tests/sentMessages.ts';
import { startTestServer } from '../../tests/testServer.ts';
import { createEmail, createUser } from '../../tests/userFixtures.ts';
import { MINUTE_MS } from '../time.ts';
import { consumeVerificationCode } from './verificationCodes.ts';

const server = await startTestServer();

async function createSignInCode() {
  const { email } = await createUser(server);
  return { email, code: await receiveEmailCode(server, email, 'sign_in') };
}

function submitCode(email: string, verificationCode: string) {
  return server.guestClient.post('/auth/sign-in', { email, verificationCode });
}

describe('POST /auth/code', () => {
  it.each(['sign_up', 'sign_in', 'password_reset', 'email_change'])(
    'returns 204 and sends one email for %s with or without an account',
    async (purpose) => {
      for (const email of [(await createUser(server)).email, createEmail()]) {
        const response = await server.guestClient.post('/auth/code', { email, purpose });

        expect(response.status).toBe(204);
        expect(await listMessagesTo(server, email)).toHaveLength(1);
      }
    },
  );
});

describe('a verification code', () => {
  it('is accepted once among concurrent requests', async () => {
    const { email, code } = await createSignInCode();

    expect(await countStatuses(5, () => submitCode(email, code))).toEqual({ 200: 1, 400: 4 });
  });

  it.each([
    [9, 200],
    [10, 400],
  ])('gives after %i minutes status %i', async (minutes, expectedStatus) => {
    const { email, code } = await createSignInCode();

    advanceClock(minutes * MINUTE_MS);

    expect((await submitCode(email, code)).status).toBe(expectedStatus);
  });

  it.each([
    [4, 200],
    [5, 400],
  ])('gives after %i concurrent wrong attempts status %i', async (attemptCount, expectedStatus) => {
    const { email, code } = await createSignInCode();

    await countStatuses(attemptCount, () => submitCode(email, createWrongCode(code)));

    expect((await submitCode(email, code)).status).toBe(expectedStatus);
  });

  it('has new attempts when it is sent again', async () => {
    const { email, code } = await createSignInCode();
    await countStatuses(5, () => submitCode(email, createWrongCode(code)));

    const newCode = await receiveEmailCode(server, email, 'sign_in');

    expect((await submitCode(email, newCode)).status).toBe(200);
  });

  it('is rejected for another purpose', async () => {
    const { email } = await createUser(server);
    const resetCode = await receiveEmailCode(server, email, 'password_reset');

    expect((await submitCode(email, resetCode)).body.code).toBe('invalid_code');
  });

  it('cannot be checked against the database without the secret key', async () => {
    const { email, code } = await createSignInCode();

    const attempt = consumeVerificationCode(
      server.database,
      'another-key',
      { subject: email, purpose: 'sign_in' },
      code,
    );

    await expect(attempt).rejects.toMatchObject({ code: 'invalid_code' });
  });
});
