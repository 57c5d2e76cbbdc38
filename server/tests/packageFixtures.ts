import { randomInt, randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';

import { generateSampleLocations } from '../dev/sampleDirectory/sampleDirectory.ts';
import { packages } from '../src/db/tables.ts';
import { locations, type LocationRow } from '../src/locations/table.ts';
import type { NewPackage, Package, PackageList } from '../src/packages/schemas.ts';
import type { PackageStatus } from '../src/packages/status.ts';
import type { StaffEventResult, StaffPackageList } from '../src/staff/schemas.ts';
import type { TestServer } from './testServer.ts';
import type { TestUser } from './userFixtures.ts';

type PackageLabel = Pick<Package, 'trackingNumber' | 'locationId'>;

const DEFAULT_LOCATION: LocationRow = {
  ...generateSampleLocations()[0]!,
  timezone: 'America/New_York',
  currency: 'USD',
  smallFee: '4.50',
  mediumFee: '7.00',
  largeFee: '12.25',
  dailyStorageFee: '1.10',
  freeStorageDays: 7,
  holdDays: 30,
};

export const ARRIVAL = { status: 'arrived', packageSize: 'small' };
export const PICKUP_BY_IDENTITY = { status: 'picked_up', identityChecked: true };
export const RETURN = { status: 'returned' };

export function createTrackingNumber() {
  return `TBA${randomInt(1e11, 1e12)}`;
}

export async function createLocation(server: TestServer, overrides: Partial<LocationRow> = {}) {
  const location = { ...DEFAULT_LOCATION, id: randomUUID(), ...overrides };
  await server.database.insert(locations).values(location);
  return location;
}

export async function updateLocation(server: TestServer, locationId: string, changes: Partial<LocationRow>) {
  await server.database.update(locations).set(changes).where(eq(locations.id, locationId));
}

export function buildEvent({ customerId }: TestUser, { trackingNumber, locationId }: PackageLabel, fields: object) {
  return { eventId: randomUUID(), locationId, customerId, trackingNumber, ...fields };
}

export function postEvent(user: TestUser, label: PackageLabel, fields: object) {
  return user.server.staffClient.post<StaffEventResult>('/staff/events', buildEvent(user, label, fields));
}

export async function lookUpPackages(server: TestServer, query: Record<string, string>) {
  const response = await server.staffClient.get<StaffPackageList>(`/staff/packages?${new URLSearchParams(query)}`);
  return response.body.packages;
}

export async function listPackages(user: TestUser) {
  return (await user.client.get<PackageList>('/packages')).body.packages;
}

export async function buildNewPackage(server: TestServer, overrides: Partial<NewPackage> = {}): Promise<NewPackage> {
  const locationId = overrides.locationId ?? (await createLocation(server)).id;
  return { trackingNumber: createTrackingNumber(), carrier: 'Other', locationId, ...overrides };
}

export async function postPackage(user: TestUser, overrides: Partial<NewPackage> = {}) {
  return user.client.post<Package>('/packages', await buildNewPackage(user.server, overrides));
}

/** Saves a package, at a new location by default, and posts the staff events that lead to `status`. */
export async function createPackage(user: TestUser, options: Partial<NewPackage> & { status?: PackageStatus } = {}) {
  const { status = 'expected', ...overrides } = options;
  const { body: savedPackage } = await postPackage(user, overrides);
  if (status !== 'expected') await postEvent(user, savedPackage, ARRIVAL);
  if (status === 'picked_up') await postEvent(user, savedPackage, PICKUP_BY_IDENTITY);
  if (status === 'returned') await postEvent(user, savedPackage, RETURN);
  return (await listPackages(user)).find(({ id }) => id === savedPackage.id)!;
}

/** Inserts `count` expected packages at one location with a single statement and returns the location's ID. */
export async function insertExpectedPackages({ server, id: userId, customerId }: TestUser, count: number) {
  const row = { ...(await buildNewPackage(server)), userId, customerId };
  const rows = Array.from({ length: count }, createTrackingNumber).map((trackingNumber) => ({
    ...row,
    trackingNumber,
    canonicalNumber: trackingNumber,
  }));
  await server.database.insert(packages).values(rows);
  return row.locationId;
}
