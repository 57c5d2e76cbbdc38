import { expect, it } from 'vitest';

import { setClock } from '../../tests/clock.ts';
import { ARRIVAL, createPackage, PICKUP_BY_IDENTITY, postEvent, RETURN } from '../../tests/packageFixtures.ts';
import { createUser } from '../../tests/userFixtures.ts';
import { retryFailedJobs, startServerWithMockSenders, waitForDueJobs } from '../../tests/workerFixtures.ts';
import { dispatchDueReminders } from './reminders.ts';

const { server, senders } = await startServerWithMockSenders();

// The location is in New York. Storage is free through January 12, and the hold ends on February 4.
const ARRIVAL_TIME = '2027-01-05T12:00-05:00';
const FREE_STORAGE_REMINDER_TIME = '2027-01-10T10:00-05:00';
const HOLD_REMINDER_TIME = '2027-02-02T10:00-05:00';

const FREE_STORAGE_SUBJECT = 'Free storage ends soon: Boots';
const HOLD_SUBJECT = 'Last days to pick up: Boots';

async function createArrival() {
  const user = await createUser(server);
  const savedPackage = await createPackage(user, { nickname: 'Boots' });
  setClock(ARRIVAL_TIME);
  await postEvent(user, savedPackage, ARRIVAL);
  await waitForDueJobs(server);
  return { user, arrivedPackage: savedPackage };
}

async function dispatchAt(instant: string) {
  setClock(instant);
  await dispatchDueReminders(server.database, new Date());
  await waitForDueJobs(server);
}

function listReminders({ id }: { id: string }) {
  const emails = senders.email.send.mock.calls.map(([email]) => email);
  return emails.filter(
    (email) => email.packageId === id && [FREE_STORAGE_SUBJECT, HOLD_SUBJECT].includes(email.subject),
  );
}

it('sends nothing before a reminder is due', async () => {
  const { arrivedPackage } = await createArrival();

  await dispatchAt('2027-01-09T12:00-05:00');

  expect(listReminders(arrivedPackage)).toEqual([]);
});

it('sends one reminder before free storage ends and one before the hold ends', async () => {
  const { arrivedPackage } = await createArrival();

  for (const instant of [
    FREE_STORAGE_REMINDER_TIME,
    '2027-01-11T10:00-05:00',
    HOLD_REMINDER_TIME,
    '2027-02-03T10:00-05:00',
  ]) {
    await dispatchAt(instant);
  }

  expect(listReminders(arrivedPackage)).toMatchObject([{ subject: FREE_STORAGE_SUBJECT }, { subject: HOLD_SUBJECT }]);
});

it('sends a reminder once when several instances dispatch concurrently', async () => {
  const { arrivedPackage } = await createArrival();

  await Promise.all(Array.from({ length: 4 }, () => dispatchAt(FREE_STORAGE_REMINDER_TIME)));

  expect(listReminders(arrivedPackage)).toHaveLength(1);
});

it('includes the storage owed in the fee of the hold reminder', async () => {
  const { arrivedPackage } = await createArrival();

  await dispatchAt(HOLD_REMINDER_TIME);

  // 4.50 plus 21 days at 1.10.
  expect(listReminders(arrivedPackage)[0]!.text).toContain('Fee today US$27.60.');
});

it('holds a reminder that is found at night until the next morning', async () => {
  const { arrivedPackage } = await createArrival();

  await dispatchAt('2027-01-10T23:00-05:00');
  expect(listReminders(arrivedPackage)).toHaveLength(0);

  await dispatchAt('2027-01-11T10:00-05:00');
  expect(listReminders(arrivedPackage)).toHaveLength(1);
});

it('drops a reminder whose deadline has passed', async () => {
  const { arrivedPackage } = await createArrival();

  await dispatchAt('2027-01-13T10:00-05:00');

  expect(listReminders(arrivedPackage)).toEqual([]);
});

it.each([PICKUP_BY_IDENTITY, RETURN])('sends no reminder after status $status', async (event) => {
  const { user, arrivedPackage } = await createArrival();
  await postEvent(user, arrivedPackage, event);

  await dispatchAt(FREE_STORAGE_REMINDER_TIME);

  expect(listReminders(arrivedPackage)).toEqual([]);
});

it('does not retry a reminder after pickup', async () => {
  const { user, arrivedPackage } = await createArrival();
  senders.email.send.mockRejectedValue(new Error('SMTP unavailable'));
  await dispatchAt(FREE_STORAGE_REMINDER_TIME);
  await postEvent(user, arrivedPackage, PICKUP_BY_IDENTITY);
  senders.email.send.mockReset();

  await retryFailedJobs(server);

  expect(listReminders(arrivedPackage)).toEqual([]);
});

it('follows only the latest arrival of a redelivered package', async () => {
  const { user, arrivedPackage } = await createArrival();
  await postEvent(user, arrivedPackage, RETURN);
  setClock('2027-01-08T12:00-05:00');
  await postEvent(user, arrivedPackage, ARRIVAL);

  await dispatchAt(FREE_STORAGE_REMINDER_TIME);
  await dispatchAt('2027-01-13T10:00-05:00');

  expect(listReminders(arrivedPackage)).toMatchObject([{ text: expect.stringContaining('free through Jan 15') }]);
});
