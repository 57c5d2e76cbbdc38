import { zodResolver } from '@hookform/resolvers/zod';
import { router, useNavigation } from 'expo-router';
import { type Control, useForm } from 'react-hook-form';

import { type ApiFailure, describeFailure } from '@/apis/failure';
import type { ListedPackage } from '@/lib/packageList';
import type { PackageDraft } from '@/lib/pendingPackage';
import { guessCarrier, trackingFormSchema, type TrackingFormValues } from '@/lib/trackingForm';
import { playSuccessHaptic } from '@/services/haptics';
import { addPackage, editPackage, STORAGE_FAILURE_MESSAGE } from '@/store/packageActions';
import { offerPushAfterFirstPackage } from '@/store/pushOffer';
import { useCurrentUser } from '@/store/session';
import { showToast } from '@/store/toast';

import { type DiscardGuard, useDiscardGuard } from '../useDiscardGuard';
import { useFormSubmit } from '../useFormSubmit';

export type TrackingFormControl = Control<TrackingFormValues, unknown, PackageDraft>;

type TrackingFormModel = {
  control: TrackingFormControl;
  discardGuard: DiscardGuard;
  submitForm: () => Promise<void>;
};

const RESULT_MESSAGES = {
  saved: 'Tracking saved',
  queued: 'Saved on this phone',
  duplicate: 'You’re already tracking this package',
};

/** Adds a package, or edits `editedPackage`. */
export function useTrackingForm(editedPackage?: ListedPackage): TrackingFormModel {
  const navigation = useNavigation();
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
  const { isDirty, isSubmitting } = form.formState;
  // The user may leave during a slow save, which then continues and reports by toast.
  const discardGuard = useDiscardGuard(isDirty && !isSubmitting);

  async function saveDraft(draft: PackageDraft): Promise<ApiFailure | undefined> {
    const result = await (editedPackage ? editPackage(editedPackage, draft) : addPackage(draft));
    if (result.kind === 'failed') {
      if (!navigation.isFocused()) showToast(`Not saved. ${describeFailure(result.failure)}`, 'danger');
      return result.failure;
    }

    showToast(RESULT_MESSAGES[result.kind], result.kind === 'duplicate' ? 'info' : 'success');
    if (!navigation.isFocused()) return;

    discardGuard.disableGuard();
    if (result.kind === 'duplicate') {
      router.replace(`/package/${result.trackingNumber}`);
      return;
    }
    playSuccessHaptic();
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
