import { describe, expect, it } from 'vitest';

import { createApiClient } from '../tests/apiClient.ts';
import { createPackage, lookUpPackages } from '../tests/packageFixtures.ts';
import { startTestServer } from '../tests/testServer.ts';
import { createUser, PASSWORD } from '../tests/userFixtures.ts';
import { ROUTES } from './openapi.ts';

const server = await startTestServer();

describe('the app', () => {
  it.each(ROUTES.filter((route) => 'security' in route))(
    'requires credentials for $method $path',
    async ({ method, path }) => {
      expect((await server.guestClient[method](path)).status).toBe(401);
    },
  );

  it.each(['GET', 'HEAD'])('answers %s /health with 204', async (method) => {
    expect((await server.guestClient.sendText(method, '/health')).status).toBe(204);
  });

  it('answers an unknown path in the error shape', async () => {
    const response = await server.guestClient.get('/unknown');

    expect(response.status).toBe(404);
    expect(response.body).toEqual({ code: 'not_found', message: expect.any(String), requestId: expect.any(String) });
  });

  it.each([
    ['/packages', 'no-store'],
    ['/locations', 'public, no-cache'],
  ])('sends %s with Cache-Control: %s', async (path, expectedValue) => {
    const user = await createUser(server);

    expect((await user.client.get(path)).headers.get('Cache-Control')).toBe(expectedValue);
  });
});

describe('a request body', () => {
  it.each(['', '{"email":', 'null', '[]', '['.repeat(8000) + ']'.repeat(8000)])(
    'that is not a JSON object is a 400 (%#)',
    async (text) => {
      const response = await server.guestClient.sendText('POST', '/auth/code', text);

      expect(response).toMatchObject({ status: 400, body: { code: 'validation_failed' } });
    },
  );

  it('of another media type is a 400 that names the right one', async () => {
    const client = createApiClient(server.url, undefined, { 'Content-Type': 'text/plain' });

    expect((await client.post('/auth/code', {})).body.message).toContain('application/json');
  });

  it('over 16 KiB is a 413', async () => {
    const response = await server.guestClient.post('/auth/code', { email: 'a'.repeat(16_384) });

    expect(response).toMatchObject({ status: 413, body: { code: 'payload_too_large' } });
  });

  it('over 16 KiB is a 413 without Content-Length too', async () => {
    const request = { method: 'POST', body: new Blob(['a'.repeat(16_385)]).stream(), duplex: 'half' } as const;

    expect((await fetch(`${server.url}/auth/code`, request)).status).toBe(413);
  });
});

describe('the request log', () => {
  it('has the request ID of the response and the pattern of the route', async () => {
    const { body } = await server.guestClient.delete('/packages/123');

    const logLine = server.logLines.find((line) => line.includes(body.requestId));

    expect(JSON.parse(logLine!)).toMatchObject({ method: 'DELETE', route: '/packages/:id', status: 401 });
  });

  it('holds no credentials or personal data', async () => {
    const user = await createUser(server);
    const credentials = { email: user.email, password: PASSWORD };
    const { body: session } = await server.guestClient.post<{ token: string }>('/auth/sign-in', credentials);
    const { trackingNumber } = await createPackage(user, { status: 'arrived' });
    await lookUpPackages(server, { trackingNumber, customerId: user.customerId });

    const log = server.logLines.join('');

    const privateValues = [user.name, user.email, user.customerId, PASSWORD, session.token, trackingNumber];
    expect(privateValues.filter((value) => log.includes(value))).toEqual([]);
  });
});
