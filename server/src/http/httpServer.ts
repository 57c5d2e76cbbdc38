import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { getRequestListener } from '@hono/node-server';
import type { Hono } from 'hono';

import { serializeError } from '../logger.ts';
import { OperatorError } from '../operatorError.ts';
import type { AppEnv } from './router.ts';

const REQUEST_TIMEOUT_MS = 30_000;
/** Longer than the 60 seconds for which load balancers commonly keep an idle connection. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const SHUTDOWN_TIMEOUT_MS = 10_000;
const IDLE_CHECK_INTERVAL_MS = 50;

export interface HttpServer {
  port: number;
  /** Refuses new connections and waits up to `SHUTDOWN_TIMEOUT_MS` for the requests in flight. */
  stop: () => Promise<void>;
}

/** `port` 0 selects a free port. Without `host` the server listens on every interface. */
export async function startHttpServer(app: Hono<AppEnv>, port: number, host?: string): Promise<HttpServer> {
  const handleRequest = getRequestListener(app.fetch);
  const server = createServer({ requestTimeout: REQUEST_TIMEOUT_MS, keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS });
  server.on('request', (request, response) => {
    // Responses hold tokens and pickup codes, so none is cached unless its route sets this header itself.
    response.setHeader('Cache-Control', 'no-store');
    void handleRequest(request, response);
  });
  try {
    await once(server.listen(port, host), 'listening');
  } catch (error) {
    throw new OperatorError(
      `Cannot listen on port ${port} (${serializeError(error).message}). Set PORT to a free port.`,
    );
  }

  async function stop(): Promise<void> {
    // `close` ends only the connections that are idle at this moment.
    const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
    const deadlineTimer = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
    server.prependListener('request', (_request, response) => response.setHeader('Connection', 'close'));
    await once(server.close(), 'close');
    clearInterval(idleTimer);
    clearTimeout(deadlineTimer);
  }

  return { port: (server.address() as AddressInfo).port, stop };
}
