import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

export const API_PORT = 4100;
export const APP_PORT = 8181;
export const API_URL = `http://localhost:${API_PORT}`;
export const APP_URL = `http://localhost:${APP_PORT}`;

/** The PostgreSQL server of DATABASE_URL, with a database that only these tests use. */
export function getTestDatabaseUrl() {
  const { DATABASE_URL } = { ...parseEnv(readFileSync('server/.env.example', 'utf8')), ...process.env };
  const databaseUrl = new URL(String(DATABASE_URL));
  databaseUrl.pathname = '/holdpoint_e2e';
  return databaseUrl.href;
}
