/** A column narrower than this many letters would break a word of `text`. */
export function getLongestWordLength(text: string): number {
  return Math.max(...text.split(/[ -]/).map((word) => word.length));
}
