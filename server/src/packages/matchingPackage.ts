import { and, eq, sql } from 'drizzle-orm';

import { defineStatement, type Transaction } from '../db/client.ts';
import { packages, type PackageRow } from '../db/tables.ts';
import { getCanonicalNumber } from './canonicalNumber.ts';

const lockPackage = defineStatement('lock_matching_package', (executor) =>
  executor
    .select()
    .from(packages)
    .where(
      and(
        eq(packages.customerId, sql.placeholder('customerId')),
        eq(packages.canonicalNumber, sql.placeholder('canonicalNumber')),
      ),
    )
    .for('update'),
);

/** Locks and returns the customer's package that is stored under any form of `trackingNumber`. */
export async function lockMatchingPackage(
  transaction: Transaction,
  customerId: string,
  trackingNumber: string,
): Promise<PackageRow | undefined> {
  const [row] = await lockPackage(transaction, { customerId, canonicalNumber: getCanonicalNumber(trackingNumber) });
  return row;
}
