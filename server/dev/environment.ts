import { loadEnvFile } from 'node:process';
import { fileURLToPath } from 'node:url';

import { z } from 'zod';

import { parseEnvironment, portSchema, readDatabaseUrl } from '../src/config.ts';

/** Returns DATABASE_URL from the environment, or else from .env.example. */
export function getDevDatabaseUrl(): string {
  loadEnvFile(fileURLToPath(new URL('../.env.example', import.meta.url)));
  return readDatabaseUrl(process.env);
}

export function getDevPort(): number {
  return parseEnvironment(z.object({ PORT: portSchema }), process.env).PORT;
}
