import type { Context } from 'hono';
import { HTTPException } from 'hono/http-exception';

import { isTransientDatabaseError } from '../db/errors.ts';
import { ApiError, ERROR_STATUSES, type ErrorResponse } from './errors.ts';
import type { AppEnv } from './router.ts';

export function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  // Hono's validators throw this for a malformed body or an unsupported media type.
  if (error instanceof HTTPException) {
    return new ApiError('validation_failed', 'The body must be valid JSON, sent as Content-Type: application/json.', {
      fieldErrors: {},
    });
  }
  if (isTransientDatabaseError(error)) {
    return new ApiError('service_unavailable', 'Holdpoint is unavailable right now. Try again in a moment.');
  }
  return new ApiError('internal_error', 'Something went wrong on our side. Try again.');
}

export function respondWithError(error: Error, context: Context<AppEnv>): Response {
  const { code, message, details } = convertToApiError(error);
  const { retryAfterSeconds, ...bodyDetails } = details;
  if (retryAfterSeconds !== undefined) context.header('Retry-After', String(retryAfterSeconds));
  const body: ErrorResponse = { code, message, requestId: context.get('requestId'), ...bodyDetails };
  return context.json(body, ERROR_STATUSES[code]);
}
