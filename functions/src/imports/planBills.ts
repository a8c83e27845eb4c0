import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';

import { type Bill, BILLS, getBillId } from '@/domain/bill';
import { getDefaultDueDate, getIssueOutcome } from '@/domain/billIssuing';
import { formatMoney } from '@/domain/money';
import type { Period } from '@/domain/time';
import { listApartments } from '@/functions/src/apartments/apartmentRecords';
import { buildIssuedBill } from '@/functions/src/bills/issueBill';
import { getCollection, getReference } from '@/functions/src/core/records';

import { parseBills } from './parsing/parseBills';
import { type ImportContext, type ImportPlan, matchAccounts, type PlannedRecord } from './plan';

async function readStoredBills(
  { dependencies, complex }: ImportContext,
  periods: Set<Period>,
): Promise<Map<string, QueryDocumentSnapshot<Bill>>> {
  const complexBills = getCollection(dependencies, BILLS).where('complexId', '==', complex.id);
  const snapshots = await Promise.all(
    [...periods].map((period) => complexBills.where('period', '==', period).get()),
  );
  return new Map(snapshots.flatMap(({ docs }) => docs.map((document) => [document.id, document])));
}

export async function planBills(context: ImportContext): Promise<ImportPlan> {
  const { dependencies, user, complex, input, importId, table } = context;
  const parsed = parseBills(table);
  const [apartments, storedBills] = await Promise.all([
    listApartments(dependencies, complex.id),
    readStoredBills(context, new Set(parsed.records.map(({ period }) => period ?? input.period))),
  ]);
  const { matches, errors } = matchAccounts(parsed.records, apartments, table.columns);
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
