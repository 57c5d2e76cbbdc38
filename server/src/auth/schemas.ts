import { z } from '@hono/zod-openapi';

import { sixDigitCodeSchema } from '../http/fields.ts';
import { countrySchema } from '../locations/schemas.ts';
import { currentPasswordSchema, emailSchema, passwordSchema, personNameSchema, userSchema } from '../users/schemas.ts';

export const codeRequestSchema = z
  .object({ email: emailSchema, purpose: z.enum(['sign_up', 'sign_in', 'password_reset', 'email_change']) })
  .openapi('CodeRequest');

export const signUpRequestSchema = z
  .object({
    name: personNameSchema,
    email: emailSchema,
    password: passwordSchema,
    country: countrySchema,
    verificationCode: sixDigitCodeSchema,
  })
  .openapi('SignUpRequest');

export const signInRequestSchema = z
  .object({
    email: emailSchema,
    password: currentPasswordSchema.optional(),
    verificationCode: sixDigitCodeSchema.optional(),
  })
  .openapi('SignInRequest', { description: 'Exactly one of `password` and `verificationCode` is required.' });

export const passwordResetRequestSchema = z
  .object({ email: emailSchema, verificationCode: sixDigitCodeSchema, password: passwordSchema })
  .openapi('PasswordResetRequest');

export const authSessionSchema = z.object({ token: z.string(), user: userSchema }).openapi('AuthSession');

export type EmailCodePurpose = z.infer<typeof codeRequestSchema>['purpose'] | 'account_deletion';
export type SignUpRequest = z.infer<typeof signUpRequestSchema>;
export type SignInRequest = z.infer<typeof signInRequestSchema>;
export type PasswordResetRequest = z.infer<typeof passwordResetRequestSchema>;
export type AuthSession = z.infer<typeof authSessionSchema>;
