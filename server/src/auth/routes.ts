import type { MiddlewareHandler } from 'hono';

import type { Dependencies } from '../dependencies.ts';
import { getClientAddress } from '../http/clientAddress.ts';
import { createRouter, type Router } from '../http/router.ts';
import { requestEmailCode } from './codeRequests.ts';
import { requestEmailCodeRoute, resetPasswordRoute, signInRoute, signOutRoute, signUpRoute } from './contract.ts';
import { resetPassword, signIn, signUp } from './service.ts';
import { createSessionMiddleware, deleteSession } from './sessions.ts';

/** For public routes that check a password or a code. */
function createAttemptLimitMiddleware({ rateLimiter, trustedProxyCount }: Dependencies): MiddlewareHandler {
  return async (context, next) => {
    await rateLimiter.consume('authAttemptsPerAddress', getClientAddress(context, trustedProxyCount));
    await next();
  };
}

export function createAuthRoutes(dependencies: Dependencies): Router {
  const { database, trustedProxyCount } = dependencies;
  const limitAttempts = createAttemptLimitMiddleware(dependencies);
  const requireSession = createSessionMiddleware(database);
  const router = createRouter();

  router.openapi(requestEmailCodeRoute, async (context) => {
    await requestEmailCode(dependencies, context.req.valid('json'), getClientAddress(context, trustedProxyCount));
    return context.body(null, 204);
  });

  router.openapi({ ...signUpRoute, middleware: limitAttempts }, async (context) => {
    return context.json(await signUp(dependencies, context.req.valid('json')), 201);
  });

  router.openapi({ ...signInRoute, middleware: limitAttempts }, async (context) => {
    return context.json(await signIn(dependencies, context.req.valid('json')), 200);
  });

  router.openapi({ ...resetPasswordRoute, middleware: limitAttempts }, async (context) => {
    return context.json(await resetPassword(dependencies, context.req.valid('json')), 200);
  });

  router.openapi({ ...signOutRoute, middleware: requireSession }, async (context) => {
    await deleteSession(database, context.get('session').id);
    return context.body(null, 204);
  });

  return router;
}
