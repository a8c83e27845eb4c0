import ExcelJS from 'exceljs';
import JSZip from 'jszip';

import { AppError } from '@/domain/errors';
import { MAXIMUM_UNPACKED_BYTES, MEGABYTE } from '@/domain/import';

import { type Cell, FIRST_ROW_COUNT, type Sheet } from './cells';
import { assertColumnCount, assertRowCount, MAXIMUM_SHEET_ROW_COUNT } from './limits';

/** exceljs expands the ranges of these nodes cell by cell, and none of them holds a value. */
const IGNORED_NODES = ['dataValidations', 'conditionalFormatting', 'mergeCells', 'hyperlinks'];

/** The visible sheets of an XLSX file. */
export async function readWorkbook(bytes: Buffer): Promise<Sheet[]> {
  const workbook = new ExcelJS.Workbook();
  try {
    await assertUnpackedSize(bytes);
    await workbook.xlsx.load(Uint8Array.from(bytes).buffer, { ignoreNodes: IGNORED_NODES });
  } catch (error) {
    if (error instanceof AppError) throw error;
    throw new AppError('importUnreadable', 'The file is a damaged workbook.');
  }
  if (workbook.worksheets.length === 0)
    throw new AppError('importUnreadable', 'The file is a ZIP archive without worksheets.');
  return workbook.worksheets
    .filter(({ state }) => state !== 'hidden' && state !== 'veryHidden')
    .map((worksheet) => {
      const rows = readRows(worksheet);
      return { firstRows: rows.slice(0, FIRST_ROW_COUNT), readAllRows: () => rows };
    });
}

/** Counts the bytes as they are inflated: the sizes that an archive declares can be false. */
async function assertUnpackedSize(bytes: Buffer): Promise<void> {
  let byteCount = 0;
  for (const entry of (await JSZip.loadAsync(bytes)).file(/./)) {
    let rowCount = 0;
    await new Promise((resolve, reject) => {
      const stream = entry.nodeStream().on('error', reject).on('end', resolve);
      stream.on('data', (chunk: Buffer) => {
        byteCount += chunk.length;
        rowCount += chunk.toString('latin1').split('</row>').length - 1;
        if (byteCount <= MAXIMUM_UNPACKED_BYTES && rowCount <= MAXIMUM_SHEET_ROW_COUNT) return;
        stream.pause();
        resolve(undefined);
      });
    });
    assertRowCount(rowCount, MAXIMUM_SHEET_ROW_COUNT);
    if (byteCount > MAXIMUM_UNPACKED_BYTES) {
      throw new AppError('importUnpackedTooLarge', 'byteCount exceeds MAXIMUM_UNPACKED_BYTES.', {
        megabytes: MAXIMUM_UNPACKED_BYTES / MEGABYTE,
      });
    }
  }
}

function readRows(worksheet: ExcelJS.Worksheet): Cell[][] {
  const rows: Cell[][] = [];
  worksheet.eachRow((row, rowNumber) => {
    assertRowCount(rowNumber, MAXIMUM_SHEET_ROW_COUNT);
    const cells: Cell[] = [];
    row.eachCell((cell, columnNumber) => {
      assertColumnCount(columnNumber);
      cells[columnNumber - 1] = convertCell(cell);
    });
    rows[rowNumber - 1] = Array.from(cells, (cell) => cell ?? '');
  });
  return Array.from(rows, (cells) => cells ?? []);
}

function convertCell(cell: ExcelJS.Cell): Cell {
  const isFormula = cell.type === ExcelJS.ValueType.Formula;
  const value = (isFormula ? cell.result : cell.value) as ExcelJS.CellValue;
  // A formula without a stored result must fail as a value, not pass as an empty cell.
  if (value === undefined || value === null) return isFormula ? `=${cell.formula}` : '';
  if (typeof value === 'number') return { value, format: cell.numFmt ?? '' };
  if (value instanceof Date) return Number.isNaN(value.getTime()) ? '#DATE!' : value;
  return typeof value === 'object' && 'error' in value ? value.error : cell.text;
}
