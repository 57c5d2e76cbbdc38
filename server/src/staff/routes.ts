import type { Dependencies } from '../dependencies.ts';
import { createRouter, type Router } from '../http/router.ts';
import { listStaffPackagesRoute, recordStaffEventRoute } from './contract.ts';
import { assertKeyCoversLocation, createStaffKeyMiddleware } from './keys.ts';
import { requireLocation } from './location.ts';
import { listStaffPackages } from './lookup.ts';
import { recordStaffEvent } from './recordEvent.ts';

export function createStaffRoutes({ database }: Dependencies): Router {
  const requireStaffKey = createStaffKeyMiddleware(database);
  const router = createRouter();

  router.openapi({ ...recordStaffEventRoute, middleware: requireStaffKey }, async (context) => {
    const staffKey = context.get('staffKey');
    const event = context.req.valid('json');
    assertKeyCoversLocation(staffKey, event.locationId);
    return context.json(await recordStaffEvent(database, staffKey.id, event), 200);
  });

  router.openapi({ ...listStaffPackagesRoute, middleware: requireStaffKey }, async (context) => {
    const staffKey = context.get('staffKey');
    const query = context.req.valid('query');
    const locationId = query.locationId ?? staffKey.locationId ?? undefined;
    if (locationId !== undefined) assertKeyCoversLocation(staffKey, locationId);
    if (query.locationId !== undefined) await requireLocation(database, query.locationId);
    return context.json(await listStaffPackages(database, { ...query, locationId }), 200);
  });

  return router;
}
