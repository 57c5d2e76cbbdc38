import { getTableColumns, sql } from 'drizzle-orm';

import type { Executor } from '../db/client.ts';
import { locations, type LocationRow } from './table.ts';

const TABLE_COLUMNS = getTableColumns(locations);
const FIELDS = Object.keys(TABLE_COLUMNS) as (keyof LocationRow)[];

const COLUMN_NAMES = sql.raw(FIELDS.map((field) => TABLE_COLUMNS[field].name).join(', '));
const CONFLICT_ASSIGNMENTS = Object.fromEntries(
  FIELDS.filter((field) => field !== 'id').map((field) => [
    field,
    sql`excluded.${sql.identifier(TABLE_COLUMNS[field].name)}`,
  ]),
);

/** Inserts or replaces `rows` by ID. They are bound as one JSON value: a statement has at most 65,535 parameters. */
export async function upsertLocations(executor: Executor, rows: LocationRow[]): Promise<void> {
  const records = rows.map((row) => Object.fromEntries(FIELDS.map((field) => [TABLE_COLUMNS[field].name, row[field]])));
  await executor
    .insert(locations)
    .select(sql`select ${COLUMN_NAMES} from json_populate_recordset(null::${locations}, ${JSON.stringify(records)})`)
    .onConflictDoUpdate({ target: locations.id, set: CONFLICT_ASSIGNMENTS });
}
