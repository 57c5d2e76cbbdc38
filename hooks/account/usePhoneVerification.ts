import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';

import type { ApiResult } from '@/apis/failure';
import type { User } from '@/apis/generated';
import { postPhoneCode, postPhoneVerification } from '@/apis/phone';
import { phoneFormSchema, type PhoneValues } from '@/lib/accountForms';
import { formatPhone } from '@/lib/phone';
import { saveChannel } from '@/store/prefs';
import { applyUserRequest } from '@/store/session';
import { showToast } from '@/store/toast';

import { type CodeVerification, useCodeVerification } from './useCodeVerification';

export type PhoneVerification = CodeVerification<PhoneValues> & {
  /** True while the field holds the account's verified number. */
  isInputVerified: boolean;
};

async function sendCode(phone: string): Promise<ApiResult<string>> {
  const result = await postPhoneCode(phone);
  return result.ok ? { ok: true, data: formatPhone(result.data.phone) } : result;
}

function getNationalDigits(phone: string): string {
  return phone.replace(/\D/g, '').replace(/^1/, '');
}

/** Verifying a first number switches text messages on. Verifying a replacement leaves the preference as it is. */
export function usePhoneVerification({ phone, phoneVerified }: User): PhoneVerification {
  const savedPhone = formatPhone(phone ?? '');
  const form = useForm({ resolver: zodResolver(phoneFormSchema), values: { phone: savedPhone } });
  const phoneInput = useWatch({ control: form.control, name: 'phone' });

  const verification = useCodeVerification(form, {
    getRecipient: (values) => values.phone,
    sendCode,
    submitWithCode: async (_values, verificationCode) => {
      const result = await applyUserRequest(postPhoneVerification(verificationCode));
      if (!result.ok) return result;
      if (phoneVerified) showToast('Mobile number changed');
      else if (await saveChannel('sms', true)) showToast('Text alerts are on');
      return result;
    },
  });

  const isInputVerified = phoneVerified && getNationalDigits(phoneInput) === getNationalDigits(savedPhone);
  return { ...verification, isInputVerified };
}
