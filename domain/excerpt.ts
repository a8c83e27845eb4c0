const EXCERPT_LENGTH = 180;

/** The start of `text`, short enough for a push message. */
export function createExcerpt(text: string): string {
  const characters = [...text];
  return characters.length > EXCERPT_LENGTH
    ? `${characters.slice(0, EXCERPT_LENGTH).join('')}…`
    : text;
}
