import { expect, it, onTestFinished } from 'vitest';

import { setClock } from '../../../tests/clock.ts';
import { startHttpServer } from '../../../tests/gateways/httpServer.ts';
import { PermanentDeliveryError, type SmsMessage } from '../senders.ts';
import { createSmsGatewaySender } from './smsGatewaySender.ts';

const MESSAGE: SmsMessage = { recipient: '+16135550142', body: 'Your code is 047593.' };

async function startGateway(
  createResponse: () => Response | Promise<Response> = () => new Response(null, { status: 202 }),
) {
  const requests: { headers: Headers; body: unknown }[] = [];
  const server = await startHttpServer(async (request) => {
    requests.push({ headers: request.headers, body: await request.json() });
    return createResponse();
  });
  onTestFinished(server.close);
  return { url: server.url, requests };
}

it('posts the recipient and the body, and nothing else', async () => {
  const { url, requests } = await startGateway();

  await createSmsGatewaySender({ url }).send({ ...MESSAGE, packageId: 'package-1' });

  expect(requests.map((request) => request.body)).toEqual([MESSAGE]);
});

it('sends token as a Bearer token', async () => {
  const { url, requests } = await startGateway();

  await createSmsGatewaySender({ url, token: 'gateway-token' }).send(MESSAGE);

  expect(requests[0]!.headers.get('Authorization')).toBe('Bearer gateway-token');
});

it('sends deduplicationKey as Idempotency-Key', async () => {
  const { url, requests } = await startGateway();

  await createSmsGatewaySender({ url }).send({ ...MESSAGE, deduplicationKey: 'event-1' });

  expect(requests[0]!.headers.get('Idempotency-Key')).toBe('event-1');
});

it.each([400, 410, 413, 422])('treats status %i as permanent', async (status) => {
  const { url } = await startGateway(() => new Response(null, { status }));

  await expect(createSmsGatewaySender({ url }).send(MESSAGE)).rejects.toBeInstanceOf(PermanentDeliveryError);
});

it.each([401, 404, 429, 500, 503])('treats status %i as transient', async (status) => {
  const { url } = await startGateway(() => new Response(null, { status }));

  await expect(createSmsGatewaySender({ url }).send(MESSAGE)).rejects.not.toBeInstanceOf(PermanentDeliveryError);
});

it.each(['120', 'Sat, 09 Jan 2027 12:02:00 GMT'])('reports the delay of Retry-After: %s', async (retryAfter) => {
  setClock('2027-01-09T12:00Z');
  const { url } = await startGateway(() => new Response(null, { status: 429, headers: { 'Retry-After': retryAfter } }));

  await expect(createSmsGatewaySender({ url }).send(MESSAGE)).rejects.toMatchObject({ delayMs: 120_000 });
});

it('ignores a malformed Retry-After', async () => {
  const { url } = await startGateway(() => new Response(null, { status: 503, headers: { 'Retry-After': 'soon' } }));

  await expect(createSmsGatewaySender({ url }).send(MESSAGE)).rejects.toMatchObject({ name: 'Error' });
});

it('does not follow a redirect', async () => {
  const { url } = await startGateway(() => new Response(null, { status: 302, headers: { Location: '/login' } }));

  await expect(createSmsGatewaySender({ url }).send(MESSAGE)).rejects.toThrow('responded with status 302');
});

it('keeps a response that echoes the message out of the error', async () => {
  const { url } = await startGateway(() => Response.json(MESSAGE, { status: 500 }));

  await expect(createSmsGatewaySender({ url }).send(MESSAGE)).rejects.not.toThrow('047593');
});

it('aborts after timeoutMs when the response body never ends', async () => {
  const { url } = await startGateway(() => new Response(new ReadableStream()));

  await expect(createSmsGatewaySender({ url, timeoutMs: 100 }).send(MESSAGE)).rejects.toMatchObject({
    name: 'TimeoutError',
  });
});
