import { randomInt } from 'node:crypto';

import { normalizeIdentifier } from '../http/fields.ts';

/** Omits 0, O, 1, I and L, which are easily confused on a label. */
const ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const CUSTOMER_ID_LENGTH = 8;
/** A label prints "#K7M2Q9XD" in the US and "ID K7M2Q9XD" in Canada. */
const LABEL_PATTERN = /^(?:ID)?([A-Z\d]{8})$/;

export function generateCustomerId(): string {
  return Array.from({ length: CUSTOMER_ID_LENGTH }, () => ALPHABET.charAt(randomInt(ALPHABET.length))).join('');
}

/** Returns the customer ID in `input`, as typed from a label, or null if it has another form. */
export function normalizeCustomerId(input: string): string | null {
  const compactInput = normalizeIdentifier(input)
    .toUpperCase()
    .replace(/[\s#:-]/g, '');
  return LABEL_PATTERN.exec(compactInput)?.[1] ?? null;
}
