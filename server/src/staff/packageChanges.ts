import { generateSixDigitCode } from '../crypto.ts';
import type { PackageRow } from '../db/tables.ts';
import type { LocationRow } from '../locations/table.ts';
import { getLocalDate } from '../locations/timezones.ts';
import type { ReminderTerms } from '../notifications/reminderSchedule.ts';
import { addDays, calculateFees } from '../packages/fees.ts';
import type { PackageSize } from '../packages/size.ts';
import type { PackageChanges } from './eventStatements.ts';
import type { StaffEvent } from './schemas.ts';

/** A package that has left the location needs neither its code nor a deleted account's name. */
const DEPARTURE_CHANGES = { pickupCode: null, recipientName: null };

/** The local date of `arrivedAt` is day 0. */
export function getStorageTerms(location: LocationRow, arrivedAt: Date): ReminderTerms {
  const arrivalDate = getLocalDate(arrivedAt, location.timezone);
  return {
    arrivedAt,
    timezone: location.timezone,
    dailyStorageFee: location.dailyStorageFee,
    freeStorageEndDate: addDays(arrivalDate, location.freeStorageDays),
    holdEndDate: addDays(arrivalDate, location.holdDays),
  };
}

function getArrivalChanges(location: LocationRow, packageSize: PackageSize, arrivedAt: Date): PackageChanges {
  const sizeFees = { small: location.smallFee, medium: location.mediumFee, large: location.largeFee };
  return {
    ...getStorageTerms(location, arrivedAt),
    locationId: location.id,
    packageSize,
    currency: location.currency,
    sizeFee: sizeFees[packageSize],
    pickupCode: generateSixDigitCode(),
    wrongCodeCount: 0,
    codeLockedUntil: null,
  };
}

/** Returns the columns that `event` changes besides `status` and `updatedAt`. */
export function getPackageChanges(
  row: PackageRow,
  event: StaffEvent,
  location: LocationRow,
  occurredAt: Date,
): PackageChanges {
  switch (event.status) {
    case 'arrived':
      return getArrivalChanges(location, event.packageSize, occurredAt);
    case 'picked_up':
      return {
        ...DEPARTURE_CHANGES,
        pickedUpAt: occurredAt,
        storageFeeAtPickup: calculateFees(row, occurredAt).storageFee,
      };
    case 'returned':
      return DEPARTURE_CHANGES;
  }
}
