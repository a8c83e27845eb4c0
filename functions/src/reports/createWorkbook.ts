import type { EncodedFile } from '@/domain/operations/imports';

const NUMBER_FORMATS = {
  text: '@',
  integer: '0',
  decimal: '0.0',
  money: '#,##0.00',
  reading: '0.000',
  percent: '0.0%',
  date: 'dd.mm.yyyy',
  dateTime: 'dd.mm.yyyy hh:mm',
};

/** A string is stored as text whatever it starts with. A Date is written with its UTC fields. */
export type SheetValue = string | number | Date | null;

export interface SheetColumn<Row> {
  header: string;
  /** In characters. */
  width: number;
  format: keyof typeof NUMBER_FORMATS;
  getValue(row: Row): SheetValue;
}

export interface SheetContent {
  name: string;
  columns: Omit<SheetColumn<never>, 'getValue'>[];
  rows: SheetValue[][];
  /** Shown in bold under the rows. */
  totalsRow?: SheetValue[];
}

export function buildSheet<Row>(name: string, columns: SheetColumn<Row>[], rows: Row[]): SheetContent {
  return { name, columns, rows: rows.map((row) => columns.map((column) => column.getValue(row))) };
}

/** An XLSX file with a frozen header row on each sheet. exceljs is loaded only when it is needed. */
export async function createWorkbook(baseName: string, sheets: SheetContent[]): Promise<EncodedFile> {
  const { default: ExcelJS } = await import('exceljs');
  const workbook = new ExcelJS.Workbook();
  for (const { name, columns, rows, totalsRow } of sheets) {
    const worksheet = workbook.addWorksheet(name, { views: [{ state: 'frozen', ySplit: 1 }] });
    worksheet.columns = columns.map(({ header, width, format }) => ({
      header,
      width: Math.max(width, header.length + 3),
      style: { numFmt: NUMBER_FORMATS[format] },
    }));
    worksheet.getRow(1).font = { bold: true };
    worksheet.addRows(rows);
    if (totalsRow) worksheet.addRow(totalsRow).font = { bold: true };
  }
  const bytes = Buffer.from(await workbook.xlsx.writeBuffer());
  return { name: `${baseName}.xlsx`, base64: bytes.toString('base64') };
}
