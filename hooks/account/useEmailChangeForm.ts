import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from 'expo-router';
import { useForm } from 'react-hook-form';

import { putEmail } from '@/apis/users';
import { createEmailChangeFormSchema, type CredentialsValues } from '@/lib/accountForms';
import { goBack } from '@/services/navigation';
import { applyUserRequest } from '@/store/session';
import { showToast } from '@/store/toast';

import type { CodeVerification } from './useCodeVerification';
import { type DiscardGuard, useDiscardGuard } from '../useDiscardGuard';
import { useEmailVerification } from './useEmailVerification';

type EmailChangeState = CodeVerification<CredentialsValues> & { discardGuard: DiscardGuard };

export function useEmailChangeForm(currentEmail: string): EmailChangeState {
  const navigation = useNavigation();
  const resolver = zodResolver(createEmailChangeFormSchema(currentEmail));
  const form = useForm({ resolver, defaultValues: { email: '', password: '' } });
  const discardGuard = useDiscardGuard(form.formState.isDirty);

  const verification = useEmailVerification(form, 'email_change', async (request) => {
    const result = await applyUserRequest(putEmail(request));
    if (result.ok) {
      showToast('Email changed');
      discardGuard.disableGuard();
      if (navigation.isFocused()) goBack('/profile');
    }
    return result;
  });

  return { ...verification, discardGuard };
}
