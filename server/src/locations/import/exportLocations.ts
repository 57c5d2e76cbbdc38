import { stringify } from 'csv-stringify/sync';

import type { Executor } from '../../db/client.ts';
import { locations, type LocationRow } from '../table.ts';
import { COLUMNS, FIELDS, formatCell } from './columns.ts';
import { escapeFormula } from './formulaEscape.ts';

export function formatLocationsFile(rows: LocationRow[]): string {
  const header = FIELDS.map((field) => COLUMNS[field].name);
  const records = rows.map((row) => FIELDS.map((field) => escapeFormula(formatCell(row, field))));
  // Excel reads UTF-8 only with a BOM. Some spreadsheets also split an unquoted cell at a semicolon.
  return stringify([header, ...records], { bom: true, quoted_match: ';' });
}

/** Returns every location, deactivated ones included, in the format that `importLocations` reads. */
export async function exportLocations(executor: Executor): Promise<string> {
  return formatLocationsFile(await executor.select().from(locations).orderBy(locations.id));
}
