import { findCities, isCityNamePrefix, suggestCities } from './geocoding/cities';
import type { Place } from './geocoding/placeTable';
import { completePostalCodes, findPostalCode } from './geocoding/postalCodes';
import { getRegionNames } from './geocoding/regions';
import { getCityKey, hasDigit, splitWords } from './geocoding/words';

export type GeocodeResult = {
  /** "10001 · New York, NY" or "Portland, ME". Searching for a label returns its result first. */
  label: string;
  lat: number;
  lon: number;
  /** True for a rural Canadian postal code, whose area can span hundreds of kilometres. */
  isApproximate: boolean;
};

const MAX_RESULT_COUNT = 6;
const MAX_QUERY_LENGTH = 200;

const STREET_LINE_START = /^(\d.*|apt|suite|unit)$/;

/** Ranked results for a submitted postal code, city or address. Empty when `query` is not recognised. */
export function geocodeQuery(query: string): GeocodeResult[] {
  if (query.length > MAX_QUERY_LENGTH) return [];
  const cities = findCities(splitWords(query));
  return limitResults(cities.length > 0 ? cities.map(toCityResult) : geocodeAddress(query));
}

/** Ranked results for text that is still being typed: `geocodeQuery`, plus completions of a name or code. */
export function suggestPlaces(query: string): GeocodeResult[] {
  if (query.length > MAX_QUERY_LENGTH) return [];
  const words = splitWords(query);

  const cities = suggestCities(words, MAX_RESULT_COUNT);
  const postalCodes = completePostalCodes(words, MAX_RESULT_COUNT);
  const suggestions = [...postalCodes.map(toPostalCodeResult), ...cities.map(toCityResult)];
  return limitResults(suggestions.length > 0 ? suggestions : geocodeAddress(query));
}

/** `address` is anything from a bare postal code to a whole shipping label. */
function geocodeAddress(address: string): GeocodeResult[] {
  const postalCodeResults = geocodePostalCode(splitWords(address));
  return postalCodeResults.length > 0 ? postalCodeResults : findCitiesInAddress(address).map(toCityResult);
}

/** Returns the code alone if the other words agree with it, and adds the cities that they name if they do not. */
function geocodePostalCode(words: string[]): GeocodeResult[] {
  const match = findPostalCode(words);
  if (!match) return [];
  const { place, otherWords, mayBeHouseNumber } = match;

  // Letters alone are a code only if they can be nothing else: "KOA" is K0A, but "los" is not L0S.
  if (!words.some(hasDigit) && isCityNamePrefix(words)) return [];

  const cities = findCities(otherWords);
  const isConsistent = describesPlace(otherWords, place) || cities.some((city) => city.region === place.region);
  if (isConsistent) return [toPostalCodeResult(place)];
  if (mayBeHouseNumber && cities.length === 0) return [];
  return [toPostalCodeResult(place), ...cities.map(toCityResult)];
}

/** True if `words` are the region of `place` or the start of its name and region. */
function describesPlace(words: string[], place: Place): boolean {
  const labelKey = getCityKey(splitWords(formatCity(place)));
  return labelKey.startsWith(getCityKey(words)) || getRegionNames(place.region).includes(words.join(''));
}

/** Finds the city of an address whose postal code is missing or unknown: "812 H St, Blaine, WA 982". */
function findCitiesInAddress(address: string): Place[] {
  const lines = address.split(/[,\n]/).map(splitWords);
  const cityLines = lines.filter(([firstWord = '']) => !STREET_LINE_START.test(firstWord));
  return findCities(cityLines.flat().filter((word) => !hasDigit(word)));
}

function formatCity({ name, region }: Place): string {
  return `${name}, ${region}`;
}

function toCityResult(place: Place): GeocodeResult {
  return { label: formatCity(place), lat: place.lat, lon: place.lon, isApproximate: place.flag === 'approximate' };
}

function toPostalCodeResult(place: Place): GeocodeResult {
  return { ...toCityResult(place), label: `${place.key.toUpperCase()} · ${formatCity(place)}` };
}

/** Keeps the first `MAX_RESULT_COUNT` distinct labels. */
function limitResults(results: GeocodeResult[]): GeocodeResult[] {
  const resultsByLabel = new Map(results.map((result) => [result.label, result]));
  return [...resultsByLabel.values()].slice(0, MAX_RESULT_COUNT);
}
