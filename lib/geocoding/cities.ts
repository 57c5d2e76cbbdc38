import { findPlacesByKey, findPlacesByPrefix, type PlaceTable, type RankedPlace } from './placeTable';
import { getCountryNames, getRegionNames } from './regions';
import { getCandidateCityKeys, getCityKey } from './words';

/** A city named by the first words of a query, and the remaining words joined without spaces. */
type QualifiedCity = { city: RankedPlace; qualifier: string };

/** Completions listed before exact names, so that "van" suggests Vancouver above Van, TX. */
const LEADING_COMPLETION_COUNT = 3;

function loadCityTable(): PlaceTable {
  return require('@/assets/geocoder/cities.json') as PlaceTable;
}

/** The qualified reading takes precedence because keys have no spaces: "Victor IA" is also the key of Victoria. */
export function findCities(words: string[]): RankedPlace[] {
  const qualifiedMatches = matchWholeQualifiers(listQualifiedCities(words));
  return qualifiedMatches.length > 0 ? qualifiedMatches : omitMinorCities(findCitiesByName(words));
}

/** Cities that match or complete `words`, best first. The list may repeat a city and may exceed `count`. */
export function suggestCities(words: string[], count: number): RankedPlace[] {
  const candidates = listQualifiedCities(words);
  // Twice the count, because a city and its aliases are separate rows.
  const completions = sortByRank([...completeNames(words, 2 * count), ...matchQualifierPrefixes(candidates)]);
  return [
    ...matchWholeQualifiers(candidates),
    ...completions.slice(0, LEADING_COMPLETION_COUNT),
    ...findCitiesByName(words),
    ...completions,
  ];
}

export function isCityNamePrefix(words: string[]): boolean {
  return getCandidateCityKeys(words).some((key) => findPlacesByPrefix(loadCityTable(), key, 1).length > 0);
}

function findCitiesByName(words: string[]): RankedPlace[] {
  return sortByRank(getCandidateCityKeys(words).flatMap((key) => findPlacesByKey(loadCityTable(), key)));
}

function completeNames(words: string[], limit: number): RankedPlace[] {
  // The last word may be unfinished: "st" starts Stockton as well as Saint Paul.
  const literalKey = getCityKey(words.slice(0, -1)) + (words.at(-1) ?? '');
  const keyPrefixes = new Set([literalKey, ...getCandidateCityKeys(words)]);
  return [...keyPrefixes].flatMap((keyPrefix) => findPlacesByPrefix(loadCityTable(), keyPrefix, limit));
}

/** A qualifier is a region, a country or both. "CA" matches California first, then Canada. */
function matchWholeQualifiers(candidates: QualifiedCity[]): RankedPlace[] {
  return [getRegionNames, getCountryNames].flatMap((getNames) => {
    const matches = candidates.filter(({ city, qualifier }) => getNames(city.region).includes(qualifier));
    return omitMinorCities(matches.map(({ city }) => city));
  });
}

function matchQualifierPrefixes(candidates: QualifiedCity[]): RankedPlace[] {
  const matches = candidates.filter(({ city, qualifier }) =>
    [...getRegionNames(city.region), ...getCountryNames(city.region)].some((name) => name.startsWith(qualifier)),
  );
  return matches.map(({ city }) => city);
}

/** Longest name first. */
function listQualifiedCities(words: string[]): QualifiedCity[] {
  const candidates: QualifiedCity[] = [];
  for (let wordCount = 1; wordCount < words.length; wordCount++) {
    const qualifier = words.slice(wordCount).join('');
    candidates.unshift(...findCitiesByName(words.slice(0, wordCount)).map((city) => ({ city, qualifier })));
    if (!isCityNamePrefix(words.slice(0, wordCount + 1))) break;
  }
  return candidates;
}

/** Keeps minor cities only when nothing else matches. */
function omitMinorCities(cities: RankedPlace[]): RankedPlace[] {
  const majorCities = cities.filter((city) => city.flag !== 'minor');
  return majorCities.length > 0 ? majorCities : cities;
}

function sortByRank(cities: RankedPlace[]): RankedPlace[] {
  return [...cities].sort((first, second) => first.rank - second.rank);
}
