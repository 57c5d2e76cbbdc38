import { getInitials } from './initials';

it.each([
  ['Maya Tremblay', 'MT'],
  ['élise de la Roche', 'ÉR'],
  ['Cher', 'C'],
  ['🎁 Maya (Tremblay)', 'MT'],
  ['𠮷田 花子', '𠮷花'],
])('abbreviates %s as %s', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});
