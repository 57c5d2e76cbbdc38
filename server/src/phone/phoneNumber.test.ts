import { describe, expect, it } from 'vitest';

import { normalizeMobileNumber } from './phoneNumber.ts';

const FOREIGN_AREA_CODES = '242 246 264 268 284 345 441 473 649 658 664 721 758 767 784 809 829 849 868 869 876';

describe('normalizeMobileNumber', () => {
  it.each(['+1\uFE0D-613-555-0142', '(613) 555 0142', '1 613.555.0142', '\u202A+1 (613) 555\u20110142\u202C'])(
    'reads %j as +16135550142',
    (input) => {
      expect(normalizeMobileNumber(input)).toBe('+16135550142');
    },
  );

  it('accepts a US territory', () => {
    expect(normalizeMobileNumber('787 555 0142')).toBe('+17875550142');
  });

  it('rejects the other countries that share +1', () => {
    const numbers = FOREIGN_AREA_CODES.split(' ').flatMap((code) => [`+1${code}2351234`, `+1${code}3591234`]);

    expect(numbers.filter(normalizeMobileNumber)).toEqual([]);
  });

  it.each(['+44 7700 900123', '555 0142', '1 900 555 0142', '1 800 555 0142', '613 555 0142 ext. 5', ''])(
    'rejects %j',
    (input) => {
      expect(normalizeMobileNumber(input)).toBeNull();
    },
  );
});
