import { COORDINATE_FORMAT, type Place, type PlaceTable } from '@/lib/geocoding/placeTable';

/** The order of `places` becomes their rank. */
export function encodePlaceTable(places: Place[], prefixLength: number): PlaceTable {
  const groups: PlaceTable['groups'] = {};
  for (const { key, name, region, lat, lon, flag } of places) {
    const fields = encodeCoordinate(lat) + encodeCoordinate(lon) + region + encodeName(name);
    const row = `\n${key.slice(prefixLength)}|${fields}${flag ? `|${flag}` : ''}`;
    const groupPrefix = key.slice(0, prefixLength);
    groups[groupPrefix] = (groups[groupPrefix] ?? '') + row;
  }
  return { prefixLength, groups };
}

function encodeCoordinate(degrees: number): string {
  if (!Number.isFinite(degrees)) throw new Error(`Coordinate ${degrees} is not a finite number`);
  const { offsetDegrees, stepsPerDegree, radix, width } = COORDINATE_FORMAT;
  return Math.round((degrees + offsetDegrees) * stepsPerDegree)
    .toString(radix)
    .padStart(width, '0');
}

/** One non-ASCII character would make Hermes store its whole group as UTF-16. */
function encodeName(name: string): string {
  return encodeURIComponent(name).replaceAll('%20', ' ');
}
