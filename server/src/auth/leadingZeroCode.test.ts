import { randomInt } from 'node:crypto';

import { expect, it, vi } from 'vitest';

import { receiveEmailCode } from '../../tests/sentMessages.ts';
import { startTestServer } from '../../tests/testServer.ts';
import { createUser } from '../../tests/userFixtures.ts';

vi.mock('node:crypto', async (importOriginal) => {
  const crypto = await importOriginal<typeof import('node:crypto')>();
  return { ...crypto, randomInt: vi.fn(crypto.randomInt) };
});

const server = await startTestServer();

it('sends and accepts code 047593 with its leading zero', async () => {
  const { email } = await createUser(server);
  vi.mocked(randomInt).mockImplementationOnce(() => 47_593);

  const verificationCode = await receiveEmailCode(server, email, 'sign_in');
  const response = await server.guestClient.post('/auth/sign-in', { email, verificationCode });

  expect(verificationCode).toBe('047593');
  expect(response.status).toBe(200);
});
