import { APARTMENTS } from '@/domain/apartment';
import { BILLS, getBillId } from '@/domain/bill';
import { getIssueOutcome, sumLines } from '@/domain/billIssuing';
import { AppError } from '@/domain/errors';
import { saveBillContract } from '@/domain/operations/bills';
import { requireStaff } from '@/functions/src/core/access';
import { commitTransaction } from '@/functions/src/core/commit';
import { defineOperation } from '@/functions/src/core/operation';
import { recordActivity } from '@/functions/src/core/recordActivity';
import { findRecord, getComplexRecord, getReference } from '@/functions/src/core/records';

import { announceBills, buildIssuedBill } from './issueBill';

export const saveBill = defineOperation(saveBillContract, {
  access: requireStaff,
  handle: (dependencies, caller, { isCorrection, ...input }) =>
    commitTransaction(dependencies, caller, async (transaction) => {
      const { complexId, apartmentId, period } = input;
      const billId = getBillId(input);
      const [{ building, number }, storedBill] = await Promise.all([
        getComplexRecord(dependencies, APARTMENTS, { id: apartmentId, complexId }, transaction),
        findRecord(dependencies, BILLS, billId, transaction),
      ]);
      const content = { ...input, total: sumLines(input.lines) };
      const outcome = getIssueOutcome(storedBill, content);
      if (outcome === 'locked')
        throw new AppError('billLocked', `Bill ${billId} is paid or processing.`);
      if (outcome === 'withdrawn')
        throw new AppError('billSettled', `Bill ${billId} is withdrawn.`);
      if (outcome !== 'created' && !isCorrection)
        throw new AppError('billExists', `Bill ${billId} exists and isCorrection is false.`);
      if (outcome === 'unchanged') return { billId };

      const importId = outcome === 'changed' ? (storedBill?.importId ?? null) : null;
      const bill = buildIssuedBill(
        { ...content, importId },
        storedBill,
        dependencies.clock.getTime(),
      );
      transaction.set(getReference(dependencies, BILLS, billId), bill);
      if (outcome === 'created') announceBills(transaction, dependencies, [bill]);
      recordActivity(transaction, dependencies, caller.user, {
        complexId,
        subject: 'bill',
        template: `bills.activity.${outcome}`,
        params: {
          address: { building, number },
          period,
          total: bill.total,
          previousTotal: storedBill?.total ?? 0,
        },
      });
      return { billId };
    }),
});
