import type { LocationRow } from '../table.ts';
import {
  createKeywordParser,
  formatPhone,
  parseId,
  parsePhone,
  parsePostalCode,
  parseText,
  parseTimezone,
} from './cellParsers.ts';
import { formatClosedDates, parseClosedDates } from './closedDates.ts';
import { formatHours, parseHours } from './hours.ts';
import { parseCoordinate, parseDayCount, parseFee } from './numberParsers.ts';
import { REGIONS } from './regions.ts';

export type Field = keyof LocationRow;

interface Column<Value> {
  name: string;
  aliases?: string[];
  /** Throws a `CellError` for invalid text. */
  parse: (text: string) => Value;
  /** The inverse of `parse`; `String` by default. */
  format?: (value: Value) => string;
}

const parseKind = createKeywordParser(
  [
    ['standard', ['standard']],
    ['border', ['border']],
  ],
  'standard or border',
);
const parseCountry = createKeywordParser(
  [
    ['US', ['US', 'USA', 'United States']],
    ['CA', ['CA', 'CAN', 'Canada']],
  ],
  'US or CA',
);
const parseCurrency = createKeywordParser(
  [
    ['USD', ['USD', 'US$']],
    ['CAD', ['CAD', 'CA$']],
  ],
  'USD or CAD',
);
const parseActive = createKeywordParser(
  [
    [true, ['yes', 'y', 'true', '1', 'active', 'oui', 'vrai']],
    [false, ['no', 'n', 'false', '0', 'inactive', 'non', 'faux']],
  ],
  'yes or no',
);
const parseRegion = createKeywordParser(
  REGIONS.map(({ code, name }) => [code, [code, name]]),
  'a US state, DC, or a Canadian province or territory',
);

/** The CSV format, in the order of an exported file. */
export const COLUMNS: { [Key in Field]: Column<LocationRow[Key]> } = {
  id: { name: 'id', aliases: ['location_id', 'store_id'], parse: parseId },
  name: { name: 'name', aliases: ['location_name', 'store_name'], parse: parseText },
  kind: { name: 'kind', parse: parseKind },
  street: { name: 'street', aliases: ['address'], parse: parseText },
  city: { name: 'city', parse: parseText },
  region: { name: 'region', aliases: ['state', 'province', 'state_province'], parse: parseRegion },
  postalCode: { name: 'postal_code', aliases: ['zip', 'zip_code', 'postcode'], parse: parsePostalCode },
  country: { name: 'country', parse: parseCountry },
  lat: { name: 'latitude', aliases: ['lat'], parse: parseCoordinate },
  lon: { name: 'longitude', aliases: ['lon', 'lng', 'long'], parse: parseCoordinate },
  timezone: { name: 'timezone', parse: parseTimezone },
  phone: { name: 'phone', parse: parsePhone, format: formatPhone },
  hours: { name: 'hours', aliases: ['opening_hours'], parse: parseHours, format: formatHours },
  closedDates: { name: 'closed_dates', parse: parseClosedDates, format: formatClosedDates },
  currency: { name: 'currency', parse: parseCurrency },
  smallFee: { name: 'small_fee', parse: parseFee },
  mediumFee: { name: 'medium_fee', parse: parseFee },
  largeFee: { name: 'large_fee', parse: parseFee },
  dailyStorageFee: { name: 'daily_storage_fee', parse: parseFee },
  freeStorageDays: { name: 'free_storage_days', parse: parseDayCount },
  holdDays: { name: 'hold_days', parse: parseDayCount },
  active: { name: 'active', parse: parseActive, format: (isActive) => (isActive ? 'yes' : 'no') },
};

export const FIELDS = Object.keys(COLUMNS) as Field[];

/** A file may omit these columns. */
export const OPTIONAL_FIELDS = ['closedDates', 'active'] as const;

export function formatCell<Key extends Field>(row: LocationRow, field: Key): string {
  const { format = String } = COLUMNS[field];
  return format(row[field]);
}
