import { afterAll } from 'vitest';

import { createFakeSenders, type SentMessage } from '../dev/fakeSenders.ts';
import { DEV_RATE_LIMITS } from '../dev/rateLimits.ts';
import { startBackend, type BackendOptions } from '../src/backend.ts';
import { startHttpServer } from '../src/http/httpServer.ts';
import { createLogger } from '../src/logger.ts';
import { createStaffKey } from '../src/staff/keys.ts';
import { createApiClient } from './apiClient.ts';
import { createSuiteDatabase } from './database.ts';

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

async function startInstance(options: BackendOptions, port: number) {
  const backend = await startBackend(options);
  const httpServer = await startHttpServer(backend.app, port, '127.0.0.1');
  return { port: httpServer.port, stop: () => httpServer.stop().then(backend.stop) };
}

/**
 * Runs the whole server on loopback, with a database of its own and fake senders, until the file's last test.
 * Await it at the top level.
 */
export async function startTestServer(overrides: Partial<BackendOptions> = {}) {
  const { database, url: databaseUrl } = await createSuiteDatabase();
  const messages: SentMessage[] = [];
  const logLines: string[] = [];
  const options: BackendOptions = {
    databaseUrl,
    poolSize: 5,
    secretKey: 'test-secret-key',
    senders: createFakeSenders((message) => messages.push(message)),
    rateLimits: DEV_RATE_LIMITS,
    trustedProxyCount: 0,
    logger: createLogger('info', { write: (line) => logLines.push(line) }),
    ...overrides,
  };

  let instance = await startInstance(options, 0);
  afterAll(() => instance.stop());

  async function restart() {
    await instance.stop();
    instance = await startInstance(options, instance.port);
  }

  const url = `http://127.0.0.1:${instance.port}`;
  const guestClient = createApiClient(url);
  const staffClient = createApiClient(url, await createStaffKey(database, null));
  return { url, database, databaseUrl, messages, logLines, guestClient, staffClient, restart };
}
