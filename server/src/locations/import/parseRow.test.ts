import { expect, it } from 'vitest';

import { buildLocationRow } from '../../../tests/directory.ts';
import { FIELDS, formatCell, type Field } from './columns.ts';
import { createRowParser } from './parseRow.ts';

type Cells = Partial<Record<Field, string>>;

/** Parses a valid New York row in which `cells` are replaced. */
function parseRowWith(cells: Cells) {
  const row = buildLocationRow();
  const parseRow = createRowParser(FIELDS);
  return parseRow(FIELDS.map((field) => cells[field] ?? formatCell(row, field)));
}

it.each<[Field, string, unknown]>([
  ['name', ' Cafe\u0301\u00A0 du\nCoin ', 'Café du Coin'],
  ['name', "'+1 Wireless", '+1 Wireless'],
  ['kind', 'Border', 'border'],
  ['region', 'québec', 'QC'],
  ['country', 'U.S.A.', 'US'],
  ['postalCode', '4619', '04619'],
  ['postalCode', '46191234', '04619-1234'],
  ['postalCode', 'h2y-1b5', 'H2Y 1B5'],
  ['lat', '40,7468', 40.7468],
  ['lat', '40.746800000000001', 40.7468],
  ['lat', '4.07468E+01', 40.7468],
  ['lon', '\u221273.9958°', -73.9958],
  ['timezone', 'america/new york', 'America/New_York'],
  ['phone', '1-212-555-0142', '+12125550142'],
  ['phone', '2125550142', '+12125550142'],
  ['closedDates', '', []],
  ['closedDates', '2028-01-01, 2027/12/25; 2028-01-01', ['2027-12-25', '2028-01-01']],
  ['closedDates', '2027-07-04;', ['2027-07-04']],
  ['closedDates', '12/25/2027', ['2027-12-25']],
  ['closedDates', '25.12.2027', ['2027-12-25']],
  ['closedDates', 'Dec 25, 2027; 1-Jan-2028', ['2027-12-25', '2028-01-01']],
  ['smallFee', '4', '4.00'],
  ['smallFee', '$4.5', '4.50'],
  ['smallFee', '4,50 $', '4.50'],
  ['smallFee', '４．５０', '4.50'],
  ['holdDays', '30.0', 30],
  ['active', 'FALSE', false],
])('reads the %s cell %j', (field, cell, expectedValue) => {
  expect(parseRowWith({ [field]: cell }).values[field]).toEqual(expectedValue);
});

it.each<[Field, string, string]>([
  ['id', 'store/12', 'letters, digits, hyphens or underscores'],
  ['id', '1.23457E+11', 'letters, digits, hyphens or underscores'],
  ['name', ' ', 'a value is required'],
  ['name', 'Corner\u0000Store', 'control character'],
  ['name', '#REF!', 'formula error'],
  ['street', 'A'.repeat(101), 'longer than 100 characters'],
  ['region', 'ZZ', 'not a US state'],
  ['lat', '40°44′48″N', 'decimal degrees'],
  ['timezone', 'Eastern', 'unknown time zone'],
  ['phone', '555-0142', 'area code'],
  ['phone', '+44 20 7946 0958', 'US or Canadian phone number'],
  ['closedDates', '7/4/2027', 'month-first or day-first'],
  ['closedDates', '2027-02-30', 'invalid date'],
  ['closedDates', '2027-12-24 - 2027-12-26', 'invalid date'],
  ['currency', '$', 'USD or CAD'],
  ['smallFee', '1,250', 'at most two decimals'],
  ['smallFee', '4.5678', 'at most two decimals'],
  ['smallFee', '-4.00', 'from 0 to 999.99'],
  ['holdDays', '30.5', 'whole number of days'],
  ['active', 'maybe', 'yes or no'],
])('rejects the %s cell %j', (field, cell, cause) => {
  expect(parseRowWith({ [field]: cell }).faults).toEqual([{ field, message: expect.stringContaining(cause) }]);
});

it.each<[string, Cells, Field]>([
  ['are swapped', { lat: '-73.9958', lon: '40.7468' }, 'lat'],
  ['lacks its minus sign', { lon: '73.9958' }, 'lon'],
  ['outside region NY', { lat: '25', lon: '-140' }, 'lat'],
  ['outside region WA', { region: 'WA' }, 'lat'],
  ['a border location must be in the US', { kind: 'border', country: 'CA' }, 'kind'],
  ['Ontario is not in country US', { region: 'ON' }, 'region'],
  ['01001 is not in New York', { postalCode: '1001' }, 'postalCode'],
  ['not a time zone of region WA; use America/Los_Angeles', { region: 'WA' }, 'timezone'],
  ['not a time zone of region BC', { region: 'BC', country: 'CA', timezone: 'America/Toronto' }, 'timezone'],
  ['not a time zone of region BC', { region: 'BC', country: 'CA', timezone: 'America/Los_Angeles' }, 'timezone'],
  ['at least free_storage_days (14)', { freeStorageDays: '14', holdDays: '7' }, 'holdDays'],
])('reports "%s" for %j', (cause, cells, field) => {
  expect(parseRowWith(cells).faults).toContainEqual({ field, message: expect.stringContaining(cause) });
});
