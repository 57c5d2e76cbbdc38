import { vi } from 'vitest';

import type { EmailCodePurpose } from '../src/auth/schemas.ts';
import type { TestServer } from './testServer.ts';

/** Waits for the job queue to drain, so a message that is missing from the result will never be sent. */
async function listSentMessages(server: TestServer) {
  const isQueueEmpty = async () => (await server.database.execute('select from graphile_worker.jobs')).rowCount === 0;
  await vi.waitUntil(isQueueEmpty, { timeout: 20_000, interval: 10 });
  return server.messages;
}

export async function listMessagesTo(server: TestServer, recipient: string) {
  return (await listSentMessages(server)).filter((message) => message.recipient === recipient);
}

export async function listPackageMessages(server: TestServer, packageId: string) {
  return (await listSentMessages(server)).filter((message) => message.packageId === packageId);
}

export async function findLatestCode(server: TestServer, recipient: string) {
  const messages = await listMessagesTo(server, recipient);
  return messages.at(-1)?.body.match(/\b\d{6}\b/)?.[0];
}

export async function receiveEmailCode(server: TestServer, email: string, purpose: EmailCodePurpose) {
  await server.guestClient.post('/auth/code', { email, purpose });
  return (await findLatestCode(server, email))!;
}

export function createWrongCode(code: string | null | undefined) {
  return code === '000000' ? '000001' : '000000';
}
