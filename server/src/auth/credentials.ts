import type { UserRow } from '../db/tables.ts';
import type { Dependencies } from '../dependencies.ts';
import { findUserByEmail } from '../users/queries.ts';
import { verifyPassword } from './passwords.ts';
import type { EmailCodePurpose } from './schemas.ts';
import { consumeVerificationCode, createInvalidCodeError } from './verificationCodes.ts';

export interface CodeCredentials {
  email: string;
  verificationCode: string;
}

/** Returns undefined for a wrong password and for an unknown `email`; both count against the same rate limit. */
export async function authenticateByPassword(
  { database, rateLimiter }: Dependencies,
  email: string,
  password: string,
): Promise<UserRow | undefined> {
  await rateLimiter.consume('passwordAttemptsPerAccount', email);
  const user = await findUserByEmail(database, email);
  if (!(await verifyPassword(user?.passwordHash, password))) return undefined;
  await rateLimiter.reset('passwordAttemptsPerAccount', email);
  return user;
}

/** Throws `invalid_code` for a wrong code and for an unknown `email`. */
export async function authenticateByCode(
  { database, secretKey }: Dependencies,
  purpose: EmailCodePurpose,
  { email, verificationCode }: CodeCredentials,
): Promise<UserRow> {
  await consumeVerificationCode(database, secretKey, { subject: email, purpose }, verificationCode);
  const user = await findUserByEmail(database, email);
  if (!user) throw createInvalidCodeError();
  return user;
}
