import { z } from '@hono/zod-openapi';

import { packageSchema, type Package } from '../packages/schemas.ts';

export const ERROR_STATUSES = {
  validation_failed: 400,
  invalid_code: 400,
  invalid_pickup_code: 400,
  unauthorized: 401,
  invalid_credentials: 401,
  forbidden_location: 403,
  not_found: 404,
  unknown_customer: 404,
  unknown_package: 404,
  duplicate_tracking_number: 409,
  package_not_expected: 409,
  phone_not_verified: 409,
  channel_unavailable: 409,
  invalid_transition: 409,
  event_conflict: 409,
  payload_too_large: 413,
  package_limit_reached: 422,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

export const errorResponseSchema = z
  .object({
    code: z.enum(Object.keys(ERROR_STATUSES) as ErrorCode[]).openapi('ErrorCode'),
    message: z.string(),
    requestId: z.string(),
    fieldErrors: z.record(z.string(), z.string()).optional(),
    existingPackage: packageSchema.optional(),
  })
  .openapi('ErrorResponse');

export type ErrorResponse = z.infer<typeof errorResponseSchema>;

interface ErrorDetails {
  fieldErrors?: Record<string, string>;
  existingPackage?: Package;
  retryAfterSeconds?: number;
}

/** A rejected request. On shopper routes the app displays `message` and `fieldErrors` verbatim. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly details: ErrorDetails;

  constructor(code: ErrorCode, message: string, details: ErrorDetails = {}) {
    super(message);
    this.code = code;
    this.details = details;
  }
}

export function createFieldError(field: string, message: string, code: ErrorCode = 'validation_failed'): ApiError {
  return new ApiError(code, message, { fieldErrors: { [field]: message } });
}

export function createRateLimitError(retryAfterMs: number): ApiError {
  const retryAfterSeconds = Math.max(1, Math.ceil(retryAfterMs / 1000));
  const minutes = Math.ceil(retryAfterSeconds / 60);
  const formatter = new Intl.RelativeTimeFormat('en');
  const delay = minutes < 60 ? formatter.format(minutes, 'minute') : formatter.format(Math.ceil(minutes / 60), 'hour');
  return new ApiError('rate_limited', `Too many attempts. Try again ${delay}.`, { retryAfterSeconds });
}

export function createUnauthorizedError(): ApiError {
  return new ApiError('unauthorized', 'Sign in to continue.');
}
