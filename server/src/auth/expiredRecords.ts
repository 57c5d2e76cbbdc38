import { lt } from 'drizzle-orm';

import type { Executor } from '../db/client.ts';
import { rateLimitCounters, sessions, verificationCodes } from '../db/tables.ts';

export async function deleteExpiredRecords(executor: Executor): Promise<void> {
  const now = new Date();
  await executor.delete(sessions).where(lt(sessions.expiresAt, now));
  await executor.delete(verificationCodes).where(lt(verificationCodes.expiresAt, now));
  await executor.delete(rateLimitCounters).where(lt(rateLimitCounters.expire, now.getTime()));
}
