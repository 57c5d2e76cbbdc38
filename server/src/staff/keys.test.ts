import { describe, expect, it } from 'vitest';

import { createApiClient } from '../../tests/apiClient.ts';
import { dumpDatabase } from '../../tests/dumpDatabase.ts';
import { ARRIVAL, buildEvent, buildNewPackage, createLocation, createPackage } from '../../tests/packageFixtures.ts';
import { startTestServer } from '../../tests/testServer.ts';
import { createUser } from '../../tests/userFixtures.ts';
import { createStaffKey, revokeStaffKey } from './keys.ts';

const server = await startTestServer();

async function createLocationKey() {
  const { id: locationId } = await createLocation(server);
  const key = await createStaffKey(server.database, locationId);
  return { key, locationId, client: createApiClient(server.url, key) };
}

describe('a staff key', () => {
  it('is not stored', async () => {
    const { key } = await createLocationKey();

    expect(await dumpDatabase(server.database)).not.toContain(key);
  });

  it('logs events at its location', async () => {
    const { client, locationId } = await createLocationKey();
    const event = buildEvent(await createUser(server), await buildNewPackage(server, { locationId }), ARRIVAL);

    expect((await client.post('/staff/events', event)).status).toBe(200);
  });

  it('cannot log events at another location', async () => {
    const { client } = await createLocationKey();
    const event = buildEvent(await createUser(server), await buildNewPackage(server), ARRIVAL);

    expect(await client.post('/staff/events', event)).toMatchObject({
      status: 403,
      body: { code: 'forbidden_location' },
    });
  });

  it("cannot list another location's packages", async () => {
    const { client } = await createLocationKey();
    const otherLocation = await createLocation(server);

    expect((await client.get(`/staff/packages?locationId=${otherLocation.id}`)).status).toBe(403);
  });

  it("finds a customer's packages only at its location", async () => {
    const { client, locationId } = await createLocationKey();
    const user = await createUser(server);
    await createPackage(user, { locationId });
    await createPackage(user);

    const response = await client.get(`/staff/packages?customerId=${user.customerId}`);

    expect(response.body).toMatchObject({ packages: [{ locationId }] });
  });

  it('stops working once revoked', async () => {
    const { key, client } = await createLocationKey();

    await revokeStaffKey(server.database, key);

    expect((await client.get('/staff/packages')).status).toBe(401);
  });

  it('cannot be replaced by a session token', async () => {
    const user = await createUser(server);

    const response = await user.client.post('/staff/events', buildEvent(user, await createPackage(user), ARRIVAL));

    expect(response.status).toBe(401);
  });

  it('cannot be created for an unknown location', async () => {
    await expect(createStaffKey(server.database, 'unknown')).rejects.toThrow('No location has the ID "unknown".');
  });
});
