import type { Location } from '@/apis/generated';
import { formatPhone } from '@/lib/phone';
import { openExternalUrl } from '@/store/deviceActions';
import { useCurrentUser } from '@/store/session';
import { showToast } from '@/store/toast';

import { useLocationSummary } from './useLocationSummary';
import { useProfileUpdate } from '../account/useProfileUpdate';
import { useSignInLinks } from '../account/useSignInLinks';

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
  const { saveProfile, isSaving: isSavingDefault } = useProfileUpdate('Default location saved');

  function setAsDefault(): void {
    if (!user) openSignIn();
    else if (isDefault) showToast('This is already your default location', 'info');
    else void saveProfile({ defaultLocationId: location.id });
  }

  async function callLocation(): Promise<void> {
    // Opening fails both on a device that cannot call and when the user cancels, so the toast suits either.
    await openExternalUrl(`tel:${location.phone}`, `Store phone: ${formatPhone(location.phone)}`, 'info');
  }

  return { isDefault, isSavingDefault, setAsDefault, callLocation };
}
