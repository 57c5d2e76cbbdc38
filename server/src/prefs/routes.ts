import { createSessionMiddleware } from '../auth/sessions.ts';
import type { Dependencies } from '../dependencies.ts';
import { createRouter, type Router } from '../http/router.ts';
import { getPrefsRoute, updatePrefsRoute } from './contract.ts';
import { getPrefs, updatePrefs } from './service.ts';

export function createPrefsRoutes(dependencies: Dependencies): Router {
  const { database, channelAvailability } = dependencies;
  const requireSession = createSessionMiddleware(database);
  const router = createRouter();

  router.openapi({ ...getPrefsRoute, middleware: requireSession }, async (context) => {
    return context.json(await getPrefs(database, context.get('session').userId, channelAvailability), 200);
  });

  router.openapi({ ...updatePrefsRoute, middleware: requireSession }, async (context) => {
    return context.json(await updatePrefs(dependencies, context.get('session'), context.req.valid('json')), 200);
  });

  return router;
}
