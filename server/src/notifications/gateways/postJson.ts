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
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...(token ? { Authorization: `Bearer ${token}` } : {}), ...headers },
    body: JSON.stringify(body),
    // Following a 301 or 302 would turn the POST into a GET, whose 200 would pass for a delivery.
    redirect: 'error',
    // With this and no redirects, the Fetch standard skips cloning the request and its body.
    window: null,
    signal: AbortSignal.timeout(timeoutMs),
  });
  const responseBody = await response.text();
  if (response.ok) return responseBody;

  const message = `Gateway ${new URL(url).host} responded with status ${response.status}`;
  if (PERMANENT_STATUSES.has(response.status)) throw new PermanentDeliveryError(message);
  const retryDelayMs = parseRetryDelayMs(response.headers.get('Retry-After') ?? '');
  throw retryDelayMs > 0 ? new RetryAfterError(message, retryDelayMs) : new Error(message);
}
