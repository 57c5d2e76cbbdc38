import { describe, expect, it } from 'vitest';

import { createLocation } from '../../tests/packageFixtures.ts';
import { startTestServer } from '../../tests/testServer.ts';
import { createUser } from '../../tests/userFixtures.ts';

const server = await startTestServer();

describe('GET /me', () => {
  it('returns the profile and no other column', async () => {
    const user = await createUser(server, { name: 'Maya Tremblay', country: 'CA' });

    const response = await user.client.get('/me');

    expect(response.body).toEqual({
      id: user.id,
      customerId: user.customerId,
      name: 'Maya Tremblay',
      email: user.email,
      phone: null,
      phoneVerified: false,
      country: 'CA',
      defaultLocationId: null,
      createdAt: user.createdAt.toISOString(),
    });
  });
});

describe('PATCH /me', () => {
  it('changes only the given fields', async () => {
    const user = await createUser(server, { country: 'CA' });

    const response = await user.client.patch('/me', { name: 'Zoë O’Neil' });

    expect(response.body).toMatchObject({ name: 'Zoë O’Neil', country: 'CA' });
  });

  it('accepts an empty update', async () => {
    const user = await createUser(server);

    expect((await user.client.patch('/me', {})).body).toMatchObject({ name: user.name });
  });

  it('sets the default location', async () => {
    const user = await createUser(server);
    const { id: defaultLocationId } = await createLocation(server);

    expect((await user.client.patch('/me', { defaultLocationId })).body).toMatchObject({ defaultLocationId });
  });

  it('clears the default location', async () => {
    const user = await createUser(server, { defaultLocationId: (await createLocation(server)).id });

    const response = await user.client.patch('/me', { defaultLocationId: null });

    expect(response.body).toMatchObject({ defaultLocationId: null });
  });

  it('rejects a deactivated location as the default', async () => {
    const user = await createUser(server);
    const location = await createLocation(server, { active: false });

    const response = await user.client.patch('/me', { defaultLocationId: location.id });

    expect(response.body.fieldErrors).toHaveProperty('defaultLocationId');
  });

  it('rejects a name of 81 characters', async () => {
    const user = await createUser(server);

    const response = await user.client.patch('/me', { name: 'a'.repeat(81) });

    expect(response.body.fieldErrors).toEqual({ name: 'Use at most 80 characters.' });
  });

  it.each([{ email: 'other@example.com' }, { phone: '+16135550142' }, { customerId: 'K7M2Q9XD' }])(
    'rejects %j',
    async (update) => {
      const user = await createUser(server);

      expect((await user.client.patch('/me', update)).status).toBe(400);
    },
  );
});
