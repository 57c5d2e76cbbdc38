import { and, eq, gt, inArray, lt, or, sql, type SQL } from 'drizzle-orm';

import type { Executor } from '../db/client.ts';
import { packages, users } from '../db/tables.ts';
import { getLocalDate } from '../locations/timezones.ts';
import { getCanonicalNumber } from '../packages/canonicalNumber.ts';
import type { StaffPackageList, StaffPackageQuery } from './schemas.ts';
import { summarizePackage } from './summarizePackage.ts';

export const PAGE_SIZE = 200;

/** Local dates come from this server's time zone data; PostgreSQL's copy may be older. */
async function buildOverdueCondition(executor: Executor, scope: SQL | undefined, now: Date): Promise<SQL> {
  const isArrived = eq(packages.status, 'arrived');
  const rows = await executor
    .selectDistinct({ timezone: sql<string>`${packages.timezone}` })
    .from(packages)
    .where(and(scope, isArrived));
  const zoneConditions = rows.map(({ timezone }) =>
    and(isArrived, eq(packages.timezone, timezone), lt(packages.holdEndDate, getLocalDate(now, timezone))),
  );
  return or(...zoneConditions) ?? sql`false`;
}

function buildScope({ locationId, trackingNumber, customerId, cursor }: StaffPackageQuery): SQL | undefined {
  const conditions: SQL[] = [];
  if (locationId) conditions.push(eq(packages.locationId, locationId));
  if (trackingNumber) conditions.push(eq(packages.canonicalNumber, getCanonicalNumber(trackingNumber)));
  if (customerId) conditions.push(eq(packages.customerId, customerId));
  if (!trackingNumber && !customerId) conditions.push(inArray(packages.status, ['expected', 'arrived']));
  if (cursor) conditions.push(gt(packages.id, cursor));
  return and(...conditions);
}

export async function listStaffPackages(executor: Executor, query: StaffPackageQuery): Promise<StaffPackageList> {
  const now = new Date();
  const scope = buildScope(query);
  const overdue = sql<boolean>`(${await buildOverdueCondition(executor, scope, now)})`;
  const rows = await executor
    .select({ row: packages, userName: users.name, overdue })
    .from(packages)
    .leftJoin(users, eq(users.id, packages.userId))
    .where(and(scope, query.overdue === undefined ? undefined : eq(overdue, query.overdue)))
    .orderBy(packages.id)
    .limit(PAGE_SIZE);

  return {
    packages: rows.map(({ row, userName, overdue }) => ({
      ...summarizePackage(row, now),
      recipientName: userName ?? row.recipientName,
      overdue,
    })),
    nextCursor: rows[PAGE_SIZE - 1]?.row.id ?? null,
  };
}
