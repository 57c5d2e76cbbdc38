import { readFile, writeFile } from 'node:fs/promises';
import { resolve } from 'node:path';

import { Command, Option } from 'commander';

import { readDatabaseUrl } from './config.ts';
import { withDatabase, type Database } from './db/client.ts';
import { assertDatabaseIsMigrated, migrateDatabase } from './db/migrate.ts';
import { exitWithError } from './lifecycle.ts';
import { exportLocations } from './locations/import/exportLocations.ts';
import { importLocations } from './locations/import/importLocations.ts';
import { formatImportReport } from './locations/import/importReport.ts';
import { OperatorError } from './operatorError.ts';
import { createStaffKey, listStaffKeys, revokeStaffKey } from './staff/keys.ts';

function withMigratedDatabase<Result>(callback: (database: Database) => Promise<Result>): Promise<Result> {
  return withDatabase(readDatabaseUrl(process.env), async (database) => {
    await assertDatabaseIsMigrated(database);
    return callback(database);
  });
}

/** For the commands that change data. It writes to stderr, because scripts read a command's result from stdout. */
function printTargetDatabase(): void {
  const { host, pathname } = new URL(readDatabaseUrl(process.env));
  console.error(`Database: ${host}${pathname}`);
}

/** npm runs a script in the package's directory and passes the caller's as INIT_CWD. */
function resolveFilePath(file: string): string {
  return resolve(process.env.INIT_CWD ?? '', file);
}

function throwFileError(error: Error): never {
  throw new OperatorError(`Cannot access the file: ${error.message}`);
}

// A reader such as `head` closes the pipe before the output ends.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE') exitWithError(error);
});

const program = new Command('operator').description('Manages the Holdpoint database at DATABASE_URL.');

program
  .command('migrate')
  .description('apply pending migrations')
  .hook('preAction', printTargetDatabase)
  .action(async () => {
    await withDatabase(readDatabaseUrl(process.env), migrateDatabase);
    console.log('The database is up to date.');
  });

program
  .command('import-locations')
  .description('add and update locations from a CSV file')
  .argument('<file>', 'the CSV file', resolveFilePath)
  .option('--dry-run', 'report the changes without saving them', false)
  .hook('preAction', printTargetDatabase)
  .action(async (filePath: string, { dryRun }: { dryRun: boolean }) => {
    const fileBytes = await readFile(filePath).catch(throwFileError);
    const report = await withMigratedDatabase((database) => importLocations(database, fileBytes, { isDryRun: dryRun }));
    console.log(formatImportReport(report));
  });

program
  .command('export-locations')
  .description('write all locations in the import format')
  .argument('[file]', 'the CSV file (default: standard output)', resolveFilePath)
  .action(async (filePath?: string) => {
    const csv = await withMigratedDatabase(exportLocations);
    if (filePath === undefined) process.stdout.write(csv);
    else await writeFile(filePath, csv).catch(throwFileError);
  });

program
  .command('create-staff-key')
  .description('print a new staff API key; it cannot be shown again')
  .addOption(new Option('--location <id>', 'limit the key to one location').conflicts('allLocations'))
  .option('--all-locations', 'make the key valid at every location')
  .hook('preAction', printTargetDatabase)
  .action(async ({ location, allLocations }: { location?: string; allLocations?: true }) => {
    if (location === undefined && !allLocations) throw new OperatorError('Pass --location <id> or --all-locations.');
    console.log(await withMigratedDatabase((database) => createStaffKey(database, location ?? null)));
  });

program
  .command('list-staff-keys')
  .description('print the ID, location, creation time and state of each staff key')
  .action(async () => {
    for (const { id, locationId, createdAt, revokedAt } of await withMigratedDatabase(listStaffKeys)) {
      console.log([id, locationId ?? '(all)', createdAt.toISOString(), revokedAt ? 'revoked' : 'active'].join('\t'));
    }
  });

program
  .command('revoke-staff-key')
  .description('revoke a staff key, with immediate effect')
  .argument('<key>', 'the key, or its ID from list-staff-keys')
  .hook('preAction', printTargetDatabase)
  .action(async (keyOrId: string) => {
    console.log(`Revoked ${await withMigratedDatabase((database) => revokeStaffKey(database, keyOrId.trim()))}.`);
  });

await program.parseAsync().catch(exitWithError);
