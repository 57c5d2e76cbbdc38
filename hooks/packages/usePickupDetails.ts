import type { Location } from '@/apis/generated';
import type { ArrivedPackage } from '@/lib/packageFees';
import { buildPickupMessage } from '@/lib/pickupMessage';
import { getLocalDate } from '@/lib/timezoneOffsets';
import { useServices } from '@/services/context';
import { useTimezoneOffsets } from '@/store/knownLocations';
import { useCurrentUser } from '@/store/session';
import { showToast } from '@/store/toast';

import { useCurrentTime } from '../useCurrentTime';

type PickupDetails = {
  /** YYYY-MM-DD in the location's time zone. */
  today: string;
  sharePickup: () => Promise<void>;
};

export function usePickupDetails(arrivedPackage: ArrivedPackage, location: Location | undefined): PickupDetails {
  const { shareText } = useServices();
  const user = useCurrentUser();
  const now = useCurrentTime();
  const timezoneOffsets = useTimezoneOffsets(location?.hours.timezone ?? '');
  const today = location ? getLocalDate(location.hours.timezone, timezoneOffsets, now) : arrivedPackage.feeDate;

  async function sharePickup(): Promise<void> {
    if (!location || !user) return;
    await shareText(buildPickupMessage(arrivedPackage, location, user, today)).catch(() =>
      showToast('Couldn’t open sharing. Try again.', 'danger'),
    );
  }

  return { today, sharePickup };
}
