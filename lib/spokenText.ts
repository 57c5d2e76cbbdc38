/** Separates the characters of `code`, so that a screen reader speaks them one by one. */
export function spellOutCode(code: string): string {
  return [...code].join(' ');
}
