import { and, eq, or, sql } from 'drizzle-orm';

import { defineStatement, type Transaction } from '../db/client.ts';
import { packages, type PackageRow } from '../db/tables.ts';
import { listScanCandidates } from '../tracking/trackingNumber.ts';

/** Selects the customer's packages whose number contains `trackingNumber` or is contained in it. */
const lockSimilarPackages = defineStatement('lock_similar_packages', (executor) => {
  const trackingNumber = sql.placeholder('trackingNumber');
  const isSimilar = or(
    sql`strpos(${packages.trackingNumber}, ${trackingNumber}) > 0`,
    sql`strpos(${trackingNumber}, ${packages.trackingNumber}) > 0`,
  );
  return executor
    .select()
    .from(packages)
    .where(and(eq(packages.customerId, sql.placeholder('customerId')), isSimilar))
    .orderBy(packages.createdAt)
    .for('update');
});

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
  const rows = await lockSimilarPackages(transaction, { customerId, trackingNumber });
  return rows.find((row) =>
    listScanCandidates(row.trackingNumber).some((storedForm) => candidates.includes(storedForm)),
  );
}
