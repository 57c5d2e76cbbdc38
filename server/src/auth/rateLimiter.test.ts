import { describe, expect, it } from 'vitest';

import { countStatuses, createApiClient } from '../../tests/apiClient.ts';
import { advanceClock, setClock } from '../../tests/clock.ts';
import { receiveEmailCode } from '../../tests/sentMessages.ts';
import { startTestServer } from '../../tests/testServer.ts';
import { createEmail, createPhone, createUser, PASSWORD } from '../../tests/userFixtures.ts';
import { HOUR_MS, MINUTE_MS } from '../time.ts';
import { DEFAULT_RATE_LIMITS } from './rateLimits.ts';

const server = await startTestServer({ rateLimits: DEFAULT_RATE_LIMITS, trustedProxyCount: 1 });

let addressCount = 0;

/** Returns a client whose forwarded address no other client has. */
function createAddressClient(token?: string) {
  addressCount += 1;
  return createApiClient(server.url, token, { 'X-Forwarded-For': `2001:db8:${addressCount}::1` });
}

function signIn(email: string, password: string) {
  return createAddressClient().post<{ token: string }>('/auth/sign-in', { email, password });
}

function requestCode(email: string) {
  return createAddressClient().post('/auth/code', { email, purpose: 'sign_up' });
}

describe('password attempts', () => {
  it('are limited per account across addresses', async () => {
    const { email } = await createUser(server);

    expect(await countStatuses(12, () => signIn(email, 'wrong'))).toEqual({ 401: 10, 429: 2 });
  });

  it('have the same limit for an unknown email', async () => {
    const email = createEmail();

    expect(await countStatuses(12, () => signIn(email, 'wrong'))).toEqual({ 401: 10, 429: 2 });
  });

  it('are counted anew after a success', async () => {
    const { email } = await createUser(server);
    await countStatuses(9, () => signIn(email, 'wrong'));
    await signIn(email, PASSWORD);

    expect((await signIn(email, 'wrong')).status).toBe(401);
  });

  it('do not block sign-in by code', async () => {
    const { email } = await createUser(server);
    await countStatuses(11, () => signIn(email, 'wrong'));
    const verificationCode = await receiveEmailCode(server, email, 'sign_in');

    const response = await server.guestClient.post('/auth/sign-in', { email, verificationCode });

    expect(response.status).toBe(200);
  });
});

describe('sign-in attempts', () => {
  it('are limited per address across accounts', async () => {
    const client = createAddressClient();

    const counts = await countStatuses(101, () =>
      client.post('/auth/sign-in', { email: createEmail(), verificationCode: '123456' }),
    );

    expect(counts).toEqual({ 400: 100, 429: 1 });
  });
});

describe('code requests', () => {
  it('are limited per destination across addresses', async () => {
    const email = createEmail();

    expect(await countStatuses(6, () => requestCode(email))).toEqual({ 204: 5, 429: 1 });
  });

  it('are limited per destination and day', async () => {
    const email = createEmail();
    for (let hour = 0; hour < 4; hour += 1) {
      await countStatuses(5, () => requestCode(email));
      advanceClock(HOUR_MS);
    }

    expect((await requestCode(email)).body.message).toBe('Too many attempts. Try again in 20 hours.');
  });

  it('are limited per address across destinations', async () => {
    const client = createAddressClient();

    const counts = await countStatuses(41, () =>
      client.post('/auth/code', { email: createEmail(), purpose: 'sign_up' }),
    );

    expect(counts).toEqual({ 204: 40, 429: 1 });
  });

  it('are limited per account across phone numbers', async () => {
    const { body: session } = await signIn((await createUser(server)).email, PASSWORD);

    const counts = await countStatuses(11, () =>
      createAddressClient(session.token).post('/phone/code', { phone: createPhone() }),
    );

    expect(counts).toEqual({ 200: 10, 429: 1 });
  });
});

describe('a reached limit', () => {
  async function createLimitedEmail() {
    const email = createEmail();
    setClock(Date.now());
    await countStatuses(5, () => requestCode(email));
    return email;
  }

  it('states the remaining time', async () => {
    const email = await createLimitedEmail();
    advanceClock(5 * MINUTE_MS);

    const response = await requestCode(email);

    expect(response.headers.get('Retry-After')).toBe('600');
    expect(response.body).toMatchObject({
      code: 'rate_limited',
      message: 'Too many attempts. Try again in 10 minutes.',
    });
  });

  it('ends with its window', async () => {
    const email = await createLimitedEmail();

    advanceClock(15 * MINUTE_MS);

    expect((await requestCode(email)).status).toBe(204);
  });

  it('persists across a restart', async () => {
    const email = await createLimitedEmail();

    await server.restart();

    expect((await requestCode(email)).status).toBe(429);
  });
});
