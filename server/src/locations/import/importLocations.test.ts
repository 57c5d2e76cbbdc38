import { expect, it } from 'vitest';

import { createTestDatabase } from '../../../tests/database.ts';
import { buildLocationRow } from '../../../tests/directory.ts';
import type { Database } from '../../db/client.ts';
import { locations, type LocationRow } from '../table.ts';
import { formatLocationsFile } from './exportLocations.ts';
import { importLocations } from './importLocations.ts';
import { formatImportReport } from './importReport.ts';

function buildFile(...locationOverrides: Partial<LocationRow>[]) {
  return formatLocationsFile(locationOverrides.map(buildLocationRow));
}

async function importFile(database: Database, text: string, isDryRun = false) {
  return formatImportReport(await importLocations(database, Buffer.from(text), { isDryRun }));
}

function selectLocations(database: Database) {
  return database.select().from(locations).orderBy(locations.id);
}

it('adds a location with a new ID', async () => {
  const { database } = await createTestDatabase();

  await importFile(database, buildFile({ id: 'A' }));

  expect(await selectLocations(database)).toEqual([buildLocationRow({ id: 'A' })]);
});

it('updates a location with a known ID', async () => {
  const { database } = await createTestDatabase();
  await importFile(database, buildFile({ id: 'A' }));

  await importFile(database, buildFile({ id: 'A', closedDates: [], active: false }));

  expect(await selectLocations(database)).toEqual([buildLocationRow({ id: 'A', closedDates: [], active: false })]);
});

it('leaves a location that is absent from the file', async () => {
  const { database } = await createTestDatabase();
  await importFile(database, buildFile({ id: 'A' }));

  await importFile(database, buildFile({ id: 'B' }));

  expect(await selectLocations(database)).toEqual([buildLocationRow({ id: 'A' }), buildLocationRow({ id: 'B' })]);
});

it('keeps the stored values of optional columns that the file omits', async () => {
  const { database } = await createTestDatabase();
  await importFile(database, buildFile({ id: 'A', closedDates: ['2027-12-25'], active: false }));

  await importFile(database, buildFile({ id: 'A' }).replace('closed_dates', '').replace('active', ''));

  expect(await selectLocations(database)).toMatchObject([{ closedDates: ['2027-12-25'], active: false }]);
});

it('activates a new location whose active cell is blank', async () => {
  const { database } = await createTestDatabase();

  await importFile(database, buildFile({ id: 'A' }).replace(',yes', ','));

  expect(await selectLocations(database)).toMatchObject([{ active: true }]);
});

it('saves no row when one row is invalid', async () => {
  const { database } = await createTestDatabase();

  await expect(importFile(database, buildFile({ id: 'A' }, { id: 'B', timezone: 'Mars' }))).rejects.toThrow('Line 3');

  expect(await selectLocations(database)).toEqual([]);
});

it('reports each addition and each changed cell', async () => {
  const { database } = await createTestDatabase();
  await importFile(database, buildFile({ id: 'A', name: 'Old Store', smallFee: '3.00' }, { id: 'B' }));

  const report = await importFile(
    database,
    buildFile({ id: 'A', name: 'Old Store', smallFee: '3.50' }, { id: 'B' }, { id: 'C', name: 'New Store' }),
  );

  expect(report.split('\n')).toEqual([
    'Added C New Store',
    'Changed A Old Store',
    '  small_fee: "3.00" -> "3.50"',
    '1 added, 1 changed, 1 unchanged.',
  ]);
});

it('reports but does not save a dry run', async () => {
  const { database } = await createTestDatabase();

  const report = await importFile(database, buildFile({ id: 'A' }), true);

  expect(report).toContain('Dry run, nothing was saved: 1 added');
  expect(await selectLocations(database)).toEqual([]);
});

it('runs concurrent imports in turn', async () => {
  const { database } = await createTestDatabase();
  const text = buildFile({ id: 'A' });

  const reports = await Promise.all([importFile(database, text), importFile(database, text)]);

  expect(reports).toContain('0 added, 0 changed, 1 unchanged.');
});
