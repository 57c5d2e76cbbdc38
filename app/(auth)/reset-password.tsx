import type { ReactElement } from 'react';

import { EmailField, NewPasswordField } from '@/components/auth/accountFields';
import { AuthScreen } from '@/components/auth/AuthScreen';
import { CodeSheet } from '@/components/auth/CodeSheet';
import { FormFooter } from '@/components/auth/FormFooter';
import { usePasswordResetForm } from '@/hooks/useAuthForms';

export default function PasswordResetRoute(): ReactElement {
  const { form, submitForm, prompt } = usePasswordResetForm();

  return (
    <AuthScreen
      title="Reset password"
      subtitle="Choose a new password and confirm it with a code we email you. Your other devices will be signed out."
      footer={<FormFooter control={form.control} label="Send code" onSubmit={submitForm} />}
    >
      <EmailField
        control={form.control}
        name="email"
        label="Email"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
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
