import { encodeDirectory, type EncodedDirectory } from './encodeDirectory.ts';
import type { Directory, Location } from './schemas.ts';
import { serializeLocation } from './serializeLocation.ts';
import type { LocationRow } from './table.ts';
import { listTimezoneOffsets } from './timezones.ts';

/** One immutable version of the directory. */
export interface DirectorySnapshot {
  /** Returns the known locations among `locationIds`, active or not, with the offsets of their time zones. */
  selectLocations: (locationIds: string[]) => Directory;
  /** Returns the active locations. They are serialized and compressed on the first call only. */
  getEncodedDirectory: () => Promise<EncodedDirectory>;
}

export function createDirectorySnapshot(rows: LocationRow[], currentYear: number): DirectorySnapshot {
  const locationsById = new Map<string, Location>(rows.map((row) => [row.id, serializeLocation(row)]));
  const activeLocationIds = rows.filter((row) => row.active).map((row) => row.id);
  const timezones = [...new Set(rows.map((row) => row.timezone))];
  const offsetEntries = timezones.map((timezone) => [timezone, listTimezoneOffsets(timezone, currentYear)] as const);
  let encodedDirectory: Promise<EncodedDirectory> | undefined;

  function selectLocations(locationIds: string[]): Directory {
    const locations = locationIds.flatMap((id) => locationsById.get(id) ?? []);
    const usedTimezones = new Set(locations.map((location) => location.hours.timezone));
    const timezoneOffsets = Object.fromEntries(offsetEntries.filter(([timezone]) => usedTimezones.has(timezone)));
    return { locations, timezoneOffsets };
  }

  function getEncodedDirectory(): Promise<EncodedDirectory> {
    encodedDirectory ??= encodeDirectory(selectLocations(activeLocationIds));
    return encodedDirectory;
  }

  return { selectLocations, getEncodedDirectory };
}
