import { expect, it } from 'vitest';

import { detectCarrier } from './carrier.ts';

type Example = [carrier: string, format: string, trackingNumber: string];

const PATTERN_EXAMPLES: Example[] = [
  ['UPS', '1Z', '1Z999AA10123456784'],
  ['USPS', '22-digit', '9205500000000000123458'],
  ['USPS', '26-digit', '92748900000000000000123450'],
  ['USPS', 'international', 'EA123456785US'],
  ['CanadaPost', 'international', 'LM123456785CA'],
  ['DHL', 'piece ID', 'JD014600000000123456'],
  ['DHL', 'eCommerce', 'GM2951170000123456'],
  ['Purolator', 'alphanumeric', 'ABC000123456'],
  ['FedEx', 'door tag', 'DT100000123456'],
];

const CHECK_DIGIT_EXAMPLES: Example[] = [
  ['UPS', 'waybill', 'K1234567895'],
  ['FedEx', 'Express', '770000123455'],
  ['FedEx', 'Ground', '123456700000015'],
  ['FedEx', 'Ground barcode', '9611020123456700000015'],
  ['FedEx', 'container code', '000123456000000128'],
  ['FedEx', 'Ground Economy', '61290000000000123454'],
  ['FedEx', 'Express barcode', '1001900000000009823000770000123455'],
  ['USPS', '20-digit', '70100000000000123453'],
  ['USPS', '20-digit legacy', '01805000000000123459'],
  ['CanadaPost', 'domestic', '7000000000123456'],
  ['DHL', 'Express', '1234567891'],
  ['DHL', 'Paket', '00340434000000123457'],
  ['Purolator', 'numeric', '335000123455'],
];

it.each([...PATTERN_EXAMPLES, ...CHECK_DIGIT_EXAMPLES])(
  'detects %s from its %s format',
  (carrier, _format, trackingNumber) => {
    expect(detectCarrier(trackingNumber)).toBe(carrier);
  },
);

it.each(CHECK_DIGIT_EXAMPLES)(
  'does not detect %s from its %s format with a wrong check digit',
  (carrier, _format, trackingNumber) => {
    const wrongCheckDigit = (Number(trackingNumber.slice(-1)) + 1) % 10;

    expect(detectCarrier(`${trackingNumber.slice(0, -1)}${wrongCheckDigit}`)).not.toBe(carrier);
  },
);

it.each([
  ['330000123472', 'Purolator'],
  ['270000123462', 'FedEx'],
])('assigns %s, which passes both 12-digit checks, to %s by its range', (trackingNumber, carrier) => {
  expect(detectCarrier(trackingNumber)).toBe(carrier);
});

it.each(['TBA000000012345', 'RR123456785GB', 'LX123456785CN', 'C10000000123456', '12345678'])(
  'returns Other for %s',
  (trackingNumber) => {
    expect(detectCarrier(trackingNumber)).toBe('Other');
  },
);
