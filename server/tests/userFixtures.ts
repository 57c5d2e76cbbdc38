import { randomInt, randomUUID } from 'node:crypto';

import { hashPassword } from '../src/auth/passwords.ts';
import { createSession } from '../src/auth/sessions.ts';
import type { UserRow } from '../src/db/tables.ts';
import { insertUser } from '../src/users/queries.ts';
import { createApiClient } from './apiClient.ts';
import { findLatestCode } from './sentMessages.ts';
import type { TestServer } from './testServer.ts';

export type TestUser = Awaited<ReturnType<typeof createUser>>;

export const PASSWORD = 'correct horse battery';
const passwordHash = await hashPassword(PASSWORD);

export function createEmail() {
  return `${randomUUID()}@example.com`;
}

export function createPhone() {
  return `+1613555${randomInt(1000, 10_000)}`;
}

/** Returns a client with a new session, as on another device. */
export async function createSessionClient(server: TestServer, userId: string) {
  return createApiClient(server.url, await createSession(server.database, userId));
}

export async function createUser(server: TestServer, overrides: Partial<UserRow> = {}) {
  const row = await insertUser(server.database, {
    name: 'Ana Silva',
    email: createEmail(),
    country: 'US',
    passwordHash,
    ...overrides,
  });
  return { ...row, server, client: await createSessionClient(server, row.id) };
}

export async function verifyPhone({ server, client }: TestUser, phone: string) {
  await client.post('/phone/code', { phone });
  return client.post('/phone/verify', { verificationCode: await findLatestCode(server, phone) });
}

export async function createUserWithAllChannels(server: TestServer) {
  const user = await createUser(server);
  await verifyPhone(user, createPhone());
  await user.client.put('/prefs', { push: true, sms: true, pushToken: randomUUID(), pushPlatform: 'ios' });
  return user;
}
