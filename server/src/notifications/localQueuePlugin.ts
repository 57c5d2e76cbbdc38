import { LocalQueueModes, type LocalQueueMode } from 'graphile-worker';

/**
 * Delays one worker pool's shutdown until its local queue holds no job, which takes at most the queue's `ttl`.
 * graphile-worker 0.17.3 otherwise returns those jobs in a query that nothing awaits, whose failure ends the process.
 */
export function createDrainLocalQueuePlugin(): GraphileConfig.Plugin {
  let mode: LocalQueueMode | undefined;
  return {
    name: 'DrainLocalQueuePlugin',
    worker: {
      middleware: {
        init: (next, { ctx }) => {
          ctx.events.on('localQueue:setMode', ({ newMode }) => (mode = newMode));
          return next();
        },
        poolGracefulShutdown: async (next, { ctx }) => {
          while (mode === LocalQueueModes.WAITING) {
            await new Promise((resolve) => ctx.events.once('localQueue:setMode', resolve));
          }
          return next();
        },
      },
    },
  };
}
