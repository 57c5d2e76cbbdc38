import { findPlacesByKey, findPlacesByPrefix, type PlaceTable, type RankedPlace } from './placeTable';
import { getCountryNames, getRegionNames } from './regions';
import { getCandidateCityKeys } from './words';

/** A city named by the first words of a query, and the remaining words joined without spaces. */
type QualifiedCity = { city: RankedPlace; qualifier: string };

function loadCityTable(): PlaceTable {
  return require('@/assets/geocoder/cities.json') as PlaceTable;
}

/** Cities whose whole name is `words`, most populous first. */
export function findCitiesByName(words: string[]): RankedPlace[] {
  return sortByRank(getCandidateCityKeys(words).flatMap((key) => findPlacesByKey(loadCityTable(), key)));
}

/** Cities for a name followed by a region, a country or both. "CA" matches California first, then Canada. */
export function findCitiesByQualifiedName(words: string[]): RankedPlace[] {
  const candidates = listQualifiedCities(words);
  return [getRegionNames, getCountryNames].flatMap((getNames) => {
    const matches = candidates.filter(({ city, qualifier }) => getNames(city.region).includes(qualifier));
    return omitMinorCities(matches.map(({ city }) => city));
  });
}

/** The qualified reading takes precedence because keys have no spaces: "Victor IA" is also the key of Victoria. */
export function findCities(words: string[]): RankedPlace[] {
  const qualifiedMatches = findCitiesByQualifiedName(words);
  return qualifiedMatches.length > 0 ? qualifiedMatches : omitMinorCities(findCitiesByName(words));
}

/** Cities whose name, or name and qualifier, starts with `words`, most populous first. A city may repeat. */
export function completeCities(words: string[], limit: number): RankedPlace[] {
  // The last word may be unfinished: "st" starts Stockton as well as Saint Paul.
  const literalKeys = getCandidateCityKeys(words.slice(0, -1)).map((key) => key + (words.at(-1) ?? ''));
  const keyPrefixes = new Set([...literalKeys, ...getCandidateCityKeys(words)]);
  const nameMatches = [...keyPrefixes].flatMap((keyPrefix) => findPlacesByPrefix(loadCityTable(), keyPrefix, limit));

  const qualifierMatches = listQualifiedCities(words).filter(({ city, qualifier }) =>
    [...getRegionNames(city.region), ...getCountryNames(city.region)].some((name) => name.startsWith(qualifier)),
  );
  return sortByRank([...nameMatches, ...qualifierMatches.map(({ city }) => city)]);
}

/** Longest name first. */
function listQualifiedCities(words: string[]): QualifiedCity[] {
  const candidates: QualifiedCity[] = [];
  for (let wordCount = 1; wordCount < words.length; wordCount++) {
    const qualifier = words.slice(wordCount).join('');
    candidates.unshift(...findCitiesByName(words.slice(0, wordCount)).map((city) => ({ city, qualifier })));
    if (!isNamePrefix(words.slice(0, wordCount + 1))) break;
  }
  return candidates;
}

function isNamePrefix(words: string[]): boolean {
  return getCandidateCityKeys(words).some((key) => findPlacesByPrefix(loadCityTable(), key, 1).length > 0);
}

/** Keeps minor cities only when nothing else matches. */
function omitMinorCities(cities: RankedPlace[]): RankedPlace[] {
  const majorCities = cities.filter((city) => city.flag !== 'minor');
  return majorCities.length > 0 ? majorCities : cities;
}

function sortByRank(cities: RankedPlace[]): RankedPlace[] {
  return [...cities].sort((first, second) => first.rank - second.rank);
}
