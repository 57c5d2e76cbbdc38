import { describe, expect, it } from 'vitest';

import { sixDigitCodeSchema, textLineSchema } from './fields.ts';

describe('textLineSchema', () => {
  it.each([
    ['  Desk \t lamp\r\n', 'Desk lamp'],
    ['\u202EDesk\u200B lamp\u202C', 'Desk lamp'],
    ['Le\u0301o', 'L\u00E9o'],
  ])('normalizes %j to %j', (input, expected) => {
    expect(textLineSchema.parse(input)).toBe(expected);
  });

  it.each(['👩‍💻 laptop', '<b>"x"</b>', "'; drop table users; --", '李明'])('keeps %s unchanged', (input) => {
    expect(textLineSchema.parse(input)).toBe(input);
  });

  it.each(['a\u0000b', 'a\uD83Db', 'a\u001Bb'])('rejects %j', (input) => {
    expect(textLineSchema.safeParse(input).success).toBe(false);
  });
});

describe('sixDigitCodeSchema', () => {
  it.each(['047593', ' 047 593\n', '047-593', '０４７５９３'])('reads %j as 047593', (input) => {
    expect(sixDigitCodeSchema.parse(input)).toBe('047593');
  });

  it.each(['47593', '0475931', 475_931])('rejects %j', (input) => {
    expect(sixDigitCodeSchema.safeParse(input).success).toBe(false);
  });
});
