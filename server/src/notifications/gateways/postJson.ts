import { request } from 'undici';

import { PermanentDeliveryError, RetryAfterError } from '../senders.ts';

/**
 * Statuses that reject the message itself. Others, 401 and 404 included, point to an outage or to the operator's
 * configuration, and the same message can succeed once that is repaired.
 */
const PERMANENT_STATUSES = new Set([400, 410, 413, 422]);

interface GatewayRequest {
  url: string;
  /** Sent as a Bearer token. */
  token?: string;
  headers?: Record<string, string>;
  body: unknown;
  timeoutMs: number;
}

/** `retryAfter` is a number of seconds or an HTTP date. Returns NaN for any other value. */
function parseRetryDelayMs(retryAfter: string): number {
  return /^\d+$/.test(retryAfter) ? Number(retryAfter) * 1000 : Date.parse(retryAfter) - Date.now();
}

/** Returns the response body. Errors leave it out, because a gateway may echo a verification code. */
export async function postJson({ url, token, headers, body, timeoutMs }: GatewayRequest): Promise<string> {
  // Unlike `fetch`, this follows no redirect, whose GET could pass for a delivery, and builds no web streams.
  const response = await request(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...(token ? { Authorization: `Bearer ${token}` } : {}), ...headers },
    body: JSON.stringify(body),
    signal: AbortSignal.timeout(timeoutMs),
  });
  const { statusCode } = response;
  const responseBody = await response.body.text();
  if (statusCode < 300) return responseBody;

  const message = `Gateway ${new URL(url).host} responded with status ${statusCode}`;
  if (PERMANENT_STATUSES.has(statusCode)) throw new PermanentDeliveryError(message);
  const retryDelayMs = parseRetryDelayMs(String(response.headers['retry-after'] ?? ''));
  throw retryDelayMs > 0 ? new RetryAfterError(message, retryDelayMs) : new Error(message);
}
