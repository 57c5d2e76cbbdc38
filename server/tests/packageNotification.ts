import type { PackageNotification } from '../src/notifications/messages/packageNotification.ts';

/** An arrival, unless `overrides` says otherwise. */
export function buildNotification({
  locationName = 'Tyee Parcel Stop',
  ...overrides
}: Partial<PackageNotification> & { locationName?: string } = {}): PackageNotification {
  return {
    kind: 'arrived',
    packageId: 'package-1',
    carrier: 'UPS',
    trackingNumber: '1Z999AA10123456784',
    nickname: 'Hiking boots',
    location: {
      name: locationName,
      street: '480 Tyee Dr',
      city: 'Point Roberts',
      region: 'WA',
      postalCode: '98281',
      phone: '+13605550142',
      lat: 48.99,
      lon: -123.07,
    },
    note: null,
    pickupCode: '047593',
    currency: 'USD',
    feeDue: '7.00',
    dailyStorageFee: '1.00',
    freeStorageEndDate: '2027-01-23',
    holdEndDate: '2027-02-08',
    ...overrides,
  };
}
