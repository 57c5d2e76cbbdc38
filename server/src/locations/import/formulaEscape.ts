// A spreadsheet evaluates a cell that starts with one of = + - @ unless an apostrophe precedes it. csv-stringify's
// `escape_formulas` is not used, because it also escapes negative longitudes and cannot be reversed.

const FORMULA_PATTERN = /^'*[=+\-@]/;
const NEGATIVE_NUMBER_PATTERN = /^-\d+(\.\d+)?$/;

export function escapeFormula(text: string): string {
  return FORMULA_PATTERN.test(text) && !NEGATIVE_NUMBER_PATTERN.test(text) ? `'${text}` : text;
}

export function unescapeFormula(text: string): string {
  return FORMULA_PATTERN.test(text) ? text.replace(/^'/, '') : text;
}
