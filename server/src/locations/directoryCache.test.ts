import { sql } from 'drizzle-orm';
import { expect, it, onTestFinished, vi } from 'vitest';

import { buildLocationRow, startTestDirectory } from '../../tests/directory.ts';
import { withDatabase } from '../db/client.ts';
import type { DirectoryCache } from './directoryCache.ts';
import { locations } from './table.ts';
import { upsertLocations } from './upsertLocations.ts';

async function getLocationName(directoryCache: DirectoryCache, locationId: string) {
  const directory = await directoryCache.getLocations([locationId]);
  return directory.locations[0]?.name;
}

it('returns a deactivated location', async () => {
  const { directoryCache } = await startTestDirectory([{ id: 'A', active: false }]);

  const directory = await directoryCache.getLocations(['A']);

  expect(directory.locations).toMatchObject([{ id: 'A', active: false }]);
});

it('returns a repeated ID once', async () => {
  const { directoryCache } = await startTestDirectory([{ id: 'A' }]);

  const directory = await directoryCache.getLocations(['A', 'A']);

  expect(directory.locations).toHaveLength(1);
});

it('returns offsets for the time zones of the requested locations only', async () => {
  const { directoryCache } = await startTestDirectory([{ id: 'A', timezone: 'America/Chicago' }, { id: 'B' }]);

  const directory = await directoryCache.getLocations(['A']);

  expect(Object.keys(directory.timezoneOffsets)).toEqual(['America/Chicago']);
});

it('returns a location that was added after the last poll', async () => {
  const { database, directoryCache } = await startTestDirectory([]);
  await upsertLocations(database, [buildLocationRow({ id: 'A', name: 'New Store' })]);

  expect(await getLocationName(directoryCache, 'A')).toBe('New Store');
});

it('encodes an unchanged directory once', async () => {
  const { directoryCache } = await startTestDirectory([{ id: 'A' }]);
  const encodedDirectory = await directoryCache.getEncodedDirectory();

  await directoryCache.refresh();

  expect(await directoryCache.getEncodedDirectory()).toBe(encodedDirectory);
});

it('picks up a change by another process after its connections were terminated', async () => {
  const { url, directoryCache } = await startTestDirectory([{ id: 'A' }]);

  await withDatabase(url, async (otherDatabase) => {
    await otherDatabase.execute(
      sql`select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and pid <> pg_backend_pid()`,
    );
    await otherDatabase.update(locations).set({ name: 'Renamed Store' });
  });

  await expect.poll(() => getLocationName(directoryCache, 'A')).toBe('Renamed Store');
});

it('keeps the last version when a refresh fails', async () => {
  const { database, directoryCache } = await startTestDirectory([{ id: 'A', name: 'Cached Store' }]);
  await database.execute(sql`alter table locations rename to unreadable_locations`);

  await expect(directoryCache.refresh()).rejects.toThrow();

  expect(await getLocationName(directoryCache, 'A')).toBe('Cached Store');
});

it('moves the range of offsets when the year changes', async () => {
  const { directoryCache } = await startTestDirectory([{ id: 'A' }]);
  vi.setSystemTime('2041-01-01T00:00:00Z');
  onTestFinished(() => void vi.useRealTimers());

  await directoryCache.refresh();

  const { timezoneOffsets } = await directoryCache.getLocations(['A']);
  expect(timezoneOffsets['America/New_York']?.[0]?.startsAt).toBe('2040-01-01T00:00:00.000Z');
});
