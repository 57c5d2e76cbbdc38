import { openURL } from 'expo-linking';
import { useState } from 'react';

import { describeFailure } from '@/apis/failure';
import type { Location } from '@/apis/generated';
import { formatPhone } from '@/lib/phone';
import { playSuccessHaptic } from '@/services/haptics';
import { updateProfile, useCurrentUser } from '@/store/session';
import { showToast } from '@/store/toast';

import { useLocationSummary } from './useLocationSummary';
import { useSignInLinks } from './useSignInLinks';

type LocationActions = {
  isDefault: boolean;
  isSavingDefault: boolean;
  /** Opens sign-in for a guest. */
  setAsDefault: () => void;
  callLocation: () => Promise<void>;
};

export function useLocationActions(location: Location): LocationActions {
  const user = useCurrentUser();
  const { isDefault } = useLocationSummary(location);
  const { openSignIn } = useSignInLinks();
  const [isSavingDefault, setIsSavingDefault] = useState(false);

  async function saveDefault(): Promise<void> {
    setIsSavingDefault(true);
    const result = await updateProfile({ defaultLocationId: location.id });
    setIsSavingDefault(false);
    if (!result.ok) return showToast(describeFailure(result.failure), 'danger');
    playSuccessHaptic();
    showToast('Default location saved');
  }

  function setAsDefault(): void {
    if (!user) openSignIn();
    else if (isDefault) showToast('This is already your default location', 'info');
    else void saveDefault();
  }

  async function callLocation(): Promise<void> {
    // openURL rejects both on a device that cannot call and when the user cancels, so the toast suits either.
    await openURL(`tel:${location.phone}`).catch(() =>
      showToast(`Store phone: ${formatPhone(location.phone)}`, 'info'),
    );
  }

  return { isDefault, isSavingDefault, setAsDefault, callLocation };
}
