import type { ErrorResponse } from '../src/http/errors.ts';

export type ApiClient = ReturnType<typeof createApiClient>;

export function createApiClient(baseUrl: string, token?: string, extraHeaders: Record<string, string> = {}) {
  const headers = {
    'Content-Type': 'application/json',
    ...(token && { Authorization: `Bearer ${token}` }),
    ...extraHeaders,
  };

  async function sendText<Body = ErrorResponse>(method: string, path: string, text?: string) {
    const response = await fetch(baseUrl + path, { method, headers, body: text });
    const body = JSON.parse((await response.text()) || 'null') as Body;
    return { status: response.status, headers: response.headers, body };
  }

  function bindMethod(method: string) {
    return <Body = ErrorResponse>(path: string, body?: unknown) => sendText<Body>(method, path, JSON.stringify(body));
  }

  return {
    sendText,
    get: bindMethod('GET'),
    post: bindMethod('POST'),
    put: bindMethod('PUT'),
    patch: bindMethod('PATCH'),
    delete: bindMethod('DELETE'),
  };
}

/** Sends `count` requests at once and returns how many responses had each status. */
export async function countStatuses(count: number, sendRequest: (index: number) => Promise<{ status: number }>) {
  const responses = await Promise.all(Array.from({ length: count }, (_, index) => sendRequest(index)));
  const counts: Record<number, number> = {};
  for (const { status } of responses) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}
