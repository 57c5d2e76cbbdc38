import type { Currency } from '../../locations/schemas.ts';
import type { LocationRow } from '../../locations/table.ts';
import type { Carrier } from '../../tracking/carrier.ts';
import type { ReminderKind } from '../table.ts';

/** `past_arrival` is an arrival whose delivery was delayed until after the package had left the location. */
export type NotificationKind = 'arrived' | 'past_arrival' | 'picked_up' | 'returned' | ReminderKind;

/** The facts that every channel's message is composed from. */
export interface PackageNotification {
  kind: NotificationKind;
  packageId: string;
  carrier: Carrier;
  trackingNumber: string;
  nickname: string | null;
  location: Pick<LocationRow, 'name' | 'street' | 'city' | 'region' | 'postalCode' | 'phone' | 'lat' | 'lon'>;
  /** The staff's note on the status event. */
  note: string | null;
  /** Null unless the package awaits pickup. */
  pickupCode: string | null;
  currency: Currency;
  feeDue: string;
  dailyStorageFee: string;
  freeStorageEndDate: string;
  holdEndDate: string;
}
