import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { createApiClient } from '../tests/apiClient.ts';
import { createTestDatabase } from '../tests/database.ts';
import { startSmtpServer } from '../tests/gateways/smtpServer.ts';
import { createUnreachableDatabaseUrl, PROCESS_TEST_OPTIONS, startProcess } from '../tests/processes.ts';

async function startProductionServer(databaseUrl: string) {
  const onEmail = vi.fn();
  const smtpServer = await startSmtpServer({ onEmail });
  onTestFinished(smtpServer.close);
  const serverProcess = startProcess('src/main.ts', [], {
    DATABASE_URL: databaseUrl,
    SECRET_KEY: 'k'.repeat(32),
    SMTP_URL: smtpServer.url,
    EMAIL_FROM: 'help@example.com',
    HOST: '127.0.0.1',
    PORT: '0',
  });
  return { ...serverProcess, onEmail };
}

describe('the production entry', PROCESS_TEST_OPTIONS, () => {
  it('exits with status 0 on SIGTERM while HTTP and SMTP connections are open', async () => {
    const { child, result, waitForOutput, onEmail } = await startProductionServer((await createTestDatabase()).url);
    const client = createApiClient(`http://127.0.0.1:${await waitForOutput(/"port":(\d+)/)}`);
    await client.post('/auth/code', { email: 'ana@example.com', purpose: 'sign_up' });
    await expect.poll(() => onEmail).toHaveBeenCalled();

    child.kill('SIGTERM');

    expect((await result).exitCode).toBe(0);
  });

  it('reports an unreachable database in one line without its password', async () => {
    const { result } = await startProductionServer(await createUnreachableDatabaseUrl());

    const { exitCode, stderr } = await result;

    expect(exitCode).toBe(1);
    expect(stderr).toMatch(/^Cannot connect to PostgreSQL .* set DATABASE_URL .*\n$/);
    expect(stderr).not.toContain('hunter2');
  });
});
