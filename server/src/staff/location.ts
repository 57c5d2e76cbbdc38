import { eq, sql } from 'drizzle-orm';

import { defineStatement, type Executor } from '../db/client.ts';
import { createFieldError } from '../http/errors.ts';
import { locations, type LocationRow } from '../locations/table.ts';

const selectLocation = defineStatement('select_location', (executor) =>
  executor
    .select()
    .from(locations)
    .where(eq(locations.id, sql.placeholder('locationId'))),
);

/** Returns the location, active or not. Throws a validation error for an unknown `locationId`. */
export async function requireLocation(executor: Executor, locationId: string): Promise<LocationRow> {
  const [location] = await selectLocation(executor, { locationId });
  if (!location) throw createFieldError('locationId', `No location has the ID ${locationId}.`);
  return location;
}
