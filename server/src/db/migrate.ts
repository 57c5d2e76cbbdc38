import { fileURLToPath } from 'node:url';

import { readMigrationFiles } from 'drizzle-orm/migrator';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations as migrateJobQueue } from 'graphile-worker';

import { OperatorError } from '../operatorError.ts';
import type { Database } from './client.ts';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Applies pending migrations, the job queue's included. Concurrent calls run in turn. Needs a pool of 2 or more. */
export async function migrateDatabase(database: Database): Promise<void> {
  const client = await database.$client.connect();
  try {
    await client.query(`select pg_advisory_lock(hashtext('holdpoint_migrations'))`);
    await migrateJobQueue({ pgPool: database.$client });
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
  } finally {
    // Destroying the connection releases the advisory lock.
    client.release(true);
  }
}

async function countAppliedMigrations(database: Database): Promise<number> {
  const tables = await database.$client.query(`select from pg_tables where tablename = '__drizzle_migrations'`);
  if (tables.rows.length === 0) return 0;
  const migrations = await database.$client.query('select from drizzle.__drizzle_migrations');
  return migrations.rows.length;
}

/** A database that is ahead of this build passes, so that old instances can restart during a deployment. */
export async function assertDatabaseIsMigrated(database: Database): Promise<void> {
  const migrationCount = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY }).length;
  if ((await countAppliedMigrations(database)) < migrationCount) {
    throw new OperatorError('The database at DATABASE_URL has pending migrations. Run the operator command `migrate`.');
  }
}
