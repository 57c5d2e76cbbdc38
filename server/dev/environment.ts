import { loadEnvFile } from 'node:process';
import { fileURLToPath } from 'node:url';

import { readDatabaseUrl } from '../src/config.ts';

/** Sets the variables of .env.example that the environment does not define. */
export function loadDefaultEnvironment(): void {
  loadEnvFile(fileURLToPath(new URL('../.env.example', import.meta.url)));
}

export function getDevDatabaseUrl(): string {
  loadDefaultEnvironment();
  return readDatabaseUrl(process.env);
}
