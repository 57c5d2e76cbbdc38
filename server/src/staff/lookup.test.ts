import { describe, expect, it } from 'vitest';

import { setClock } from '../../tests/clock.ts';
import {
  buildNewPackage,
  createLocation,
  createPackage,
  insertExpectedPackages,
  lookUpPackages,
} from '../../tests/packageFixtures.ts';
import { startTestServer } from '../../tests/testServer.ts';
import { createUser } from '../../tests/userFixtures.ts';
import { PAGE_SIZE } from './lookup.ts';
import type { StaffPackageList } from './schemas.ts';

const server = await startTestServer();

describe('GET /staff/packages', () => {
  it('shows the name and fee, and neither the pickup code nor the nickname', async () => {
    const user = await createUser(server);
    const arrivedPackage = await createPackage(user, { status: 'arrived', nickname: 'Surprise' });
    const { id, locationId, trackingNumber, carrier, currency, feeDue, arrivedAt, holdEndDate } = arrivedPackage;

    expect(await lookUpPackages(server, { locationId })).toEqual([
      {
        packageId: id,
        status: 'arrived',
        recipientName: user.name,
        customerId: user.customerId,
        packageSize: 'small',
        overdue: false,
        locationId,
        trackingNumber,
        carrier,
        currency,
        feeDue,
        arrivedAt,
        holdEndDate,
      },
    ]);
  });

  it('omits packages that have left the location', async () => {
    const { locationId } = await createPackage(await createUser(server), { status: 'picked_up' });

    expect(await lookUpPackages(server, { locationId })).toEqual([]);
  });

  it('lists everyone who saved a scanned number', async () => {
    const label = await buildNewPackage(server, { trackingNumber: '770000123455' });
    await createPackage(await createUser(server, { name: 'Ana' }), label);
    await createPackage(await createUser(server, { name: 'Ben' }), label);
    await createPackage(await createUser(server, { name: 'Cy' }), { locationId: label.locationId });

    const matches = await lookUpPackages(server, { trackingNumber: '1001900000000009823000770000123455' });

    expect(matches.map(({ recipientName }) => recipientName).sort()).toEqual(['Ana', 'Ben']);
  });

  it('filters by a customer ID as printed on the label', async () => {
    const user = await createUser(server);
    const { id, locationId } = await createPackage(user);
    await createPackage(await createUser(server), { locationId });

    expect(await lookUpPackages(server, { customerId: `#${user.customerId}` })).toMatchObject([{ packageId: id }]);
  });

  it('continues from nextCursor', async () => {
    const locationId = await insertExpectedPackages(await createUser(server), PAGE_SIZE + 1);
    const path = `/staff/packages?locationId=${locationId}`;

    const { body: firstPage } = await server.staffClient.get<StaffPackageList>(path);
    const { body: lastPage } = await server.staffClient.get<StaffPackageList>(`${path}&cursor=${firstPage.nextCursor}`);

    const packageIds = [...firstPage.packages, ...lastPage.packages].map(({ packageId }) => packageId);
    expect(new Set(packageIds).size).toBe(PAGE_SIZE + 1);
    expect(lastPage.nextCursor).toBeNull();
  });

  it('rejects an unknown locationId', async () => {
    expect(await server.staffClient.get('/staff/packages?locationId=unknown')).toMatchObject({
      status: 400,
      body: { fieldErrors: { locationId: 'No location has the ID unknown.' } },
    });
  });

  it('rejects a misspelled filter', async () => {
    expect((await server.staffClient.get('/staff/packages?tracking=770000123455')).status).toBe(400);
  });
});

describe('a package held until February 4 in Vancouver', () => {
  async function createHeldPackage() {
    setClock('2027-01-05T20:00Z');
    const location = await createLocation(server, { timezone: 'America/Vancouver', holdDays: 30 });
    return createPackage(await createUser(server), { status: 'arrived', locationId: location.id });
  }

  it('is not overdue in the last minute of that day', async () => {
    const { locationId } = await createHeldPackage();

    setClock('2027-02-05T06:59Z');

    expect(await lookUpPackages(server, { locationId, overdue: 'true' })).toEqual([]);
  });

  it('is overdue and still arrived from local midnight', async () => {
    const { locationId } = await createHeldPackage();

    setClock('2027-02-05T07:00Z');

    expect(await lookUpPackages(server, { locationId, overdue: 'true' })).toMatchObject([
      { status: 'arrived', overdue: true },
    ]);
  });
});
