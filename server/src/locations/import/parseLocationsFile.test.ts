import { readFileSync } from 'node:fs';

import { parse } from 'csv-parse/sync';
import { stringify } from 'csv-stringify/sync';
import { expect, it } from 'vitest';

import { parseLocationsFile } from './parseLocationsFile.ts';

const exampleText = readFileSync(new URL('../../../examples/locations.csv', import.meta.url), 'utf8');
const exampleRecords = parse(exampleText);

function parseText(text: string, existingIds: string[] = []) {
  return parseLocationsFile(Buffer.from(text), existingIds);
}

it('reads every column of a row in the example file', () => {
  const splitDay = [
    { open: '08:00', close: '12:30' },
    { open: '13:30', close: '18:00' },
  ];

  expect(parseText(exampleText).importedLocations[2]).toEqual({
    id: 'S1003',
    name: 'Milltown Variety',
    kind: 'border',
    street: '88 North St',
    city: 'Calais',
    region: 'ME',
    postalCode: '04619',
    country: 'US',
    lat: 45.1851,
    lon: -67.2782,
    timezone: 'America/New_York',
    phone: '+12075550163',
    hours: [[], splitDay, splitDay, splitDay, splitDay, splitDay, splitDay],
    closedDates: ['2027-12-25'],
    currency: 'USD',
    smallFee: '4.00',
    mediumFee: '6.50',
    largeFee: '11.00',
    dailyStorageFee: '0.50',
    freeStorageDays: 10,
    holdDays: 30,
    active: true,
  });
});

it.each([
  ['a BOM', `\uFEFF${exampleText}`],
  ['CRLF line ends', exampleText.replaceAll('\n', '\r\n')],
  ['CR line ends', exampleText.replaceAll('\n', '\r')],
  ['semicolons and decimal commas', stringify(exampleRecords, { delimiter: ';' }).replace(/(\d)\.(\d)/g, '$1,$2')],
  ['tabs', stringify(exampleRecords, { delimiter: '\t' })],
  ['every cell quoted and padded', stringify(exampleRecords, { quoted: true, delimiter: ' , ' })],
  [
    'an upper-case header with spaces',
    exampleText.replace(/.*/, (header) => header.toUpperCase().replaceAll('_', ' ')),
  ],
  ['header aliases', exampleText.replace('postal_code', 'ZIP').replace('longitude', 'lng')],
  ['blank rows', exampleText.replaceAll('\n', '\n,,,\n\n')],
  ['a title above the header', `Our "stores, January\n\n${exampleText}`],
  ['empty trailing columns', exampleText.replaceAll('\n', ',,\n')],
  ['reordered columns', stringify(exampleRecords.map((cells) => cells.toReversed()))],
  ['a ZIP without its leading zero', exampleText.replace('04619', '4619')],
])('reads a file with %s like the plain file', (_description, text) => {
  expect(parseText(text)).toEqual(parseText(exampleText));
});

it('lists the columns that it ignores', () => {
  expect(parseText(exampleText.replace(',active', ',activ')).ignoredColumnNames).toEqual(['activ']);
});

it('names every fault by line and column', () => {
  const text = exampleText
    .replace('40.7454,-73.9991', '-73.9991,40.7454')
    .replace('Stationers,standard', 'Stationers,border');

  expect(() => parseText(text)).toThrow(
    [
      'Line 2, column latitude: latitude -73.9991 and longitude 40.7454 are swapped',
      'Line 6, column kind: a border location must be in the US, but country is CA',
      'Nothing was imported.',
    ].join('\n'),
  );
});

it('counts title lines, blank lines and line breaks within cells in a line number', () => {
  const text = `Title\n${exampleText}`.replace(', Suite 1', '\nSuite 1').replace('S1002', '\nS 1002');

  expect(() => parseText(text.replaceAll('\n', '\r\n'))).toThrow('Line 6, column id');
});

it.each([
  ['Line 1: no header found', ''],
  ['no rows below its header', stringify(exampleRecords.slice(0, 1))],
  ['Line 1, column phone: is missing from the header', exampleText.replace('phone', 'fax')],
  ['Line 1, column region: appears 2 times', exampleText.replace('active', 'state')],
  ['Line 2: has 23 cells, but the header has 22', exampleText.replace('5.50', '5,50')],
  ['Line 6: has 21 cells, but the header has 22', exampleText.replace('0,no\n', '')],
  ['Line 3: has a stray quotation mark', exampleText.replace('Harbor', '"Harbor')],
  ['Line 3, column id: "s1001" repeats the ID on line 2', exampleText.replace('S1002', 's1001')],
  ['larger than 20 MB', exampleText.padEnd(20_000_001)],
])('rejects a file with "%s"', (message, text) => {
  expect(() => parseText(text)).toThrow(message);
});

it('rejects a file that is not UTF-8', () => {
  expect(() => parseLocationsFile(Buffer.from(exampleText, 'latin1'), [])).toThrow('Save it as "CSV UTF-8"');
});

it('rejects an ID that has lost the leading zeros of an existing ID', () => {
  expect(() => parseText(exampleText.replace('S1001', '42'), ['0042'])).toThrow(
    '"42" differs from the existing ID "0042"',
  );
});
