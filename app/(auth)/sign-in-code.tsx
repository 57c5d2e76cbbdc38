import type { ReactElement } from 'react';

import { EmailField } from '@/components/auth/accountFields';
import { AuthScreen } from '@/components/auth/AuthScreen';
import { CodeSheet } from '@/components/auth/CodeSheet';
import { FormFooter } from '@/components/core';
import { useCodeSignInForm } from '@/hooks/account/useAuthForms';

export default function CodeSignInRoute(): ReactElement {
  const { form, submitForm, prompt } = useCodeSignInForm();

  return (
    <AuthScreen
      title="Sign in with a code"
      subtitle="We’ll email you 6 digits. No password needed."
      footer={<FormFooter control={form.control} label="Send code" onSubmit={submitForm} />}
    >
      <EmailField control={form.control} name="email" label="Email" returnKeyType="send" onSubmitEditing={submitForm} />
      <CodeSheet channel="email" prompt={prompt} />
    </AuthScreen>
  );
}
