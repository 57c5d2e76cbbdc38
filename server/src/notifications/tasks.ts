import type { Task, TaskList } from 'graphile-worker';

import type { Database } from '../db/client.ts';
import type { Logger } from '../logger.ts';
import { createAccountHandlers } from './accountHandlers.ts';
import type { JobHandlers, JobPayloads, TaskName } from './jobs.ts';
import { createPackageHandlers } from './packageHandlers.ts';
import { PermanentDeliveryError, type Channel, type Senders } from './senders.ts';

interface TaskDependencies {
  database: Database;
  secretKey: string;
  senders: Senders;
  logger: Logger;
}

export function createTaskLists({ database, secretKey, senders, logger }: TaskDependencies): Record<Channel, TaskList> {
  const handlers: JobHandlers = {
    ...createPackageHandlers(database, senders),
    ...createAccountHandlers(secretKey, senders),
  };

  /** graphile-worker retries a task that throws and deletes the job of one that returns. */
  function createTask<Name extends TaskName>(name: Name): Task {
    return async (payload, { job }) => {
      try {
        // Only `addJobs` writes payloads, and it is typed by task name.
        await handlers[name](payload as JobPayloads[Name]);
      } catch (error) {
        const isFinalAttempt = error instanceof PermanentDeliveryError || job.attempts >= job.max_attempts;
        const details = { error, task: name, jobId: job.id, attempt: job.attempts };
        if (isFinalAttempt) {
          logger.error(details, 'Message not delivered');
          return;
        }
        logger.warn(details, 'Message will be retried');
        throw error;
      }
    };
  }

  function createTaskList(names: TaskName[]): TaskList {
    return Object.fromEntries(names.map((name) => [name, createTask(name)]));
  }

  return {
    push: createTaskList(['package_push']),
    email: createTaskList(['package_email', 'code_email', 'account_notice', 'email_change_notice']),
    sms: createTaskList(['package_sms', 'code_sms']),
  };
}
