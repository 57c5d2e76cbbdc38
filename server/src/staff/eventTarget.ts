import { getFirstRow, type Transaction } from '../db/client.ts';
import type { PackageRow } from '../db/tables.ts';
import { ApiError, createFieldError } from '../http/errors.ts';
import type { LocationRow } from '../locations/table.ts';
import { getCanonicalNumber } from '../packages/canonicalNumber.ts';
import { lockMatchingPackage } from '../packages/matchingPackage.ts';
import { isTransitionAllowed } from '../packages/status.ts';
import { detectCarrier } from '../tracking/carrier.ts';
import { listScanCandidates } from '../tracking/trackingNumber.ts';
import { insertPackage, lockCustomer } from './eventStatements.ts';
import type { StaffEvent } from './schemas.ts';

function createUnknownCustomerError({ customerId }: StaffEvent): ApiError {
  return new ApiError('unknown_customer', `No account has the customer ID ${customerId}.`);
}

/** A deactivated location still receives the packages that shoppers had already sent to it. */
function assertLocationAcceptsArrival(location: LocationRow, row: PackageRow | undefined): void {
  const isExpectedHere = row?.status === 'expected' && row.locationId === location.id;
  if (!location.active && !isExpectedHere) {
    throw createFieldError('locationId', `Location ${location.id} is deactivated and takes no new packages.`);
  }
}

/** The location is checked first, so that `invalid_transition` never discloses a status at another location. */
function assertEventApplies(row: PackageRow, event: StaffEvent): void {
  const isAllowed = isTransitionAllowed(row.status, event.status);
  const canChangeLocation = isAllowed && event.status === 'arrived';
  if (row.locationId !== event.locationId && !canChangeLocation) {
    throw new ApiError('forbidden_location', `The package is recorded at a location other than ${event.locationId}.`);
  }
  if (!isAllowed) {
    throw new ApiError(
      'invalid_transition',
      `The package's status cannot change from ${row.status} to ${event.status}.`,
    );
  }
}

async function insertUnsavedPackage(transaction: Transaction, userId: string, event: StaffEvent): Promise<PackageRow> {
  const { customerId, locationId } = event;
  const [trackingNumber] = listScanCandidates(event.trackingNumber);
  const canonicalNumber = getCanonicalNumber(trackingNumber);
  const carrier = detectCarrier(event.trackingNumber);
  const values = { userId, customerId, locationId, trackingNumber, canonicalNumber, carrier };
  return getFirstRow(await insertPackage(transaction, values));
}

/**
 * Returns the package that `event` may change, creating it for an arrival that the shopper never saved. The user and
 * the package stay locked until `transaction` ends, so concurrent events are checked one after another.
 */
export async function lockEventPackage(
  transaction: Transaction,
  event: StaffEvent,
  location: LocationRow,
): Promise<PackageRow> {
  const { customerId, trackingNumber } = event;
  const [user] = await lockCustomer(transaction, { customerId });
  const row = await lockMatchingPackage(transaction, customerId, trackingNumber);

  if (event.status === 'arrived') {
    if (!user) throw createUnknownCustomerError(event);
    assertLocationAcceptsArrival(location, row);
    if (!row) return insertUnsavedPackage(transaction, user.id, event);
  }
  if (!row) {
    if (!user) throw createUnknownCustomerError(event);
    throw new ApiError('unknown_package', `Customer ${customerId} has no package ${trackingNumber}.`);
  }
  assertEventApplies(row, event);
  return row;
}
