import { once } from 'node:events';
import { request } from 'node:http';

import { describe, expect, it, vi } from 'vitest';

import { startTestServer } from '../../tests/testServer.ts';

const server = await startTestServer();

/** The server's 100 Continue shows that it has begun to handle the request. */
async function disconnectMidBody(path: string, headers: Record<string, string>) {
  const clientRequest = request(server.url + path, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', Expect: '100-continue', ...headers },
  });
  await once(clientRequest, 'continue');
  clientRequest.write('{', () => clientRequest.destroy());
  await once(clientRequest, 'error');
}

describe.each(['/auth/code', '/account-deletion'])('a client that disconnects during its body for %s', (path) => {
  it.each([
    ['Content-Length', '100'],
    ['Transfer-Encoding', 'chunked'],
  ])('is logged as a 400 with %s: %s', async (name, value) => {
    const logLineIndex = server.logLines.length;

    await disconnectMidBody(path, { [name]: value });

    const logLine = await vi.waitUntil(() => server.logLines[logLineIndex], { timeout: 15_000 });
    expect(JSON.parse(logLine)).toMatchObject({ status: 400, msg: 'Request completed' });
  });
});
