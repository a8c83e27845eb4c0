import ExcelJS from 'exceljs';

import type { EncodedFile } from '@/domain/operations/imports';

export async function loadWorkbook({ base64 }: EncodedFile): Promise<ExcelJS.Workbook> {
  return new ExcelJS.Workbook().xlsx.load(Buffer.from(base64, 'base64'));
}

/** Each sheet's rows by sheet name, as objects keyed by header. */
export async function readWorkbookRows(file: EncodedFile) {
  const { worksheets } = await loadWorkbook(file);
  return Object.fromEntries(
    worksheets.map((worksheet) => {
      const [headers, ...rows] = worksheet.getSheetValues().slice(1);
      return [
        worksheet.name,
        rows.map((row) =>
          Object.fromEntries(headers.flatMap((header, index) => [[header, row[index] ?? null]])),
        ),
      ];
    }),
  );
}
