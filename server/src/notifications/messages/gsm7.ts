export const SEGMENT_LENGTH = 160;

/** The GSM 03.38 basic alphabet without control characters. Each one takes one of a segment's 160 positions. */
const BASIC_ALPHABET = new Set(
  '@£$¥èéùìòÇØøÅåΔ_ΦΓΛΩΠΨΣΘΞÆæßÉ !"#¤%&\'()*+,-./0123456789:;<=>?¡' +
    'ABCDEFGHIJKLMNOPQRSTUVWXYZÄÖÑÜ§¿abcdefghijklmnopqrstuvwxyzäöñüà',
);

const REPLACEMENTS: [pattern: RegExp, replacement: string][] = [
  [/[‘’ʼ`´]/g, "'"],
  [/[“”«»]/g, '"'],
  [/[\p{Dash}·•~]/gu, '-'],
  [/[[{]/g, '('],
  [/[\]}]/g, ')'],
  [/[|\\]/g, '/'],
  [/œ/g, 'oe'],
  [/Œ/g, 'Oe'],
  [/\s/g, ' '],
];

function removeUnsupportedAccents(character: string): string {
  return BASIC_ALPHABET.has(character) ? character : character.normalize('NFD').replace(/\p{Mark}/gu, '');
}

/**
 * Rewrites `text` in the basic alphabet, since one other character cuts a segment to 70 characters. Emoji and other
 * symbols are dropped. Returns null if a letter or digit has no equivalent, or if nothing remains.
 */
export function convertToGsm7(text: string): string | null {
  const replacedText = REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text.normalize('NFKC'),
  );
  const characters = [...replacedText].map(removeUnsupportedAccents);
  if (characters.some((character) => !BASIC_ALPHABET.has(character) && /[\p{L}\p{N}]/u.test(character))) return null;

  const supportedText = characters.filter((character) => BASIC_ALPHABET.has(character)).join('');
  return supportedText.replace(/ +/g, ' ').trim() || null;
}
