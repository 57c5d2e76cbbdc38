import { createRoute } from '@hono/zod-openapi';

import { describeErrors } from '../http/contract.ts';

export const checkHealthRoute = createRoute({
  method: 'get',
  path: '/health',
  operationId: 'checkHealth',
  responses: { 204: { description: 'The database answers.' }, default: describeErrors('service_unavailable') },
});
