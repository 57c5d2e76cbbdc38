import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { generateSampleLocations } from '../../../dev/sampleDirectory/sampleDirectory.ts';
import { createTestDatabase } from '../../../tests/database.ts';
import { buildLocationRow } from '../../../tests/directory.ts';
import type { LocationRow } from '../table.ts';
import { upsertLocations } from '../upsertLocations.ts';
import { exportLocations, formatLocationsFile } from './exportLocations.ts';
import { importLocations } from './importLocations.ts';
import { parseLocationsFile } from './parseLocationsFile.ts';

function formatCells(overrides: Partial<LocationRow>) {
  return parse(formatLocationsFile([buildLocationRow(overrides)]), { bom: true, columns: true })[0];
}

it('exports a file whose import changes nothing', async () => {
  const { database } = await createTestDatabase();
  await upsertLocations(database, [...generateSampleLocations(1100), buildLocationRow({ id: 'A', active: false })]);

  const report = await importLocations(database, Buffer.from(await exportLocations(database)), { isDryRun: true });

  expect(report).toMatchObject({ addedRows: [], changes: [], unchangedCount: 1101 });
});

it.each(['=SUM(A1:A9)', '+1 Wireless', '-2+3', '@Home'])(
  'escapes the name %s, which a spreadsheet would evaluate',
  (name) => {
    expect(formatCells({ name })).toMatchObject({ name: `'${name}` });
  },
);

it('leaves a negative longitude a number', () => {
  expect(formatCells({ lon: -73.9958 })).toMatchObject({ longitude: '-73.9958' });
});

it('writes the phone in a form that a spreadsheet keeps as text', () => {
  expect(formatCells({ phone: '+12125550142' })).toMatchObject({ phone: '(212) 555-0142' });
});

it('writes a lone closed date in a form that a spreadsheet keeps as text', () => {
  expect(formatCells({ closedDates: ['2027-07-04'] })).toMatchObject({ closed_dates: '2027-07-04;' });
});

it('round-trips names made of quotes, delimiters and formula characters', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^['"=+@,;|é1-]{1,6}$/), (name) => {
      const row = buildLocationRow({ name });

      expect(parseLocationsFile(Buffer.from(formatLocationsFile([row])), []).importedLocations).toEqual([row]);
    }),
    { seed: 1 },
  );
});
