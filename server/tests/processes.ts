import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

import { onTestFinished, vi } from 'vitest';

/** A process compiles the whole server before it starts. */
export const PROCESS_TEST_OPTIONS = { timeout: 120_000 };

/** Starts a TypeScript entry point with only the variables of `environment`. It is killed when the test ends. */
export function startProcess(entryPath: string, commandArguments: string[], environment: Record<string, string>) {
  const child = spawn(process.execPath, ['--import', 'tsx', entryPath, ...commandArguments], {
    cwd: new URL('..', import.meta.url),
    env: environment,
  });
  onTestFinished(() => {
    child.kill('SIGKILL');
  });

  const output = { stdout: '', stderr: '' };
  child.stdout.setEncoding('utf8').on('data', (text: string) => (output.stdout += text));
  child.stderr.setEncoding('utf8').on('data', (text: string) => (output.stderr += text));
  const result = once(child, 'close').then(() => ({ ...output, exitCode: child.exitCode }));

  /** Resolves to the first capture group of `pattern` once stdout matches it. */
  function waitForOutput(pattern: RegExp) {
    return vi.waitUntil(() => pattern.exec(output.stdout)?.[1], PROCESS_TEST_OPTIONS);
  }

  return { child, result, waitForOutput };
}

/** Returns the URL of a loopback port that drops every connection until the test ends. */
export async function createUnreachableDatabaseUrl() {
  const listener = createServer((socket) => socket.destroy());
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    listener.close();
  });
  return `postgres://user:hunter2@127.0.0.1:${(listener.address() as AddressInfo).port}/holdpoint`;
}
