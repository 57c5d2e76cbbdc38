import { findCode, formatCountdown, mergeCellText } from './verificationCode';

describe('findCode', () => {
  it.each(['047-593', '\u202A047593\u202C', '０４７５９３', '047593 is your code for 10 minutes'])(
    'reads %j',
    (text) => {
      expect(findCode(text)).toBe('047593');
    },
  );

  it.each(['04759', 'Order 10475931'])('finds no code in %j', (text) => {
    expect(findCode(text)).toBeUndefined();
  });
});

describe('mergeCellText', () => {
  it('appends a partial paste to the preceding digits', () => {
    expect(mergeCellText('04', '75')).toBe('0475');
  });

  it('replaces everything with a whole code pasted into a filled cell', () => {
    expect(mergeCellText('11', '1047593')).toBe('047593');
  });

  it('drops digits beyond the last cell', () => {
    expect(mergeCellText('04759', '31')).toBe('047593');
  });
});

it.each([
  [5, '0:05'],
  [3_599, '59:59'],
  [7_300, '3 hours'],
])('formats a countdown of %i seconds as %s', (seconds, expectedText) => {
  expect(formatCountdown(seconds)).toBe(expectedText);
});
