import { connectDatabase } from '../db/client.ts';
import type { Logger } from '../logger.ts';
import { MINUTE_MS } from '../time.ts';
import { runJobs } from './jobRunner.ts';
import { startPeriodicTask, type PeriodicTask } from './periodicTasks.ts';
import { deleteExhaustedJobs, deleteUnclaimedJobs, releaseStaleLocks } from './queueMaintenance.ts';
import { dispatchDueReminders } from './reminders.ts';
import type { Senders } from './senders.ts';
import { createTaskLists } from './tasks.ts';

/** Each of the three channels keeps one connection for LISTEN; the rest serve queries. */
const POOL_SIZE = 9;

function createNotificationPeriodicTasks(taskNames: string[], logger: Logger): PeriodicTask[] {
  return [
    { name: 'release_stale_locks', intervalMs: 10_000, run: releaseStaleLocks },
    { name: 'delete_exhausted_jobs', intervalMs: MINUTE_MS, run: deleteExhaustedJobs },
    {
      name: 'delete_unclaimed_jobs',
      intervalMs: 60 * MINUTE_MS,
      run: (database) => deleteUnclaimedJobs(database, taskNames, logger),
    },
    {
      name: 'dispatch_due_reminders',
      intervalMs: MINUTE_MS,
      run: (database) => dispatchDueReminders(database, new Date()),
    },
  ];
}

interface WorkerOptions {
  databaseUrl: string;
  secretKey: string;
  senders: Senders;
  logger: Logger;
  periodicTasks?: PeriodicTask[];
}

export interface Worker {
  /** Waits for the sends in progress, then closes the worker's database connections. */
  stop(): Promise<void>;
}

/**
 * Each channel runs in a worker pool of its own, so a gateway that hangs occupies only that channel's workers.
 * The connection pool is separate from the API's, so a backlog of jobs cannot starve requests.
 */
export async function startWorker(options: WorkerOptions): Promise<Worker> {
  const { databaseUrl, secretKey, senders, logger, periodicTasks = [] } = options;
  const database = await connectDatabase({ url: databaseUrl, logger, poolSize: POOL_SIZE });
  const abortController = new AbortController();

  const taskLists = createTaskLists({ database, secretKey, senders, logger });
  const taskNames = taskLists.flatMap((taskList) => Object.keys(taskList));
  const runners = taskLists.map((taskList) => runJobs(taskList, { database, logger, signal: abortController.signal }));
  const stopFunctions = [...createNotificationPeriodicTasks(taskNames, logger), ...periodicTasks].map((task) =>
    startPeriodicTask(task, database, logger),
  );

  return {
    async stop(): Promise<void> {
      abortController.abort();
      await Promise.all([...runners, ...stopFunctions.map((stopPeriodicTask) => stopPeriodicTask())]);
      await database.$client.end();
    },
  };
}
