import { z } from '@hono/zod-openapi';

import { LOCATION_ID_PATTERN } from '../locations/schemas.ts';
import { INVISIBLE_CHARACTER_PATTERN } from '../tracking/invisibleCharacters.ts';

/** Zero-width spaces and bidirectional controls. Joiners are kept: emoji and some scripts need them. */
const LAYOUT_CONTROL_PATTERN = /[\u200B\u2060\p{Bidi_Control}]/gu;
/** Control characters and lone surrogates. PostgreSQL can store neither NUL nor a lone surrogate. */
const UNSTORABLE_CHARACTER_PATTERN = /[\p{Cc}\p{Cs}]/u;

/** For machine-readable values: maps full-width forms to ASCII and removes invisible characters and padding. */
export function normalizeIdentifier(input: string): string {
  return input.normalize('NFKC').replace(INVISIBLE_CHARACTER_PATTERN, '').trim();
}

function normalizeLine(input: string): string {
  return input.normalize('NFC').replace(LAYOUT_CONTROL_PATTERN, '').replace(/\s+/g, ' ').trim();
}

/** Free text on one line. */
export const textLineSchema = z
  .string('Enter some text.')
  .overwrite(normalizeLine)
  .refine(
    (text) => !UNSTORABLE_CHARACTER_PATTERN.test(text),
    'This has a character we can’t save. Try typing it again.',
  );

export const sixDigitCodeSchema = z
  .string('Enter the 6-digit code.')
  .overwrite((code) => normalizeIdentifier(code).replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/);

export const locationIdSchema = z.string('Choose a pickup location.').regex(LOCATION_ID_PATTERN);
