import { hash, verify } from '@node-rs/argon2';

/** Argon2id, the library's default algorithm, with OWASP's recommended cost: 19 MiB and 2 passes. */
const ARGON2_OPTIONS = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

/** Keyboards encode an accented letter in different ways, so the password is normalized first. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'), ARGON2_OPTIONS);
}

/** Takes as long without a `passwordHash` as with one, so the response time does not reveal an unknown account. */
export async function verifyPassword(passwordHash: string | undefined, password: string): Promise<boolean> {
  if (passwordHash !== undefined) return verify(passwordHash, password.normalize('NFKC'));
  await hashPassword(password);
  return false;
}
