import { sumAmounts } from '@/domain/money';
import type { EncodedFile } from '@/domain/operations/imports';

const NUMBER_FORMATS = {
  text: '@',
  integer: '0',
  decimal: '0.0',
  money: '#,##0.00',
  reading: '0.000',
  percent: '0.0%',
  dateTime: 'dd.mm.yyyy hh:mm',
};

type NumberFormat = keyof typeof NUMBER_FORMATS;

/** A string is stored as text whatever it starts with. Money is in kopecks. A Date is written with its UTC fields. */
type SheetValue = string | number | Date | null;

export interface SheetColumn<Row> {
  header: string;
  /** In characters. */
  width: number;
  format: NumberFormat;
  getValue(row: Row): SheetValue;
}

export interface SheetContent {
  name: string;
  columns: Omit<SheetColumn<never>, 'getValue'>[];
  rows: SheetValue[][];
  /** Shown in bold under the rows. */
  totalsRow?: SheetValue[];
}

/** With `totalLabel`, a last row has that label and the sum of each money column. */
export function buildSheet<Row>(
  name: string,
  columns: SheetColumn<Row>[],
  rows: Row[],
  totalLabel?: string,
): SheetContent {
  const getTotal = ({ format, getValue }: SheetColumn<Row>): number | null =>
    format === 'money' ? sumAmounts(rows.map((row) => Number(getValue(row)))) : null;
  return {
    name,
    columns,
    rows: rows.map((row) => columns.map((column) => column.getValue(row))),
    totalsRow: totalLabel ? [totalLabel, ...columns.slice(1).map(getTotal)] : undefined,
  };
}

/** XML forbids these two code points, and exceljs removes only the control characters. */
const XML_NONCHARACTERS = /[\uFFFE\uFFFF]/g;

function convertValue(value: SheetValue, format: NumberFormat | undefined): SheetValue {
  if (typeof value === 'string') return value.replace(XML_NONCHARACTERS, '');
  return typeof value === 'number' && format === 'money' ? value / 100 : value;
}

/** An XLSX file with a frozen header row on each sheet. exceljs is loaded only when it is needed. */
export async function createWorkbook(
  baseName: string,
  sheets: SheetContent[],
): Promise<EncodedFile> {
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
    const convertRow = (values: SheetValue[]): SheetValue[] =>
      values.map((value, index) => convertValue(value, columns[index]?.format));
    worksheet.addRows(rows.map(convertRow));
    if (totalsRow) worksheet.addRow(convertRow(totalsRow)).font = { bold: true };
  }
  const bytes = Buffer.from(await workbook.xlsx.writeBuffer());
  return { name: `${baseName}.xlsx`, base64: bytes.toString('base64') };
}
