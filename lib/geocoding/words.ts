import { normalizeSearchText } from '@/lib/searchText';

const REGION_JOINED_TO_ZIP_CODE = /([a-z]{2})(\d{5})\b/;

const CANONICAL_WORDS = new Map([
  ['st', 'saint'],
  ['ste', 'saint'],
  ['sainte', 'saint'],
  ['ft', 'fort'],
  ['mt', 'mount'],
  ['hts', 'heights'],
  ['jct', 'junction'],
  ['spgs', 'springs'],
]);

/** Abbreviations that are ambiguous, or that are ordinary letters anywhere but at the start of a name. */
const FIRST_WORD_EXPANSIONS = new Map([
  ['n', ['north']],
  ['s', ['south']],
  ['e', ['east']],
  ['w', ['west']],
  ['mt', ['mont']],
  ['pt', ['point', 'port', 'pointe']],
]);

/** Splits `text` into lowercase words of ASCII letters and digits. */
export function splitWords(text: string): string[] {
  const foldedText = normalizeSearchText(text).replace(REGION_JOINED_TO_ZIP_CODE, '$1 $2');
  return foldedText.match(/[a-z0-9]+/g) ?? [];
}

export function hasDigit(word: string): boolean {
  return /\d/.test(word);
}

/**
 * The city table's key for a name. It has no spaces, so "La Salle" equals "LaSalle".
 * Regenerate the tables after a change to this function or to `splitWords`.
 */
export function getCityKey(words: string[]): string {
  return words.map((word) => CANONICAL_WORDS.get(word) ?? word).join('');
}

/** Every key that typed `words` can stand for. All of them start with the same character. */
export function getCandidateCityKeys([firstWord = '', ...otherWords]: string[]): string[] {
  const expansions = otherWords.length > 0 ? (FIRST_WORD_EXPANSIONS.get(firstWord) ?? []) : [];
  return [firstWord, ...expansions].map((word) => getCityKey([word, ...otherWords]));
}
