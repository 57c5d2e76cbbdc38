import { describe, expect, it } from 'vitest';

import { ARRIVAL, createPackage, lookUpPackages, postEvent, postPackage } from '../../tests/packageFixtures.ts';
import { startTestServer } from '../../tests/testServer.ts';
import { createUser } from '../../tests/userFixtures.ts';

const server = await startTestServer();

describe.each([
  ['770000123455', '1001900000000009823000770000123455'],
  ['1001900000000009823000770000123455', '770000123455'],
  ['1001900000000009823000770000123455', '30000000000000007700001234550201'],
  ['05500000000000123458', '9205500000000000123458'],
  ['9205500000000000123458', '05500000000000123458'],
])('a package saved as %s and entered as %s', (savedNumber, trackingNumber) => {
  it('is moved by a staff event', async () => {
    const user = await createUser(server);
    const { id, locationId } = await createPackage(user, { trackingNumber: savedNumber });

    expect((await postEvent(user, { locationId, trackingNumber }, ARRIVAL)).body.packageId).toBe(id);
  });

  it('is found by a staff lookup', async () => {
    const { id, locationId } = await createPackage(await createUser(server), { trackingNumber: savedNumber });

    expect(await lookUpPackages(server, { locationId, trackingNumber })).toMatchObject([{ packageId: id }]);
  });

  it('cannot be saved again', async () => {
    const user = await createUser(server);
    const { id } = await createPackage(user, { trackingNumber: savedNumber });

    expect((await postPackage(user, { trackingNumber })).body).toMatchObject({ existingPackage: { id } });
  });
});
