import { textLineSchema } from '../../http/fields.ts';
import type { LocationRow } from '../table.ts';
import { COLUMNS, type Field } from './columns.ts';
import { CellError } from './faults.ts';
import { unescapeFormula } from './formulaEscape.ts';
import { listRowFaults, type FieldFault } from './rowFaults.ts';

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

function parseCell(cell: string, field: Field): Partial<LocationRow> {
  if (cell.length > MAX_CELL_LENGTH) throw new CellError(`is longer than ${MAX_CELL_LENGTH} characters`);
  const { data: text } = textLineSchema.safeParse(cell);
  if (text === undefined) throw new CellError('contains a control character');
  if (text === '' && field === 'active') return {};
  if (text === '' && field !== 'closedDates') throw new CellError('is empty, but a value is required');
  return { [field]: COLUMNS[field].parse(unescapeFormula(text)) };
}

/** `fields` holds the field of each cell, or undefined for an ignored column. */
export function parseRow(cells: string[], fields: (Field | undefined)[]): ParsedRow {
  const values: Partial<LocationRow> = {};
  const faults: FieldFault[] = [];
  for (const [index, cell] of cells.entries()) {
    const field = fields[index];
    if (field === undefined) continue;
    try {
      Object.assign(values, parseCell(cell, field));
    } catch (error) {
      if (!(error instanceof CellError)) throw error;
      faults.push({ field, message: `${quoteCell(cell)} ${error.message}` });
    }
  }
  return { values, faults: [...faults, ...listRowFaults(values)] };
}
