import { CsvError, parse } from 'csv-parse/sync';
import iconv from 'iconv-lite';
import jschardet from 'jschardet';

import { AppError } from '@/domain/errors';
import { MAXIMUM_COLUMN_COUNT } from '@/domain/import';

import { FIRST_ROW_COUNT, type Sheet } from './cells';
import { assertColumnCount, assertRowCount, MAXIMUM_SHEET_ROW_COUNT } from './limits';

/** In the order of preference when nothing else tells them apart: a comma is also a decimal mark. */
const DELIMITERS = ['\t', ';', ','];

const CSV_OPTIONS = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
  ignore_last_delimiters: MAXIMUM_COLUMN_COUNT + 1,
};

/** The file under each possible delimiter. */
export function readDelimitedText(bytes: Buffer): Sheet[] {
  const { encoding } = jschardet.detect(bytes, {
    detectEncodings: ['UTF-8', 'UTF-16', 'windows-1251'],
  });
  if (!encoding) throw new AppError('importUnreadable', 'The file is neither text nor a workbook.');
  const text = iconv.decode(bytes, encoding);
  return DELIMITERS.map((delimiter) => ({
    firstRows: parse(text, {
      ...CSV_OPTIONS,
      delimiter,
      to: FIRST_ROW_COUNT,
      skip_records_with_error: true,
    }),
    readAllRows: () => parseAllRows(text, delimiter),
  }));
}

function parseAllRows(text: string, delimiter: string): string[][] {
  try {
    const rows = parse(text, { ...CSV_OPTIONS, delimiter, to: MAXIMUM_SHEET_ROW_COUNT + 1 });
    assertRowCount(rows.length, MAXIMUM_SHEET_ROW_COUNT);
    for (const row of rows) assertColumnCount(row.length);
    return rows;
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const rowNumber = Number(error.records) + 1;
    throw new AppError('importBrokenQuotes', `Row ${rowNumber} fails with ${error.code}.`, {
      rowNumber,
    });
  }
}
