import { createApp } from './app.ts';
import { deleteExpiredRecords } from './auth/expiredRecords.ts';
import { createRateLimiter } from './auth/rateLimiter.ts';
import type { RateLimits } from './auth/rateLimits.ts';
import { connectDatabase } from './db/client.ts';
import { assertDatabaseIsMigrated } from './db/migrate.ts';
import type { Router } from './http/router.ts';
import { startDirectoryCache } from './locations/directoryCache.ts';
import type { Logger } from './logger.ts';
import type { Senders } from './notifications/senders.ts';
import { startWorker } from './notifications/worker.ts';
import { MINUTE_MS } from './time.ts';

export interface BackendOptions {
  databaseUrl: string;
  poolSize: number;
  secretKey: string;
  senders: Senders;
  rateLimits: RateLimits;
  trustedProxyCount: number;
  logger: Logger;
}

export interface Backend {
  app: Router;
  /** Waits for the notifications being sent, then closes all database connections. */
  stop: () => Promise<void>;
}

/** Starts everything but the HTTP listener. The production and development entries differ only in `options`. */
export async function startBackend(options: BackendOptions): Promise<Backend> {
  const { databaseUrl, poolSize, secretKey, senders, rateLimits, trustedProxyCount, logger } = options;
  const database = await connectDatabase({ url: databaseUrl, logger, poolSize });
  await assertDatabaseIsMigrated(database);

  const directoryCache = await startDirectoryCache(database, logger);
  const periodicTasks = [{ name: 'delete_expired_records', intervalMs: 15 * MINUTE_MS, run: deleteExpiredRecords }];
  const worker = await startWorker({ databaseUrl, secretKey, senders, logger, periodicTasks });
  const app = createApp({
    database,
    directoryCache,
    rateLimiter: createRateLimiter(database, secretKey, rateLimits),
    logger,
    secretKey,
    trustedProxyCount,
    channelAvailability: { pushAvailable: senders.push !== undefined, smsAvailable: senders.sms !== undefined },
  });

  async function stop(): Promise<void> {
    await Promise.all([worker.stop(), directoryCache.stop()]);
    await database.$client.end();
  }

  return { app, stop };
}
