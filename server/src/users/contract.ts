import { createRoute } from '@hono/zod-openapi';

import { describeBody, describeErrors, describeResponse, SESSION_SECURITY } from '../http/contract.ts';
import { emailChangeRequestSchema, profileUpdateSchema, userSchema } from './schemas.ts';

export const getProfileRoute = createRoute({
  method: 'get',
  path: '/me',
  operationId: 'getProfile',
  security: SESSION_SECURITY,
  responses: { 200: describeResponse(userSchema, 'The signed-in user.'), default: describeErrors('unauthorized') },
});

export const updateProfileRoute = createRoute({
  method: 'patch',
  path: '/me',
  operationId: 'updateProfile',
  security: SESSION_SECURITY,
  request: { body: describeBody(profileUpdateSchema) },
  responses: {
    200: describeResponse(userSchema, 'The updated user. An omitted field is unchanged.'),
    default: describeErrors('unauthorized'),
  },
});

export const changeEmailRoute = createRoute({
  method: 'put',
  path: '/me/email',
  operationId: 'changeEmail',
  security: SESSION_SECURITY,
  request: { body: describeBody(emailChangeRequestSchema) },
  responses: {
    200: describeResponse(userSchema, 'The updated user. The previous address is notified.'),
    default: describeErrors('invalid_code', 'unauthorized', 'rate_limited'),
  },
});

export const deleteAccountRoute = createRoute({
  method: 'delete',
  path: '/me',
  operationId: 'deleteAccount',
  security: SESSION_SECURITY,
  responses: {
    204: { description: 'The account and its expected packages are deleted; its other packages are anonymized.' },
    default: describeErrors('unauthorized'),
  },
});
