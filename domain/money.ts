import type { Language } from './language';

/** An integer number of kopecks. */
export type Kopecks = number;

const NO_BREAK_SPACE = '\u00A0';
const SEPARATORS: Record<Language, { group: string; decimal: string }> = {
  ru: { group: NO_BREAK_SPACE, decimal: ',' },
  en: { group: ',', decimal: '.' },
};

/** `7 842,16 ₽` or `7,842.16 ₽`. Intl.NumberFormat is not used: on Hermes it varies by OS. */
export function formatMoney(amount: Kopecks, language: Language): string {
  const { group, decimal } = SEPARATORS[language];
  const digits = String(Math.abs(amount)).padStart(3, '0');
  const roubles = digits.slice(0, -2).replace(/\B(?=(\d{3})+$)/g, group);
  return `${amount < 0 ? '−' : ''}${roubles}${decimal}${digits.slice(-2)}${NO_BREAK_SPACE}₽`;
}

export function sumAmounts(amounts: Kopecks[]): Kopecks {
  return amounts.reduce((sum, amount) => sum + amount, 0);
}

const CURRENCY = '(?:₽|руб(?:лей|ля|ль)?\\.?|р\\.?|rub)';
/** Only before or after the number: without its `р.`, `100р.50` would be 10,050 roubles. */
const CURRENCY_PATTERN = new RegExp(`^([-−–+]?) ?${CURRENCY}|${CURRENCY}$`, 'i');
const AMOUNT_PATTERNS = [
  /^(\d+)(?:[.,](\d{1,2}))?$/,
  /^(\d{1,3}(?:[ ']\d{3})+)(?:[.,](\d{1,2}))?$/,
  /^(\d{1,3}(?:,\d{3})+)\.(\d{1,2})$/,
  /^(\d{1,3}(?:\.\d{3})+),(\d{1,2})$/,
];
const MAXIMUM_ROUBLE_DIGITS = 9;

/** Reads roubles as people type them. Null for text that is no amount or, like `1,234`, could be two. */
export function parseMoney(text: string): Kopecks | null {
  const signedText = text.replace(/\s+/g, ' ').trim().replace(CURRENCY_PATTERN, '$1').trim();
  const unsignedText = signedText.replace(/^[-−–+] ?/, '');
  const match = AMOUNT_PATTERNS.map((pattern) => pattern.exec(unsignedText)).find(Boolean);
  const roubles = match?.[1]?.replace(/\D/g, '');
  if (!roubles || roubles.length > MAXIMUM_ROUBLE_DIGITS) return null;
  const amount = Number(roubles + (match?.[2] ?? '').padEnd(2, '0'));
  return /^[-−–]/.test(signedText) && amount !== 0 ? -amount : amount;
}
