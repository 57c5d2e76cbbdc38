import { createRoute, z } from '@hono/zod-openapi';

import { describeBody, describeErrors, describeResponse, SESSION_SECURITY } from '../http/contract.ts';
import { newPackageSchema, packageListSchema, packageSchema, packageUpdateSchema } from './schemas.ts';

const packageParamsSchema = z.object({ id: z.string() });

export const listPackagesRoute = createRoute({
  method: 'get',
  path: '/packages',
  operationId: 'listPackages',
  security: SESSION_SECURITY,
  responses: {
    200: describeResponse(
      packageListSchema,
      "The user's packages, last updated first, with their locations, deactivated ones included.",
    ),
    default: describeErrors('unauthorized'),
  },
});

export const createPackageRoute = createRoute({
  method: 'post',
  path: '/packages',
  operationId: 'createPackage',
  security: SESSION_SECURITY,
  request: { body: describeBody(newPackageSchema) },
  responses: {
    201: describeResponse(packageSchema, 'The new package.'),
    default: describeErrors('unauthorized', 'duplicate_tracking_number', 'package_limit_reached'),
  },
});

export const updatePackageRoute = createRoute({
  method: 'patch',
  path: '/packages/{id}',
  operationId: 'updatePackage',
  security: SESSION_SECURITY,
  request: { params: packageParamsSchema, body: describeBody(packageUpdateSchema) },
  responses: {
    200: describeResponse(packageSchema, 'The updated package. An omitted field is unchanged.'),
    default: describeErrors('unauthorized', 'not_found', 'package_not_expected'),
  },
});

export const deletePackageRoute = createRoute({
  method: 'delete',
  path: '/packages/{id}',
  operationId: 'deletePackage',
  security: SESSION_SECURITY,
  request: { params: packageParamsSchema },
  responses: {
    204: { description: 'The package is deleted.' },
    default: describeErrors('unauthorized', 'not_found', 'package_not_expected'),
  },
});
