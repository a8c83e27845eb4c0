import { APARTMENTS } from '@/domain/apartment';
import { BILLS } from '@/domain/bill';
import { isOpenBill } from '@/domain/billIssuing';
import { AppError } from '@/domain/errors';
import { withdrawBillContract } from '@/domain/operations/bills';
import { requireStaff } from '@/functions/src/core/access';
import { commitTransaction } from '@/functions/src/core/commit';
import { defineOperation } from '@/functions/src/core/operation';
import { recordActivity } from '@/functions/src/core/recordActivity';
import { getComplexRecord, getRecord, getReference } from '@/functions/src/core/records';

export const withdrawBill = defineOperation(withdrawBillContract, {
  access: requireStaff,
  handle: (dependencies, caller, { complexId, billId, reason }) =>
    commitTransaction(dependencies, caller, async (transaction) => {
      const bill = await getComplexRecord(
        dependencies,
        BILLS,
        { id: billId, complexId },
        transaction,
      );
      if (!isOpenBill(bill)) {
        throw new AppError(
          bill.status === 'withdrawn' ? 'billAlreadyWithdrawn' : 'billLocked',
          `Bill ${billId} has status ${bill.status}.`,
        );
      }
      const { building, number } = await getRecord(
        dependencies,
        APARTMENTS,
        bill.apartmentId,
        transaction,
      );
      transaction.update(getReference(dependencies, BILLS, billId), {
        status: 'withdrawn',
        withdrawalReason: reason,
      });
      recordActivity(transaction, dependencies, caller.user, {
        complexId,
        subject: 'bill',
        template: 'bills.activity.withdrawn',
        params: { address: { building, number }, period: bill.period, total: bill.total, reason },
      });
      return null;
    }),
});
