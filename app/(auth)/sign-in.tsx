import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { EmailField, PasswordField } from '@/components/auth/accountFields';
import { AuthScreen } from '@/components/auth/AuthScreen';
import { Button, FormFooter } from '@/components/core';
import { spacing } from '@/constants/theme';
import { useSignInForm } from '@/hooks/account/useAuthForms';
import { useReturnParams } from '@/hooks/account/useSignedInRedirect';

export default function SignInRoute(): ReactElement {
  const { form, submitForm } = useSignInForm();
  const params = useReturnParams();

  function openWithEmail(pathname: '/reset-password' | '/sign-in-code'): void {
    router.navigate({ pathname, params: { ...params, email: form.getValues('email') } });
  }

  return (
    <AuthScreen
      title="Welcome back"
      subtitle="Sign in to see your packages."
      footer={<FormFooter control={form.control} label="Sign in" onSubmit={submitForm} />}
    >
      <EmailField control={form.control} name="email" label="Email" onSubmitEditing={() => form.setFocus('password')} />
      <PasswordField
        control={form.control}
        name="password"
        label="Password"
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      <Button
        label="Forgot password?"
        variant="link"
        isCompact
        onPress={() => openWithEmail('/reset-password')}
        style={styles.resetLink}
      />
      <Button
        label="Email me a code instead"
        icon="mail-outline"
        variant="secondary"
        onPress={() => openWithEmail('/sign-in-code')}
      />
      <Button
        label="New here? Create an account"
        variant="link"
        isCompact
        onPress={() => router.replace({ pathname: '/sign-up', params })}
      />
    </AuthScreen>
  );
}

const styles = StyleSheet.create({
  resetLink: { alignSelf: 'flex-end', marginTop: -spacing.md, paddingHorizontal: 0 },
});
