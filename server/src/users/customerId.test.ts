import { describe, expect, it } from 'vitest';

import { generateCustomerId, normalizeCustomerId } from './customerId.ts';

describe('generateCustomerId', () => {
  it('never uses 0, O, 1, I or L', () => {
    expect(Array.from({ length: 500 }, generateCustomerId).join('')).toMatch(/^[2-9A-HJKMNP-Z]{4000}$/);
  });
});

describe('normalizeCustomerId', () => {
  it.each(['K7M2Q9XD', '#K7M2Q9XD', 'ID K7M2Q9XD', ' k7m2 q9xd ', 'id: k7m2-q9xd'])('reads %j', (input) => {
    expect(normalizeCustomerId(input)).toBe('K7M2Q9XD');
  });

  it.each(['', 'K7M2Q9X', 'Tremblay K7M2Q9XD'])('returns null for %j', (input) => {
    expect(normalizeCustomerId(input)).toBeNull();
  });
});
