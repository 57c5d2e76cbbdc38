import { formatTimezoneName } from '@/lib/timezoneNames';

it.each([
  ['America/Los_Angeles', 'Pacific Time'],
  ['America/Indiana/Indianapolis', 'Eastern Time'],
  ['America/St_Johns', 'Newfoundland Time'],
  ['America/Vancouver', 'Vancouver time'],
  ['America/Rankin_Inlet', 'Rankin Inlet time'],
])('names %s as %s', (timezone, expected) => {
  expect(formatTimezoneName(timezone)).toBe(expected);
});
