import { describe, expect, it } from 'vitest';

import { countStatuses } from '../../tests/apiClient.ts';
import {
  buildNewPackage,
  createLocation,
  createPackage,
  insertExpectedPackages,
  listPackages,
  postPackage,
  updateLocation,
} from '../../tests/packageFixtures.ts';
import { listPackageMessages } from '../../tests/sentMessages.ts';
import { startTestServer } from '../../tests/testServer.ts';
import { createUser } from '../../tests/userFixtures.ts';
import { MAX_EXPECTED_PACKAGE_COUNT } from './service.ts';

const server = await startTestServer();

describe('POST /packages', () => {
  it('saves 1Z999AA10123456784 as expected (acceptance check 6)', async () => {
    const user = await createUser(server);
    const fields = { trackingNumber: '1Z999AA10123456784', carrier: 'UPS', nickname: 'Desk lamp' } as const;

    const response = await postPackage(user, fields);

    expect(response.status).toBe(201);
    expect(await listPackages(user)).toMatchObject([{ ...fields, status: 'expected', pickupCode: null, feeDue: null }]);
  });

  it('starts the timeline without a notification', async () => {
    const savedPackage = await createPackage(await createUser(server));

    expect(savedPackage.events).toMatchObject([{ status: 'expected', at: savedPackage.createdAt }]);
    expect(await listPackageMessages(server, savedPackage.id)).toEqual([]);
  });

  it.each([
    '\u202A1z999aa1\u200B0123456784\u202C\u00A0',
    'https://www.ups.com/track?loc=en_US&tracknum=1Z999AA10123456784',
  ])('stores %j as 1Z999AA10123456784', async (trackingNumber) => {
    const response = await postPackage(await createUser(server), { trackingNumber });

    expect(response.body.trackingNumber).toBe('1Z999AA10123456784');
  });

  it.each(['https://shop.example/orders/12345678', '1234567', '1'.repeat(41)])('rejects %s', async (trackingNumber) => {
    const response = await postPackage(await createUser(server), { trackingNumber });

    expect(response).toMatchObject({ status: 400, body: { fieldErrors: { trackingNumber: expect.any(String) } } });
  });

  it('rejects a nickname of 61 characters', async () => {
    const response = await postPackage(await createUser(server), { nickname: 'a'.repeat(61) });

    expect(response.body).toMatchObject({ fieldErrors: { nickname: 'Use at most 60 characters.' } });
  });

  it('ignores a status in the body', async () => {
    const user = await createUser(server);

    const response = await user.client.post('/packages', { ...(await buildNewPackage(server)), status: 'arrived' });

    expect(response.body).toMatchObject({ status: 'expected' });
  });

  it('rejects an unknown location', async () => {
    const response = await postPackage(await createUser(server), { locationId: 'unknown' });

    expect(response.body).toHaveProperty('fieldErrors.locationId');
  });

  it('rejects a deactivated location', async () => {
    const location = await createLocation(server, { active: false });

    const response = await postPackage(await createUser(server), { locationId: location.id });

    expect(response.body).toHaveProperty('fieldErrors.locationId');
  });

  it('enforces the limit on expected packages under concurrent requests', async () => {
    const user = await createUser(server);
    const locationId = await insertExpectedPackages(user, MAX_EXPECTED_PACKAGE_COUNT - 1);

    expect(await countStatuses(4, () => postPackage(user, { locationId }))).toEqual({ 201: 1, 422: 3 });
  });
});

describe('a duplicate tracking number', () => {
  it('returns the existing package and adds none (acceptance check 7)', async () => {
    const user = await createUser(server);
    const existingPackage = await createPackage(user, { trackingNumber: '1Z999AA10123456784' });

    const response = await postPackage(user, { trackingNumber: '1Z999AA10123456784' });

    expect(response).toMatchObject({ status: 409, body: { code: 'duplicate_tracking_number', existingPackage } });
    expect(await listPackages(user)).toHaveLength(1);
  });

  it.each([
    ['9400 1000 0000 0000 1234 53', '9400100000000000123453'],
    ['770000123455', '1001900000000009823000770000123455'],
    ['9205500000000000123458', '05500000000000123458'],
  ])('is detected between %s and %s', async (savedNumber, repeatedNumber) => {
    const user = await createUser(server);
    const existingPackage = await createPackage(user, { trackingNumber: savedNumber });

    expect((await postPackage(user, { trackingNumber: repeatedNumber })).body).toMatchObject({ existingPackage });
  });

  it('creates one package from concurrent retries', async () => {
    const user = await createUser(server);
    const newPackage = await buildNewPackage(server);

    expect(await countStatuses(4, () => postPackage(user, newPackage))).toEqual({ 201: 1, 409: 3 });
  });

  it('is reported to a retry even after the location was deactivated', async () => {
    const user = await createUser(server);
    const newPackage = await buildNewPackage(server);
    await postPackage(user, newPackage);
    await updateLocation(server, newPackage.locationId, { active: false });

    expect((await postPackage(user, newPackage)).status).toBe(409);
  });

  it('is not a number that is merely part of a saved one', async () => {
    const user = await createUser(server);
    await createPackage(user, { trackingNumber: 'AB123456789' });

    expect((await postPackage(user, { trackingNumber: '123456789' })).status).toBe(201);
  });

  it('is allowed for another user', async () => {
    const { trackingNumber } = await createPackage(await createUser(server));

    expect((await postPackage(await createUser(server), { trackingNumber })).status).toBe(201);
  });
});
