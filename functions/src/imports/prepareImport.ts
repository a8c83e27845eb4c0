import { COMPLEXES } from '@/domain/complex';
import type { ImportInput } from '@/domain/operations/imports';
import type { User } from '@/domain/user';
import type { ServerDependencies } from '@/functions/src/core/dependencies';
import { createStableId } from '@/functions/src/core/createStableId';
import { findRecord, getRecord } from '@/functions/src/core/records';

import {
  applyCorrections,
  COLUMN_MEMORIES,
  type ColumnMemory,
  getColumnMemoryId,
  mergeCorrections,
} from './columnMemory';
import { readTable } from './parsing/readTable';
import type { ImportContext, ImportPlan } from './plan';
import { planApartments } from './planApartments';
import { planBills } from './planBills';
import { planMeters } from './planMeters';

const PLANNERS = { apartments: planApartments, meters: planMeters, bills: planBills };

/** Reads the file and settles its columns. `columnMemory` is what to store if the import is confirmed. */
export async function prepareImport(
  dependencies: ServerDependencies,
  user: User,
  input: ImportInput,
): Promise<{ context: ImportContext; columnMemory: ColumnMemory }> {
  const { complexId, kind, file, roles } = input;
  const memoryId = getColumnMemoryId(complexId, kind);
  const [complex, storedMemory, { rows, detectedRoles, ...table }] = await Promise.all([
    getRecord(dependencies, COMPLEXES, complexId),
    findRecord(dependencies, COLUMN_MEMORIES, memoryId),
    readTable(kind, Buffer.from(file.base64, 'base64'), roles),
  ]);
  const earlierCorrections = storedMemory?.corrections ?? [];
  const columns = roles ? table.columns : applyCorrections(table.columns, earlierCorrections);
  const finalRoles = columns.map(({ role }) => role);
  const chosenPeriod = kind === 'bills' && !finalRoles.includes('period') ? input.period : '';
  const importId = createStableId(
    complexId,
    kind,
    file.base64,
    chosenPeriod,
    input.dueDate ?? '',
    ...finalRoles,
  );
  return {
    context: { dependencies, user, complex, input, importId, table: { columns, rows } },
    columnMemory: {
      id: memoryId,
      complexId,
      corrections: mergeCorrections(earlierCorrections, columns, detectedRoles),
    },
  };
}

/** The errors are in file order, one a row: a two-tariff row gives two records and could fail twice. */
export async function planImport(context: ImportContext): Promise<ImportPlan> {
  const { records, errors } = await PLANNERS[context.input.kind](context);
  const errorsByRow = new Map(errors.map((error) => [error.rowNumber, error]));
  return {
    records: records.filter(({ rowNumber }) => !errorsByRow.has(rowNumber)),
    errors: [...errorsByRow.values()].sort((left, right) => left.rowNumber - right.rowNumber),
  };
}
