import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';

import { EmailField, NameField, NewPasswordField } from '@/components/auth/accountFields';
import { AuthScreen } from '@/components/auth/AuthScreen';
import { CodeSheet } from '@/components/auth/CodeSheet';
import { CountryOptions } from '@/components/auth/CountryOptions';
import { Button, Field, FormFooter } from '@/components/core';
import { DiscardDialog } from '@/components/shell/DiscardDialog';
import { useSignUpForm } from '@/hooks/account/useAuthForms';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useReturnParams } from '@/hooks/account/useSignedInRedirect';

export default function SignUpRoute(): ReactElement {
  const { form, submitForm, prompt } = useSignUpForm();
  const { control, formState, setFocus } = form;
  const discardGuard = useDiscardGuard(formState.isDirty);
  const params = useReturnParams();

  return (
    <AuthScreen
      title="Create account"
      subtitle="Get your own shipping address at any Holdpoint location."
      footer={<FormFooter control={control} label="Continue" onSubmit={submitForm} />}
    >
      <NameField
        control={control}
        name="name"
        label="Full name"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('email')}
      />
      <EmailField control={control} name="email" label="Email" onSubmitEditing={() => setFocus('password')} />
      <NewPasswordField control={control} name="password" label="Password" returnKeyType="done" />
      <Field label="Country">
        <Controller
          control={control}
          name="country"
          render={({ field }) => <CountryOptions value={field.value} onChange={field.onChange} />}
        />
      </Field>
      <Button
        label="Have an account? Sign in"
        variant="link"
        isCompact
        onPress={() => router.replace({ pathname: '/sign-in', params })}
      />
      <CodeSheet channel="email" prompt={prompt} />
      <DiscardDialog guard={discardGuard} />
    </AuthScreen>
  );
}
