import { loadEnvFile } from 'node:process';
import { fileURLToPath } from 'node:url';

import { z } from 'zod';

import { parseEnvironment, portSchema, readDatabaseUrl } from '../src/config.ts';

/** Sets the variables of .env.example that the environment lacks, unless NODE_ENV is production. */
export function loadDevDefaults(): void {
  if (process.env.NODE_ENV !== 'production') loadEnvFile(fileURLToPath(new URL('../.env.example', import.meta.url)));
}

export function getDevDatabaseUrl(): string {
  loadDevDefaults();
  return readDatabaseUrl(process.env);
}

export function getDevPort(): number {
  return parseEnvironment(z.object({ PORT: portSchema }), process.env).PORT;
}
