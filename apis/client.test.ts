import { createErrorResponse, type FakeResponse } from '@/dev/fakeServer/routing';
import { createServer } from '@/tests/support/directory';

import { configureApiClient, sendSessionRequest } from './client';

const onUnauthorized = jest.fn();

function sendRequestAnsweredBy(response: FakeResponse, getToken = () => 'token') {
  const server = createServer();
  server.routes['GET /me'] = () => response;
  configureApiClient({ baseUrl: '', adapter: server.adapter, getToken, onUnauthorized });
  return sendSessionRequest({ url: '/me' });
}

it.each([
  { response: { status: 200, data: '<html>' }, failure: { kind: 'serverError' } },
  { response: { status: 404, data: '<html>' }, failure: { kind: 'serverError' } },
  { response: createErrorResponse(503, 'service_unavailable', ''), failure: { kind: 'serverError' } },
  { response: createErrorResponse(400, 'validation_failed', ''), failure: { kind: 'rejected' } },
  { response: createErrorResponse(401, 'unauthorized', ''), failure: { kind: 'sessionEnded' } },
  {
    response: { status: 429, headers: { 'retry-after': '90' } },
    failure: { kind: 'rateLimited', retryAfterSeconds: 90 },
  },
])('classifies response $# (status $response.status) as $failure.kind', async ({ response, failure }) => {
  expect(await sendRequestAnsweredBy(response)).toMatchObject({ ok: false, failure });
});

it('does not end the current session on a 401 for an earlier token', async () => {
  const getToken = jest.fn().mockReturnValueOnce('earlier').mockReturnValue('current');

  await sendRequestAnsweredBy(createErrorResponse(401, 'unauthorized', ''), getToken);

  expect(onUnauthorized).not.toHaveBeenCalled();
});

it('gives each request a timeout', async () => {
  const adapter = jest.fn(createServer().adapter);
  configureApiClient({ baseUrl: '', adapter, getToken: () => 'token', onUnauthorized });

  await sendSessionRequest({ url: '/locations' });

  expect(adapter).toHaveBeenCalledWith(expect.objectContaining({ timeout: 10_000 }));
});
