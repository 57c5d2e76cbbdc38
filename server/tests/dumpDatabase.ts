import type { Database } from '../src/db/client.ts';

/** Returns every row of every table, the job queue's included, as text. */
export async function dumpDatabase(database: Database) {
  const { rows } = await database.execute<{ content: string }>(`
    select query_to_xml(format('select * from %I.%I', schemaname, tablename), false, true, '')::text as content
    from pg_tables
    where schemaname in ('public', 'graphile_worker')`);
  return rows.map((row) => row.content).join('\n');
}
