import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { postPasswordReset, postSignIn, postSignUp } from '@/apis/auth';
import {
  codeSignInFormSchema,
  type CodeSignInValues,
  credentialsFormSchema,
  type CredentialsValues,
  passwordResetFormSchema,
  signUpFormSchema,
  type SignUpValues,
} from '@/lib/accountForms';
import { getCountryOfLocale } from '@/lib/countries';
import { applySessionRequest } from '@/store/account';

import type { CodeVerification } from './useCodeVerification';
import { useEmailVerification } from './useEmailVerification';
import { useFormSubmit } from '../useFormSubmit';

/** Returns the address that the user typed on the previous screen. */
function useEmailParam(): string {
  return String(useLocalSearchParams().email ?? '');
}

export function useSignInForm(): { form: UseFormReturn<CredentialsValues>; submitForm: () => Promise<void> } {
  const form = useForm({ resolver: zodResolver(credentialsFormSchema), defaultValues: { email: '', password: '' } });
  const submitForm = useFormSubmit(form, async (credentials) => {
    const result = await applySessionRequest(postSignIn(credentials));
    return result.ok ? undefined : result.failure;
  });
  return { form, submitForm };
}

export function useCodeSignInForm(): CodeVerification<CodeSignInValues> {
  const form = useForm({ resolver: zodResolver(codeSignInFormSchema), defaultValues: { email: useEmailParam() } });
  return useEmailVerification(form, 'sign_in', (request) => applySessionRequest(postSignIn(request)));
}

export function useSignUpForm(): CodeVerification<SignUpValues> {
  const country = getCountryOfLocale(new Intl.DateTimeFormat().resolvedOptions().locale);
  const defaultValues = { name: '', email: '', password: '', country };
  const form = useForm({ resolver: zodResolver(signUpFormSchema), defaultValues });
  return useEmailVerification(form, 'sign_up', (request) => applySessionRequest(postSignUp(request)));
}

export function usePasswordResetForm(): CodeVerification<CredentialsValues> {
  const defaultValues = { email: useEmailParam(), password: '' };
  const form = useForm({ resolver: zodResolver(passwordResetFormSchema), defaultValues });
  return useEmailVerification(form, 'password_reset', (request) => applySessionRequest(postPasswordReset(request)));
}
