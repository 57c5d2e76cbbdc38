import { isAxiosError } from 'axios';

import { formatWaitTime } from '@/lib/dates';

import type { ErrorResponse } from './generated';

export type ApiFailure =
  /** No connection, or a timeout. The server may still have applied the request. */
  | { kind: 'unreachable' }
  | { kind: 'serverError' }
  /** The session that sent the request has expired or been replaced. */
  | { kind: 'sessionEnded' }
  | { kind: 'rateLimited'; retryAfterSeconds: number }
  /** The server refused the request, and repeating it will not help. */
  | { kind: 'rejected'; error: ErrorResponse };

export type ApiResult<Data> = { ok: true; data: Data } | { ok: false; failure: ApiFailure };

const DEFAULT_RETRY_AFTER_SECONDS = 60;

export function classifyFailure(error: unknown): ApiFailure {
  if (!isAxiosError<ErrorResponse | undefined>(error)) throw error;
  if (!error.response) return { kind: 'unreachable' };

  const { status, headers, data } = error.response;
  if (status === 429) {
    return { kind: 'rateLimited', retryAfterSeconds: Number(headers['retry-after']) || DEFAULT_RETRY_AFTER_SECONDS };
  }
  // A 4xx without an error code comes from a proxy, not from the API.
  return status < 500 && data?.code ? { kind: 'rejected', error: data } : { kind: 'serverError' };
}

/** Returns the text to show the user. */
export function describeFailure(failure: ApiFailure): string {
  switch (failure.kind) {
    case 'unreachable':
      return 'This needs a connection. Try again when you’re online.';
    case 'serverError':
      return 'Something went wrong on our side. Try again in a moment.';
    case 'sessionEnded':
      return 'You’ve been signed out. Sign in again to continue.';
    case 'rateLimited':
      return `Too many attempts. Try again in ${formatWaitTime(failure.retryAfterSeconds)}.`;
    case 'rejected':
      return Object.values(failure.error.fieldErrors ?? {})[0] ?? failure.error.message;
  }
}
