import { textLineSchema } from '../../http/fields.ts';
import type { LocationRow } from '../table.ts';
import { COLUMNS, type Field } from './columns.ts';
import { CellError } from './faults.ts';
import { unescapeFormula } from './formulaEscape.ts';
import { listRowFaults, type FieldFault } from './rowFaults.ts';

type CellValue = LocationRow[Field];

interface ParsedRow {
  values: Partial<LocationRow>;
  faults: FieldFault[];
}

const MAX_CELL_LENGTH = 2000;
const MAX_QUOTED_LENGTH = 60;

function quoteCell(cell: string): string {
  const text = cell.trim();
  return JSON.stringify(text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text);
}

/** Returns undefined for a blank `active` cell, which leaves the stored value. */
function parseCell(cell: string, field: Field): CellValue | undefined {
  if (cell.length > MAX_CELL_LENGTH) throw new CellError(`is longer than ${MAX_CELL_LENGTH} characters`);
  const { data: text } = textLineSchema.safeParse(cell);
  if (text === undefined) throw new CellError('contains a control character');
  if (text === '' && field === 'active') return undefined;
  if (text === '' && field !== 'closedDates') throw new CellError('is empty, but a value is required');
  return COLUMNS[field].parse(unescapeFormula(text));
}

/** `fields` holds the field of each column, or undefined for an ignored one. */
export function createRowParser(fields: (Field | undefined)[]): (cells: string[]) => ParsedRow {
  // Most columns repeat a few values, so each distinct cell is parsed once.
  const columns = fields.map((field) => ({ field, valuesByCell: new Map<string, CellValue | undefined>() }));

  return function parseRow(cells: string[]): ParsedRow {
    const entries: [Field, CellValue][] = [];
    const faults: FieldFault[] = [];
    for (const [index, { field, valuesByCell }] of columns.entries()) {
      if (field === undefined) continue;
      const cell = cells[index] ?? '';
      try {
        const value = valuesByCell.get(cell) ?? parseCell(cell, field);
        valuesByCell.set(cell, value);
        if (value !== undefined) entries.push([field, value]);
      } catch (error) {
        if (!(error instanceof CellError)) throw error;
        faults.push({ field, message: `${quoteCell(cell)} ${error.message}` });
      }
    }
    const values: Partial<LocationRow> = Object.fromEntries(entries);
    return { values, faults: [...faults, ...listRowFaults(values)] };
  };
}
