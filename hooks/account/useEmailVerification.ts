import type { UseFormReturn } from 'react-hook-form';

import { postEmailCode } from '@/apis/auth';
import type { ApiResult } from '@/apis/failure';
import type { CodeRequest } from '@/apis/generated';

import { type CodeVerification, useCodeVerification } from './useCodeVerification';

/** Emails a code for `purpose` to the form's address, then calls `submitRequest` with the values and that code. */
export function useEmailVerification<Values extends { email: string }>(
  form: UseFormReturn<Values>,
  purpose: CodeRequest['purpose'],
  submitRequest: (request: Values & { verificationCode: string }) => Promise<ApiResult<unknown>>,
): CodeVerification<Values> {
  return useCodeVerification(form, {
    getRecipient: ({ email }) => email,
    sendCode: async (email) => {
      const result = await postEmailCode({ email, purpose });
      return result.ok ? { ok: true, data: email } : result;
    },
    submitWithCode: (values, verificationCode) => submitRequest({ ...values, verificationCode }),
  });
}
