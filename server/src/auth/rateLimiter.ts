import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { getTableName } from 'drizzle-orm';

import { computeHmac } from '../crypto.ts';
import type { Database } from '../db/client.ts';
import { rateLimitCounters } from '../db/tables.ts';
import { createRateLimitError } from '../http/errors.ts';
import type { RateLimitName, RateLimits } from './rateLimits.ts';

export interface RateLimiter {
  /** Counts one request for `subject`. Throws `rate_limited` above the limit. */
  consume: (name: RateLimitName, subject: string) => Promise<void>;
  reset: (name: RateLimitName, subject: string) => Promise<void>;
}

/** Counters are in PostgreSQL, so all instances share them. Subjects are addresses, so they are stored hashed. */
export function createRateLimiter(database: Database, secretKey: string, limits: RateLimits): RateLimiter {
  function createCounter(name: RateLimitName): RateLimiterPostgres {
    return new RateLimiterPostgres({
      storeClient: database.$client,
      tableName: getTableName(rateLimitCounters),
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: name,
      points: limits[name].maxCount,
      duration: limits[name].windowMinutes * 60,
    });
  }

  async function consume(name: RateLimitName, subject: string): Promise<void> {
    try {
      await createCounter(name).consume(computeHmac(secretKey, subject));
    } catch (error) {
      throw error instanceof RateLimiterRes ? createRateLimitError(error.msBeforeNext) : error;
    }
  }

  async function reset(name: RateLimitName, subject: string): Promise<void> {
    await createCounter(name).delete(computeHmac(secretKey, subject));
  }

  return { consume, reset };
}
