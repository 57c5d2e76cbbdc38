import type { Location } from '@/apis/generated';
import { normalizeSearchText } from '@/lib/searchText';

const ZIP_PLUS_FOUR_PATTERN = /\b(\d{5}) ?\d{4}\b/;

const searchTextByLocation = new WeakMap<Location, string>();

/** Begins with a space, so that a space precedes every word. */
function getSearchText(location: Location): string {
  const cachedText = searchTextByLocation.get(location);
  if (cachedText !== undefined) return cachedText;

  const { name, street, city, region, postalCode } = location;
  const fields = [name, street, city, region, postalCode, postalCode.replace(' ', '')];
  const searchText = ` ${normalizeSearchText(fields.join(' '))}`;
  searchTextByLocation.set(location, searchText);
  return searchText;
}

/** Keeps, in order, the locations in whose name or address every word of `query` begins a word. */
export function searchLocations(locations: Location[], query: string): Location[] {
  const normalizedQuery = normalizeSearchText(query).replace(ZIP_PLUS_FOUR_PATTERN, '$1');
  if (normalizedQuery === '') return locations;

  const prefixes = normalizedQuery.split(' ').map((word) => ` ${word}`);
  return locations.filter((location) => {
    const searchText = getSearchText(location);
    return prefixes.every((prefix) => searchText.includes(prefix));
  });
}
