import { isDeepStrictEqual } from 'node:util';

import type { LocationRow } from '../table.ts';
import { COLUMNS, FIELDS, formatCell } from './columns.ts';

interface LocationChange {
  previousRow: LocationRow;
  row: LocationRow;
}

export interface DirectoryDiff {
  addedRows: LocationRow[];
  changes: LocationChange[];
  unchangedCount: number;
}

export interface ImportReport extends DirectoryDiff {
  ignoredColumnNames: string[];
  isDryRun: boolean;
}

function formatChange({ previousRow, row }: LocationChange): string[] {
  const changedFields = FIELDS.filter((field) => !isDeepStrictEqual(previousRow[field], row[field]));
  return [
    `Changed ${row.id} ${row.name}`,
    ...changedFields.map(
      (field) => `  ${COLUMNS[field].name}: "${formatCell(previousRow, field)}" -> "${formatCell(row, field)}"`,
    ),
  ];
}

export function formatImportReport(report: ImportReport): string {
  const { addedRows, changes, unchangedCount, ignoredColumnNames, isDryRun } = report;
  const summary = `${addedRows.length} added, ${changes.length} changed, ${unchangedCount} unchanged.`;
  return [
    ...addedRows.map((row) => `Added ${row.id} ${row.name}`),
    ...changes.flatMap(formatChange),
    ...ignoredColumnNames.map((columnName) => `Ignored the unknown column ${JSON.stringify(columnName)}.`),
    isDryRun ? `Dry run, nothing was saved: ${summary}` : summary,
  ].join('\n');
}
