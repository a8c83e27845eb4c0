interface NumberCell {
  value: number;
  /** The spreadsheet's number format, such as `0000000` or `#,##0.00`. */
  format: string;
}

/** A text file has only strings; a workbook also has numbers and dates. */
export type Cell = string | NumberCell | Date;

/** The rows of one sheet, or of a text file under one delimiter. Index 0 is row 1. */
export interface Sheet {
  /** Enough rows to find the header and to check a mapping. */
  firstRows: Cell[][];
  readAllRows(): Cell[][];
}

export const FIRST_ROW_COUNT = 100;

/** A spreadsheet keeps 15 digits; the rest of a formula's result is floating-point noise. */
export const SIGNIFICANT_DIGIT_COUNT = 15;
const NOISE_DECIMAL_PLACE = 9;
/** Longer than any valid value, so a cut value still fails its check. It bounds the time of every pattern. */
const MAXIMUM_TEXT_LENGTH = 300;

export function isNumberCell(cell: Cell): cell is NumberCell {
  return typeof cell === 'object' && 'format' in cell;
}

/** The cell as a spreadsheet displays it, on one line and without padding. A date is YYYY-MM-DD. */
export function getCellText(cell: Cell = ''): string {
  if (typeof cell === 'string') {
    return cell
      .replace(/[\p{Cf}\0]/gu, '')
      .replace(/\s+/g, ' ')
      .trim()
      .slice(0, MAXIMUM_TEXT_LENGTH)
      .replace(/^="(.*)"$/, '$1')
      .normalize('NFC');
  }
  if (!isNumberCell(cell)) return cell.toISOString().slice(0, 10);
  const value = Number(cell.value.toFixed(NOISE_DECIMAL_PLACE));
  const text = String(Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT)));
  return /^\d+$/.test(text) ? applyDigitMask(text, cell.format) : text;
}

/** An empty cell, or the dashes that accounting software prints for one. */
export function isBlankCell(cell: Cell): boolean {
  return /^[-–—]*$/.test(getCellText(cell));
}

/** Shows 20048 as `0020048` under the format `0000000`, and as `002-0048` under `000\-0000`. */
function applyDigitMask(digits: string, format: string): string {
  const mask = format.replaceAll('\\', '');
  if (!/^0+([- ]0+)*$/.test(mask)) return digits;
  const maskDigitCount = mask.replace(/\D/g, '').length;
  if (digits.length > maskDigitCount) return digits;
  const paddedDigits = [...digits.padStart(maskDigitCount, '0')];
  return mask.replace(/0/g, () => paddedDigits.shift() ?? '0');
}

/** Lower-case words without punctuation: `Лицевой  счёт:` becomes `лицевой счет`. */
export function normalizeLabel(text: string): string {
  return text
    .toLowerCase()
    .replaceAll('ё', 'е')
    .replace(/[№#]/g, ' номер ')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}

/** Finds the key of `synonyms` whose comma-separated list has a label, whatever its spaces and case. */
export function createSynonymLookup<Key extends string>(
  synonyms: Partial<Record<Key, string>>,
): (label: string) => Key | null {
  const compactLabel = (label: string): string => normalizeLabel(label).replaceAll(' ', '');
  const keysByLabel = new Map(
    (Object.entries(synonyms) as [Key, string][]).flatMap(([key, labels]) =>
      [key, ...labels.split(',')].map((label) => [compactLabel(label), key] as const),
    ),
  );
  return (label) => keysByLabel.get(compactLabel(label)) ?? null;
}

export function getColumnLetter(index: number): string {
  const letter = String.fromCharCode(65 + (index % 26));
  return index < 26 ? letter : getColumnLetter(Math.floor(index / 26) - 1) + letter;
}
