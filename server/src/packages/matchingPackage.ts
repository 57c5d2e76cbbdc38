import { and, eq, inArray, like, or } from 'drizzle-orm';

import type { Transaction } from '../db/client.ts';
import { packages, type PackageRow } from '../db/tables.ts';
import { listScanCandidates } from '../tracking/trackingNumber.ts';

/**
 * Locks and returns the customer's package with `trackingNumber`. A label's barcode can embed its shorter printed
 * number, and either form may be the stored one.
 */
export async function lockMatchingPackage(
  transaction: Transaction,
  customerId: string,
  trackingNumber: string,
): Promise<PackageRow | undefined> {
  const candidates = listScanCandidates(trackingNumber);
  const mayMatch = or(
    inArray(packages.trackingNumber, candidates),
    like(packages.trackingNumber, `%${trackingNumber}%`),
  );
  const rows = await transaction
    .select()
    .from(packages)
    .where(and(eq(packages.customerId, customerId), mayMatch))
    .orderBy(packages.createdAt)
    .for('update');
  return rows.find((row) =>
    listScanCandidates(row.trackingNumber).some((storedForm) => candidates.includes(storedForm)),
  );
}
