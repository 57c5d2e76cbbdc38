import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { formatHours, parseHours } from './hours.ts';

describe('parseHours', () => {
  it.each([
    'Mon-Fri 09:00-18:00; Sat 10:00-14:00',
    'Mon-Fri 9:00-18:00, Sat 10:00-14:00, Sun closed',
    'MONDAY TO FRIDAY: 9 AM – 6 PM | Saturdays: 10 a.m. – 2 p.m.',
    'Weekdays 9am-6pm Sat 10am-2pm',
    'Mon, Tues, Wed, Thurs & Fri 9h-18h; Sat. 10h00-14h00;',
    'Sa 10-14; Mo-Fr 0900-1800',
  ])('reads "%s"', (text) => {
    const weekday = [{ open: '09:00', close: '18:00' }];

    expect(parseHours(text)).toEqual([
      [],
      weekday,
      weekday,
      weekday,
      weekday,
      weekday,
      [{ open: '10:00', close: '14:00' }],
    ]);
  });

  it.each([
    ['Sun 18:00-02:00', '18:00', '02:00'],
    ['Sun 7am-2am', '07:00', '02:00'],
    ['Sun noon-midnight', '12:00', '24:00'],
    ['Sun 12:30am-12:30pm', '00:30', '12:30'],
    ['Sun 9:00-12:00', '09:00', '12:00'],
    ['Daily 6am-4am', '06:00', '04:00'],
    ['Sun 18:00-2am', '18:00', '02:00'],
    ['Sun 09:00-00:30', '09:00', '00:30'],
    ['Daily open 24 hours', '00:00', '24:00'],
    ['24/7', '00:00', '24:00'],
    ['Fri-Mon 10:00-11:00', '10:00', '11:00'],
  ])('reads Sunday in "%s" as %s to %s', (text, open, close) => {
    expect(parseHours(text)[0]).toEqual([{ open, close }]);
  });

  it('reads the intervals of a split day', () => {
    expect(parseHours('Sun 09:00-12:00 and 13:00-17:00')[0]).toEqual([
      { open: '09:00', close: '12:00' },
      { open: '13:00', close: '17:00' },
    ]);
  });

  it.each([
    '9-5',
    '7-11',
    '1-5pm',
    '9am-5',
    '10:00-2:00',
    '09:00-05:00',
    '09:00-3:00',
    '09:00-01:00',
    '01:00-05:00',
    '01:00-05:00pm',
  ])('rejects the interval %s as ambiguous', (interval) => {
    expect(() => parseHours(`Mon ${interval}`)).toThrow(`ambiguous interval "${interval}"`);
  });

  it.each([
    ['09:00-18:00', 'needs days followed by times'],
    ['By appointment', 'needs days followed by times'],
    ['Mon-Fry 09:00-18:00', 'unknown day "fry"'],
    ['S 09:00-18:00', 'unknown day "s"'],
    ['Mon 09:00', 'invalid interval "09:00"'],
    ['Mon 09:00-25:00', 'invalid time "25:00"'],
    ['Mon 09:60-18:00', 'invalid time "09:60"'],
    ['Mon 9am-17pm', 'invalid time "17pm"'],
    ['Sun 00:00-00:00', 'opens and closes at the same time'],
    ['Mon 09:00-12:00, 05:00-08:00', 'overlapping or unordered intervals'],
    ['Mon 24:00-02:00', 'opens at 24:00'],
    ['Mon-Fri 09:00-18:00; Fri 09:00-20:00', 'names Friday twice'],
    ['Mon 09:00-14:00, 13:00-18:00', 'overlapping or unordered intervals'],
    ['Mon 18:00-02:00, 20:00-22:00', 'overlapping or unordered intervals'],
  ])('rejects "%s"', (text, cause) => {
    expect(() => parseHours(text)).toThrow(cause);
  });
});

describe('formatHours', () => {
  it('joins consecutive days that have the same intervals', () => {
    expect(formatHours(parseHours('Mon,Tue,Wed 9am-5pm'))).toBe('Mon-Wed 09:00-17:00; Thu-Sun closed');
  });

  it.each(['6:00am-4:00am', '12:30pm-2:00am', '2:00am-12:00pm', '18:00-02:00'])(
    'round-trips the interval %s',
    (interval) => {
      expect(formatHours(parseHours(`Daily ${interval}`))).toBe(`Mon-Sun ${interval}`);
    },
  );

  it('writes text that parses to the same hours', () => {
    const times = fc.stringMatching(/^([01]\d|2[0-3]):[0-5]\d$/);
    const day = fc.uniqueArray(times, { minLength: 4, maxLength: 4 }).chain((dayTimes) => {
      const [first, second, third, fourth] = dayTimes.toSorted();
      return fc.subarray([
        { open: first!, close: second! },
        { open: third!, close: fourth! },
      ]);
    });
    fc.assert(
      fc.property(fc.array(day, { minLength: 7, maxLength: 7 }), (days) => {
        expect(parseHours(formatHours(days))).toEqual(days);
      }),
      { seed: 1 },
    );
  });
});
