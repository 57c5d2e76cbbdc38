import { eq } from 'drizzle-orm';

import type { Transaction } from '../db/client.ts';
import { createFieldError } from '../http/errors.ts';
import { locations } from '../locations/table.ts';

/** Throws a validation error for `field` unless the location takes new packages. */
export async function assertLocationIsActive(
  transaction: Transaction,
  locationId: string,
  field: string,
): Promise<void> {
  const [location] = await transaction
    .select({ active: locations.active })
    .from(locations)
    .where(eq(locations.id, locationId));
  if (!location?.active) throw createFieldError(field, 'This location isn’t taking packages. Choose another one.');
}
