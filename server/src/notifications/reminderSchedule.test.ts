import { describe, expect, it } from 'vitest';

import { getNextDaytimeInstant, planReminders, type ReminderTerms } from './reminderSchedule.ts';

const TERMS: ReminderTerms = {
  timezone: 'America/New_York',
  // January 5 in New York.
  arrivedAt: new Date('2027-01-06T04:30Z'),
  freeStorageEndDate: '2027-01-19',
  holdEndDate: '2027-02-04',
  dailyStorageFee: '1.00',
};

describe('planReminders', () => {
  it('plans each reminder for 10:00 local time, two days before its deadline', () => {
    expect(planReminders(TERMS)).toEqual([
      { kind: 'free_storage_ending', dueAt: new Date('2027-01-17T15:00Z') },
      { kind: 'hold_ending', dueAt: new Date('2027-02-02T15:00Z') },
    ]);
  });

  it('follows a change to daylight saving time', () => {
    expect(planReminders({ ...TERMS, holdEndDate: '2027-03-16' })[1]!.dueAt).toEqual(new Date('2027-03-14T14:00Z'));
  });

  it('moves the reminder for a short period to the day after arrival', () => {
    expect(planReminders({ ...TERMS, freeStorageEndDate: '2027-01-06' })[0]!.dueAt).toEqual(
      new Date('2027-01-06T15:00Z'),
    );
  });

  it.each([
    ['storage costs nothing', { dailyStorageFee: '0.00' }],
    ['storage is free for the whole hold period', { freeStorageEndDate: TERMS.holdEndDate }],
    ['free storage ends on the day of arrival', { freeStorageEndDate: '2027-01-05' }],
  ])('plans no free storage reminder when %s', (_condition, overrides) => {
    expect(planReminders({ ...TERMS, ...overrides }).map((reminder) => reminder.kind)).toEqual(['hold_ending']);
  });
});

describe('getNextDaytimeInstant in Vancouver (UTC-7)', () => {
  it.each([
    ['03:00 to 10:00 that day', '2027-01-12T10:00Z', '2027-01-12T17:00Z'],
    ['16:59 to itself', '2027-01-12T23:59Z', '2027-01-12T23:59Z'],
    ['17:00 to 10:00 the next day', '2027-01-13T00:00Z', '2027-01-13T17:00Z'],
  ])('maps %s', (_description, instant, expected) => {
    expect(getNextDaytimeInstant(new Date(instant), 'America/Vancouver')).toEqual(new Date(expected));
  });
});
