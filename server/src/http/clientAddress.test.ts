import { Hono } from 'hono';
import { describe, expect, it } from 'vitest';

import { getClientAddress } from './clientAddress.ts';

async function resolveAddress(remoteAddress: string, trustedProxyCount: number, forwardedFor?: string) {
  const app = new Hono().get('/', (context) => context.text(getClientAddress(context, trustedProxyCount)));
  const headers = forwardedFor ? { 'X-Forwarded-For': forwardedFor } : undefined;
  const response = await app.request('/', { headers }, { incoming: { socket: { remoteAddress } } });
  return response.text();
}

describe('getClientAddress', () => {
  it('ignores X-Forwarded-For without a trusted proxy', async () => {
    expect(await resolveAddress('192.0.2.1', 0, '203.0.113.9')).toBe('192.0.2.1');
  });

  it.each([
    [1, '203.0.113.3'],
    [2, '203.0.113.2'],
  ])('ignores the entries before those of %i trusted proxies', async (proxyCount, expectedAddress) => {
    expect(await resolveAddress('192.0.2.1', proxyCount, '203.0.113.1, 203.0.113.2, 203.0.113.3')).toBe(
      expectedAddress,
    );
  });

  it('uses the peer address for a request that bypassed the proxy', async () => {
    expect(await resolveAddress('192.0.2.1', 1)).toBe('192.0.2.1');
  });

  it.each([
    ['::ffff:203.0.113.9', '203.0.113.9'],
    ['203.0.113.9:51234', '203.0.113.9'],
    ['2001:db8:0:7:aaaa::1', '2001:0db8:0000:0007'],
    ['2001:db8:0:7:bbbb::2', '2001:0db8:0000:0007'],
  ])('counts %s as %s', async (forwardedFor, expectedAddress) => {
    expect(await resolveAddress('192.0.2.1', 1, forwardedFor)).toBe(expectedAddress);
  });
});
