import { and, eq, gt, inArray, lt, sql } from 'drizzle-orm';

import { computeHmac, generateSixDigitCode } from '../crypto.ts';
import type { Database, Executor } from '../db/client.ts';
import { verificationCodes } from '../db/tables.ts';
import { createFieldError, type ApiError } from '../http/errors.ts';
import { MINUTE_MS } from '../time.ts';
import type { EmailCodePurpose } from './schemas.ts';

export const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;

interface CodeKey {
  /** The email address, or the user's ID for `phone_verification`. */
  subject: string;
  purpose: EmailCodePurpose | 'phone_verification';
}

/** The hash is keyed because an unkeyed one is reversed by hashing all 1,000,000 codes. */
function hashCode(secretKey: string, { subject, purpose }: CodeKey, code: string): string {
  return computeHmac(secretKey, `${purpose}:${subject}:${code}`);
}

export function createInvalidCodeError(): ApiError {
  const message = 'That code is wrong or has expired. Check it, or ask for a new one.';
  return createFieldError('verificationCode', message, 'invalid_code');
}

/** Returns a new code, which replaces the previous one for `key`. */
export async function issueVerificationCode(
  executor: Executor,
  secretKey: string,
  key: CodeKey,
  destination: string,
): Promise<string> {
  const code = generateSixDigitCode();
  const values = {
    destination,
    codeHash: hashCode(secretKey, key, code),
    attemptCount: 0,
    expiresAt: new Date(Date.now() + CODE_LIFETIME_MINUTES * MINUTE_MS),
  };
  await executor
    .insert(verificationCodes)
    .values({ ...key, ...values })
    .onConflictDoUpdate({ target: [verificationCodes.subject, verificationCodes.purpose], set: values });
  return code;
}

/**
 * Deletes the code and returns its destination, or throws `invalid_code`. It takes no transaction: the attempt is
 * committed before the comparison, so neither a rollback nor concurrent requests give additional attempts.
 */
export async function consumeVerificationCode(
  database: Database,
  secretKey: string,
  key: CodeKey,
  code: string,
): Promise<string> {
  const matchesKey = and(eq(verificationCodes.subject, key.subject), eq(verificationCodes.purpose, key.purpose));
  const { rowCount } = await database
    .update(verificationCodes)
    .set({ attemptCount: sql`${verificationCodes.attemptCount} + 1` })
    .where(
      and(
        matchesKey,
        lt(verificationCodes.attemptCount, MAX_ATTEMPT_COUNT),
        gt(verificationCodes.expiresAt, new Date()),
      ),
    );
  if (rowCount === 0) throw createInvalidCodeError();

  const [consumedCode] = await database
    .delete(verificationCodes)
    .where(and(matchesKey, eq(verificationCodes.codeHash, hashCode(secretKey, key, code))))
    .returning();
  if (!consumedCode) throw createInvalidCodeError();
  return consumedCode.destination;
}

export async function deleteVerificationCodes(executor: Executor, subjects: string[]): Promise<void> {
  await executor.delete(verificationCodes).where(inArray(verificationCodes.subject, subjects));
}
