import { z } from 'zod';

import { zCountry, zEmail, zPassword, zPersonName } from '@/apis/generated/zod.gen';

/** Format characters and variation selectors, which copying from an email or a contact card adds. */
const INVISIBLE_CHARACTER_PATTERN = /\p{Default_Ignorable_Code_Point}/gu;

export const MIN_PASSWORD_LENGTH = Number(zPassword.minLength);
const MAX_PASSWORD_LENGTH = Number(zPassword.maxLength);
const MAX_NAME_LENGTH = Number(zPersonName.maxLength);

const emailSchema = z
  .string()
  .overwrite((email) => email.normalize('NFKC').replace(INVISIBLE_CHARACTER_PATTERN, '').trim().toLowerCase())
  .min(1, 'Enter your email address.')
  .refine((email) => zEmail.safeParse(email).success, 'Enter an email address like name@example.com.');

const nameSchema = z
  .string()
  .trim()
  .regex(/\p{L}/u, 'Enter your name as it appears on your ID.')
  .max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters.`);

const passwordSchema = z.string().max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters.`);
const currentPasswordSchema = passwordSchema.min(1, 'Enter your password.');
const newPasswordSchema = passwordSchema.min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`);

export const signUpFormSchema = z.object({
  name: nameSchema,
  email: emailSchema,
  password: newPasswordSchema,
  country: zCountry,
});

export const credentialsFormSchema = z.object({ email: emailSchema, password: currentPasswordSchema });

export const codeSignInFormSchema = z.object({ email: emailSchema });

export const passwordResetFormSchema = z.object({ email: emailSchema, password: newPasswordSchema });

export const nameFormSchema = z.object({ name: nameSchema });

export function createEmailChangeFormSchema(currentEmail: string): typeof credentialsFormSchema {
  const email = emailSchema.refine((newEmail) => newEmail !== currentEmail, 'That’s already your email address.');
  return credentialsFormSchema.extend({ email });
}

/** The server parses the number, because only it has the numbering plans. */
export const phoneFormSchema = z.object({
  phone: z.string().trim().min(1, 'Enter your mobile number to get text alerts.'),
});

export type SignUpValues = z.infer<typeof signUpFormSchema>;
export type CredentialsValues = z.infer<typeof credentialsFormSchema>;
export type CodeSignInValues = z.infer<typeof codeSignInFormSchema>;
export type PhoneValues = z.infer<typeof phoneFormSchema>;
