import { describe, expect, it } from 'vitest';

import { createDatabase } from '../../dev/databaseAdmin.ts';
import { reserveDatabaseUrl } from '../../tests/database.ts';
import { withDatabase } from './client.ts';
import { assertDatabaseIsMigrated, migrateDatabase } from './migrate.ts';

describe('a new database', () => {
  it('is reported as not migrated', async () => {
    const url = reserveDatabaseUrl();
    await createDatabase(url);

    await expect(withDatabase(url, assertDatabaseIsMigrated)).rejects.toThrow('Run the operator command `migrate`.');
  });

  it('can be migrated by several processes at once', async () => {
    const url = reserveDatabaseUrl();
    await createDatabase(url);

    await Promise.all([withDatabase(url, migrateDatabase), withDatabase(url, migrateDatabase)]);

    await expect(withDatabase(url, assertDatabaseIsMigrated)).resolves.toBeUndefined();
  });
});
