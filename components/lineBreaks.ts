const NO_BREAK_SPACE = '\u00A0';
const ZERO_WIDTH_SPACE = '\u200B';
const WORD_JOINER = '\u2060';

const EMAIL_PATTERN = /\S+@\S+/g;
/** In a sentence, an address up to this length fits a line of the narrowest phone, and moves to it whole. */
const MAXIMUM_UNBROKEN_EMAIL_LENGTH = 28;
/** `apt 17`, `кв. 17`, `корп. 3` */
const NUMBER_LABEL_PATTERN = /(^|\s)(apt|кв\.|кл\.|пом\.|оф\.|корп\.|стр\.) (?=\d)/g;
/** `12-Н` */
const NUMBER_SUFFIX_PATTERN = /(\d-)(?=[A-ZА-Я](?![A-Za-zА-я]))/g;
const BREAK_OPPORTUNITY_PATTERN = /[ \n\u200B]|-(?!\u2060)/;

/** The average width of a letter of the app's font, as a share of the font size. */
const LETTER_WIDTH_RATIO = 0.6;

/**
 * Lets an e-mail address wrap after `@` and its dots and a file name after `_`, and keeps an
 * apartment's number whole and with its label. The result has invisible characters, so it is for display only.
 */
export function markLineBreaks(text: string, fontScale = 1): string {
  function markEmail(email: string, offset: number): string {
    const isInSentence = text[offset - 1] === ' ';
    if (isInSentence && email.length * fontScale <= MAXIMUM_UNBROKEN_EMAIL_LENGTH) return email;
    return email.replace(/[@.](?=.)/g, `$&${ZERO_WIDTH_SPACE}`);
  }
  return text
    .replace(EMAIL_PATTERN, markEmail)
    .replace(/_(?=\S)/g, `_${ZERO_WIDTH_SPACE}`)
    .replace(NUMBER_LABEL_PATTERN, `$1$2${NO_BREAK_SPACE}`)
    .replace(NUMBER_SUFFIX_PATTERN, `$1${WORD_JOINER}`);
}

/** A column narrower than this would break a word of `text`. */
export function estimateLongestWordWidth(text: string, fontSize: number): number {
  const words = markLineBreaks(text, Infinity).split(BREAK_OPPORTUNITY_PATTERN);
  return Math.max(...words.map((word) => word.length)) * fontSize * LETTER_WIDTH_RATIO;
}
