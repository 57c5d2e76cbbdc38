import type { TypedResponse } from 'hono';

import { createSessionMiddleware } from '../auth/sessions.ts';
import { runTransaction } from '../db/client.ts';
import type { Dependencies } from '../dependencies.ts';
import { createRouter, type Router } from '../http/router.ts';
import { createPackageRoute, deletePackageRoute, listPackagesRoute, updatePackageRoute } from './contract.ts';
import { listPackages } from './listPackages.ts';
import { stringifyPackageList } from './packageListJson.ts';
import type { PackageList } from './schemas.ts';
import { createPackage, deletePackage, updatePackage } from './service.ts';

export function createPackageRoutes(dependencies: Dependencies): Router {
  const { database } = dependencies;
  const requireSession = createSessionMiddleware(database);
  const router = createRouter();

  router.openapi({ ...listPackagesRoute, middleware: requireSession }, async (context) => {
    const packageList = await listPackages(dependencies, context.get('session').userId);
    const response = context.body(stringifyPackageList(packageList), 200, { 'Content-Type': 'application/json' });
    return response as Response as Response & TypedResponse<PackageList, 200, 'json'>;
  });

  router.openapi({ ...createPackageRoute, middleware: requireSession }, async (context) => {
    const { userId } = context.get('session');
    const newPackage = context.req.valid('json');
    const result = await runTransaction(database, (transaction) => createPackage(transaction, userId, newPackage));
    return context.json(result, 201);
  });

  router.openapi({ ...updatePackageRoute, middleware: requireSession }, async (context) => {
    const { userId } = context.get('session');
    const { id } = context.req.valid('param');
    return context.json(await updatePackage(database, userId, id, context.req.valid('json')), 200);
  });

  router.openapi({ ...deletePackageRoute, middleware: requireSession }, async (context) => {
    await deletePackage(database, context.get('session').userId, context.req.valid('param').id);
    return context.body(null, 204);
  });

  return router;
}
