import { fileURLToPath } from 'node:url';

import { describe, expect, it } from 'vitest';

import { createTestDatabase } from '../tests/database.ts';
import { PROCESS_TEST_OPTIONS, startProcess } from '../tests/processes.ts';
import { locations } from './locations/table.ts';
import { createStaffKey, listStaffKeys } from './staff/keys.ts';

const EXAMPLES_DIRECTORY = fileURLToPath(new URL('../examples', import.meta.url));

function runCli(databaseUrl: string, ...commandArguments: string[]) {
  return startProcess('src/cli.ts', commandArguments, { DATABASE_URL: databaseUrl, INIT_CWD: EXAMPLES_DIRECTORY })
    .result;
}

describe('the operator CLI', PROCESS_TEST_OPTIONS, () => {
  it("imports a file relative to the caller's directory", async () => {
    const { database, url } = await createTestDatabase();

    await runCli(url, 'import-locations', 'locations.csv');

    expect(await database.$count(locations)).toBeGreaterThan(0);
  });

  it('reports a missing file without a stack', async () => {
    const { url } = await createTestDatabase();

    const result = await runCli(url, 'import-locations', 'missing.csv');

    expect(result).toMatchObject({
      exitCode: 1,
      stderr: expect.stringMatching(/^Database: .*\nCannot access .*missing\.csv'\n$/),
    });
  });

  it('prints only the new staff key', async () => {
    const { url } = await createTestDatabase();

    expect((await runCli(url, 'create-staff-key', '--all-locations')).stdout).toMatch(/^hpk_[\w-]{43}\n$/);
  });

  it.each(['migrate', 'import-locations locations.csv', 'create-staff-key --all-locations', 'revoke-staff-key hpk_1'])(
    'names the database, without its credentials, for %s',
    async (command) => {
      const { url } = await createTestDatabase();
      const { host, pathname } = new URL(url);

      expect((await runCli(url, ...command.split(' '))).stderr).toContain(`Database: ${host}${pathname}\n`);
    },
  );

  it('creates no staff key without a scope', async () => {
    const { database, url } = await createTestDatabase();

    expect((await runCli(url, 'create-staff-key')).exitCode).toBe(1);
    expect(await listStaffKeys(database)).toEqual([]);
  });

  it('revokes a staff key by its listed ID', async () => {
    const { database, url } = await createTestDatabase();
    await createStaffKey(database, null);
    const [keyId] = (await runCli(url, 'list-staff-keys')).stdout.split('\t');

    await runCli(url, 'revoke-staff-key', keyId!);

    expect(await listStaffKeys(database)).toMatchObject([{ revokedAt: expect.any(Date) }]);
  });
});
