const CYRILLIC_LETTERS = 'АВЕЁКМНОРСТУХ';
const LATIN_LETTERS = 'ABEEKMHOPCTYX';

/** Upper-cases `text` and replaces each Cyrillic letter that has a Latin look-alike. */
export function convertToLatinLookalikes(text: string): string {
  return text
    .toUpperCase()
    .replace(/[А-ЯЁ]/g, (letter) => LATIN_LETTERS[CYRILLIC_LETTERS.indexOf(letter)] ?? letter);
}
