import { z } from '@hono/zod-openapi';

import { locationIdSchema, normalizeIdentifier, sixDigitCodeSchema, textLineSchema } from '../http/fields.ts';
import { countrySchema } from '../locations/schemas.ts';

const MAX_EMAIL_LENGTH = 254;
const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;
const MAX_NAME_LENGTH = 80;

/**
 * An RFC 5322 dot-atom at a domain whose last label is alphabetic or Punycode. zod's own rule, which the app would
 * generate from `format: 'email'`, rejects valid addresses such as a&b@example.com.
 */
const EMAIL_PATTERN =
  /^[\w!#$%&'*+/=?^`{|}~-]+(?:\.[\w!#$%&'*+/=?^`{|}~-]+)*@(?:[A-Za-z\d][A-Za-z\d-]*\.)+(?:[A-Za-z]{2,}|xn--[a-z\d-]+)$/;

export const emailSchema = z
  .string('Enter a valid email address.')
  .overwrite((email) => normalizeIdentifier(email).toLowerCase())
  .min(1)
  .max(MAX_EMAIL_LENGTH)
  .regex(EMAIL_PATTERN)
  .openapi('Email');

export const passwordSchema = z
  .string('Enter a password.')
  .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`)
  .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters.`)
  .openapi('Password');

export const currentPasswordSchema = z
  .string('Enter your password.')
  .min(1)
  .max(MAX_PASSWORD_LENGTH, `A password has at most ${MAX_PASSWORD_LENGTH} characters.`);

export const personNameSchema = textLineSchema
  .min(1, 'Enter your name.')
  .max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters.`)
  .refine((name) => /\p{L}/u.test(name), 'Enter your name as it appears on your ID.')
  .openapi('PersonName');

export const userSchema = z
  .object({
    id: z.uuid(),
    customerId: z.string().openapi({ example: 'K7M2Q9XD' }),
    name: z.string(),
    email: z.string(),
    phone: z.string().nullable().openapi({ description: 'E.164.' }),
    phoneVerified: z.boolean(),
    country: countrySchema,
    defaultLocationId: z.string().nullable(),
    createdAt: z.iso.datetime(),
  })
  .openapi('User');

export const profileUpdateSchema = z
  .strictObject({
    name: personNameSchema.optional(),
    country: countrySchema.optional(),
    defaultLocationId: locationIdSchema.nullish(),
  })
  .openapi('ProfileUpdate');

export const emailChangeRequestSchema = z
  .object({ email: emailSchema, verificationCode: sixDigitCodeSchema, password: currentPasswordSchema })
  .openapi('EmailChangeRequest');

export type User = z.infer<typeof userSchema>;
export type ProfileUpdate = z.infer<typeof profileUpdateSchema>;
export type EmailChangeRequest = z.infer<typeof emailChangeRequestSchema>;
