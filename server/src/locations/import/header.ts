import { normalizeKeyword } from './cellParsers.ts';
import { COLUMNS, FIELDS, OPTIONAL_FIELDS, type Field } from './columns.ts';
import { InvalidFileError, type Fault } from './faults.ts';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_TITLE_LINE_COUNT = 50;
/** A line with fewer column names than this is a title. */
const MIN_HEADER_FIELD_COUNT = 4;

const FIELDS_BY_KEYWORD = new Map(
  FIELDS.flatMap((field) => {
    const { name, aliases = [] } = COLUMNS[field];
    return [name, ...aliases].map((spelling) => [normalizeKeyword(spelling), field] as const);
  }),
);

export function findField(headerCell: string): Field | undefined {
  return FIELDS_BY_KEYWORD.get(normalizeKeyword(headerCell));
}

/** Finds the header below any title lines, and the delimiter that it uses. */
export function locateHeader(lines: string[]): { lineIndex: number; delimiter: string } {
  for (const [lineIndex, line] of lines.slice(0, MAX_TITLE_LINE_COUNT).entries()) {
    const delimiter = DELIMITERS.find(
      (candidate) => line.split(candidate).filter(findField).length >= MIN_HEADER_FIELD_COUNT,
    );
    if (delimiter !== undefined) return { lineIndex, delimiter };
  }
  const columnNames = FIELDS.map((field) => COLUMNS[field].name).join(',');
  throw new InvalidFileError([{ lineNumber: 1, message: `no header found; expected ${columnNames}` }]);
}

/** Throws unless `fields`, the header's cells, have every required field and none twice. */
export function assertHeaderComplete(fields: (Field | undefined)[], lineNumber: number): void {
  const faults = FIELDS.flatMap((field): Fault[] => {
    const columnName = COLUMNS[field].name;
    const columnCount = fields.filter((headerField) => headerField === field).length;
    if (columnCount > 1) return [{ lineNumber, columnName, message: `appears ${columnCount} times in the header` }];
    if (columnCount === 1 || OPTIONAL_FIELDS.some((optionalField) => optionalField === field)) return [];
    return [{ lineNumber, columnName, message: 'is missing from the header' }];
  });
  if (faults.length > 0) throw new InvalidFileError(faults);
}
