import { createRoute, z } from '@hono/zod-openapi';

import { describeErrors, describeResponse } from '../http/contract.ts';
import { directorySchema } from './schemas.ts';

export const getDirectoryRoute = createRoute({
  method: 'get',
  path: '/locations',
  operationId: 'getDirectory',
  request: { headers: z.object({ 'If-None-Match': z.string().optional() }) },
  responses: {
    200: { ...describeResponse(directorySchema, 'Every active location.'), headers: z.object({ ETag: z.string() }) },
    304: { description: 'The directory still has the ETag given in If-None-Match.' },
    default: describeErrors('internal_error'),
  },
});
