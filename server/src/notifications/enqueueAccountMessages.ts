import type { EmailCodePurpose } from '../auth/schemas.ts';
import { computeSha256, encryptText } from '../crypto.ts';
import type { Executor } from '../db/client.ts';
import { addJobs, type CodeJobPayload, type JobPayloads } from './jobs.ts';

/** Someone is waiting for these, so they precede any backlog. A seventh attempt would come after a code expires. */
const CODE_REQUEST_OPTIONS = { maxAttempts: 6, priority: -1 };

function createCodePayload(secretKey: string, code: string): CodeJobPayload {
  return { encryptedCode: encryptText(secretKey, code), issuedAt: Date.now() };
}

export async function enqueueCodeEmail(
  executor: Executor,
  secretKey: string,
  { email, purpose, code }: { email: string; purpose: EmailCodePurpose; code: string },
): Promise<void> {
  const payload = { email, purpose, ...createCodePayload(secretKey, code) };
  await addJobs(executor, [
    { task: 'code_email', payload, owner: computeSha256(email), key: purpose, ...CODE_REQUEST_OPTIONS },
  ]);
}

export async function enqueueCodeSms(
  executor: Executor,
  secretKey: string,
  { userId, phone, code }: { userId: string; phone: string; code: string },
): Promise<void> {
  const payload = { userId, phone, ...createCodePayload(secretKey, code) };
  await addJobs(executor, [
    { task: 'code_sms', payload, owner: userId, key: 'phone_verification', ...CODE_REQUEST_OPTIONS },
  ]);
}

/** Answers a code request that gets no code, so that only the mailbox's owner learns whether an account exists. */
export async function enqueueAccountNotice(executor: Executor, payload: JobPayloads['account_notice']): Promise<void> {
  const { email, purpose } = payload;
  await addJobs(executor, [
    { task: 'account_notice', payload, owner: computeSha256(email), key: purpose, ...CODE_REQUEST_OPTIONS },
  ]);
}

export async function enqueueEmailChangeNotice(
  executor: Executor,
  payload: JobPayloads['email_change_notice'],
): Promise<void> {
  const key = `email_change/${computeSha256(payload.previousEmail)}`;
  await addJobs(executor, [
    { task: 'email_change_notice', payload, owner: payload.userId, key, maxAttempts: 25, priority: 0 },
  ]);
}
