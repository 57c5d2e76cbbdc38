import { sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

import { packages, statusEvents } from '../db/tables.ts';
import { calculateFees, type FeeInputs, type Fees } from './fees.ts';
import type { Package } from './schemas.ts';

/** A `Package` before its fees are calculated. */
export type PackageView = Omit<Package, keyof Fees> & FeeInputs;

function formatInstant(column: PgColumn): SQL {
  return sql`to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

const eventsJson = sql`(
  select json_agg(
    json_build_object(
      'id', ${statusEvents.id},
      'packageId', ${statusEvents.packageId},
      'status', ${statusEvents.status},
      'at', ${formatInstant(statusEvents.at)},
      'note', ${statusEvents.note}
    )
    order by ${statusEvents.sequence}
  )
  from ${statusEvents}
  where ${statusEvents.packageId} = ${packages.id}
)`;

/** Selects a package with its timeline as one JSON value, which spares drizzle's per-column mapping of each row. */
export const packageView = sql<PackageView>`json_build_object(
  'id', ${packages.id},
  'userId', ${packages.userId},
  'trackingNumber', ${packages.trackingNumber},
  'carrier', ${packages.carrier},
  'nickname', ${packages.nickname},
  'locationId', ${packages.locationId},
  'status', ${packages.status},
  'pickupCode', ${packages.pickupCode},
  'timezone', ${packages.timezone},
  'currency', ${packages.currency},
  'sizeFee', ${packages.sizeFee}::text,
  'dailyStorageFee', ${packages.dailyStorageFee}::text,
  'storageFeeAtPickup', ${packages.storageFeeAtPickup}::text,
  'freeStorageEndDate', ${packages.freeStorageEndDate},
  'holdEndDate', ${packages.holdEndDate},
  'arrivedAt', ${formatInstant(packages.arrivedAt)},
  'pickedUpAt', ${formatInstant(packages.pickedUpAt)},
  'createdAt', ${formatInstant(packages.createdAt)},
  'updatedAt', ${formatInstant(packages.updatedAt)},
  'events', ${eventsJson}
)`;

export function serializePackage(view: PackageView, now: Date): Package {
  const { feeDue, sizeFee, storageFee, feeDate } = calculateFees(view, now);
  return {
    id: view.id,
    userId: view.userId,
    trackingNumber: view.trackingNumber,
    carrier: view.carrier,
    nickname: view.nickname,
    locationId: view.locationId,
    status: view.status,
    pickupCode: view.pickupCode,
    currency: view.currency,
    feeDue,
    sizeFee,
    storageFee,
    feeDate,
    dailyStorageFee: view.dailyStorageFee,
    freeStorageEndDate: view.freeStorageEndDate,
    holdEndDate: view.holdEndDate,
    arrivedAt: view.arrivedAt,
    pickedUpAt: view.pickedUpAt,
    createdAt: view.createdAt,
    updatedAt: view.updatedAt,
    events: view.events,
  };
}
