import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import {
  Logger as JobQueueLogger,
  runTaskList,
  type TaskList,
  type WorkerEvents,
  type WorkerPool,
} from 'graphile-worker';

import type { Database } from '../db/client.ts';
import type { Logger } from '../logger.ts';
import { SEND_CONCURRENCY, SEND_TIMEOUT_MS } from './senders.ts';

const RESTART_DELAY_MS = 1_000;
const SHUTDOWN_TIMEOUT_MS = SEND_TIMEOUT_MS + 2_000;

interface RunnerContext {
  database: Database;
  logger: Logger;
  signal: AbortSignal;
}

/** graphile-worker's messages quote errors unredacted, so only the error itself is logged. */
function createJobQueueLogger(logger: Logger): JobQueueLogger {
  return new JobQueueLogger((scope) => (_level, _message, details) => {
    if (details?.error) logger.warn({ ...scope, error: details.error }, 'Job queue error');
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
  const events = new EventEmitter() as WorkerEvents;
  const workerPool = runTaskList(
    {
      events,
      concurrency: SEND_CONCURRENCY,
      logger: createJobQueueLogger(logger),
      noHandleSignals: true,
      // Without batching, a connection lost while a job's result is recorded is an unhandled rejection.
      preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    },
    taskList,
    database.$client,
  );

  await new Promise<unknown>((resolve) => {
    events.once('worker:getJob:error', resolve);
    events.once('pool:gracefulShutdown', resolve);
    signal.addEventListener('abort', resolve, { signal: workerPool.abortSignal });
  });
  if (!signal.aborted) {
    logger.warn({ tasks: Object.keys(taskList) }, 'Worker pool failed; restarting it');
    // Lets the pool's other queries fail first: graphile-worker prints a failure during shutdown with console.trace.
    await sleep(RESTART_DELAY_MS);
  }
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
      await sleep(RESTART_DELAY_MS);
    }
  }
}
