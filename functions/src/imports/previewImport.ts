import { findMappingProblem, IMPORTS } from '@/domain/import';
import { groupItems } from '@/domain/lists';
import { sumAmounts } from '@/domain/money';
import { type Difference, previewImportContract } from '@/domain/operations/imports';
import { requireStaff } from '@/functions/src/core/access';
import { defineOperation } from '@/functions/src/core/operation';
import { findRecord } from '@/functions/src/core/records';

import { countOutcomes, type PlannedRecord } from './plan';
import { planImport, prepareImport } from './prepareImport';

const LISTED_ERROR_COUNT = 500;
const LISTED_DIFFERENCE_COUNT = 10;

function listDifferences(records: PlannedRecord[]): Difference[] {
  const differences = records.flatMap(({ rowNumber, accountNumber, outcome, difference }) =>
    difference ? [{ rowNumber, accountNumber, outcome, ...difference }] : [],
  );
  return groupItems(differences, ({ outcome }) => outcome).flatMap((group) =>
    group.slice(0, LISTED_DIFFERENCE_COUNT),
  );
}

export const previewImport = defineOperation(previewImportContract, {
  access: requireStaff,
  async handle(dependencies, { user }, input) {
    const { context } = await prepareImport(dependencies, user, input);
    const { importId, table } = context;
    if (findMappingProblem(input.kind, table.columns))
      return { columns: table.columns, summary: null };

    const [{ records, errors }, earlierRun] = await Promise.all([
      planImport(context),
      findRecord(dependencies, IMPORTS, importId),
    ]);
    const bills = records.flatMap(({ bill }) => bill ?? []);
    return {
      columns: table.columns,
      summary: {
        importId,
        counts: countOutcomes(records),
        controlTotal: sumAmounts(bills.map(({ total }) => total)),
        periods: [...new Set(bills.map(({ period }) => period))].sort(),
        differences: listDifferences(records),
        errors: errors.slice(0, LISTED_ERROR_COUNT),
        errorCount: errors.length,
        isInterrupted: earlierRun?.status === 'running',
      },
    };
  },
});
