import { describeFailure } from '@/apis/failure';
import type { ProfileUpdate } from '@/apis/generated';
import { playSuccessHaptic } from '@/services/haptics';
import { updateProfile } from '@/store/session';
import { showToast } from '@/store/toast';

import { useExclusiveAction } from '../useExclusiveAction';

type ProfileUpdateAction = { saveProfile: (update: ProfileUpdate) => Promise<void>; isSaving: boolean };

/** Saves a change that is made outside a form, and reports the outcome as a toast. */
export function useProfileUpdate(successMessage: string): ProfileUpdateAction {
  const [saveProfile, isSaving] = useExclusiveAction(async (update: ProfileUpdate) => {
    const result = await updateProfile(update);
    if (!result.ok) return showToast(describeFailure(result.failure), 'danger');
    playSuccessHaptic();
    showToast(successMessage);
  });
  return { saveProfile, isSaving };
}
