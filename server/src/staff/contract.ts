import { createRoute } from '@hono/zod-openapi';

import { describeBody, describeErrors, describeResponse, STAFF_SECURITY } from '../http/contract.ts';
import {
  staffEventResultSchema,
  staffEventSchema,
  staffPackageListSchema,
  staffPackageQuerySchema,
} from './schemas.ts';

export const recordStaffEventRoute = createRoute({
  method: 'post',
  path: '/staff/events',
  operationId: 'recordStaffEvent',
  security: STAFF_SECURITY,
  request: { body: describeBody(staffEventSchema) },
  responses: {
    200: describeResponse(staffEventResultSchema, 'The package after the event. A repeat returns the first result.'),
    default: describeErrors(
      'invalid_pickup_code',
      'unauthorized',
      'forbidden_location',
      'unknown_customer',
      'unknown_package',
      'invalid_transition',
      'event_conflict',
      'rate_limited',
    ),
  },
});

export const listStaffPackagesRoute = createRoute({
  method: 'get',
  path: '/staff/packages',
  operationId: 'listStaffPackages',
  security: STAFF_SECURITY,
  request: { query: staffPackageQuerySchema },
  responses: {
    200: describeResponse(
      staffPackageListSchema,
      'One page of packages: of any status with `trackingNumber` or `customerId`, else the expected and arrived ones.',
    ),
    default: describeErrors('unauthorized', 'forbidden_location'),
  },
});
