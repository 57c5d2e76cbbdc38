import type { Location } from '@/apis/generated';
import { formatDistance, getDistanceKm } from '@/lib/distance';
import { formatMoney } from '@/lib/money';
import { findLowestPackagePrice } from '@/lib/prices';
import { useSearchStore } from '@/store/search';
import { useCurrentUser } from '@/store/session';

import { useDistanceUnit } from './useDistanceUnit';

type LocationSummary = {
  address: string;
  /** Null without a search origin. */
  distance: string | null;
  lowestPrice: string | null;
  hasBorderBadge: boolean;
  isDefault: boolean;
};

/** The values that rows and cards show about a location, formatted for the current user. */
export function useLocationSummary(location: Location): LocationSummary {
  const user = useCurrentUser();
  const origin = useSearchStore((state) => state.origin);
  const unit = useDistanceUnit();
  const lowestPrice = findLowestPackagePrice(location.prices);

  return {
    address: `${location.street}, ${location.city}, ${location.region}`,
    distance: origin && formatDistance(getDistanceKm(origin, location), unit),
    lowestPrice: lowestPrice ? formatMoney(lowestPrice.amount, lowestPrice.currency) : null,
    hasBorderBadge: location.kind === 'border' && user?.country === 'CA',
    isDefault: location.id === user?.defaultLocationId,
  };
}
