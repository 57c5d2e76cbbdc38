import { describe, expect, it } from 'vitest';

import { setClock } from '../../tests/clock.ts';
import { ARRIVAL, createPackage, listPackages, PICKUP_BY_IDENTITY, postEvent } from '../../tests/packageFixtures.ts';
import { startTestServer } from '../../tests/testServer.ts';
import { createUser } from '../../tests/userFixtures.ts';
import { DAY_MS } from '../time.ts';

const server = await startTestServer();

async function createArrival(occurredAt: string) {
  setClock('2027-03-10T12:00Z');
  const user = await createUser(server);
  const savedPackage = await createPackage(user);
  return { user, savedPackage, response: await postEvent(user, savedPackage, { ...ARRIVAL, occurredAt }) };
}

describe('occurredAt', () => {
  it('is converted from its UTC offset', async () => {
    const { response } = await createArrival('2027-03-09T09:15:00-08:00');

    expect(response.body.arrivedAt).toBe('2027-03-09T17:15:00.000Z');
  });

  it('is set to the current time if a clock runs slightly ahead', async () => {
    const { response } = await createArrival('2027-03-10T12:04:00Z');

    expect(response.body.arrivedAt).toBe('2027-03-10T12:00:00.000Z');
  });

  it.each([
    '2027-03-10T12:06:00Z',
    '2026-03-09T12:00:00Z',
    '0000-01-01T00:00:00Z',
    '9999-12-31T23:59:59-23:59',
    '2027-02-30T12:00:00Z',
    '2027-03-09T12:00:00+99:00',
    '2027-03-09T12:00:00',
  ])('rejects %s', async (occurredAt) => {
    const { response } = await createArrival(occurredAt);

    expect(response).toMatchObject({ status: 400, body: { fieldErrors: { occurredAt: expect.any(String) } } });
  });

  it('rejects a pickup before the arrival', async () => {
    const { user, savedPackage } = await createArrival('2027-03-09T12:00:00Z');

    const response = await postEvent(user, savedPackage, { ...PICKUP_BY_IDENTITY, occurredAt: '2027-03-09T11:00:00Z' });

    expect(response.body).toHaveProperty('fieldErrors.occurredAt');
  });

  it('does not reorder the timeline when it precedes the save', async () => {
    const user = await createUser(server);
    const occurredAt = new Date(Date.now() - DAY_MS).toISOString();

    await postEvent(user, await createPackage(user), { ...ARRIVAL, occurredAt });

    expect(await listPackages(user)).toMatchObject([{ events: [{ status: 'expected' }, { status: 'arrived' }] }]);
  });
});
