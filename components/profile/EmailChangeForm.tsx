import type { ReactElement } from 'react';

import { EmailField, PasswordField } from '@/components/auth/accountFields';
import { CodeSheet } from '@/components/auth/CodeSheet';
import { AppText, FormFooter, FormLayout } from '@/components/core';
import { DiscardDialog } from '@/components/shell/DiscardDialog';
import { useEmailChangeForm } from '@/hooks/account/useEmailChangeForm';

type EmailChangeFormProps = { currentEmail: string };

export function EmailChangeForm({ currentEmail }: EmailChangeFormProps): ReactElement {
  const { form, submitForm, prompt, discardGuard } = useEmailChangeForm(currentEmail);

  return (
    <FormLayout footer={<FormFooter control={form.control} label="Send code" onSubmit={submitForm} />}>
      <AppText variant="secondary">
        You sign in and get alerts at <AppText variant="secondaryStrong">{currentEmail}</AppText>. We’ll send a code to
        confirm the new address.
      </AppText>
      <EmailField
        control={form.control}
        name="email"
        label="New email"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label="Current password"
        returnKeyType="send"
        onSubmitEditing={submitForm}
      />
      <CodeSheet channel="email" prompt={prompt} />
      <DiscardDialog guard={discardGuard} />
    </FormLayout>
  );
}
