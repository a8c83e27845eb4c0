import type { DocumentSnapshot } from 'firebase-admin/firestore';

import { type Bill, BILLS, getBillId } from '@/domain/bill';
import { getDefaultDueDate, getIssueOutcome } from '@/domain/billIssuing';
import { splitIntoChunks } from '@/domain/lists';
import { formatMoney } from '@/domain/money';
import { listApartments } from '@/functions/src/apartments/apartmentRecords';
import { buildIssuedBill } from '@/functions/src/bills/issueBill';
import type { ServerDependencies } from '@/functions/src/core/dependencies';
import { getReference } from '@/functions/src/core/records';

import { parseBills } from './parsing/parseBills';
import { type ImportContext, type ImportPlan, matchAccounts, type PlannedRecord } from './plan';

const BILLS_PER_READ = 1000;

/** Only the file's own bills, so the reads grow with the file and not with the complex's history. */
async function readStoredBills(
  dependencies: ServerDependencies,
  billIds: string[],
): Promise<Map<string, DocumentSnapshot<Bill>>> {
  const pages = await Promise.all(
    splitIntoChunks(billIds, BILLS_PER_READ).map((ids) =>
      dependencies.firestore.getAll(...ids.map((id) => getReference(dependencies, BILLS, id))),
    ),
  );
  const snapshots = pages.flat().filter(({ exists }) => exists) as DocumentSnapshot<Bill>[];
  return new Map(snapshots.map((snapshot) => [snapshot.id, snapshot]));
}

export async function planBills(context: ImportContext): Promise<ImportPlan> {
  const { dependencies, user, complex, input, importId, table } = context;
  const parsed = parseBills(table);
  const apartments = await listApartments(dependencies, complex.id);
  const { matches, errors } = matchAccounts(parsed.records, apartments, table.columns);
  const storedBills = await readStoredBills(
    dependencies,
    matches.map(({ row, apartment }) =>
      getBillId({
        apartmentId: apartment.id,
        period: row.period ?? input.period,
        category: row.category,
      }),
    ),
  );
  const now = dependencies.clock.getTime();

  const records = matches.map(({ row, apartment }): PlannedRecord => {
    const { rowNumber, accountNumber, category, lines, total } = row;
    const period = row.period ?? input.period;
    const dueDate = row.dueDate ?? input.dueDate ?? getDefaultDueDate(period);
    const details = {
      complexId: complex.id,
      apartmentId: apartment.id,
      period,
      category,
      lines,
      total,
      dueDate,
      importId,
    };
    const snapshot = storedBills.get(getBillId(details));
    const storedBill = snapshot?.data() ?? null;
    const outcome = getIssueOutcome(storedBill, details);
    const bill = buildIssuedBill(details, storedBill, now);
    const record: PlannedRecord = {
      rowNumber,
      accountNumber,
      apartmentId: apartment.id,
      outcome,
      bill,
    };

    if (storedBill && outcome !== 'created' && outcome !== 'unchanged') {
      record.difference = {
        storedText: formatMoney(storedBill.total, user.language),
        fileText: formatMoney(total, user.language),
      };
    }
    if (outcome !== 'created' && outcome !== 'changed')
      return { ...record, bill: { ...bill, importId: storedBill?.importId ?? null } };
    record.write = {
      documentCount: 1,
      addToBatch(batch) {
        const reference = getReference(dependencies, BILLS, bill.id);
        if (snapshot) batch.update(reference, { ...bill }, { lastUpdateTime: snapshot.updateTime });
        else batch.create(reference, bill);
      },
    };
    return record;
  });
  return { records, errors: [...parsed.errors, ...errors] };
}
