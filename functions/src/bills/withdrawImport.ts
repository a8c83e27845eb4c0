import { BILLS } from '@/domain/bill';
import { OPEN_BILL_STATUSES } from '@/domain/billIssuing';
import { IMPORTS } from '@/domain/import';
import { type ImportWithdrawal, withdrawImportContract } from '@/domain/operations/bills';
import { requireStaff } from '@/functions/src/core/access';
import { commitBatch } from '@/functions/src/core/commit';
import { findStoredOutput } from '@/functions/src/core/findStoredOutput';
import { defineOperation } from '@/functions/src/core/operation';
import { recordActivity } from '@/functions/src/core/recordActivity';
import { getCollection, getComplexRecord, getReference } from '@/functions/src/core/records';

const BILLS_PER_TRANSACTION = 400;

/** An interrupted withdrawal is finished by calling it again: it finds only the bills that are still open. */
export const withdrawImport = defineOperation(withdrawImportContract, {
  access: requireStaff,
  async handle(dependencies, caller, { complexId, importId, reason }) {
    const [storedOutput, { fileName }] = await Promise.all([
      findStoredOutput<ImportWithdrawal>(dependencies, caller),
      getComplexRecord(dependencies, IMPORTS, { id: importId, complexId }),
    ]);
    if (storedOutput) return storedOutput;
    const importedBills = getCollection(dependencies, BILLS).where('importId', '==', importId);
    const openBills = importedBills
      .where('status', 'in', OPEN_BILL_STATUSES)
      .limit(BILLS_PER_TRANSACTION);

    let withdrawnCount = 0;
    let pageSize: number;
    do {
      pageSize = await dependencies.firestore.runTransaction(async (transaction) => {
        const { docs } = await transaction.get(openBills.select());
        for (const { ref } of docs)
          transaction.update(ref, { status: 'withdrawn', withdrawalReason: reason });
        if (withdrawnCount === 0 && docs.length > 0) {
          recordActivity(transaction, dependencies, caller.user, {
            complexId,
            subject: 'bill',
            template: 'bills.activity.importWithdrawn',
            params: { fileName, reason },
          });
        }
        return docs.length;
      });
      withdrawnCount += pageSize;
    } while (pageSize === BILLS_PER_TRANSACTION);

    const keptBills = await importedBills
      .where('status', 'in', ['paid', 'processing'])
      .count()
      .get();
    return commitBatch(dependencies, caller, (batch) => {
      batch.update(getReference(dependencies, IMPORTS, importId), { status: 'withdrawn' });
      return { withdrawnCount, keptCount: keptBills.data().count };
    });
  },
});
