import { eq, sql } from 'drizzle-orm';
import type { Context, MiddlewareHandler } from 'hono';

import { computeSha256, generateToken } from '../crypto.ts';
import { defineStatement, type Database, type Executor } from '../db/client.ts';
import { sessions } from '../db/tables.ts';
import { createUnauthorizedError } from '../http/errors.ts';
import { DAY_MS } from '../time.ts';

const SESSION_LIFETIME_MS = 365 * DAY_MS;
/** Use extends a session at most once in this interval, so that most requests write nothing. */
const RENEWAL_INTERVAL_MS = DAY_MS;

export interface Session {
  id: string;
  userId: string;
}

export type SessionMiddleware = MiddlewareHandler<{ Variables: { session: Session } }>;

const selectSession = defineStatement('select_session', (executor) =>
  executor
    .select({ id: sessions.id, userId: sessions.userId, expiresAt: sessions.expiresAt })
    .from(sessions)
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash'))),
);

export function getBearerToken(context: Context): string | undefined {
  return /^Bearer +(\S+)$/i.exec(context.req.header('Authorization') ?? '')?.[1];
}

/** Returns the token. Only its hash is stored. */
export async function createSession(executor: Executor, userId: string): Promise<string> {
  const token = generateToken();
  const expiresAt = new Date(Date.now() + SESSION_LIFETIME_MS);
  await executor.insert(sessions).values({ userId, tokenHash: computeSha256(token), expiresAt });
  return token;
}

export async function deleteSession(executor: Executor, sessionId: string): Promise<void> {
  await executor.delete(sessions).where(eq(sessions.id, sessionId));
}

export async function deleteUserSessions(executor: Executor, userId: string): Promise<void> {
  await executor.delete(sessions).where(eq(sessions.userId, userId));
}

/** Sets the `session` variable from the bearer token, or throws `unauthorized`. */
export function createSessionMiddleware(database: Database): SessionMiddleware {
  return async (context, next) => {
    const token = getBearerToken(context);
    if (token === undefined) throw createUnauthorizedError();
    const [session] = await selectSession(database, { tokenHash: computeSha256(token) });
    if (!session || session.expiresAt.getTime() <= Date.now()) throw createUnauthorizedError();

    const renewedExpiry = Date.now() + SESSION_LIFETIME_MS;
    if (renewedExpiry - session.expiresAt.getTime() > RENEWAL_INTERVAL_MS) {
      await database
        .update(sessions)
        .set({ expiresAt: new Date(renewedExpiry) })
        .where(eq(sessions.id, session.id));
    }
    context.set('session', session);
    await next();
  };
}
