import type { Directory, Location, PriceRow } from '@/apis/generated';
import { FakeServer } from '@/dev/fakeServer/FakeServer';

import { buildHours, buildLocation, EVERY_DAY, TIMEZONE_OFFSETS } from './locationBuilders';

const PRICES: PriceRow[] = [
  { kind: 'small', label: 'Small, up to 10 lb', amount: '4.00', currency: 'USD' },
  { kind: 'medium', label: 'Medium, up to 30 lb', amount: '7.00', currency: 'USD' },
  { kind: 'large', label: 'Large, up to 70 lb', amount: '12.00', currency: 'USD' },
  { kind: 'storage_per_day', label: 'Storage per day', amount: '1.00', currency: 'USD' },
];

export const STANDARD_LOCATION: Location = buildLocation({ id: 'chelsea', prices: PRICES });

export const BORDER_LOCATION: Location = buildLocation({
  id: 'tyee',
  name: 'Tyee Parcel Stop',
  kind: 'border',
  street: '480 Tyee Dr',
  city: 'Point Roberts',
  region: 'WA',
  postalCode: '98281',
  lat: 48.98538,
  lon: -123.07797,
  hours: buildHours(EVERY_DAY, '09:00-18:00', 'America/Los_Angeles'),
  prices: PRICES,
});

export function createServer(directory: Partial<Directory> = {}) {
  const locations = [{ ...STANDARD_LOCATION }, { ...BORDER_LOCATION }];
  return new FakeServer({ locations, timezoneOffsets: TIMEZONE_OFFSETS, ...directory });
}
