import { and, eq, isNull, or, sql } from 'drizzle-orm';
import type { MiddlewareHandler } from 'hono';

import { getBearerToken } from '../auth/sessions.ts';
import { computeSha256, generateToken } from '../crypto.ts';
import { defineStatement, type Executor } from '../db/client.ts';
import { staffKeys } from '../db/tables.ts';
import { ApiError } from '../http/errors.ts';
import { locations } from '../locations/table.ts';
import { OperatorError } from '../operatorError.ts';

const KEY_PREFIX = 'hpk_';
const KEY_ID_LENGTH = 12;

export type StaffKey = typeof staffKeys.$inferSelect;

const selectActiveKey = defineStatement('select_staff_key', (executor) =>
  executor
    .select()
    .from(staffKeys)
    .where(and(eq(staffKeys.keyHash, sql.placeholder('keyHash')), isNull(staffKeys.revokedAt))),
);

/** Returns the key; only its hash is stored. A null `locationId` makes it valid at every location. */
export async function createStaffKey(executor: Executor, locationId: string | null): Promise<string> {
  if (locationId !== null && (await executor.$count(locations, eq(locations.id, locationId))) === 0) {
    throw new OperatorError(`No location has the ID "${locationId}". export-locations lists the IDs.`);
  }
  const key = KEY_PREFIX + generateToken();
  await executor.insert(staffKeys).values({ id: key.slice(0, KEY_ID_LENGTH), keyHash: computeSha256(key), locationId });
  return key;
}

export async function listStaffKeys(executor: Executor): Promise<StaffKey[]> {
  return executor.select().from(staffKeys).orderBy(staffKeys.createdAt);
}

/** Returns the ID of the revoked key. Revoking a key again changes nothing. */
export async function revokeStaffKey(executor: Executor, keyOrId: string): Promise<string> {
  const [revokedKey] = await executor
    .update(staffKeys)
    .set({ revokedAt: sql`coalesce(${staffKeys.revokedAt}, now())` })
    .where(or(eq(staffKeys.id, keyOrId), eq(staffKeys.keyHash, computeSha256(keyOrId))))
    .returning();
  if (!revokedKey) throw new OperatorError('No staff key has this value or ID. list-staff-keys lists the IDs.');
  return revokedKey.id;
}

export function assertKeyCoversLocation(staffKey: StaffKey, locationId: string): void {
  if (staffKey.locationId !== null && staffKey.locationId !== locationId) {
    throw new ApiError('forbidden_location', `This key is limited to location ${staffKey.locationId}.`);
  }
}

/** Sets the `staffKey` variable from the bearer token, or throws `unauthorized`. */
export function createStaffKeyMiddleware(executor: Executor): MiddlewareHandler<{ Variables: { staffKey: StaffKey } }> {
  return async (context, next) => {
    const [staffKey] = await selectActiveKey(executor, { keyHash: computeSha256(getBearerToken(context) ?? '') });
    if (!staffKey) throw new ApiError('unauthorized', 'The staff key is missing, unknown or revoked.');
    context.set('staffKey', staffKey);
    await next();
  };
}
