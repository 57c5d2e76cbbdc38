import { describe, expect, it } from 'vitest';

import { setClock } from '../../tests/clock.ts';
import {
  ARRIVAL,
  createLocation,
  createPackage,
  listPackages,
  PICKUP_BY_IDENTITY,
  postEvent,
  postPackage,
  updateLocation,
} from '../../tests/packageFixtures.ts';
import { startTestServer } from '../../tests/testServer.ts';
import { createUser } from '../../tests/userFixtures.ts';
import { packageListSchema } from './schemas.ts';
import { PACKAGE_STATUSES } from './status.ts';

const server = await startTestServer();

describe('GET /packages', () => {
  it('matches its contract in every status', async () => {
    const user = await createUser(server);
    for (const status of PACKAGE_STATUSES) await createPackage(user, { status });

    const { body } = await user.client.get('/packages');

    expect(body).toEqual(packageListSchema.parse(body));
  });

  it("omits other users' packages", async () => {
    await createPackage(await createUser(server));

    expect(await listPackages(await createUser(server))).toEqual([]);
  });

  it('lists the last updated package first', async () => {
    const user = await createUser(server);
    const [firstPackage, secondPackage] = [await createPackage(user), await createPackage(user)];

    await postEvent(user, firstPackage, ARRIVAL);

    expect(await listPackages(user)).toMatchObject([{ id: firstPackage.id }, { id: secondPackage.id }]);
  });

  it('includes a deactivated location and the offsets of its time zone', async () => {
    const user = await createUser(server);
    const location = await createLocation(server, { timezone: 'America/St_Johns' });
    await postPackage(user, { locationId: location.id });
    await updateLocation(server, location.id, { active: false });

    const { body } = await user.client.get('/packages');

    expect(body).toMatchObject({
      locations: [{ id: location.id }],
      timezoneOffsets: { 'America/St_Johns': expect.any(Array) },
    });
  });

  it.each(['picked_up', 'returned'] as const)('has no pickup code once %s', async (status) => {
    expect(await createPackage(await createUser(server), { status })).toMatchObject({ status, pickupCode: null });
  });
});

describe('the fee in GET /packages', () => {
  async function createPackageArrivedOnMarch1() {
    setClock('2027-03-01T17:00Z');
    const user = await createUser(server);
    const location = await createLocation(server, { smallFee: '4.50', dailyStorageFee: '1.10', freeStorageDays: 7 });
    return { user, arrivedPackage: await createPackage(user, { status: 'arrived', locationId: location.id }) };
  }

  it('includes storage after the free days', async () => {
    const { user } = await createPackageArrivedOnMarch1();

    setClock('2027-03-11T17:00Z');

    expect(await listPackages(user)).toMatchObject([
      { freeStorageEndDate: '2027-03-08', feeDate: '2027-03-11', sizeFee: '4.50', storageFee: '3.30', feeDue: '7.80' },
    ]);
  });

  it('stops at the time of the pickup, even if staff log it later', async () => {
    const { user, arrivedPackage } = await createPackageArrivedOnMarch1();
    setClock('2027-03-20T17:00Z');

    await postEvent(user, arrivedPackage, { ...PICKUP_BY_IDENTITY, occurredAt: '2027-03-10T17:00:00Z' });

    expect(await listPackages(user)).toMatchObject([{ feeDue: '6.70', feeDate: null }]);
  });

  it('ignores a price change after arrival', async () => {
    const { user, arrivedPackage } = await createPackageArrivedOnMarch1();
    await updateLocation(server, arrivedPackage.locationId, {
      smallFee: '9.00',
      dailyStorageFee: '5.00',
      freeStorageDays: 0,
    });

    setClock('2027-03-09T17:00Z');

    expect(await listPackages(user)).toMatchObject([{ feeDue: '5.60' }]);
  });
});
