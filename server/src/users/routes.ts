import { createSessionMiddleware } from '../auth/sessions.ts';
import type { Dependencies } from '../dependencies.ts';
import { createRouter, type Router } from '../http/router.ts';
import { changeEmailRoute, deleteAccountRoute, getProfileRoute, updateProfileRoute } from './contract.ts';
import { getUser } from './queries.ts';
import { serializeUser } from './serializeUser.ts';
import { changeEmail, deleteAccount, updateProfile } from './service.ts';

export function createUserRoutes(dependencies: Dependencies): Router {
  const { database } = dependencies;
  const requireSession = createSessionMiddleware(database);
  const router = createRouter();

  router.openapi({ ...getProfileRoute, middleware: requireSession }, async (context) => {
    const user = await getUser(database, context.get('session').userId);
    return context.json(serializeUser(user), 200);
  });

  router.openapi({ ...updateProfileRoute, middleware: requireSession }, async (context) => {
    const user = await updateProfile(database, context.get('session').userId, context.req.valid('json'));
    return context.json(serializeUser(user), 200);
  });

  router.openapi({ ...changeEmailRoute, middleware: requireSession }, async (context) => {
    const user = await changeEmail(dependencies, context.get('session').userId, context.req.valid('json'));
    return context.json(serializeUser(user), 200);
  });

  router.openapi({ ...deleteAccountRoute, middleware: requireSession }, async (context) => {
    await deleteAccount(database, context.get('session').userId);
    return context.body(null, 204);
  });

  return router;
}
