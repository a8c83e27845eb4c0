import { type Bill, getBillId } from '@/domain/bill';
import { type BillContent, isOpenBill } from '@/domain/billIssuing';
import { groupItems } from '@/domain/lists';
import type { Instant } from '@/domain/time';
import type { ServerDependencies } from '@/functions/src/core/dependencies';
import type { Writer } from '@/functions/src/core/records';
import { enqueueBroadcast } from '@/functions/src/notifications/enqueue';

type BillDetails = BillContent & Pick<Bill, 'complexId' | 'apartmentId' | 'importId'>;

/** A correction keeps the open bill's status and issue time; anything else is a new, unpaid bill. */
export function buildIssuedBill(details: BillDetails, storedBill: Bill | null, now: Instant): Bill {
  if (storedBill && isOpenBill(storedBill)) return { ...storedBill, ...details };
  return {
    ...details,
    id: getBillId(details),
    status: 'unpaid',
    paymentId: null,
    paidAt: null,
    withdrawalReason: null,
    issuedAt: now,
  };
}

/** Tells each apartment once, about the newest period among its `newBills`. */
export function announceBills(
  writer: Writer,
  dependencies: ServerDependencies,
  newBills: Bill[],
): void {
  const newestBills = groupItems(newBills, (bill) => bill.apartmentId).map((bills) =>
    bills.reduce((newest, bill) => (bill.period > newest.period ? bill : newest)),
  );
  for (const bills of groupItems(newestBills, (bill) => bill.period)) {
    const [{ complexId, period }] = bills as [Bill];
    enqueueBroadcast(
      writer,
      dependencies,
      { type: 'apartments', apartmentIds: bills.map((bill) => bill.apartmentId) },
      {
        complexId,
        kind: 'bills',
        template: 'bills.notifications.issued',
        params: { period },
        link: { mode: 'resident', screen: 'Payments' },
      },
    );
  }
}
