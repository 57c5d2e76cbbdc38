import { randomUUID } from 'node:crypto';

import type { MiddlewareHandler } from 'hono';
import { routePath } from 'hono/route';

import type { Logger } from '../logger.ts';
import type { AppEnv } from './router.ts';

/** Assigns the request ID and logs one line per request. It logs the route's pattern, since a URL can hold user data. */
export function createRequestLogger(logger: Logger): MiddlewareHandler<AppEnv> {
  return async (context, next) => {
    const startTime = performance.now();
    const requestId = randomUUID();
    context.set('requestId', requestId);

    await next();

    const { status } = context.res;
    const durationMs = Math.round(performance.now() - startTime);
    const entry = { requestId, method: context.req.method, route: routePath(context, -1), status, durationMs };
    if (status >= 500) logger.error({ ...entry, error: context.error }, 'Request failed');
    else logger.info(entry, 'Request completed');
  };
}
