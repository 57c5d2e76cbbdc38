import { randomBytes } from 'node:crypto';

import { afterAll, inject, onTestFinished } from 'vitest';

import { createDatabase, dropDatabase, getDatabaseName, replaceDatabaseName } from '../dev/databaseAdmin.ts';
import { connectDatabase, type Database } from '../src/db/client.ts';
import { createLogger } from '../src/logger.ts';

export interface TestDatabase {
  database: Database;
  url: string;
}

export const silentLogger = createLogger('silent');

function createDatabaseUrl() {
  const templateUrl = inject('templateDatabaseUrl');
  return replaceDatabaseName(templateUrl, `${getDatabaseName(templateUrl)}_${randomBytes(4).toString('hex')}`);
}

async function cloneTemplate(registerCleanup: (cleanup: () => Promise<void>) => void): Promise<TestDatabase> {
  const url = createDatabaseUrl();
  await createDatabase(url, getDatabaseName(inject('templateDatabaseUrl')));
  const database = await connectDatabase({ url, logger: silentLogger, poolSize: 8 });
  registerCleanup(async () => {
    await database.$client.end();
    await dropDatabase(url);
  });
  return { database, url };
}

/** Creates an empty, migrated database that is dropped after the file's last test. Await it at the top level. */
export function createSuiteDatabase() {
  return cloneTemplate(afterAll);
}

/** Creates an empty, migrated database that is dropped after the calling test. */
export function createTestDatabase() {
  return cloneTemplate(onTestFinished);
}

/** Returns the URL of a database that does not exist yet and is dropped after the calling test. */
export function reserveDatabaseUrl() {
  const url = createDatabaseUrl();
  onTestFinished(() => dropDatabase(url));
  return url;
}
