import { sql } from 'drizzle-orm';

import type { Dependencies } from '../dependencies.ts';
import { createRouter, type Router } from '../http/router.ts';
import { checkHealthRoute } from './contract.ts';

export function createHealthRoutes({ database }: Dependencies): Router {
  const router = createRouter();

  router.openapi(checkHealthRoute, async (context) => {
    await database.execute(sql`select 1`);
    return context.body(null, 204);
  });

  return router;
}
