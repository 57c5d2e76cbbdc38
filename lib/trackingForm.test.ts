import { CARRIERS } from '@/server/src/tracking/carrier';

import { buildTrackingUrl } from './carriers';
import { trackingFormSchema, type TrackingFormValues } from './trackingForm';

function parseForm(values: Partial<TrackingFormValues>) {
  const defaults = { trackingNumber: '1Z999AA10123456784', chosenCarrier: null, nickname: '', locationId: 'chelsea' };
  return trackingFormSchema.safeParse({ ...defaults, ...values });
}

it.each([
  '1z 999 aa1 01 2345 6784',
  '\u202A1z999aa1\u200B0123456784\u202C\u00A0',
  'https://www.ups.com/track?loc=en_US&tracknum=1Z999AA10123456784',
])('reads %j as a UPS number', (trackingNumber) => {
  expect(parseForm({ trackingNumber }).data).toMatchObject({ trackingNumber: '1Z999AA10123456784', carrier: 'UPS' });
});

it.each(CARRIERS.filter((carrier) => carrier !== 'Other'))('takes the carrier from a %s tracking link', (carrier) => {
  const trackingNumber = String(buildTrackingUrl(carrier, 'AB12345678'));

  expect(parseForm({ trackingNumber }).data).toMatchObject({ trackingNumber: 'AB12345678', carrier });
});

it('accepts a number of no known carrier', () => {
  expect(parseForm({ trackingNumber: 'TBA000000012345' }).data?.carrier).toBe('Other');
});

it('stores a blank nickname as null', () => {
  expect(parseForm({ nickname: '  ' }).data?.nickname).toBeNull();
});

it.each([
  [{ trackingNumber: ' ' }, /^Enter a tracking number/],
  [{ trackingNumber: '1234567' }, /8 to 40/],
  [{ trackingNumber: 'https://shop.example/orders/12345678' }, /isn’t a carrier’s tracking link/],
  [{ nickname: 'x'.repeat(61) }, /60 characters/],
])('rejects %j', (values, expectedMessage) => {
  expect(parseForm(values).error?.issues[0]?.message).toMatch(expectedMessage);
});
