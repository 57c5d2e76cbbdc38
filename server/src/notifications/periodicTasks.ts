import type { Database } from '../db/client.ts';
import type { Logger } from '../logger.ts';

/** Runs on every server instance, so `run` must tolerate concurrent calls. */
export interface PeriodicTask {
  name: string;
  intervalMs: number;
  run(database: Database): Promise<unknown>;
}

/**
 * Runs `task` now and then `intervalMs` after each run ends. Returns a function that stops it. graphile-worker's cron
 * is not used because one failed query ends it for the life of the process.
 */
export function startPeriodicTask(task: PeriodicTask, database: Database, logger: Logger): () => Promise<void> {
  let timer: NodeJS.Timeout | undefined;
  let currentRun = runAndReschedule();

  async function runAndReschedule(): Promise<void> {
    try {
      await task.run(database);
    } catch (error) {
      logger.error({ error, task: task.name }, 'Periodic task failed');
    }
    timer = setTimeout(() => {
      currentRun = runAndReschedule();
    }, task.intervalMs);
  }

  return async function stopPeriodicTask(): Promise<void> {
    await currentRun;
    clearTimeout(timer);
  };
}
