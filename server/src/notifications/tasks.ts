import type { Task, TaskList } from 'graphile-worker';

import type { Database } from '../db/client.ts';
import type { Logger } from '../logger.ts';
import { createAccountEmailHandlers, createCodeSmsHandler } from './accountHandlers.ts';
import { postponeJob, type JobHandlers, type PackageJobPayload, type TaskName } from './jobs.ts';
import { createPackageEmailHandler, createPackagePushHandler, createPackageSmsHandler } from './packageHandlers.ts';
import { PermanentDeliveryError, RetryAfterError, type Senders } from './senders.ts';

interface TaskDependencies {
  database: Database;
  secretKey: string;
  senders: Senders;
  logger: Logger;
}

function createChannelHandlers({ database, secretKey, senders }: TaskDependencies): Partial<JobHandlers>[] {
  const { email, push, sms } = senders;
  return [
    { package_email: createPackageEmailHandler(database, email), ...createAccountEmailHandlers(secretKey, email) },
    push && { package_push: createPackagePushHandler(database, push) },
    sms && { package_sms: createPackageSmsHandler(database, sms), code_sms: createCodeSmsHandler(secretKey, sms) },
  ].filter((handlers) => handlers !== undefined);
}

/** graphile-worker retries a task that throws and deletes the job of one that returns. */
function createTask(handleJob: JobHandlers[TaskName], { database, logger }: TaskDependencies): Task {
  return async (payload, { job }) => {
    try {
      // Payloads come from `addJobs`, which is typed by task name.
      await handleJob(payload as never);
    } catch (error) {
      const { userId, statusEventId } = payload as Partial<PackageJobPayload>;
      const details = { error, task: job.task_identifier, jobId: job.id, attempt: job.attempts, userId, statusEventId };
      if (error instanceof PermanentDeliveryError || job.attempts >= job.max_attempts) {
        logger.error(details, 'Message not delivered');
        return;
      }
      logger.warn(details, 'Message will be retried');
      if (!(error instanceof RetryAfterError)) throw error;
      await postponeJob(database, job, error.delayMs);
    }
  };
}

/** Returns one task list for each channel that has a sender. The jobs of other channels are left to other instances. */
export function createTaskLists(dependencies: TaskDependencies): TaskList[] {
  return createChannelHandlers(dependencies).map((handlers) =>
    Object.fromEntries(Object.entries(handlers).map(([name, handler]) => [name, createTask(handler, dependencies)])),
  );
}
