import { describe, expect, it } from 'vitest';

import { createLocation, createPackage, listPackages } from '../../tests/packageFixtures.ts';
import { startTestServer } from '../../tests/testServer.ts';
import { createUser } from '../../tests/userFixtures.ts';

const server = await startTestServer();

describe('PATCH /packages/:id', () => {
  it('changes the nickname, carrier and location of an expected package', async () => {
    const user = await createUser(server);
    const { id } = await createPackage(user);
    const update = { nickname: 'Boots', carrier: 'DHL', locationId: (await createLocation(server)).id };

    await user.client.patch(`/packages/${id}`, update);

    expect(await listPackages(user)).toMatchObject([update]);
  });

  it.each([
    [{ nickname: null }, null],
    [{ nickname: '  ' }, null],
    [{ carrier: 'DHL' }, 'Boots'],
  ])('with %j leaves the nickname %j', async (update, nickname) => {
    const user = await createUser(server);
    const { id } = await createPackage(user, { nickname: 'Boots' });

    expect((await user.client.patch(`/packages/${id}`, update)).body).toMatchObject({ nickname });
  });

  it.each([{}, { nickname: 'Boots', carrier: 'Other' }])('keeps updatedAt when %j changes nothing', async (update) => {
    const user = await createUser(server);
    const { id, updatedAt } = await createPackage(user, { nickname: 'Boots', carrier: 'Other' });

    expect((await user.client.patch(`/packages/${id}`, update)).body).toMatchObject({ updatedAt });
  });

  it('renames an arrived package whose location is sent unchanged', async () => {
    const user = await createUser(server);
    const { id, locationId } = await createPackage(user, { status: 'arrived' });

    const response = await user.client.patch(`/packages/${id}`, { nickname: 'Boots', locationId });

    expect(response.body).toMatchObject({ nickname: 'Boots' });
  });

  it('returns 409 when moving an arrived package', async () => {
    const user = await createUser(server);
    const { id } = await createPackage(user, { status: 'arrived' });

    const response = await user.client.patch(`/packages/${id}`, { locationId: (await createLocation(server)).id });

    expect(response).toMatchObject({ status: 409, body: { code: 'package_not_expected' } });
  });

  it('rejects a move to a deactivated location', async () => {
    const user = await createUser(server);
    const { id } = await createPackage(user);
    const location = await createLocation(server, { active: false });

    const response = await user.client.patch(`/packages/${id}`, { locationId: location.id });

    expect(response.body.fieldErrors).toHaveProperty('locationId');
  });

  it('rejects a status', async () => {
    const user = await createUser(server);
    const { id } = await createPackage(user);

    expect((await user.client.patch(`/packages/${id}`, { status: 'arrived' })).status).toBe(400);
  });
});

describe('DELETE /packages/:id', () => {
  it('deletes an expected package', async () => {
    const user = await createUser(server);
    const { id } = await createPackage(user);

    expect((await user.client.delete(`/packages/${id}`)).status).toBe(204);
    expect(await listPackages(user)).toEqual([]);
  });

  it.each(['arrived', 'picked_up', 'returned'] as const)(
    'returns 409 once %s (acceptance check 12)',
    async (status) => {
      const user = await createUser(server);
      const { id } = await createPackage(user, { status });

      const response = await user.client.delete(`/packages/${id}`);

      expect(response).toMatchObject({ status: 409, body: { code: 'package_not_expected' } });
    },
  );
});

describe.each(['patch', 'delete'] as const)('%s on a package that the user does not have', (method) => {
  it("returns 404 for another user's", async () => {
    const user = await createUser(server);
    const { id } = await createPackage(await createUser(server));

    expect((await user.client[method](`/packages/${id}`, {})).status).toBe(404);
  });

  it.each(['123', '%00', '%E0%A4%A', '00000000-0000-0000-0000-000000000000'])('returns 404 for ID %s', async (id) => {
    const user = await createUser(server);

    expect((await user.client[method](`/packages/${id}`, {})).status).toBe(404);
  });
});
