import ExcelJS from 'exceljs';
import JSZip from 'jszip';

import { MAXIMUM_UNPACKED_BYTES } from '@/domain/import';
import { checkFile } from '@/functions/src/imports/checkFile';

const HEADER = ['Лицевой счёт', 'Период', 'Итого'];

async function checkWorkbook(row, editWorkbook = () => undefined) {
  const workbook = new ExcelJS.Workbook();
  const worksheet = workbook.addWorksheet('Bills');
  worksheet.addRows([['Charges for December'], [], HEADER, row]);
  editWorkbook(worksheet, workbook);
  return checkFile('bills', Buffer.from(await workbook.xlsx.writeBuffer()));
}

test('a numeric account is read as the spreadsheet displays it', async () => {
  const { records } = await checkWorkbook([20_048, '12.2026', 1], (worksheet) => {
    worksheet.getCell('A4').numFmt = '0000000';
  });

  expect(records).toMatchObject([{ accountNumber: '0020048' }]);
});

test('a date cell gives its month', async () => {
  const { records } = await checkWorkbook(['7', new Date('2026-12-31T00:00:00Z'), 1]);

  expect(records).toMatchObject([{ period: '2026-12' }]);
});

test.each([
  [1234.5, 123_450],
  [{ formula: '0.1+0.2', result: 0.1 + 0.2 }, 30],
  [{ formula: '1-1', result: 0 }, 0],
  [{ richText: [{ text: '1 234' }, { text: ',50' }] }, 123_450],
])('amount %j is %d kopecks', async (amount, total) => {
  expect((await checkWorkbook(['7', '12.2026', amount])).records).toMatchObject([{ total }]);
});

test('an amount that is displayed to the kopeck is rounded as displayed', async () => {
  const { records } = await checkWorkbook(['7', '12.2026', 1.005], (worksheet) => {
    worksheet.getCell('C4').numFmt = '#,##0.00';
  });

  expect(records).toMatchObject([{ total: 101 }]);
});

test.each([
  [1.005, 'ambiguousAmount'],
  [{ formula: 'A1*2' }, 'invalidAmount'],
  [{ error: '#DIV/0!' }, 'invalidAmount'],
])('amount %j is the row error %s', async (amount, reason) => {
  expect((await checkWorkbook(['7', '12.2026', amount])).errors).toMatchObject([
    { rowNumber: 4, column: 'Итого', reason },
  ]);
});

test('a workbook with two sheets of data is refused', async () => {
  const { errors } = await checkWorkbook(['7', '12.2026', 1], (_worksheet, workbook) => {
    workbook.addWorksheet('Building 2').addRows([HEADER, ['8', '12.2026', 1]]);
  });

  expect(errors).toMatchObject([{ reason: 'importManySheets' }]);
});

test.each([
  ['importUnpackedTooLarge', () => Buffer.alloc(MAXIMUM_UNPACKED_BYTES + 1)],
  ['importTooManyRows', () => '<row><c/></row>'.repeat(200_000)],
])('a small archive is refused with %s', async (reason, createContent) => {
  const bytes = await new JSZip().file('xl/worksheets/sheet1.xml', createContent()).generateAsync({
    type: 'nodebuffer',
    compression: 'DEFLATE',
    compressionOptions: { level: 1 },
  });

  expect((await checkFile('bills', bytes)).errors).toMatchObject([{ reason }]);
});
