import { OperatorError } from '../../operatorError.ts';
import type { LocationRow } from '../table.ts';
import { COLUMNS, type Field, type OPTIONAL_FIELDS } from './columns.ts';
import { InvalidFileError, type Fault } from './faults.ts';
import { assertHeaderComplete, findField } from './header.ts';
import { createRowParser } from './parseRow.ts';
import { readRecords } from './readRecords.ts';

export type ImportedLocation = Omit<LocationRow, (typeof OPTIONAL_FIELDS)[number]> & Partial<LocationRow>;

interface LocationsFile {
  importedLocations: ImportedLocation[];
  ignoredColumnNames: string[];
}

interface IdOccurrence {
  id: string;
  lineNumber: number;
}

/** Cells may be missing or blank after the last known column; anything else shifts values between columns. */
function hasExpectedCellCount(cells: string[], fields: (Field | undefined)[]): boolean {
  const lacksKnownColumn = fields.slice(cells.length).some((field) => field !== undefined);
  const hasExtraValue = cells.slice(fields.length).some((cell) => cell.trim() !== '');
  return !lacksKnownColumn && !hasExtraValue;
}

/** A spreadsheet turns 0042 into 42. Treating that, or a change of case, as a new ID would duplicate the location. */
function getIdKey(id: string): string {
  return id.toLowerCase().replace(/^0+/, '');
}

function listIdFaults(occurrences: IdOccurrence[], existingIds: string[]): Fault[] {
  const existingIdsByKey = new Map(existingIds.map((id) => [getIdKey(id), id]));
  const firstLineNumbers = new Map(occurrences.toReversed().map(({ id, lineNumber }) => [getIdKey(id), lineNumber]));
  return occurrences.flatMap(({ id, lineNumber }) => {
    const cell = { lineNumber, columnName: COLUMNS.id.name };
    const firstLineNumber = firstLineNumbers.get(getIdKey(id));
    if (firstLineNumber !== lineNumber)
      return { ...cell, message: `"${id}" repeats the ID on line ${firstLineNumber}` };
    const existingId = existingIdsByKey.get(getIdKey(id)) ?? id;
    if (existingId === id) return [];
    return { ...cell, message: `"${id}" differs from the existing ID "${existingId}" only in case or leading zeros` };
  });
}

/** Throws an `OperatorError` that lists every fault in the file. `existingIds` are the IDs already in the directory. */
export function parseLocationsFile(fileContent: Uint8Array, existingIds: string[]): LocationsFile {
  const [header, ...records] = readRecords(fileContent);
  if (header === undefined || records.length === 0) throw new OperatorError('The file has no rows below its header.');
  const fields = header.cells.map(findField);
  assertHeaderComplete(fields, header.lineNumber);

  const parseRow = createRowParser(fields);
  const parsedLocations: Partial<LocationRow>[] = [];
  const idOccurrences: IdOccurrence[] = [];
  const recordFaults: Fault[] = [];
  for (const { cells, lineNumber } of records) {
    if (!hasExpectedCellCount(cells, fields)) {
      const message = `has ${cells.length} cells, but the header has ${fields.length}; quote any cell that contains the delimiter`;
      recordFaults.push({ lineNumber, message });
      continue;
    }
    const { values, faults } = parseRow(cells);
    parsedLocations.push(values);
    if (values.id !== undefined) idOccurrences.push({ id: values.id, lineNumber });
    recordFaults.push(
      ...faults.map(({ field, message }) => ({ lineNumber, columnName: COLUMNS[field].name, message })),
    );
  }

  const fileFaults = [...listIdFaults(idOccurrences, existingIds), ...recordFaults];
  if (fileFaults.length > 0) throw new InvalidFileError(fileFaults);
  return {
    // With a complete header and no fault, every required field has a value.
    importedLocations: parsedLocations as ImportedLocation[],
    ignoredColumnNames: header.cells.filter((cell, index) => cell !== '' && fields[index] === undefined),
  };
}
