import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { type Control, useForm } from 'react-hook-form';

import type { ApiFailure } from '@/apis/failure';
import type { ListedPackage } from '@/lib/packageList';
import type { PackageDraft } from '@/lib/pendingPackage';
import { guessCarrier, trackingFormSchema, type TrackingFormValues } from '@/lib/trackingForm';
import { playSuccessHaptic } from '@/services/haptics';
import { addPackage, editPackage, STORAGE_FAILURE_MESSAGE } from '@/store/packageActions';
import { offerPushAfterFirstPackage } from '@/store/pushOffer';
import { useCurrentUser } from '@/store/session';
import { showToast } from '@/store/toast';

import { type DiscardGuard, useDiscardGuard } from './useDiscardGuard';
import { useFormSubmit } from './useFormSubmit';

export type TrackingFormControl = Control<TrackingFormValues, unknown, PackageDraft>;

type TrackingFormModel = {
  control: TrackingFormControl;
  discardGuard: DiscardGuard;
  submitForm: () => Promise<void>;
};

/** Adds a package, or edits `editedPackage`. */
export function useTrackingForm(editedPackage?: ListedPackage): TrackingFormModel {
  const user = useCurrentUser();
  const form = useForm({
    resolver: zodResolver(trackingFormSchema),
    defaultValues: {
      trackingNumber: editedPackage?.trackingNumber ?? '',
      chosenCarrier:
        editedPackage && editedPackage.carrier !== guessCarrier(editedPackage.trackingNumber)
          ? editedPackage.carrier
          : null,
      nickname: editedPackage?.nickname ?? '',
      locationId: editedPackage?.locationId ?? user?.defaultLocationId ?? '',
    },
  });
  const discardGuard = useDiscardGuard(form.formState.isDirty);

  async function saveDraft(draft: PackageDraft): Promise<ApiFailure | undefined> {
    const result = await (editedPackage ? editPackage(editedPackage, draft) : addPackage(draft));
    if (result.kind === 'failed') return result.failure;

    discardGuard.disableGuard();
    if (result.kind === 'duplicate') {
      showToast('You’re already tracking this package', 'info');
      router.replace(`/package/${result.trackingNumber}`);
      return;
    }
    playSuccessHaptic();
    showToast(result.kind === 'saved' ? 'Tracking saved' : 'Saved on this phone');
    router.dismissTo('/packages');
    if (!editedPackage) offerPushAfterFirstPackage();
  }

  const submitDraft = useFormSubmit(form, saveDraft);

  return {
    control: form.control,
    discardGuard,
    submitForm: () => submitDraft().catch(() => form.setError('root', { message: STORAGE_FAILURE_MESSAGE })),
  };
}
