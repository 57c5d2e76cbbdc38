/**
 * Rows grouped by the first `prefixLength` characters of their key. A group is one ASCII string, best-ranked row first:
 * Hermes stores it at one byte a character, and `indexOf` searches it without any parsing or index at load.
 *
 * A row is `\n<rest of key>|<lat><lon><region><name>`, followed by `|<flag>` if it has one.
 */
export type PlaceTable = { prefixLength: number; groups: Partial<Record<string, string>> };

/** `approximate`: a postal code that covers a wide area. `minor`: a city far smaller than another of the same name. */
export type PlaceFlag = 'approximate' | 'minor';

export type Place = { key: string; name: string; region: string; lat: number; lon: number; flag?: PlaceFlag };

/** A lower `rank` is better. Ranks are comparable within one group. */
export type RankedPlace = Place & { rank: number };

/** A coordinate is `(degrees + offsetDegrees) * stepsPerDegree`, rounded, as `width` digits in base `radix`. */
export const COORDINATE_FORMAT = { offsetDegrees: 180, stepsPerDegree: 1000, radix: 36, width: 4 };

const REGION_START = 2 * COORDINATE_FORMAT.width;
const NAME_START = REGION_START + 2;

export function findPlacesByKey(table: PlaceTable, key: string): RankedPlace[] {
  return findPlacesByPrefix(table, `${key}|`, Infinity);
}

/** Returns the `limit` best matches, or none if `keyPrefix` is shorter than `table.prefixLength`. */
export function findPlacesByPrefix(table: PlaceTable, keyPrefix: string, limit: number): RankedPlace[] {
  const groupPrefix = keyPrefix.slice(0, table.prefixLength);
  const group = table.groups[groupPrefix] ?? '';
  const rowPrefix = `\n${keyPrefix.slice(table.prefixLength)}`;

  const places: RankedPlace[] = [];
  let rowStart = group.indexOf(rowPrefix);
  while (rowStart !== -1 && places.length < limit) {
    const rowEnd = group.indexOf('\n', rowStart + 1);
    const row = group.slice(rowStart + 1, rowEnd === -1 ? group.length : rowEnd);
    places.push(decodeRow(groupPrefix + row, rowStart));
    rowStart = group.indexOf(rowPrefix, rowStart + 1);
  }
  return places;
}

function decodeRow(row: string, rank: number): RankedPlace {
  const [key, fields, flag] = row.split('|') as [string, string, PlaceFlag?];
  return {
    key,
    name: decodeURIComponent(fields.slice(NAME_START)),
    region: fields.slice(REGION_START, NAME_START),
    lat: decodeCoordinate(fields.slice(0, COORDINATE_FORMAT.width)),
    lon: decodeCoordinate(fields.slice(COORDINATE_FORMAT.width, REGION_START)),
    flag,
    rank,
  };
}

function decodeCoordinate(digits: string): number {
  const { offsetDegrees, stepsPerDegree, radix } = COORDINATE_FORMAT;
  return (parseInt(digits, radix) - offsetDegrees * stepsPerDegree) / stepsPerDegree;
}
