import { normalizeIdentifier } from '../../http/fields.ts';
import { CellError } from './faults.ts';

const MAX_FEE = 999.99;
const MAX_DAY_COUNT = 365;
const DECIMAL_PATTERN = /^[+-]?\d*\.?\d+(e[+-]?\d+)?$/i;
/** In "1,250" and "1.250" the separator could mark thousands or decimals. */
const AMBIGUOUS_SEPARATOR_PATTERN = /[.,]\d{3}$/;

/** Accepts a decimal point or comma. Rounds to six decimals, which removes a spreadsheet's floating-point noise. */
function parseDecimal(text: string): number | null {
  const decimalText = normalizeIdentifier(text)
    .replace(/^[\u2013\u2212]/, '-')
    .replace(',', '.');
  return DECIMAL_PATTERN.test(decimalText) ? Number(Number(decimalText).toFixed(6)) : null;
}

function parseQuantity(text: string, max: number): number | null {
  const quantity = AMBIGUOUS_SEPARATOR_PATTERN.test(text) ? null : parseDecimal(text);
  return quantity !== null && quantity >= 0 && quantity <= max ? quantity : null;
}

export function parseCoordinate(text: string): number {
  const degrees = parseDecimal(text.replace(/°$/, ''));
  if (degrees === null) throw new CellError('is not in decimal degrees, such as -122.7471');
  return degrees;
}

export function parseFee(text: string): string {
  const amount = parseQuantity(text.replace(/^\$| ?\$$/, ''), MAX_FEE);
  if (amount === null || Number(amount.toFixed(2)) !== amount) {
    throw new CellError(`is not an amount from 0 to ${MAX_FEE} with at most two decimals`);
  }
  return amount.toFixed(2);
}

export function parseDayCount(text: string): number {
  const dayCount = parseQuantity(text.replace(/ days?$/i, ''), MAX_DAY_COUNT);
  if (dayCount === null || !Number.isInteger(dayCount)) {
    throw new CellError(`is not a whole number of days from 0 to ${MAX_DAY_COUNT}`);
  }
  return dayCount;
}
