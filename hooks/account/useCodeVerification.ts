import { useState } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';

import { type ApiFailure, type ApiResult, describeFailure } from '@/apis/failure';
import { playSuccessHaptic } from '@/services/haptics';

import { useFormSubmit } from '../useFormSubmit';

type CodeVerificationOptions<Values> = {
  /** Returns the email address or phone number in `values`. */
  getRecipient: (values: Values) => string;
  /** Resolves to the recipient in the form that is shown to the user. */
  sendCode: (recipient: string) => Promise<ApiResult<string>>;
  submitWithCode: (values: Values, verificationCode: string) => Promise<ApiResult<unknown>>;
};

type SentCode = { recipient: string; recipientLabel: string; sentTime: number; resendTime: number };

/** What `CodeSheet` needs while it is open. Times are epoch milliseconds. */
export type CodePrompt = Pick<SentCode, 'recipientLabel' | 'resendTime'> & {
  verifyCode: (verificationCode: string) => Promise<ApiFailure | undefined>;
  resendCode: () => Promise<ApiFailure | undefined>;
  closePrompt: () => void;
};

export type CodeVerification<Values extends FieldValues> = {
  form: UseFormReturn<Values>;
  /** Validates the form, sends a code and opens the prompt. */
  submitForm: () => Promise<void>;
  prompt: CodePrompt | null;
};

const RESEND_DELAY_MS = 30_000;

/** A prompt reopened this soon keeps its code, because a new one would invalidate the one that the user received. */
const CODE_REUSE_WINDOW_MS = 5 * 60_000;

/** Submits `form` in two steps: it sends a code to the recipient, then submits the values with that code. */
export function useCodeVerification<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  { getRecipient, sendCode, submitWithCode }: CodeVerificationOptions<Values>,
): CodeVerification<Values> {
  const [sentCode, setSentCode] = useState<SentCode | null>(null);
  const [pendingValues, setPendingValues] = useState<Values | null>(null);

  function closePrompt(): void {
    setPendingValues(null);
  }

  async function requestCode(recipient: string): Promise<ApiFailure | undefined> {
    const result = await sendCode(recipient);
    if (!result.ok) return result.failure;
    const sentTime = Date.now();
    setSentCode({ recipient, recipientLabel: result.data, sentTime, resendTime: sentTime + RESEND_DELAY_MS });
  }

  async function openPrompt(values: Values): Promise<ApiFailure | undefined> {
    const recipient = getRecipient(values);
    const hasRecentCode = sentCode?.recipient === recipient && Date.now() - sentCode.sentTime < CODE_REUSE_WINDOW_MS;
    const failure = hasRecentCode ? undefined : await requestCode(recipient);
    if (!failure) setPendingValues(values);
    return failure;
  }

  async function resendCode(previousCode: SentCode): Promise<ApiFailure | undefined> {
    const failure = await requestCode(previousCode.recipient);
    if (failure?.kind === 'rateLimited') {
      setSentCode({ ...previousCode, resendTime: Date.now() + failure.retryAfterSeconds * 1000 });
    }
    return failure;
  }

  async function verifyCode(values: Values, verificationCode: string): Promise<ApiFailure | undefined> {
    const result = await submitWithCode(values, verificationCode);
    if (result.ok) {
      playSuccessHaptic();
      setSentCode(null);
      closePrompt();
      return;
    }

    const { failure } = result;
    const [fieldName = ''] = failure.kind === 'rejected' ? Object.keys(failure.error.fieldErrors ?? {}) : [];
    if (!(fieldName in values)) return failure;
    // The server rejected a field of the form, which the prompt covers.
    closePrompt();
    form.setError(fieldName as FieldPath<Values>, { message: describeFailure(failure) });
  }

  const submitForm = useFormSubmit(form, openPrompt);
  const prompt: CodePrompt | null = pendingValues &&
    sentCode && {
      recipientLabel: sentCode.recipientLabel,
      resendTime: sentCode.resendTime,
      verifyCode: (verificationCode) => verifyCode(pendingValues, verificationCode),
      resendCode: () => resendCode(sentCode),
      closePrompt,
    };

  return { form, submitForm, prompt };
}
