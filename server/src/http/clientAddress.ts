import { isIPv6 } from 'node:net';

import { getConnInfo } from '@hono/node-server/conninfo';
import type { Context } from 'hono';
import { expandIPv6 } from 'hono/utils/ipaddr';

/** Also matches inside an IPv4-mapped IPv6 address and before a port. */
const IPV4_PATTERN = /\d{1,3}(?:\.\d{1,3}){3}/;

/** An IPv6 client controls its whole /64 network, so the network counts as one address. */
function normalizeAddress(address: string): string {
  const ipv4Address = IPV4_PATTERN.exec(address)?.[0];
  if (ipv4Address !== undefined) return ipv4Address;
  return isIPv6(address) ? expandIPv6(address).split(':').slice(0, 4).join(':') : address;
}

/**
 * Returns the address to rate-limit. Each proxy appends its peer to X-Forwarded-For, so only the last
 * `trustedProxyCount` entries are trusted; the client can forge any before them.
 */
export function getClientAddress(context: Context, trustedProxyCount: number): string {
  const peerAddress = getConnInfo(context).remote.address ?? 'disconnected';
  const forwardedAddresses = context.req.header('X-Forwarded-For')?.split(',') ?? [];
  const clientAddress = [...forwardedAddresses, peerAddress].at(-1 - trustedProxyCount) ?? peerAddress;
  return normalizeAddress(clientAddress.trim());
}
