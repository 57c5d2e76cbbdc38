import { createRoute } from '@hono/zod-openapi';

import { describeBody, describeErrors, describeResponse, SESSION_SECURITY } from '../http/contract.ts';
import { notificationPrefsSchema, notificationPrefsUpdateSchema } from './schemas.ts';

export const getPrefsRoute = createRoute({
  method: 'get',
  path: '/prefs',
  operationId: 'getPrefs',
  security: SESSION_SECURITY,
  responses: {
    200: describeResponse(notificationPrefsSchema, 'The notification preferences.'),
    default: describeErrors('unauthorized'),
  },
});

export const updatePrefsRoute = createRoute({
  method: 'put',
  path: '/prefs',
  operationId: 'updatePrefs',
  security: SESSION_SECURITY,
  request: { body: describeBody(notificationPrefsUpdateSchema) },
  responses: {
    200: describeResponse(notificationPrefsSchema, 'The updated preferences. An omitted field is unchanged.'),
    default: describeErrors('unauthorized', 'phone_not_verified', 'channel_unavailable'),
  },
});
