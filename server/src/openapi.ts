import * as authContract from './auth/contract.ts';
import * as healthContract from './health/contract.ts';
import { createRouter, type Router } from './http/router.ts';
import * as locationsContract from './locations/contract.ts';
import * as packagesContract from './packages/contract.ts';
import * as phoneContract from './phone/contract.ts';
import * as prefsContract from './prefs/contract.ts';
import * as staffContract from './staff/contract.ts';
import * as usersContract from './users/contract.ts';

export const ROUTES = Object.values({
  ...authContract,
  ...usersContract,
  ...locationsContract,
  ...packagesContract,
  ...prefsContract,
  ...phoneContract,
  ...staffContract,
  ...healthContract,
});

/** Builds the document from the route contracts alone, so it needs no database. */
export function createOpenApiDocument(): ReturnType<Router['getOpenAPI31Document']> {
  const router = createRouter();
  const registry = router.openAPIRegistry;
  registry.registerComponent('securitySchemes', 'sessionToken', { type: 'http', scheme: 'bearer' });
  registry.registerComponent('securitySchemes', 'staffKey', { type: 'http', scheme: 'bearer' });
  for (const route of ROUTES) registry.registerPath(route);
  return router.getOpenAPI31Document({ openapi: '3.1.0', info: { title: 'Holdpoint API', version: '1.0.0' } });
}
