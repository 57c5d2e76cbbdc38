import { isUtf8 } from 'node:buffer';

import { CsvError, parse } from 'csv-parse/sync';

import { OperatorError } from '../../operatorError.ts';
import { InvalidFileError } from './faults.ts';
import { locateHeader } from './header.ts';

export interface CsvRecord {
  /** The line of the file on which the record starts. */
  lineNumber: number;
  cells: string[];
}

const MAX_FILE_MEGABYTES = 20;

function decodeFile(fileContent: Uint8Array): string {
  if (fileContent.length > MAX_FILE_MEGABYTES * 1_000_000) {
    throw new OperatorError(`The file is larger than ${MAX_FILE_MEGABYTES} MB. Split it and import each part.`);
  }
  if (!isUtf8(fileContent)) throw new OperatorError('The file is not UTF-8 text. Save it as "CSV UTF-8".');
  return new TextDecoder().decode(fileContent);
}

/** Returns the header and the records below it, without blank ones. */
export function readRecords(fileContent: Uint8Array): CsvRecord[] {
  const lines = decodeFile(fileContent).split(/\r*\n|\r/);
  const { lineIndex: titleLineCount, delimiter } = locateHeader(lines);
  const records: CsvRecord[] = [];
  let lineNumber = titleLineCount + 1;
  try {
    parse(lines.slice(titleLineCount).join('\n'), {
      delimiter,
      trim: delimiter !== '\t',
      relax_column_count: true,
      on_record: (cells, { lines: parsedLineCount }) => {
        records.push({ lineNumber, cells });
        lineNumber = titleLineCount + parsedLineCount + 1;
        return null;
      },
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new InvalidFileError([
      { lineNumber, message: 'has a stray quotation mark; quote the whole cell and double the marks inside it' },
    ]);
  }
  return records.filter(({ cells }) => cells.some((cell) => cell.trim() !== ''));
}
