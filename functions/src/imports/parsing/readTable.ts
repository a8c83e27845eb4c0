import { AppError } from '@/domain/errors';
import { type ColumnRole, type ImportKind, MAXIMUM_ROW_COUNT, MONEY_ROLES } from '@/domain/import';

import {
  type Cell,
  FIRST_ROW_COUNT,
  getCellText,
  getColumnLetter,
  isBlankCell,
  type Sheet,
} from './cells';
import { listPossiblePeriods } from './dates';
import { detectRoles } from './detectRoles';
import { findHeaderField, getHeaderRole } from './headerNames';
import { assertRowCount } from './limits';
import { readSheets } from './readSheets';
import type { Row, Table } from './rows';
import { parseAmountCell, parseGroupedReading } from './values';

const SAMPLE_LENGTH = 60;

/** `mappedRoles` gives each column's role by position. Without it, the roles are detected. */
export async function readTable(
  kind: ImportKind,
  bytes: Buffer,
  mappedRoles: ColumnRole[] | null,
): Promise<Table & { detectedRoles: ColumnRole[] }> {
  const { sheets, isWorkbook } = await readSheets(bytes);
  const sheetsWithHeader = sheets.filter((sheet) => findHeader(kind, sheet.firstRows));
  if (isWorkbook && sheetsWithHeader.length > 1)
    throw new AppError('importManySheets', `${sheetsWithHeader.length} sheets have a header row.`);
  const sheet =
    findBestItem(sheetsWithHeader, ({ firstRows }) => findHeader(kind, firstRows)?.score ?? 0) ??
    findBestItem(sheets, (candidate) => scoreSheetWithoutHeader(candidate, mappedRoles ?? []));

  const allRows = sheet?.readAllRows() ?? [];
  const header = findHeader(kind, allRows.slice(0, FIRST_ROW_COUNT));
  const headers = header?.texts ?? [];
  const rows = selectDataRows(allRows, header);
  if (rows.length === 0) throw new AppError('importEmpty', 'The file has no data rows.');
  assertRowCount(rows.length, MAXIMUM_ROW_COUNT);

  const sampleRows = rows.slice(0, FIRST_ROW_COUNT).map(({ cells }) => cells);
  const detectedRoles = detectRoles(kind, headers, sampleRows);
  const roles = mappedRoles ?? detectedRoles;
  const columnCount = header
    ? headers.length
    : rows.reduce((count, { cells }) => Math.max(count, cells.length), 0);
  const columns = Array.from({ length: columnCount }, (_, index) => ({
    letter: getColumnLetter(index),
    header: headers[index] ?? '',
    sample:
      sampleRows.map((cells) => getCellText(cells[index]).slice(0, SAMPLE_LENGTH)).find(Boolean) ??
      '',
    role: roles[index] ?? 'ignored',
  }));
  return { columns, rows, detectedRoles };
}

/** The first of the items with the highest score. */
function findBestItem<T>(items: T[], getScore: (item: T) => number): T | undefined {
  const scores = items.map(getScore);
  return items[scores.indexOf(Math.max(...scores))];
}

interface Header {
  rowIndex: number;
  texts: string[];
  /** How many of `texts` are recognised. */
  score: number;
}

function findHeader(kind: ImportKind, rows: Cell[][]): Header | undefined {
  const candidates = rows.flatMap((cells, rowIndex) => {
    const texts = cells.map(getCellText);
    while (texts.at(-1) === '') texts.pop();
    const roles = texts.map((text) => getHeaderRole(kind, text));
    const score = roles.filter((role) => role !== 'ignored' && role !== 'unknown').length;
    const hasNumber = texts.some((text) => /^[\d\s.,/-]+$/.test(text));
    const hasField = texts.some((text) => findHeaderField(text));
    const hasAccount = roles.includes('accountNumber');
    const isHeader = hasNumber ? hasAccount && score > 1 : hasField && (hasAccount || score > 1);
    return isHeader && texts.length > 1 ? [{ rowIndex, texts, score }] : [];
  });
  return findBestItem(candidates, ({ score }) => score);
}

/** One point for each row that has several cells, and one for each mapped cell that parses. */
function scoreSheetWithoutHeader({ firstRows }: Sheet, roles: ColumnRole[]): number {
  const canParse = (cell: Cell, index: number): boolean => {
    const role = roles[index] ?? 'ignored';
    if (MONEY_ROLES.includes(role)) return parseAmountCell(cell) !== null;
    if (role === 'period') return listPossiblePeriods(getCellText(cell)).length > 0;
    return role === 'reading' && parseGroupedReading(getCellText(cell)) !== null;
  };
  return firstRows
    .filter((cells) => cells.length > 1 && !isComment(getCellText(cells[0])))
    .reduce((score, cells) => score + 1 + cells.filter(canParse).length, 0);
}

function isComment(firstText: string): boolean {
  return /^#(?!\d+$|[A-Z/0]+[!?]$|N\/A$)/.test(firstText);
}

/** A title, a section heading or a signature: one cell with several words. */
function isHeading(filledTexts: string[]): boolean {
  return filledTexts.length === 1 && /^[^\d\s]*\p{L}{3}\S* /u.test(filledTexts[0] ?? '');
}

const MINIMUM_NUMBERED_COLUMN_COUNT = 4;

/** Printed forms number their columns 1, 2, 3… under the header. */
function isColumnNumbering(texts: string[]): boolean {
  return (
    texts.length >= MINIMUM_NUMBERED_COLUMN_COUNT &&
    texts.every((text, index) => text === String(index + 1))
  );
}

function isUnitName(text: string): boolean {
  return /^[([]?(в )?(руб|₽|rub|[мm][23²³]|кв\.? ?м|куб\.? ?м|квт.?ч|гкал)\.?[)\]]?$/i.test(text);
}

function selectDataRows(allRows: Cell[][], header: Header | undefined): Row[] {
  const firstIndex = header ? header.rowIndex + 1 : 0;
  return allRows.flatMap((cells, index) => {
    if (index < firstIndex) return [];
    const texts = cells.map(getCellText);
    const filledTexts = texts.filter(Boolean);
    const isSkipped =
      isComment(texts[0] ?? '') ||
      isHeading(filledTexts) ||
      filledTexts.every((text) => isBlankCell(text) || isUnitName(text)) ||
      header?.texts.every((text, columnIndex) => text === texts[columnIndex]) ||
      (header && index === firstIndex && isColumnNumbering(filledTexts));
    return isSkipped ? [] : [{ rowNumber: index + 1, cells }];
  });
}
