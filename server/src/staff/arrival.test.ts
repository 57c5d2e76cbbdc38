import { describe, expect, it } from 'vitest';

import { advanceClock, setClock } from '../../tests/clock.ts';
import { ARRIVAL, createLocation, createPackage, listPackages, postEvent } from '../../tests/packageFixtures.ts';
import { listPackageMessages } from '../../tests/sentMessages.ts';
import { startTestServer } from '../../tests/testServer.ts';
import { createUser, createUserWithAllChannels } from '../../tests/userFixtures.ts';
import { DAY_MS } from '../time.ts';

const server = await startTestServer();

describe('an arrival', () => {
  it('shows a pickup code and sends three messages (acceptance check 8)', async () => {
    const user = await createUserWithAllChannels(server);
    const savedPackage = await createPackage(user);

    await postEvent(user, savedPackage, ARRIVAL);

    const messages = await listPackageMessages(server, savedPackage.id);
    expect(await listPackages(user)).toMatchObject([
      { status: 'arrived', pickupCode: expect.stringMatching(/^\d{6}$/) },
    ]);
    expect(messages.map(({ channel }) => channel).sort()).toEqual(['email', 'push', 'sms']);
  });

  it.each([
    ['small', '1.00'],
    ['medium', '2.00'],
    ['large', '3.00'],
  ])("charges the location's price for a %s package", async (packageSize, feeDue) => {
    const user = await createUser(server);
    const location = await createLocation(server, {
      currency: 'CAD',
      smallFee: '1.00',
      mediumFee: '2.00',
      largeFee: '3.00',
    });
    const savedPackage = await createPackage(user, { locationId: location.id });

    const response = await postEvent(user, savedPackage, { status: 'arrived', packageSize });

    expect(response.body).toMatchObject({ feeDue, currency: 'CAD' });
  });

  it('at 2027-01-06T04:30Z in New York with a 30-day hold is held until February 4', async () => {
    setClock('2027-01-06T12:00Z');
    const user = await createUser(server);
    const location = await createLocation(server, { timezone: 'America/New_York', holdDays: 30 });
    const savedPackage = await createPackage(user, { locationId: location.id });

    await postEvent(user, savedPackage, { ...ARRIVAL, occurredAt: '2027-01-06T04:30Z' });

    expect(await listPackages(user)).toMatchObject([
      { arrivedAt: '2027-01-06T04:30:00.000Z', holdEndDate: '2027-02-04' },
    ]);
  });

  it('adds its note to the timeline', async () => {
    const user = await createUser(server);

    await postEvent(user, await createPackage(user), { ...ARRIVAL, note: 'Dented corner' });

    expect(await listPackages(user)).toMatchObject([
      { events: [{ note: null }, { status: 'arrived', note: 'Dented corner' }] },
    ]);
  });

  it('does not return the pickup code to staff', async () => {
    const user = await createUser(server);

    const response = await postEvent(user, await createPackage(user), ARRIVAL);

    expect(response.body.status).toBe('arrived');
    expect(response.body).not.toHaveProperty('pickupCode');
  });

  it('replaces the saved location', async () => {
    const user = await createUser(server);
    const { id: locationId } = await createLocation(server);

    await postEvent(user, await createPackage(user), { ...ARRIVAL, locationId });

    expect(await listPackages(user)).toMatchObject([{ locationId }]);
  });

  it('after a return starts a new storage period', async () => {
    const user = await createUser(server);
    const returnedPackage = await createPackage(user, { status: 'returned' });
    advanceClock(60 * DAY_MS);

    await postEvent(user, returnedPackage, ARRIVAL);

    expect(await listPackages(user)).toMatchObject([
      { status: 'arrived', storageFee: '0.00', pickupCode: expect.any(String) },
    ]);
  });
});
