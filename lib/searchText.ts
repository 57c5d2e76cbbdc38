const APOSTROPHES = /['`´ʻʼ‘’′＇]/g;
const ACCENTS_AND_INVISIBLE_CHARACTERS = /[\p{M}\p{Cf}]/gu;
const SEPARATORS = /[^\p{L}\p{N}]+/gu;

/** Lower-case words separated by single spaces, without accents or punctuation: "St. John’s" gives "st johns". */
export function normalizeSearchText(text: string): string {
  return text
    .replace(APOSTROPHES, '')
    .normalize('NFKD')
    .replace(ACCENTS_AND_INVISIBLE_CHARACTERS, '')
    .toLowerCase()
    .replace(/œ/g, 'oe')
    .replace(/&/g, ' and ')
    .replace(SEPARATORS, ' ')
    .trim();
}
