import { OperatorError } from '../../operatorError.ts';

/** Thrown by a cell parser. Its message continues a sentence that starts with the cell's text. */
export class CellError extends Error {}

export interface Fault {
  lineNumber: number;
  /** Absent when the fault concerns the whole line. */
  columnName?: string;
  message: string;
}

function formatFault({ lineNumber, columnName, message }: Fault): string {
  return columnName === undefined
    ? `Line ${lineNumber}: ${message}`
    : `Line ${lineNumber}, column ${columnName}: ${message}`;
}

export class InvalidFileError extends OperatorError {
  constructor(faults: Fault[]) {
    const sortedFaults = faults.toSorted((left, right) => left.lineNumber - right.lineNumber);
    super([...sortedFaults.map(formatFault), 'Nothing was imported.'].join('\n'));
  }
}
