import { AppError } from '@/domain/errors';
import { findMappingProblem, type ImportRun, IMPORTS, type OutcomeCounts } from '@/domain/import';
import { sumAmounts } from '@/domain/money';
import {
  type RunImportInput,
  type ImportResult,
  runImportContract,
} from '@/domain/operations/imports';
import { requireStaff } from '@/functions/src/core/access';
import { commitBatch } from '@/functions/src/core/commit';
import type { ServerDependencies } from '@/functions/src/core/dependencies';
import { findStoredOutput } from '@/functions/src/core/findStoredOutput';
import { type Caller, defineOperation } from '@/functions/src/core/operation';
import { recordActivity } from '@/functions/src/core/recordActivity';
import { findRecord, getReference } from '@/functions/src/core/records';

import { COLUMN_MEMORIES, type ColumnMemory } from './columnMemory';
import { withImportLock } from './importLock';
import { countOutcomes, type ImportContext, type ImportPlan, type PlannedRecord } from './plan';
import { planImport, prepareImport } from './prepareImport';
import { writeRecords } from './writeRecords';

/** How many times the file is compared with the stored records when they keep changing under it. */
const MAXIMUM_ATTEMPT_COUNT = 8;

const ACTIVITY_DETAILS = {
  apartments: null,
  meters: { subject: 'reading', template: 'imports.activity.metersImported' },
  bills: { subject: 'bill', template: 'imports.activity.billsImported' },
} as const;

export const runImport = defineOperation(runImportContract, {
  access: requireStaff,
  handle(dependencies, caller, input) {
    const importFile = (): Promise<ImportResult> => importRecords(dependencies, caller, input);
    // A bill's id is its apartment, period and category, so bills cannot be duplicated.
    return input.kind === 'bills'
      ? importFile()
      : withImportLock(dependencies, input.complexId, importFile);
  },
});

async function importRecords(
  dependencies: ServerDependencies,
  caller: Caller,
  { skipsErrors, ...input }: RunImportInput,
): Promise<ImportResult> {
  const [storedOutput, { context, columnMemory }] = await Promise.all([
    findStoredOutput<ImportResult>(dependencies, caller),
    prepareImport(dependencies, caller.user, input),
  ]);
  if (storedOutput) return storedOutput;
  const { importId, table } = context;
  const problem = findMappingProblem(input.kind, table.columns);
  if (problem)
    throw new AppError('importNotMapped', `The columns have the problem ${problem.reason}.`);
  const [plan, earlierRun] = await Promise.all([
    planImport(context),
    findRecord(dependencies, IMPORTS, importId),
  ]);
  if (plan.errors.length > 0 && !skipsErrors)
    throw new AppError(
      'importHasErrors',
      `${plan.errors.length} rows have errors and skipsErrors is false.`,
    );

  const hasWrites = plan.records.some(({ write }) => write);
  if (hasWrites) await startRun(context, plan, columnMemory);
  const { finalPlan, counts } = await applyPlan(context, plan);
  return commitBatch(dependencies, caller, (batch) => {
    if (hasWrites || earlierRun?.status === 'running') {
      const run = buildRun(context, finalPlan);
      batch.set(getReference(dependencies, IMPORTS, importId), {
        ...run,
        status: 'finished',
        storedCount: run.recordCount,
      });
    }
    return { importId, counts, skippedRowCount: finalPlan.errors.length };
  });
}

/** The run's own records are those that it writes, and the bills that an earlier run of the file wrote. */
function buildRun(
  { dependencies, input, importId }: ImportContext,
  { records }: ImportPlan,
): ImportRun {
  const ownRecords = records.filter(({ bill }) => !bill || bill.importId === importId);
  const bills = ownRecords.flatMap(({ bill }) => bill ?? []);
  return {
    id: importId,
    complexId: input.complexId,
    kind: input.kind,
    fileName: input.file.name,
    status: 'running',
    recordCount: ownRecords.length,
    storedCount: ownRecords.filter(({ write }) => !write).length,
    total: sumAmounts(bills.map(({ total }) => total)),
    period:
      bills
        .map(({ period }) => period)
        .sort()
        .at(-1) ?? null,
    startedAt: dependencies.clock.getTime(),
  };
}

/** The activity entry comes first, so that an interrupted run is logged too. */
async function startRun(
  context: ImportContext,
  plan: ImportPlan,
  columnMemory: ColumnMemory,
): Promise<void> {
  const { dependencies, user, input, importId } = context;
  const batch = dependencies.firestore.batch();
  batch.set(getReference(dependencies, IMPORTS, importId), buildRun(context, plan));
  batch.set(getReference(dependencies, COLUMN_MEMORIES, columnMemory.id), columnMemory);
  const details = ACTIVITY_DETAILS[input.kind];
  if (details) {
    const { created, changed } = countOutcomes(plan.records);
    recordActivity(batch, dependencies, user, {
      ...details,
      complexId: input.complexId,
      params: { fileName: input.file.name, createdCount: created, changedCount: changed },
    });
  }
  await batch.commit();
}

/** A batch fails when a record changed after it was read, as when a payment starts. The rest is then planned again. */
async function applyPlan(
  context: ImportContext,
  firstPlan: ImportPlan,
): Promise<{ finalPlan: ImportPlan; counts: OutcomeCounts }> {
  const { dependencies, importId } = context;
  let storedRecords: PlannedRecord[] = [];
  for (let attemptCount = 0; attemptCount < MAXIMUM_ATTEMPT_COUNT; attemptCount += 1) {
    const plan = attemptCount === 0 ? firstPlan : await planImport(context);
    const pendingRecords = plan.records.filter(({ write }) => write);
    const { recordCount } = buildRun(context, plan);
    let pendingCount = pendingRecords.length;
    for await (const records of writeRecords(dependencies, pendingRecords)) {
      storedRecords = storedRecords.concat(records);
      pendingCount -= records.length;
      if (pendingCount > 0)
        await getReference(dependencies, IMPORTS, importId).update({
          storedCount: recordCount - pendingCount,
        });
    }
    if (pendingCount === 0)
      return { finalPlan: plan, counts: countFinalOutcomes(plan, storedRecords) };
  }
  throw new AppError(
    'unavailable',
    `Import ${importId} met changed records ${MAXIMUM_ATTEMPT_COUNT} times.`,
  );
}

/** In a later plan, the records that this run has stored look unchanged. */
function countFinalOutcomes(finalPlan: ImportPlan, storedRecords: PlannedRecord[]): OutcomeCounts {
  const storedRowNumbers = new Set(storedRecords.map(({ rowNumber }) => rowNumber));
  const otherRecords = finalPlan.records.filter(
    ({ rowNumber }) => !storedRowNumbers.has(rowNumber),
  );
  return countOutcomes([...storedRecords, ...otherRecords]);
}
