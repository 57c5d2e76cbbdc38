import { eq, sql } from 'drizzle-orm';

import { defineStatement } from '../db/client.ts';
import { createPlaceholders } from '../db/placeholders.ts';
import { packages, staffEvents, statusEvents, users, type PackageRow } from '../db/tables.ts';

const CHANGEABLE_COLUMNS = [
  'status',
  'locationId',
  'pickupCode',
  'wrongCodeCount',
  'codeLockedUntil',
  'recipientName',
  'packageSize',
  'timezone',
  'currency',
  'sizeFee',
  'dailyStorageFee',
  'freeStorageEndDate',
  'holdEndDate',
  'storageFeeAtPickup',
  'arrivedAt',
  'pickedUpAt',
] as const;

export type PackageChanges = Partial<Pick<PackageRow, (typeof CHANGEABLE_COLUMNS)[number]>>;

export const lockCustomer = defineStatement('lock_customer', (executor) =>
  executor
    .select({ id: users.id })
    .from(users)
    .where(eq(users.customerId, sql.placeholder('customerId')))
    .for('no key update'),
);

export const insertPackage = defineStatement('insert_unsaved_package', (executor) =>
  executor
    .insert(packages)
    .values(createPlaceholders(['userId', 'customerId', 'locationId', 'trackingNumber', 'canonicalNumber', 'carrier']))
    .returning(),
);

export const savePackageChanges = defineStatement('save_package_changes', (executor) =>
  executor
    .update(packages)
    .set({ ...createPlaceholders(CHANGEABLE_COLUMNS), updatedAt: sql`now()` })
    .where(eq(packages.id, sql.placeholder('id'))),
);

export const insertStatusEvent = defineStatement('insert_status_event', (executor) =>
  executor
    .insert(statusEvents)
    .values(createPlaceholders(['packageId', 'status', 'locationId', 'at', 'note']))
    .returning({ id: statusEvents.id }),
);

export const insertStaffEvent = defineStatement('insert_staff_event', (executor) =>
  executor
    .insert(staffEvents)
    .values(createPlaceholders(['locationId', 'eventId', 'staffKeyId', 'requestHash', 'result']))
    .onConflictDoNothing(),
);
