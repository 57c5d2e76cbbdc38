import { sql } from 'drizzle-orm';
import { describe, expect, it, onTestFinished } from 'vitest';

import { getDatabaseName } from '../../dev/databaseAdmin.ts';
import { createSuiteDatabase } from '../../tests/database.ts';
import { postPackage } from '../../tests/packageFixtures.ts';
import { startTestServer } from '../../tests/testServer.ts';
import { createUser } from '../../tests/userFixtures.ts';

const server = await startTestServer();
const { database: adminDatabase } = await createSuiteDatabase();
const databaseName = getDatabaseName(server.databaseUrl);

async function allowConnections(isAllowed: boolean) {
  await adminDatabase.execute(`alter database ${databaseName} allow_connections ${isAllowed}`);
}

async function startOutage() {
  await allowConnections(false);
  onTestFinished(() => allowConnections(true));
  await adminDatabase.execute(
    sql`select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = ${databaseName}`,
  );
}

describe('a database outage', () => {
  it.each([
    ['get', '/health'],
    ['get', '/packages'],
    ['post', '/auth/sign-in'],
  ] as const)('makes %s %s a 503', async (method, path) => {
    const user = await createUser(server);

    await startOutage();

    expect(await user.client[method](path)).toMatchObject({ status: 503, body: { code: 'service_unavailable' } });
  });

  it('ends without a restart of the server', async () => {
    const user = await createUser(server);
    await startOutage();

    await allowConnections(true);

    expect((await postPackage(user)).status).toBe(201);
  });
});
