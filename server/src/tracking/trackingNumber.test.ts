import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { listScanCandidates, normalizeTrackingNumber } from './trackingNumber.ts';

describe('normalizeTrackingNumber', () => {
  it.each([
    ['padding and lower case', '  1z999aa10123456784\n'],
    ['groups', '1Z 999 AA1 01 2345 6784'],
    ['hyphens and dashes', '1Z-999\u2011AA1\u20130123456784'],
    ['dots', '1Z.999.AA1.01.2345.6784'],
    ['invisible characters', '\u202A1z999aa1\u200B0123456784\u202C\u00A0'],
    ['variation selectors', '1\uFE0FZ999AA10123456784'],
    ['a grapheme joiner', '1Z999\u034FAA10123456784'],
    ['full-width characters', '１Ｚ９９９－ＡＡ１．０１２３４５６７８４'],
    ['quotation marks and a full stop', '“1Z999AA10123456784”.'],
    ['a number sign', '#1Z999AA10123456784'],
    ['a label', 'Tracking number: 1Z999AA10123456784'],
    ['a carrier name', 'UPS 1Z999AA10123456784'],
    ['a carrier name and a label', 'UPS Tracking #1Z999AA10123456784'],
    ['a tracking link', 'https://www.ups.com/track?loc=en_US&tracknum=1Z999AA10123456784'],
  ])('reads a number with %s', (_description, input) => {
    expect(normalizeTrackingNumber(input)).toBe('1Z999AA10123456784');
  });

  it.each([
    ['9400 1000 0000 0000 1234 53', '9400100000000000123453'],
    ['EA 123 456 785 US', 'EA123456785US'],
    ['UPS123456789', 'UPS123456789'],
    ['12345678', '12345678'],
    ['A'.repeat(40), 'A'.repeat(40)],
  ])('keeps every letter and digit of %s', (input, expected) => {
    expect(normalizeTrackingNumber(input)).toBe(expected);
  });

  it.each([
    ['an empty string', ''],
    ['7 characters', '123 4567'],
    ['41 characters', '1'.repeat(41)],
    ['a symbol', '1Z999AA1_0123456784'],
    ['a letter that upper-cases to ASCII', 'straße12345'],
    ['a NUL byte', '1Z999AA1\u00000123456784'],
    ['a list of numbers', '770000123455, 770000123466'],
    ['two numbers on separate lines', '770000123455\n770000123466'],
    ['a sentence', 'Your order 12345678 shipped'],
    ['a leading word', 'FedEx Ground 770000123455'],
    ['a trailing word', '1Z999AA10123456784 UPS'],
    ['a host name', 'www.fedex.com'],
    ["a shop's link", 'https://shop.example/orders/12345678'],
    ["a carrier's link without a number", 'https://www.ups.com/track?loc=en_US'],
    ['a link to two numbers', 'https://www.fedex.com/fedextrack/?trknbr=770000123455,770000123466'],
  ])('returns null for %s', (_description, input) => {
    expect(normalizeTrackingNumber(input)).toBeNull();
  });

  it.each([
    '420982309400100000000000123453',
    '4209823012349400100000000000123453',
    '42098230\u001D9400100000000000123453',
  ])('removes the USPS routing prefix of %j', (barcode) => {
    expect(normalizeTrackingNumber(barcode)).toBe('9400100000000000123453');
  });

  it('does not mistake a ZIP+4 that starts with 92 for the start of the number', () => {
    expect(normalizeTrackingNumber('420 98230 9200 9400100000000000123453')).toBe('9400100000000000123453');
  });

  it('keeps a number that merely starts with 420', () => {
    expect(normalizeTrackingNumber('420000123455')).toBe('420000123455');
  });

  it('returns its own result unchanged', () => {
    const inputs = fc.stringMatching(/^(420\d{5}9[1-5]\d{20}|[A-Za-z\d .-]{8,45})$/);
    fc.assert(
      fc.property(inputs, (input) => {
        const trackingNumber = normalizeTrackingNumber(input);
        fc.pre(trackingNumber !== null);
        expect(normalizeTrackingNumber(trackingNumber)).toBe(trackingNumber);
      }),
      { seed: 1 },
    );
  });
});

describe('listScanCandidates', () => {
  it.each([
    ['Express', '1001900000000009823000770000123455', '770000123455'],
    ['legacy Express', '30000000000000007700001234550201', '770000123455'],
    ['Ground', '9611020123456700000015', '123456700000015'],
  ])('lists the number inside a FedEx %s barcode first', (_service, barcode, printedNumber) => {
    expect(listScanCandidates(barcode)).toEqual([printedNumber, barcode]);
  });

  it('lists a USPS barcode also without its application identifier', () => {
    expect(listScanCandidates('9261290000000000123458')).toEqual(['9261290000000000123458', '61290000000000123458']);
  });

  it('lists a USPS number whose ZIP+4 leaves the check digit valid', () => {
    const scannedNumber = normalizeTrackingNumber('420 98230 9201 9400100000000000123453')!;

    expect(listScanCandidates(scannedNumber)).toEqual([scannedNumber, '9400100000000000123453']);
  });

  it('lists only the scan when the check digit of a FedEx layout fails', () => {
    expect(listScanCandidates('1001900000000009823000770000123456')).toEqual(['1001900000000009823000770000123456']);
  });

  it('lists only the scan for other carriers', () => {
    expect(listScanCandidates('1Z999AA10123456784')).toEqual(['1Z999AA10123456784']);
  });
});
