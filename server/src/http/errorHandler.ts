import type { Context } from 'hono';
import { HTTPException } from 'hono/http-exception';
import { ZodError } from 'zod';

import { isTransientDatabaseError } from '../db/errors.ts';
import { ApiError, ERROR_STATUSES, type ErrorResponse } from './errors.ts';
import type { AppEnv } from './router.ts';

function createValidationError({ issues }: ZodError): ApiError {
  const fieldErrors: Record<string, string> = {};
  for (const issue of issues) {
    if (issue.path.length > 0) fieldErrors[issue.path.join('.')] ??= issue.message;
  }
  return new ApiError('validation_failed', issues[0]?.message ?? 'The request is not valid.', { fieldErrors });
}

function createBodyError(message: string): ApiError {
  return new ApiError('validation_failed', message, { fieldErrors: {} });
}

export function convertToApiError(error: Error): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof ZodError) return createValidationError(error);
  // Hono's validators throw this for a malformed body or an unsupported media type.
  if (error instanceof HTTPException) {
    return createBodyError('The body must be valid JSON, sent as Content-Type: application/json.');
  }
  if (isTransientDatabaseError(error)) {
    return new ApiError('service_unavailable', 'Holdpoint is unavailable right now. Try again in a moment.');
  }
  return new ApiError('internal_error', 'Something went wrong on our side. Try again.');
}

export function getErrorHeaders({ details }: ApiError): Record<string, string> {
  return details.retryAfterSeconds === undefined ? {} : { 'Retry-After': String(details.retryAfterSeconds) };
}

export function respondWithError(error: Error, context: Context<AppEnv>): Response {
  const { incoming } = context.env;
  const isBodyTruncated = incoming.destroyed && !incoming.complete;
  const apiError = isBodyTruncated
    ? createBodyError('The connection closed before the body was complete.')
    : convertToApiError(error);
  const { code, message } = apiError;
  const { fieldErrors, existingPackage } = apiError.details;
  const body: ErrorResponse = { code, message, requestId: context.get('requestId'), fieldErrors, existingPackage };
  return context.json(body, ERROR_STATUSES[code], getErrorHeaders(apiError));
}
