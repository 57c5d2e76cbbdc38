import { findPlacesByKey, findPlacesByPrefix, type Place, type PlaceTable } from './placeTable';
import { removeTrailingCountry } from './regions';
import { hasDigit } from './words';

export type PostalCodeMatch = {
  place: Place;
  /** The query without the code and without a trailing country. */
  otherWords: string[];
  /** True for five digits followed by other words, as in "12345 Main St". */
  mayBeHouseNumber: boolean;
};

/** A digit, or a letter that people type for one. */
const DIGIT = '[0-9oil]';

/** Captures the five digits. The +4 may be unfinished only after a separator. */
const ZIP_CODE = `(${DIGIT}{5})(?:${DIGIT}{4}| \\d${DIGIT}{0,2}| ${DIGIT}{4})?`;

/** Captures the forward sortation area (FSA): the first three characters. The other three may be unfinished. */
const CANADIAN_CODE = `([a-z] ?${DIGIT} ?[a-z])(?: ?\\d[a-z]?| ?${DIGIT} ?[a-z] ?${DIGIT})?`;

const POSTAL_CODE = new RegExp(`^(?:${ZIP_CODE}|${CANADIAN_CODE})$`);

function loadPostalCodeTable(): PlaceTable {
  return require('@/assets/geocoder/postalCodes.json') as PlaceTable;
}

/** Finds a known ZIP or Canadian postal code at the end of `words`, or else at their start. */
export function findPostalCode(words: string[]): PostalCodeMatch | null {
  const addressWords = removeTrailingCountry(words);
  const wholeTextPlace = findPlaceByCode(addressWords);
  if (wholeTextPlace) return { place: wholeTextPlace, otherWords: [], mayBeHouseNumber: false };

  const splits = addressWords.map((_, index) => ({
    head: addressWords.slice(0, index),
    tail: addressWords.slice(index),
  }));
  const candidates = [
    ...splits.map(({ head, tail }) => ({ codeWords: tail, otherWords: head, isLeading: false })),
    ...splits.map(({ head, tail }) => ({ codeWords: head, otherWords: tail, isLeading: true })).reverse(),
  ];
  for (const { codeWords, otherWords, isLeading } of candidates) {
    // Without a digit, "Lodi WI" would read as L0D 1W1.
    const place = codeWords.some(hasDigit) ? findPlaceByCode(codeWords) : undefined;
    if (place) return { place, otherWords, mayBeHouseNumber: isLeading && /^\d/.test(place.key) };
  }
  return null;
}

/** The first `limit` codes that start with `words`, from the second character on. */
export function completePostalCodes(words: string[], limit: number): Place[] {
  return findPlacesByPrefix(loadPostalCodeTable(), words.join(''), limit);
}

function findPlaceByCode(codeWords: string[]): Place | undefined {
  const match = POSTAL_CODE.exec(codeWords.join(' '));
  if (!match) return undefined;

  const [, zipCode, sortationArea = ''] = match;
  const key = zipCode ? restoreDigits(zipCode) : getSortationAreaKey(sortationArea);
  return findPlacesByKey(loadPostalCodeTable(), key)[0];
}

function getSortationAreaKey(sortationArea: string): string {
  const characters = sortationArea.replace(/ /g, '');
  return characters.charAt(0) + restoreDigits(characters.charAt(1)) + characters.charAt(2);
}

function restoreDigits(text: string): string {
  return text.replace(/o/g, '0').replace(/[il]/g, '1');
}
