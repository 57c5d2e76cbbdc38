import { randomUUID } from 'node:crypto';

import { Argument, Command } from 'commander';
import { desc, eq } from 'drizzle-orm';

import { withDatabase, type Database } from '../src/db/client.ts';
import { assertDatabaseIsMigrated } from '../src/db/migrate.ts';
import { packages, type PackageRow } from '../src/db/tables.ts';
import { errorResponseSchema } from '../src/http/errors.ts';
import { exitWithError } from '../src/lifecycle.ts';
import { OperatorError } from '../src/operatorError.ts';
import { getCanonicalNumber } from '../src/packages/canonicalNumber.ts';
import { createStaffKey, revokeStaffKey } from '../src/staff/keys.ts';
import type { StaffEvent } from '../src/staff/schemas.ts';
import { normalizeTrackingNumber } from '../src/tracking/trackingNumber.ts';
import { getDevDatabaseUrl, getDevPort } from './environment.ts';

const EVENT_DETAILS = {
  arrived: { status: 'arrived', packageSize: 'small' },
  picked_up: { status: 'picked_up', identityChecked: true },
  returned: { status: 'returned' },
} as const;

/** If several accounts saved the number, returns the package saved last. */
async function findSavedPackage(database: Database, input: string): Promise<PackageRow> {
  const canonicalNumber = getCanonicalNumber(normalizeTrackingNumber(input) ?? input);
  const [row] = await database
    .select()
    .from(packages)
    .where(eq(packages.canonicalNumber, canonicalNumber))
    .orderBy(desc(packages.createdAt));
  if (!row) throw new OperatorError(`No account has saved ${input}. Add it in the app first.`);
  return row;
}

async function postStaffEvent(staffKey: string, event: StaffEvent): Promise<void> {
  const port = getDevPort();
  const response = await fetch(`http://localhost:${port}/staff/events`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${staffKey}`, 'Content-Type': 'application/json' },
    body: JSON.stringify(event),
  }).catch(() => {
    throw new OperatorError(
      `No development server answers on port ${port}. Start it with \`npm run dev\`, or set PORT.`,
    );
  });
  if (!response.ok) throw new OperatorError(errorResponseSchema.parse(await response.json()).message);
}

async function logEvent(database: Database, input: string, requestedStatus?: StaffEvent['status']): Promise<void> {
  await assertDatabaseIsMigrated(database);
  const { locationId, customerId, trackingNumber, status: currentStatus } = await findSavedPackage(database, input);
  const status = requestedStatus ?? (currentStatus === 'arrived' ? 'picked_up' : 'arrived');
  const event = { eventId: randomUUID(), locationId, customerId, trackingNumber, ...EVENT_DETAILS[status] };

  const staffKey = await createStaffKey(database, locationId);
  try {
    await postStaffEvent(staffKey, event);
  } finally {
    await revokeStaffKey(database, staffKey);
  }
  console.log(`${trackingNumber} (customer ${customerId}, location ${locationId}): ${currentStatus} → ${status}`);
}

await new Command('dev:event')
  .description("Posts a staff event to the running development server, as a location's back office would.")
  .argument('<trackingNumber>', 'a number that an account has saved')
  .addArgument(
    new Argument('[status]', 'default: arrived, or picked_up once arrived').choices(Object.keys(EVENT_DETAILS)),
  )
  .action((input: string, status?: StaffEvent['status']) =>
    withDatabase(getDevDatabaseUrl(), (database) => logEvent(database, input, status)),
  )
  .parseAsync()
  .catch(exitWithError);
