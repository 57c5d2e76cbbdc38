import { randomInt, randomUUID } from 'node:crypto';

import { eq, lt } from 'drizzle-orm';

import { hashPassword } from '../src/auth/passwords.ts';
import { runTransaction, type Database, type Transaction } from '../src/db/client.ts';
import { packages, statusEvents, users, type UserRow } from '../src/db/tables.ts';
import { locations } from '../src/locations/table.ts';
import { upsertLocations } from '../src/locations/upsertLocations.ts';
import { removeUnsentNotifications } from '../src/notifications/jobs.ts';
import { reminders } from '../src/notifications/table.ts';
import { createPackage } from '../src/packages/service.ts';
import { applyEvent } from '../src/staff/applyEvent.ts';
import { DAY_MS } from '../src/time.ts';
import { detectCarrier } from '../src/tracking/carrier.ts';
import { insertUser } from '../src/users/queries.ts';
import { generateSampleLocations } from './sampleDirectory/sampleDirectory.ts';
import { TEST_ACCOUNTS, TEST_PASSWORD, type SamplePackage } from './testAccounts.ts';

/** Returns a time from 18:00 to 21:00 UTC, which is within business hours across the continent. */
function createPastInstant(daysAgo: number): Date {
  const instant = new Date(Date.now() - daysAgo * DAY_MS);
  instant.setUTCHours(randomInt(18, 21), randomInt(60), 0, 0);
  return instant;
}

/** Uses the real services, then backdates the timestamps that they set to the current time. */
async function seedPackage(
  transaction: Transaction,
  { id: userId, customerId }: UserRow,
  sample: SamplePackage & { locationId: string },
): Promise<void> {
  const { trackingNumber, nickname, locationId } = sample;
  const carrier = detectCarrier(trackingNumber);
  const { id } = await createPackage(transaction, userId, { trackingNumber, carrier, nickname, locationId });
  const createdAt = createPastInstant(sample.savedDaysAgo);
  await transaction.update(statusEvents).set({ at: createdAt }).where(eq(statusEvents.packageId, id));

  let updatedAt = createdAt;
  for (const { daysAgo, ...details } of sample.events) {
    updatedAt = createPastInstant(daysAgo);
    const event = { eventId: randomUUID(), locationId, customerId, trackingNumber, ...details };
    await applyEvent(transaction, { ...event, occurredAt: updatedAt.toISOString() });
  }
  await transaction.update(packages).set({ createdAt, updatedAt }).where(eq(packages.id, id));
}

/**
 * Adds the sample directory and the test accounts, unless `database` has a location or user. Sends nothing. It is one
 * transaction, so an interrupted run leaves the database empty for the next.
 */
export function seedEmptyDatabase(database: Database): Promise<void> {
  return runTransaction(database, async (transaction) => {
    if ((await transaction.$count(locations)) + (await transaction.$count(users)) > 0) return;

    await upsertLocations(transaction, generateSampleLocations());
    const passwordHash = await hashPassword(TEST_PASSWORD);
    for (const { packages: samples, ...account } of TEST_ACCOUNTS) {
      const user = await insertUser(transaction, { ...account, passwordHash });
      for (const sample of samples) {
        await seedPackage(transaction, user, { locationId: account.defaultLocationId, ...sample });
      }
      await removeUnsentNotifications(transaction, user);
    }
    await transaction.delete(reminders).where(lt(reminders.dueAt, new Date()));
  });
}
