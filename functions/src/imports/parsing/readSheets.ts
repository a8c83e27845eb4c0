import { AppError, type ErrorReason } from '@/domain/errors';
import { MAXIMUM_FILE_BYTES, MEGABYTE } from '@/domain/import';

import type { Sheet } from './cells';

const ZIP_SIGNATURE = 'PK\x03\x04';
const REFUSED_SIGNATURES: [signature: RegExp, reason: ErrorReason][] = [
  [/^%PDF/, 'importPdf'],
  // The container of .xls files and of workbooks with a password.
  [/^\xD0\xCF\x11\xE0/, 'importLegacyExcel'],
  // Accounting software also saves HTML and XML under the name .xls.
  [/^(\xEF\xBB\xBF)?\s*<(\?xml|html|!doctype|table)/i, 'importLegacyExcel'],
];
const SIGNATURE_LENGTH = 32;

interface FileSheets {
  sheets: Sheet[];
  isWorkbook: boolean;
}

/** Goes by the content, not the file name. Each reader's libraries are loaded only when it is needed. */
export async function readSheets(bytes: Buffer): Promise<FileSheets> {
  if (bytes.length > MAXIMUM_FILE_BYTES) {
    throw new AppError('fileTooLarge', `File size ${bytes.length} exceeds MAXIMUM_FILE_BYTES.`, {
      megabytes: MAXIMUM_FILE_BYTES / MEGABYTE,
    });
  }
  const firstBytes = bytes.toString('latin1', 0, SIGNATURE_LENGTH);
  const refusal = REFUSED_SIGNATURES.find(([signature]) => signature.test(firstBytes));
  if (refusal) throw new AppError(refusal[1], `The file starts with ${refusal[0]}.`);

  const isWorkbook = firstBytes.startsWith(ZIP_SIGNATURE);
  const sheets = isWorkbook
    ? await (await import('./readWorkbook')).readWorkbook(bytes)
    : (await import('./readDelimitedText')).readDelimitedText(bytes);
  return { sheets, isWorkbook };
}
