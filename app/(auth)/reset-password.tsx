import type { ReactElement } from 'react';

import { EmailField, NewPasswordField } from '@/components/auth/accountFields';
import { AuthScreen } from '@/components/auth/AuthScreen';
import { CodeSheet } from '@/components/auth/CodeSheet';
import { FormFooter } from '@/components/core';
import { usePasswordResetForm } from '@/hooks/account/useAuthForms';

export default function PasswordResetRoute(): ReactElement {
  const { form, submitForm, prompt } = usePasswordResetForm();

  return (
    <AuthScreen
      title="Reset password"
      subtitle="We’ll email a code to confirm it’s you, then sign out your other devices."
      footer={<FormFooter control={form.control} label="Send code" onSubmit={submitForm} />}
    >
      <EmailField control={form.control} name="email" label="Email" onSubmitEditing={() => form.setFocus('password')} />
      <NewPasswordField
        control={form.control}
        name="password"
        label="New password"
        returnKeyType="send"
        onSubmitEditing={submitForm}
      />
      <CodeSheet channel="email" prompt={prompt} />
    </AuthScreen>
  );
}
