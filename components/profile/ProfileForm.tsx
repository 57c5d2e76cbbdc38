import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import type { User } from '@/apis/generated';
import { NameField } from '@/components/auth/accountFields';
import { FormFooter, FormLayout } from '@/components/core';
import { DiscardDialog } from '@/components/shell/DiscardDialog';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { nameFormSchema } from '@/lib/accountForms';
import { playSuccessHaptic } from '@/services/haptics';
import { goBack } from '@/services/navigation';
import { updateProfile } from '@/store/session';
import { showToast } from '@/store/toast';

import { VerifiedEmailField } from './VerifiedEmailField';

type ProfileFormProps = { user: User };

export function ProfileForm({ user }: ProfileFormProps): ReactElement {
  const navigation = useNavigation();
  const form = useForm({ resolver: zodResolver(nameFormSchema), defaultValues: { name: user.name } });
  const discardGuard = useDiscardGuard(form.formState.isDirty);

  const submitForm = useFormSubmit(form, async (values) => {
    const result = await updateProfile(values);
    if (!result.ok) return result.failure;
    playSuccessHaptic();
    showToast('Name saved');
    discardGuard.disableGuard();
    if (navigation.isFocused()) goBack('/profile');
  });

  return (
    <FormLayout footer={<FormFooter control={form.control} label="Save" onSubmit={submitForm} />}>
      <NameField
        control={form.control}
        name="name"
        label="Full name"
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <VerifiedEmailField email={user.email} />
      <DiscardDialog guard={discardGuard} />
    </FormLayout>
  );
}
