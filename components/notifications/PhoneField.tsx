import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import type { User } from '@/apis/generated';
import { CodeSheet } from '@/components/auth/CodeSheet';
import { AppText, Button, FormTextField } from '@/components/core';
import { VerifiedBadge } from '@/components/profile/VerifiedBadge';
import { DiscardDialog } from '@/components/shell/DiscardDialog';
import { spacing } from '@/constants/theme';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import type { PhoneVerification } from '@/hooks/account/usePhoneVerification';
import { formatPhone } from '@/lib/phone';

type PhoneFieldProps = { user: User; verification: PhoneVerification };

function getHint({ phone, phoneVerified }: User, isInputVerified: boolean): string {
  if (!phone || !phoneVerified) return 'Verifying turns on text alerts. Message rates may apply.';
  if (isInputVerified) return 'Message rates may apply.';
  return `We’ll keep using ${formatPhone(phone)} until you verify the new number.`;
}

export function PhoneField({ user, verification }: PhoneFieldProps): ReactElement {
  const { form, submitForm, prompt, isInputVerified } = verification;
  const { errors, isDirty, isSubmitting } = useFormState({ control: form.control });
  const discardGuard = useDiscardGuard(isDirty && !isInputVerified);

  return (
    <>
      <FormTextField
        control={form.control}
        name="phone"
        label="Mobile number"
        placeholder="US or Canadian number"
        inputMode="tel"
        autoComplete="tel"
        returnKeyType="done"
        onSubmitEditing={isInputVerified ? undefined : submitForm}
        error={(errors.phone ?? errors.root)?.message}
        hint={<AppText variant="caption">{getHint(user, isInputVerified)}</AppText>}
        trailing={
          isInputVerified ? (
            <View style={styles.badge}>
              <VerifiedBadge />
            </View>
          ) : (
            <Button label="Verify" variant="link" isCompact isLoading={isSubmitting} onPress={submitForm} />
          )
        }
      />
      <CodeSheet channel="sms" prompt={prompt} />
      <DiscardDialog guard={discardGuard} />
    </>
  );
}

const styles = StyleSheet.create({
  badge: { marginRight: spacing.sm },
});
