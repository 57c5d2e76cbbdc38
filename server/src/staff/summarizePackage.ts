import type { PackageRow } from '../db/tables.ts';
import { calculateFees } from '../packages/fees.ts';
import type { PackageSummary } from './schemas.ts';

/** What staff may see of a package: never its pickup code or nickname. */
export function summarizePackage(row: PackageRow, now: Date): PackageSummary {
  return {
    packageId: row.id,
    status: row.status,
    locationId: row.locationId,
    customerId: row.customerId,
    trackingNumber: row.trackingNumber,
    carrier: row.carrier,
    packageSize: row.packageSize,
    currency: row.currency,
    feeDue: calculateFees(row, now).feeDue,
    arrivedAt: row.arrivedAt?.toISOString() ?? null,
    holdEndDate: row.holdEndDate,
  };
}
