import { isDeepStrictEqual } from 'node:util';

import { and, eq, sql } from 'drizzle-orm';
import { z } from 'zod';

import { getFirstRow, runTransaction, type Database, type Transaction } from '../db/client.ts';
import { packages, statusEvents, type PackageRow } from '../db/tables.ts';
import { ApiError } from '../http/errors.ts';
import { lockUser } from '../users/queries.ts';
import { getCanonicalNumber } from './canonicalNumber.ts';
import { assertLocationIsActive } from './destination.ts';
import { lockMatchingPackage } from './matchingPackage.ts';
import { packageView, serializePackage } from './packageView.ts';
import type { NewPackage, Package, PackageUpdate } from './schemas.ts';

export const MAX_EXPECTED_PACKAGE_COUNT = 200;

async function getPackage(transaction: Transaction, packageId: string): Promise<Package> {
  const rows = await transaction.select({ view: packageView }).from(packages).where(eq(packages.id, packageId));
  return serializePackage(getFirstRow(rows).view, new Date());
}

function createNotFoundError(): ApiError {
  return new ApiError('not_found', 'We can’t find that package.');
}

/** Throws `not_found` alike for a malformed ID, an unknown one and another user's package. */
async function lockOwnPackage(transaction: Transaction, userId: string, packageId: string): Promise<PackageRow> {
  if (!z.regexes.guid.test(packageId)) throw createNotFoundError();
  const [row] = await transaction
    .select()
    .from(packages)
    .where(and(eq(packages.id, packageId), eq(packages.userId, userId)))
    .for('update');
  if (!row) throw createNotFoundError();
  return row;
}

async function assertIsNotDuplicate(
  transaction: Transaction,
  customerId: string,
  trackingNumber: string,
): Promise<void> {
  const duplicate = await lockMatchingPackage(transaction, customerId, trackingNumber);
  if (duplicate) {
    const existingPackage = await getPackage(transaction, duplicate.id);
    throw new ApiError('duplicate_tracking_number', 'You’re already tracking this package.', { existingPackage });
  }
}

async function assertIsBelowLimit(transaction: Transaction, userId: string): Promise<void> {
  const expectedCount = await transaction.$count(
    packages,
    and(eq(packages.userId, userId), eq(packages.status, 'expected')),
  );
  if (expectedCount >= MAX_EXPECTED_PACKAGE_COUNT) {
    throw new ApiError(
      'package_limit_reached',
      `You can have up to ${MAX_EXPECTED_PACKAGE_COUNT} expected packages. Delete one you no longer expect.`,
    );
  }
}

export async function createPackage(
  transaction: Transaction,
  userId: string,
  newPackage: NewPackage,
): Promise<Package> {
  const { customerId } = await lockUser(transaction, userId);
  // A duplicate is reported first, so the retry of a request whose response was lost never fails for another reason.
  await assertIsNotDuplicate(transaction, customerId, newPackage.trackingNumber);
  await assertLocationIsActive(transaction, newPackage.locationId, 'locationId');
  await assertIsBelowLimit(transaction, userId);

  const { id } = getFirstRow(
    await transaction
      .insert(packages)
      .values({ ...newPackage, userId, customerId, canonicalNumber: getCanonicalNumber(newPackage.trackingNumber) })
      .returning(),
  );
  await transaction.insert(statusEvents).values({ packageId: id, status: 'expected' });
  return getPackage(transaction, id);
}

export function updatePackage(
  database: Database,
  userId: string,
  packageId: string,
  update: PackageUpdate,
): Promise<Package> {
  return runTransaction(database, async (transaction) => {
    const row = await lockOwnPackage(transaction, userId, packageId);
    if (update.locationId !== undefined && update.locationId !== row.locationId) {
      if (row.status !== 'expected') {
        throw new ApiError('package_not_expected', 'This package has already arrived, so its location can’t change.');
      }
      await assertLocationIsActive(transaction, update.locationId, 'locationId');
    }
    const hasChanges = !isDeepStrictEqual({ ...row, ...update }, row);
    if (hasChanges) {
      await transaction
        .update(packages)
        .set({ ...update, updatedAt: sql`now()` })
        .where(eq(packages.id, packageId));
    }
    return getPackage(transaction, packageId);
  });
}

export function deletePackage(database: Database, userId: string, packageId: string): Promise<void> {
  return runTransaction(database, async (transaction) => {
    const row = await lockOwnPackage(transaction, userId, packageId);
    if (row.status !== 'expected') {
      throw new ApiError('package_not_expected', 'This package has already arrived, so it stays in your history.');
    }
    await transaction.delete(packages).where(eq(packages.id, packageId));
  });
}
