import type { RateLimiter } from './auth/rateLimiter.ts';
import type { Database } from './db/client.ts';
import type { DirectoryCache } from './locations/directoryCache.ts';
import type { Logger } from './logger.ts';
import type { ChannelAvailability } from './prefs/schemas.ts';

/** Everything that routes and services use from outside. */
export interface Dependencies {
  database: Database;
  directoryCache: DirectoryCache;
  rateLimiter: RateLimiter;
  logger: Logger;
  secretKey: string;
  trustedProxyCount: number;
  channelAvailability: ChannelAvailability;
}
