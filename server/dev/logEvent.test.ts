import { expect, it } from 'vitest';

import { reserveDatabaseUrl } from '../tests/database.ts';
import { PROCESS_TEST_OPTIONS, startProcess } from '../tests/processes.ts';
import { createDatabase } from './databaseAdmin.ts';

it('reports an unmigrated database in one line', PROCESS_TEST_OPTIONS, async () => {
  const databaseUrl = reserveDatabaseUrl();
  await createDatabase(databaseUrl);

  const result = await startProcess('dev/logEvent.ts', ['1Z999AA10123456784'], { DATABASE_URL: databaseUrl }).result;

  expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringMatching(/^.* has pending migrations\..*\n$/) });
});
