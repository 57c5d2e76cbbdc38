import { expect, it } from 'vitest';

import { convertToGsm7 } from './gsm7.ts';

it.each([
  ['Dépanneur Côte-des-Neiges', 'Dépanneur Cote-des-Neiges'],
  ['De\u0301panneur', 'Dépanneur'],
  ['Sam’s “Corner” – North', 'Sam\'s "Corner" - North'],
  ['Sacré-Cœur, Français', 'Sacré-Coeur, Francais'],
  ['Boots [size 9] | gift…', 'Boots (size 9) / gift...'],
  ['🎁 Gift ❤️ for\u00A0Mum\n', 'Gift for Mum'],
])('converts %j to %j', (text, expected) => {
  expect(convertToGsm7(text)).toBe(expected);
});

it.each(['登山靴', 'Boots для мамы', '🎁', ''])('returns null for %j', (text) => {
  expect(convertToGsm7(text)).toBeNull();
});
