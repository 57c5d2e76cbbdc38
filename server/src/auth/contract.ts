import { createRoute } from '@hono/zod-openapi';

import { describeBody, describeErrors, describeResponse, SESSION_SECURITY } from '../http/contract.ts';
import {
  authSessionSchema,
  codeRequestSchema,
  passwordResetRequestSchema,
  signInRequestSchema,
  signUpRequestSchema,
} from './schemas.ts';

export const requestEmailCodeRoute = createRoute({
  method: 'post',
  path: '/auth/code',
  operationId: 'requestEmailCode',
  request: { body: describeBody(codeRequestSchema) },
  responses: {
    204: { description: 'An email is queued. The response is the same whether or not the address has an account.' },
    default: describeErrors('rate_limited'),
  },
});

export const signUpRoute = createRoute({
  method: 'post',
  path: '/auth/sign-up',
  operationId: 'signUp',
  request: { body: describeBody(signUpRequestSchema) },
  responses: {
    201: describeResponse(authSessionSchema, 'The new account and its first session.'),
    default: describeErrors('invalid_code', 'rate_limited'),
  },
});

export const signInRoute = createRoute({
  method: 'post',
  path: '/auth/sign-in',
  operationId: 'signIn',
  request: { body: describeBody(signInRequestSchema) },
  responses: {
    200: describeResponse(authSessionSchema, 'A new session. It expires after a year without use.'),
    default: describeErrors('invalid_code', 'invalid_credentials', 'rate_limited'),
  },
});

export const resetPasswordRoute = createRoute({
  method: 'post',
  path: '/auth/password-reset',
  operationId: 'resetPassword',
  request: { body: describeBody(passwordResetRequestSchema) },
  responses: {
    200: describeResponse(authSessionSchema, 'A new session. All other sessions are revoked.'),
    default: describeErrors('invalid_code', 'rate_limited'),
  },
});

export const signOutRoute = createRoute({
  method: 'post',
  path: '/auth/sign-out',
  operationId: 'signOut',
  security: SESSION_SECURITY,
  responses: {
    204: { description: 'The session and its push token are deleted.' },
    default: describeErrors('unauthorized'),
  },
});
