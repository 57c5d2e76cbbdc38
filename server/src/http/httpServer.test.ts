import { EventEmitter, once } from 'node:events';

import { describe, expect, it, onTestFinished } from 'vitest';

import { startHttpServer } from './httpServer.ts';
import { createRouter } from './router.ts';

const HOST = '127.0.0.1';

describe('startHttpServer', () => {
  it('completes a request in flight before it stops', async () => {
    const handlerEvents = new EventEmitter();
    const app = createRouter().get('/', async (context) => {
      handlerEvents.emit('start');
      await once(handlerEvents, 'resume');
      return context.text('done');
    });
    const httpServer = await startHttpServer(app, 0, HOST);
    const pendingResponse = fetch(`http://${HOST}:${httpServer.port}/`);
    await once(handlerEvents, 'start');

    const pendingStop = httpServer.stop();
    handlerEvents.emit('resume');
    await pendingStop;

    expect(await (await pendingResponse).text()).toBe('done');
  });

  it('names PORT when the port is in use', async () => {
    const httpServer = await startHttpServer(createRouter(), 0, HOST);
    onTestFinished(httpServer.stop);

    await expect(startHttpServer(createRouter(), httpServer.port, HOST)).rejects.toThrow('Set PORT to a free port.');
  });
});
