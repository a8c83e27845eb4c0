import type { SeedContext } from '@/dev/seed/context';
import { BILLS } from '@/domain/bill';
import { IMPORTS } from '@/domain/import';
import { groupItems } from '@/domain/lists';
import { sumAmounts } from '@/domain/money';
import { runImportContract } from '@/domain/operations/imports';
import { withdrawImportContract } from '@/domain/operations/bills';
import { DAY_MS, getPeriod, HOUR_MS, shiftPeriod } from '@/domain/time';
import { getReference } from '@/functions/src/core/records';
import { buildImportInput, buildImportRun, buildTextFile } from '@/test/factories/imports';

/** Attributes each month's seeded utility bills to a file. */
async function seedMonthlyRuns({
  apartments,
  complex,
  database,
  dependencies,
}: SeedContext): Promise<void> {
  const bills = await database.listRecords(BILLS, { complexId: complex.id, category: 'utilities' });
  const batch = dependencies.firestore.batch();
  for (const monthBills of groupItems(bills, ({ period }) => period)) {
    const [firstBill] = monthBills;
    // Only a few apartments have a longer history, and a file of their bills alone would be unrealistic.
    if (!firstBill || monthBills.length < apartments.length) continue;
    const run = buildImportRun(complex, {
      fileName: `Начисления ${firstBill.period}.xlsx`,
      period: firstBill.period,
      recordCount: monthBills.length,
      storedCount: monthBills.length,
      total: sumAmounts(monthBills.map(({ total }) => total)),
      startedAt: firstBill.issuedAt,
    });
    batch.set(getReference(dependencies, IMPORTS, run.id), run);
    for (const { id } of monthBills)
      batch.update(getReference(dependencies, BILLS, id), { importId: run.id });
  }
  await batch.commit();
}

export async function seedFeature(context: SeedContext): Promise<void> {
  const { complex, users, apartments, now, callOperation } = context;
  await seedMonthlyRuns(context);

  const file = buildTextFile(
    [
      'Лицевой счёт;Вид квитанции;Домофон',
      ...apartments.slice(50, 56).map(({ accountNumber }) => `${accountNumber};Прочее;450`),
    ],
    'Домофон.csv',
  );
  const period = shiftPeriod(getPeriod(now, complex.timezone), -1);
  const importTime = now - 3 * DAY_MS;
  const { importId } = await callOperation(
    users.staff,
    runImportContract,
    buildImportInput(complex, 'bills', file, { period }),
    importTime,
  );
  await callOperation(
    users.staff,
    withdrawImportContract,
    { complexId: complex.id, importId, reason: 'issued_in_error' },
    importTime + HOUR_MS,
  );
}
