import type { TestProject } from 'vitest/node';

import { createDatabase, dropDatabase, listDatabaseNames, replaceDatabaseName } from '../dev/databaseAdmin.ts';
import { getDevDatabaseUrl } from '../dev/environment.ts';
import { withDatabase } from '../src/db/client.ts';
import { migrateDatabase } from '../src/db/migrate.ts';
import { exitWithError } from '../src/lifecycle.ts';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseUrl: string;
  }
}

const TEST_DATABASE_PATTERN = /^holdpoint_test_(?<startTime>\d{13})_/;
const MAX_RUN_DURATION_MS = 60 * 60 * 1000;

/** A run that was killed leaves its databases behind; a later run drops them. */
function isAbandoned(databaseName: string) {
  const startTime = TEST_DATABASE_PATTERN.exec(databaseName)?.groups?.startTime;
  return startTime !== undefined && Date.now() - Number(startTime) > MAX_RUN_DURATION_MS;
}

/** Creates the migrated template that test files clone. Every database of this run has its name as a prefix. */
export default async function setUpTemplateDatabase(project: TestProject) {
  const templateName = `holdpoint_test_${Date.now()}_${process.pid}`;
  const templateUrl = replaceDatabaseName(getDevDatabaseUrl(), templateName);
  await createDatabase(templateUrl).catch(exitWithError);
  await withDatabase(templateUrl, migrateDatabase);
  project.provide('templateDatabaseUrl', templateUrl);

  return async function dropTestDatabases() {
    const databaseNames = await listDatabaseNames(templateUrl);
    for (const databaseName of databaseNames.filter((name) => name.startsWith(templateName) || isAbandoned(name))) {
      await dropDatabase(replaceDatabaseName(templateUrl, databaseName));
    }
  };
}
