import { expect, it } from 'vitest';

import { createLocation, createPackage, listPackages, postEvent, postPackage } from '../../../tests/packageFixtures.ts';
import { startTestServer } from '../../../tests/testServer.ts';
import { createUser, type TestUser } from '../../../tests/userFixtures.ts';
import type { User } from '../../users/schemas.ts';
import type { Directory } from '../schemas.ts';
import type { LocationRow } from '../table.ts';
import { formatLocationsFile } from './exportLocations.ts';
import { importLocations } from './importLocations.ts';

const server = await startTestServer();

async function importAsInactive(location: LocationRow, isDryRun = false) {
  const fileContent = Buffer.from(formatLocationsFile([{ ...location, active: false }]));
  await importLocations(server.database, fileContent, { isDryRun });
}

async function fetchLocationIds() {
  const response = await server.guestClient.get<Directory>('/locations');
  return response.body.locations.map(({ id }) => id);
}

async function createUserWithDefault(location: LocationRow) {
  const user = await createUser(server);
  await user.client.patch('/me', { defaultLocationId: location.id });
  return user;
}

async function fetchDefaultLocationId(user: TestUser) {
  const response = await user.client.get<User>('/me');
  return response.body.defaultLocationId;
}

it("removes the location from a running server's directory", async () => {
  const location = await createLocation(server);
  await expect.poll(fetchLocationIds).toContain(location.id);

  await importAsInactive(location);

  await expect.poll(fetchLocationIds).not.toContain(location.id);
});

it('clears a default that names the location', async () => {
  const location = await createLocation(server);
  const user = await createUserWithDefault(location);

  await importAsInactive(location);

  expect(await fetchDefaultLocationId(user)).toBeNull();
});

it('keeps a default that names another location', async () => {
  const otherLocation = await createLocation(server);
  const user = await createUserWithDefault(otherLocation);

  await importAsInactive(await createLocation(server));

  expect(await fetchDefaultLocationId(user)).toBe(otherLocation.id);
});

it('keeps the default in a dry run', async () => {
  const location = await createLocation(server);
  const user = await createUserWithDefault(location);

  await importAsInactive(location, true);

  expect(await fetchDefaultLocationId(user)).toBe(location.id);
});

it('rejects a new package at once', async () => {
  const location = await createLocation(server);
  await importAsInactive(location);

  const response = await postPackage(await createUser(server), { locationId: location.id });

  expect(response.status).toBe(400);
});

it('lets a waiting package be collected with its code', async () => {
  const location = await createLocation(server);
  const user = await createUser(server);
  const arrivedPackage = await createPackage(user, { status: 'arrived', locationId: location.id });
  await importAsInactive(location);

  await postEvent(user, arrivedPackage, { status: 'picked_up', pickupCode: arrivedPackage.pickupCode });

  expect(await listPackages(user)).toMatchObject([{ status: 'picked_up' }]);
});
