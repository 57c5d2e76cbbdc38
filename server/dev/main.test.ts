import { describe, expect, it } from 'vitest';

import { createApiClient } from '../tests/apiClient.ts';
import { reserveDatabaseUrl } from '../tests/database.ts';
import { PROCESS_TEST_OPTIONS, startProcess } from '../tests/processes.ts';
import { TEST_ACCOUNTS } from './testAccounts.ts';

describe('the development entry', PROCESS_TEST_OPTIONS, () => {
  it('starts without a database and lists the message that dev:event causes', async () => {
    const databaseUrl = reserveDatabaseUrl();
    const { email, packages } = TEST_ACCOUNTS[0]!;
    const devServer = startProcess('dev/main.ts', [], { DATABASE_URL: databaseUrl, PORT: '0' });
    const port = await devServer.waitForOutput(/localhost:(\d+)/);

    await startProcess('dev/logEvent.ts', [packages[0]!.trackingNumber], { DATABASE_URL: databaseUrl, PORT: port })
      .result;

    await expect
      .poll(() => createApiClient(`http://localhost:${port}`).get('/dev/messages'))
      .toMatchObject({ body: { messages: [{ channel: 'email', recipient: email, packageId: expect.any(String) }] } });
  });

  it('refuses NODE_ENV=production', async () => {
    const environment = { NODE_ENV: 'production', DATABASE_URL: reserveDatabaseUrl(), PORT: '0' };

    const result = await startProcess('dev/main.ts', [], environment).result;

    expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('NODE_ENV=production') });
  });
});
