import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { silentLogger } from '../../tests/database.ts';
import type { Database } from '../db/client.ts';
import { startPeriodicTask, type PeriodicTask } from './periodicTasks.ts';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function startTask(run: PeriodicTask['run']) {
  return startPeriodicTask({ name: 'test', intervalMs: 1_000, run }, {} as Database, silentLogger);
}

it('runs again after a run fails', async () => {
  const run = vi.fn().mockRejectedValue(new Error('Connection terminated'));
  startTask(run);

  await vi.advanceTimersByTimeAsync(2_000);

  expect(run).toHaveBeenCalledTimes(3);
});

it('does not run again when stopped during a run', async () => {
  const run = vi.fn(() => new Promise((resolve) => setTimeout(resolve, 500)));
  const stopPeriodicTask = startTask(run);

  await Promise.all([stopPeriodicTask(), vi.advanceTimersByTimeAsync(5_000)]);

  expect(run).toHaveBeenCalledOnce();
});
