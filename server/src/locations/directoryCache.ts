import { sql } from 'drizzle-orm';

import { getFirstRow, type Executor } from '../db/client.ts';
import type { Logger } from '../logger.ts';
import { createDirectorySnapshot, type DirectorySnapshot } from './directorySnapshot.ts';
import type { EncodedDirectory } from './encodeDirectory.ts';
import type { Directory } from './schemas.ts';
import { locations } from './table.ts';

export interface DirectoryCache {
  /** Returns each of `locationIds` once, deactivated locations included, with the offsets of their time zones. */
  getLocations: (locationIds: string[]) => Promise<Directory>;
  /** Returns the active locations as response bodies. */
  getEncodedDirectory: () => Promise<EncodedDirectory>;
  /** Resolves once the cache reflects every change committed before the call. */
  refresh: () => Promise<void>;
  /** Stops polling. Resolves when no query is in flight. */
  stop: () => Promise<void>;
}

interface CacheEntry {
  version: string;
  snapshot: DirectorySnapshot;
}

const POLL_INTERVAL_MS = 2000;

/** `xmin` is the ID of the transaction that last wrote a row, so any insert, update or delete changes the result. */
async function readTableVersion(database: Executor): Promise<string> {
  const rows = await database
    .select({ version: sql<string>`concat(count(*), '-', sum(xmin::text::bigint))` })
    .from(locations);
  return getFirstRow(rows).version;
}

/** Returns `currentEntry` if it is up to date. The year is part of the version, since it sets the range of offsets. */
async function loadEntry(database: Executor, currentEntry?: CacheEntry): Promise<CacheEntry> {
  const currentYear = new Date().getUTCFullYear();
  const version = `${currentYear}-${await readTableVersion(database)}`;
  if (version === currentEntry?.version) return currentEntry;
  const rows = await database.select().from(locations).orderBy(locations.id);
  return { version, snapshot: createDirectorySnapshot(rows, currentYear) };
}

/**
 * Loads the directory and keeps it current. It polls because, unlike LISTEN, a poll has no state to restore after a
 * lost connection. While the database is unreachable, the last version is served.
 */
export async function startDirectoryCache(database: Executor, logger: Logger): Promise<DirectoryCache> {
  let entry = await loadEntry(database);
  let pendingRefresh: Promise<void> | null = null;

  function startOrJoinRefresh(): Promise<void> {
    pendingRefresh ??= loadEntry(database, entry)
      .then((loadedEntry) => {
        entry = loadedEntry;
      })
      .finally(() => {
        pendingRefresh = null;
      });
    return pendingRefresh;
  }

  async function refresh(): Promise<void> {
    // A refresh that is already in flight may have read the table before the caller's change.
    await Promise.allSettled([pendingRefresh]);
    await startOrJoinRefresh();
  }

  async function getLocations(locationIds: string[]): Promise<Directory> {
    const uniqueIds = [...new Set(locationIds)];
    const directory = entry.snapshot.selectLocations(uniqueIds);
    if (directory.locations.length === uniqueIds.length) return directory;
    // A package can refer to a location that was imported after the last poll.
    await refresh();
    return entry.snapshot.selectLocations(uniqueIds);
  }

  const pollTimer = setInterval(() => {
    startOrJoinRefresh().catch((error: unknown) => logger.warn({ error }, 'Directory refresh failed'));
  }, POLL_INTERVAL_MS);

  async function stop(): Promise<void> {
    clearInterval(pollTimer);
    await Promise.allSettled([pendingRefresh]);
  }

  return { getLocations, getEncodedDirectory: () => entry.snapshot.getEncodedDirectory(), refresh, stop };
}
