import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import { Logger as JobQueueLogger, runTaskList, type TaskList, type WorkerPool } from 'graphile-worker';

import type { Database } from '../db/client.ts';
import type { Logger } from '../logger.ts';
import { createDrainLocalQueuePlugin } from './localQueuePlugin.ts';
import { SEND_CONCURRENCY, SEND_TIMEOUT_MS } from './senders.ts';

const RESTART_DELAY_MS = 1_000;
const LOCAL_QUEUE_TTL_MS = 2_000;
const SHUTDOWN_TIMEOUT_MS = LOCAL_QUEUE_TTL_MS + SEND_TIMEOUT_MS + 2_000;

const POOL_OPTIONS: GraphileConfig.WorkerOptions = {
  concurrentJobs: SEND_CONCURRENCY,
  // One query fetches for all idle workers. A fetched job is locked, so `ttl` counts towards the age of its lock.
  localQueue: { size: SEND_CONCURRENCY, ttl: LOCAL_QUEUE_TTL_MS },
  // Without batching, a connection lost while a job's result is recorded is an unhandled rejection.
  completeJobBatchDelay: 0,
  failJobBatchDelay: 0,
};

interface RunnerContext {
  database: Database;
  logger: Logger;
  signal: AbortSignal;
}

/**
 * Calls `onQueryError` when one of graphile-worker's own queries fails, which it reports only through its logger.
 * Its messages quote errors unredacted, so only the error is logged. Tasks log their own failures.
 */
function createJobQueueLogger(logger: Logger, onQueryError: () => void): JobQueueLogger {
  return new JobQueueLogger(() => (_level, _message, details) => {
    const error = details?.error ?? details?.fatalError;
    const isTaskFailure = details?.failure === true;
    if (!error || isTaskFailure) return;
    logger.warn({ error }, 'Worker pool failed');
    onQueryError();
  });
}

/** In graphile-worker 0.17.3, `gracefulShutdown` may never settle once recording a job's result has failed. */
async function shutDownPool(workerPool: WorkerPool, logger: Logger): Promise<void> {
  try {
    await Promise.race([workerPool.gracefulShutdown(), sleep(SHUTDOWN_TIMEOUT_MS, undefined, { ref: false })]);
  } catch (error) {
    logger.warn({ error }, 'Worker pool did not shut down cleanly');
  }
}

/** Runs one worker pool until `signal` aborts or one of the pool's own queries fails. */
async function runPool(taskList: TaskList, { database, logger, signal }: RunnerContext): Promise<void> {
  const poolController = new AbortController();
  const stopPool = (): void => poolController.abort();
  signal.addEventListener('abort', stopPool);
  const preset = { worker: POOL_OPTIONS, plugins: [createDrainLocalQueuePlugin()] };
  const options = { preset, noHandleSignals: true, logger: createJobQueueLogger(logger, stopPool) };
  const workerPool = runTaskList(options, taskList, database.$client);

  await once(poolController.signal, 'abort');
  signal.removeEventListener('abort', stopPool);
  const shutdown = shutDownPool(workerPool, logger);
  // After a failure, the next pool starts while this one finishes its running jobs.
  if (signal.aborted) await shutdown;
}

/**
 * Runs the jobs of `taskList` until `signal` aborts. After a failed query a pool may hold locks on jobs that it is not
 * running, so it is replaced by one with a new ID, and `releaseStaleLocks` frees what the old one left.
 */
export async function runJobs(taskList: TaskList, context: RunnerContext): Promise<void> {
  const { database, logger, signal } = context;
  while (!signal.aborted) {
    try {
      await database.$client.query('select 1');
      if (!signal.aborted) await runPool(taskList, context);
    } catch (error) {
      logger.warn({ error }, 'Worker pool cannot start');
    }
    if (!signal.aborted) await sleep(RESTART_DELAY_MS);
  }
}
