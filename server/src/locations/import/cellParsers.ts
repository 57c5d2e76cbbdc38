import { normalizeIdentifier } from '../../http/fields.ts';
import { LOCATION_ID_PATTERN } from '../schemas.ts';
import { findTimezone } from '../timezones.ts';
import { CellError } from './faults.ts';

const MAX_TEXT_LENGTH = 100;
/** Neither an area code nor an exchange starts with 0 or 1. */
const PHONE_PATTERN = /^(?:\+?1)?([2-9]\d\d[2-9]\d{6})$/;

/** Makes headers and keywords comparable: "Postal Code" and "postal_code" both give "postalcode". */
export function normalizeKeyword(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^a-z\d]/g, '');
}

/** `spellingsByValue` lists, for each value, the keywords that mean it. */
export function createKeywordParser<const Value>(
  spellingsByValue: [value: Value, spellings: string[]][],
  expectedText: string,
): (text: string) => Value {
  const valuesByKeyword = new Map(
    spellingsByValue.flatMap(([value, spellings]) =>
      spellings.map((spelling) => [normalizeKeyword(spelling), value] as const),
    ),
  );
  return function parseKeyword(text: string): Value {
    const value = valuesByKeyword.get(normalizeKeyword(text));
    if (value === undefined) throw new CellError(`is not ${expectedText}`);
    return value;
  };
}

export function parseId(text: string): string {
  if (!LOCATION_ID_PATTERN.test(text)) {
    throw new CellError('is not 1–64 letters, digits, hyphens or underscores, starting with a letter or digit');
  }
  return text;
}

export function parseText(text: string): string {
  if (text.length > MAX_TEXT_LENGTH) throw new CellError(`is longer than ${MAX_TEXT_LENGTH} characters`);
  if (/^#(N\/A|[A-Z/0]+[!?])$/.test(text)) throw new CellError('is a spreadsheet formula error');
  return text;
}

/** Restores the leading zero that a spreadsheet drops from a ZIP. `listRowFaults` compares the result with the region. */
export function parsePostalCode(text: string): string {
  const compactText = normalizeIdentifier(text)
    .toUpperCase()
    .replace(/[ \u2010-\u2015-]/g, '');
  if (/^([A-Z]\d){3}$/.test(compactText)) return `${compactText.slice(0, 3)} ${compactText.slice(3)}`;
  if (/^\d{4,5}$/.test(compactText)) return compactText.padStart(5, '0');
  if (/^\d{8,9}$/.test(compactText)) return `${compactText.slice(0, -4).padStart(5, '0')}-${compactText.slice(-4)}`;
  throw new CellError('is not a ZIP code such as 98230 or a postal code such as V6B 1A1');
}

export function parseTimezone(text: string): string {
  const timezone = findTimezone(text.replace(/ /g, '_'));
  if (timezone === null)
    throw new CellError('is an unknown time zone; use a US or Canadian IANA name such as America/New_York');
  return timezone;
}

export function parsePhone(text: string): string {
  const compactText = normalizeIdentifier(text).replace(/[ ().\u2010-\u2015-]/g, '');
  const nationalNumber = PHONE_PATTERN.exec(compactText)?.[1];
  if (nationalNumber === undefined) {
    throw new CellError('is not a US or Canadian phone number with an area code and no extension');
  }
  return `+1${nationalNumber}`;
}

/** A spreadsheet would turn E.164 into a number. */
export function formatPhone(phone: string): string {
  return phone.replace(/^\+1(\d{3})(\d{3})/, '($1) $2-');
}
