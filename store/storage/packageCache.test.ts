import { createServer } from '@/tests/support/directory';

import { getPackageCache } from './packageCache';

it('keeps arrived packages when the list is too large to store whole', async () => {
  const server = createServer();
  const account = server.createAccount();
  for (let index = 0; index < 4000; index++) server.createPackage(account);
  const arrivedPackage = server.emitStaffEvent(server.createPackage(account), 'arrived');
  const cache = getPackageCache(account.user.id);

  await cache.write({ ...server.state.directory, packages: account.packages, updatedAt: null });

  const snapshot = await cache.read();
  expect(snapshot?.packages.length).toBeLessThan(account.packages.length);
  expect(snapshot?.packages[0]).toEqual(arrivedPackage);
});
