import pg from 'pg';

import { withDatabase } from '../src/db/client.ts';

const MAINTENANCE_DATABASE = 'postgres';

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** Returns the URL of `databaseName` on the PostgreSQL server of `databaseUrl`. */
export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

async function runMaintenanceQuery<Row extends pg.QueryResultRow>(databaseUrl: string, query: string): Promise<Row[]> {
  const maintenanceUrl = replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE);
  const result = await withDatabase(maintenanceUrl, (database) => database.$client.query<Row>(query));
  return result.rows;
}

export async function listDatabaseNames(databaseUrl: string): Promise<string[]> {
  const rows = await runMaintenanceQuery<{ datname: string }>(databaseUrl, 'select datname from pg_database');
  return rows.map((row) => row.datname);
}

export async function createDatabase(databaseUrl: string, templateName: string = 'template0'): Promise<void> {
  const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  const template = pg.escapeIdentifier(templateName);
  await runMaintenanceQuery(databaseUrl, `create database ${name} template ${template} encoding 'UTF8'`);
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await runMaintenanceQuery(databaseUrl, `drop database if exists ${name} with (force)`);
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const databaseNames = await listDatabaseNames(databaseUrl);
  if (!databaseNames.includes(getDatabaseName(databaseUrl))) await createDatabase(databaseUrl);
}
