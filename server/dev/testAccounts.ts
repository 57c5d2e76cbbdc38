import type { Country } from '../src/locations/schemas.ts';
import type { PackageSize } from '../src/packages/size.ts';

export const TEST_PASSWORD = 'holdpoint-demo';

type SampleEvent = { daysAgo: number; note?: string } & (
  | { status: 'arrived'; packageSize: PackageSize }
  | { status: 'picked_up'; identityChecked: true }
  | { status: 'returned' }
);

export interface SamplePackage {
  trackingNumber: string;
  nickname: string | null;
  /** Defaults to the account's default location. */
  locationId?: string;
  savedDaysAgo: number;
  events: SampleEvent[];
}

export interface TestAccount {
  name: string;
  email: string;
  country: Country;
  defaultLocationId: string;
  packages: SamplePackage[];
}

export const TEST_ACCOUNTS: TestAccount[] = [
  {
    name: 'Jordan Rivera',
    email: 'jordan@example.com',
    country: 'US',
    defaultLocationId: 'NY-0001',
    packages: [
      { trackingNumber: '1Z3R16V20311068402', nickname: 'Desk lamp', savedDaysAgo: 1, events: [] },
      { trackingNumber: 'TBA318204771650', nickname: null, savedDaysAgo: 2, events: [] },
      {
        trackingNumber: '9400113885421430443240',
        nickname: 'Coffee beans',
        savedDaysAgo: 4,
        events: [{ status: 'arrived', daysAgo: 1, packageSize: 'small' }],
      },
      {
        trackingNumber: '774519568323',
        nickname: 'Monitor arm',
        savedDaysAgo: 20,
        events: [
          { status: 'arrived', daysAgo: 16, packageSize: 'medium', note: 'Heavy box. Ask at the counter for a hand.' },
        ],
      },
      {
        trackingNumber: '4374184043',
        nickname: 'Linen shirts',
        savedDaysAgo: 29,
        events: [
          { status: 'arrived', daysAgo: 24, packageSize: 'small' },
          { status: 'picked_up', daysAgo: 22, identityChecked: true },
        ],
      },
      {
        trackingNumber: '1Z9R83V60394672349',
        nickname: 'Yoga mat',
        savedDaysAgo: 80,
        events: [
          { status: 'arrived', daysAgo: 76, packageSize: 'medium' },
          { status: 'returned', daysAgo: 30, note: 'Not collected within the hold period.' },
        ],
      },
    ],
  },
  {
    name: 'Maya Tremblay',
    email: 'maya@example.com',
    country: 'CA',
    defaultLocationId: 'WA-0002',
    packages: [
      { trackingNumber: '9400114010748875231630', nickname: 'Vinyl records', savedDaysAgo: 1, events: [] },
      {
        trackingNumber: '7023742569583517',
        nickname: 'Birthday gift for Léo',
        locationId: 'BC-0001',
        savedDaysAgo: 2,
        events: [],
      },
      {
        trackingNumber: '1Z0E49Y30315247000',
        nickname: 'Trail running shoes',
        savedDaysAgo: 5,
        events: [{ status: 'arrived', daysAgo: 1, packageSize: 'small' }],
      },
      {
        trackingNumber: '775145054521',
        nickname: 'Roof rack',
        savedDaysAgo: 21,
        events: [{ status: 'arrived', daysAgo: 17, packageSize: 'large', note: 'Long box. Park by the side door.' }],
      },
      {
        trackingNumber: '1Z6X14Y30374246926',
        nickname: 'Espresso grinder',
        savedDaysAgo: 33,
        events: [
          { status: 'arrived', daysAgo: 28, packageSize: 'medium' },
          { status: 'picked_up', daysAgo: 25, identityChecked: true },
        ],
      },
      {
        trackingNumber: '7023590507255497',
        nickname: 'Wool blanket',
        locationId: 'BC-0001',
        savedDaysAgo: 52,
        events: [
          { status: 'arrived', daysAgo: 49, packageSize: 'small' },
          { status: 'picked_up', daysAgo: 48, identityChecked: true },
        ],
      },
      {
        trackingNumber: '4173631000',
        nickname: 'Camera strap',
        savedDaysAgo: 101,
        events: [
          { status: 'arrived', daysAgo: 95, packageSize: 'small' },
          { status: 'returned', daysAgo: 49, note: 'Not collected within the hold period.' },
        ],
      },
    ],
  },
];
