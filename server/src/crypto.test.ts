import { describe, expect, it } from 'vitest';

import { decryptText, encryptText } from './crypto.ts';

describe('encryptText', () => {
  it('is reversed by decryptText', () => {
    expect(decryptText('key', encryptText('key', '047593'))).toBe('047593');
  });

  it('gives a different ciphertext each time', () => {
    expect(encryptText('key', '047593')).not.toBe(encryptText('key', '047593'));
  });

  it('cannot be reversed with another key', () => {
    expect(() => decryptText('another key', encryptText('key', '047593'))).toThrow();
  });
});
