import { createCipheriv, createDecipheriv, createHmac, hash, randomBytes, randomInt } from 'node:crypto';

const CIPHER = 'aes-256-gcm';
const IV_BYTES = 12;
const AUTH_TAG_BYTES = 16;

/** Returns 256 random bits in base64url. */
export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

export function generateSixDigitCode(): string {
  return randomInt(1_000_000).toString().padStart(6, '0');
}

/** Hides only values that cannot be guessed, such as the output of `generateToken`. Use `computeHmac` for others. */
export function computeSha256(text: string): string {
  return hash('sha256', text, 'base64url');
}

function deriveKey(secretKey: string, usage: 'hmac' | 'encryption'): Buffer {
  return createHmac('sha256', secretKey).update(usage).digest();
}

/** A keyed hash: without `secretKey`, a copy of the database does not allow guessing `text` offline. */
export function computeHmac(secretKey: string, text: string): string {
  return createHmac('sha256', deriveKey(secretKey, 'hmac')).update(text).digest('base64url');
}

/** Returns the IV, the authentication tag and the encrypted `text`, concatenated in base64url. */
export function encryptText(secretKey: string, text: string): string {
  const iv = randomBytes(IV_BYTES);
  const cipher = createCipheriv(CIPHER, deriveKey(secretKey, 'encryption'), iv);
  const encrypted = Buffer.concat([cipher.update(text), cipher.final()]);
  return Buffer.concat([iv, cipher.getAuthTag(), encrypted]).toString('base64url');
}

/** Throws unless `ciphertext` came from `encryptText` with the same `secretKey`. */
export function decryptText(secretKey: string, ciphertext: string): string {
  const bytes = Buffer.from(ciphertext, 'base64url');
  const headerLength = IV_BYTES + AUTH_TAG_BYTES;
  const decipher = createDecipheriv(CIPHER, deriveKey(secretKey, 'encryption'), bytes.subarray(0, IV_BYTES));
  decipher.setAuthTag(bytes.subarray(IV_BYTES, headerLength));
  return Buffer.concat([decipher.update(bytes.subarray(headerLength)), decipher.final()]).toString();
}
