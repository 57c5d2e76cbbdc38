import { describe, expect, it } from 'vitest';

import {
  ARRIVAL,
  buildNewPackage,
  createLocation,
  createPackage,
  listPackages,
  PICKUP_BY_IDENTITY,
  postEvent,
  RETURN,
  updateLocation,
} from '../../tests/packageFixtures.ts';
import { startTestServer } from '../../tests/testServer.ts';
import { createUser } from '../../tests/userFixtures.ts';

const server = await startTestServer();

describe('the package of an event', () => {
  it.each([
    ['770000123455', '1001900000000009823000770000123455'],
    ['9400100000000000123453', '420982309400100000000000123453'],
  ])('is the saved %s when staff scan %s', async (savedNumber, scannedNumber) => {
    const user = await createUser(server);
    const savedPackage = await createPackage(user, { trackingNumber: savedNumber });

    await postEvent(user, savedPackage, { ...ARRIVAL, trackingNumber: scannedNumber });

    expect(await listPackages(user)).toMatchObject([{ id: savedPackage.id, status: 'arrived' }]);
  });

  it('is created under its printed number if the shopper never saved it', async () => {
    const user = await createUser(server);
    const label = await buildNewPackage(server, { trackingNumber: '1001900000000009823000770000123455' });

    await postEvent(user, label, ARRIVAL);

    expect(await listPackages(user)).toMatchObject([
      { trackingNumber: '770000123455', carrier: 'FedEx', events: [{ status: 'arrived' }] },
    ]);
  });

  it("is only the named customer's when two users saved the number", async () => {
    const [user, otherUser] = [await createUser(server), await createUser(server)];
    const label = await buildNewPackage(server);
    await createPackage(otherUser, label);
    await createPackage(user, label);

    await postEvent(user, label, ARRIVAL);

    expect(await listPackages(user)).toMatchObject([{ status: 'arrived' }]);
    expect(await listPackages(otherUser)).toMatchObject([{ status: 'expected' }]);
  });

  it.each([ARRIVAL, RETURN])('is not found for an unknown customer ID ($status)', async (event) => {
    const user = await createUser(server);

    const response = await postEvent(user, await createPackage(user), { ...event, customerId: 'ZZZZZZZZ' });

    expect(response).toMatchObject({ status: 404, body: { code: 'unknown_customer' } });
  });

  it('is not created by a pickup', async () => {
    const response = await postEvent(await createUser(server), await buildNewPackage(server), PICKUP_BY_IDENTITY);

    expect(response).toMatchObject({ status: 404, body: { code: 'unknown_package' } });
  });
});

describe('an event at another location', () => {
  it.each([
    ['expected', RETURN],
    ['arrived', ARRIVAL],
    ['arrived', PICKUP_BY_IDENTITY],
    ['arrived', RETURN],
    ['picked_up', ARRIVAL],
    ['picked_up', RETURN],
    ['returned', PICKUP_BY_IDENTITY],
  ] as const)('is a 403 that does not disclose the status %s: %j', async (status, event) => {
    const user = await createUser(server);
    const savedPackage = await createPackage(user, { status });

    const response = await postEvent(user, savedPackage, { ...event, locationId: (await createLocation(server)).id });

    expect(response).toMatchObject({
      status: 403,
      body: { code: 'forbidden_location', message: expect.not.stringContaining(status) },
    });
  });
});

describe('an invalid transition', () => {
  it.each([
    ['expected', PICKUP_BY_IDENTITY],
    ['expected', RETURN],
    ['arrived', ARRIVAL],
    ['picked_up', ARRIVAL],
    ['picked_up', PICKUP_BY_IDENTITY],
    ['picked_up', RETURN],
    ['returned', PICKUP_BY_IDENTITY],
    ['returned', RETURN],
  ] as const)('from %s by %j is a 409 that names both statuses', async (status, event) => {
    const user = await createUser(server);

    const response = await postEvent(user, await createPackage(user, { status }), event);

    expect(response).toMatchObject({
      status: 409,
      body: { code: 'invalid_transition', message: expect.stringContaining(`from ${status} to ${event.status}`) },
    });
  });
});

describe('a deactivated location', () => {
  it.each([
    ['expected', ARRIVAL],
    ['arrived', PICKUP_BY_IDENTITY],
    ['arrived', RETURN],
  ] as const)('still accepts for its %s package %j', async (status, event) => {
    const user = await createUser(server);
    const savedPackage = await createPackage(user, { status });
    await updateLocation(server, savedPackage.locationId, { active: false });

    expect((await postEvent(user, savedPackage, event)).body.status).toBe(event.status);
  });

  it('rejects an arrival that was not expected there', async () => {
    const location = await createLocation(server, { active: false });
    const label = await buildNewPackage(server, { locationId: location.id });

    const response = await postEvent(await createUser(server), label, ARRIVAL);

    expect(response.body).toHaveProperty('fieldErrors.locationId');
  });
});
