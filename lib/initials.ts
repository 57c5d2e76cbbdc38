/** Returns the first letters of the first and last words of `name`. */
export function getInitials(name: string): string {
  const [firstLetter = '', ...laterLetters] = name.split(/\s+/).flatMap((word) => /\p{L}/u.exec(word)?.[0] ?? []);
  return (firstLetter + (laterLetters.at(-1) ?? '')).toUpperCase();
}
