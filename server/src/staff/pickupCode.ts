import { eq } from 'drizzle-orm';

import type { Transaction } from '../db/client.ts';
import { packages, type PackageRow } from '../db/tables.ts';
import { createFieldError, createRateLimitError, type ApiError } from '../http/errors.ts';
import { MINUTE_MS } from '../time.ts';

const WRONG_CODES_PER_LOCKOUT = 5;
const LOCKOUT_MS = 15 * MINUTE_MS;

/**
 * Returns null if `pickupCode` releases the locked package `row`. The error is returned and not thrown because
 * `transaction` must commit for a wrong attempt to count.
 */
export async function checkPickupCode(
  transaction: Transaction,
  row: PackageRow,
  pickupCode: string | undefined,
): Promise<ApiError | null> {
  const remainingLockoutMs = (row.codeLockedUntil?.getTime() ?? 0) - Date.now();
  if (remainingLockoutMs > 0) return createRateLimitError(remainingLockoutMs);
  if (pickupCode === row.pickupCode) return null;

  const wrongCodeCount = row.wrongCodeCount + 1;
  const codeLockedUntil = wrongCodeCount % WRONG_CODES_PER_LOCKOUT === 0 ? new Date(Date.now() + LOCKOUT_MS) : null;
  await transaction.update(packages).set({ wrongCodeCount, codeLockedUntil }).where(eq(packages.id, row.id));
  return createFieldError('pickupCode', 'pickupCode does not match this package.', 'invalid_pickup_code');
}
