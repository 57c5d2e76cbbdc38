import { describe, expect, it } from 'vitest';

import type { AuthSession } from '../src/auth/schemas.ts';
import { users } from '../src/db/tables.ts';
import { upsertLocations } from '../src/locations/upsertLocations.ts';
import type { PackageList } from '../src/packages/schemas.ts';
import { PACKAGE_STATUSES } from '../src/packages/status.ts';
import { createApiClient } from '../tests/apiClient.ts';
import { createTestDatabase } from '../tests/database.ts';
import { startTestServer } from '../tests/testServer.ts';
import { generateSampleLocations } from './sampleDirectory/sampleDirectory.ts';
import { seedEmptyDatabase } from './seed.ts';
import { TEST_ACCOUNTS, TEST_PASSWORD } from './testAccounts.ts';

const server = await startTestServer();

async function listSeededPackages(email: string) {
  await seedEmptyDatabase(server.database);
  const { body: session } = await server.guestClient.post<AuthSession>('/auth/sign-in', {
    email,
    password: TEST_PASSWORD,
  });
  return (await createApiClient(server.url, session.token).get<PackageList>('/packages')).body.packages;
}

describe('seedEmptyDatabase', () => {
  it.each(TEST_ACCOUNTS)('gives $email a package in every status', async ({ email }) => {
    const packages = await listSeededPackages(email);

    expect(new Set(packages.map(({ status }) => status))).toEqual(new Set(PACKAGE_STATUSES));
  });

  it.each(TEST_ACCOUNTS)('gives $email one package past its free storage days', async ({ email }) => {
    const packages = await listSeededPackages(email);

    expect(packages.filter(({ storageFee }) => Number(storageFee) > 0)).toMatchObject([{ status: 'arrived' }]);
  });

  it('adds the test logins after a run that was interrupted', async () => {
    const { database } = await createTestDatabase();
    await database.execute('alter table users add constraint reject_all check (false)');
    await Promise.allSettled([seedEmptyDatabase(database)]);
    await database.execute('alter table users drop constraint reject_all');

    await seedEmptyDatabase(database);

    expect(await database.$count(users)).toBe(TEST_ACCOUNTS.length);
  });

  it('adds no test login to a database that has data', async () => {
    const { database } = await createTestDatabase();
    await upsertLocations(database, generateSampleLocations().slice(0, 1));

    await seedEmptyDatabase(database);

    expect(await database.$count(users)).toBe(0);
  });
});
