import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { getRequestListener } from '@hono/node-server';

/** Serves `handleRequest` on loopback. `close` drops the open connections. */
export async function startHttpServer(handleRequest: (request: Request) => Response | Promise<Response>) {
  const requestListener = getRequestListener(handleRequest, { overrideGlobalObjects: false });
  const server = createServer((request, response) => void requestListener(request, response)).listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: async () => {
      server.closeAllConnections();
      await new Promise((resolve) => server.close(resolve));
    },
  };
}
