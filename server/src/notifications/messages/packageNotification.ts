import type { Currency } from '../../locations/schemas.ts';
import type { LocationRow } from '../../locations/table.ts';
import type { Carrier } from '../../tracking/carrier.ts';
import type { ReminderKind } from '../table.ts';

/** `past_arrival` and `past_return` report an event that a later one superseded before the message was sent. */
export type NotificationKind = 'arrived' | 'past_arrival' | 'picked_up' | 'returned' | 'past_return' | ReminderKind;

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
