import { AppError } from '@/domain/errors';
import { type ColumnRole, findMappingProblem, type ImportKind } from '@/domain/import';
import { getTranslate } from '@/functions/src/core/translators';
import { describeMappingProblem, describeRowError } from '@/locales/importMessages';

import { parseTable } from './parsing/parseTable';
import { readTable } from './parsing/readTable';

interface FileCheck {
  records: object[];
  /** `rowNumber` is null for a fault of the whole file. */
  errors: { rowNumber: number | null; column: string | null; reason: string; message: string }[];
}

/** Parses a file as an import does, without a database. The messages are in English. */
export async function checkFile(
  kind: ImportKind,
  bytes: Buffer,
  roles: ColumnRole[] | null = null,
): Promise<FileCheck> {
  const t = getTranslate('en');
  const refuseFile = (reason: string, message: string): FileCheck => ({
    records: [],
    errors: [{ rowNumber: null, column: null, reason, message }],
  });
  try {
    const table = await readTable(kind, bytes, roles);
    const problem = findMappingProblem(kind, table.columns);
    if (problem) return refuseFile(problem.reason, describeMappingProblem(problem, t));
    const { records, errors } = parseTable(kind, table);
    return {
      records,
      errors: errors.map((error) => {
        const { rowNumber, column, reason } = error;
        return { rowNumber, column, reason, message: describeRowError(error, t) };
      }),
    };
  } catch (error) {
    if (!(error instanceof AppError)) throw error;
    return refuseFile(error.reason, t(`errors.${error.reason}`, { replace: error.params }));
  }
}
