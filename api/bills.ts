import { where } from 'firebase/firestore';

import { type Bill, BILLS, OUTSTANDING_BILL_STATUSES } from '@/domain/bill';
import { type Kopecks, sumAmounts } from '@/domain/money';
import type { RemoteData, RemoteList } from '@/domain/remoteData';
import { useMembership } from '@/lib/session';

import { createLiveQuery, type ListDefinition, useLiveList } from './core/lists';
import { createRecordQuery, type QueryDefinition, useRemoteData } from './core/queries';

export const BILLS_KEY = 'bills';
/** More than five years of bills in every category. */
const OUTSTANDING_BILL_LIMIT = 200;

export function createBillList(apartmentId: string): ListDefinition<Bill> {
  return {
    queryKey: [BILLS_KEY, apartmentId, 'list'],
    collection: BILLS,
    filters: [where('apartmentId', '==', apartmentId)],
    order: [['period', 'desc']],
  };
}

export function createOutstandingBillsQuery(apartmentId: string): QueryDefinition<Bill[]> {
  return createLiveQuery(
    {
      queryKey: [BILLS_KEY, apartmentId, 'outstanding'],
      collection: BILLS,
      filters: [
        where('apartmentId', '==', apartmentId),
        where('status', 'in', OUTSTANDING_BILL_STATUSES),
        where('total', '>', 0),
      ],
      order: [['total', 'desc']],
    },
    OUTSTANDING_BILL_LIMIT,
  );
}

export function useBills(): RemoteList<Bill> {
  return useLiveList(createBillList(useMembership().apartmentId));
}

/** The bills that make up the amount due, the earliest due date first. */
export function useOutstandingBills(): RemoteData<Bill[]> {
  const remote = useRemoteData(createOutstandingBillsQuery(useMembership().apartmentId));
  const data =
    remote.data &&
    [...remote.data].sort((left, right) => left.dueDate.localeCompare(right.dueDate));
  return { ...remote, data };
}

/** The sum of the outstanding bills of any apartment in which the user is an approved member. */
export function useAmountDue(apartmentId: string): Kopecks | undefined {
  const bills = useRemoteData(createOutstandingBillsQuery(apartmentId)).data;
  return bills && sumAmounts(bills.map((bill) => bill.total));
}

export function useBill(listedBill: Bill): RemoteData<Bill> {
  const { id, apartmentId } = listedBill;
  return useRemoteData({
    ...createRecordQuery([BILLS_KEY, apartmentId, 'bill', id], BILLS, id),
    placeholderData: listedBill,
  });
}
