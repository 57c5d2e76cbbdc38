import { describe, expect, it } from 'vitest';

import { createTestDatabase } from '../tests/database.ts';
import { PROCESS_TEST_OPTIONS, startProcess } from '../tests/processes.ts';

describe('the operator script with NODE_ENV=production', PROCESS_TEST_OPTIONS, () => {
  it('has no default DATABASE_URL', async () => {
    const result = await startProcess('dev/operator.ts', ['list-staff-keys'], { NODE_ENV: 'production' }).result;

    expect(result).toMatchObject({
      exitCode: 1,
      stderr: expect.stringMatching(/^Invalid configuration: DATABASE_URL/),
    });
  });

  it('runs a command on the given DATABASE_URL', async () => {
    const environment = { NODE_ENV: 'production', DATABASE_URL: (await createTestDatabase()).url };

    const result = await startProcess('dev/operator.ts', ['migrate'], environment).result;

    expect(result.stdout).toBe('The database is up to date.\n');
  });
});
