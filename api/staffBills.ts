import { where } from 'firebase/firestore';

import { type Bill, BILLS } from '@/domain/bill';
import {
  type ImportWithdrawal,
  saveBillContract,
  type SaveBillInput,
  withdrawBillContract,
  type WithdrawBillInput,
  withdrawImportContract,
  type WithdrawImportInput,
} from '@/domain/operations/bills';
import type { RemoteList } from '@/domain/remoteData';
import { useComplex } from '@/lib/session';

import { APARTMENTS_KEY } from './apartments';
import { COMPLEX_KEY } from './complex';
import { type ListDefinition, useLiveList } from './core/lists';
import { type Mutation, useOperation } from './core/operations';

export function createApartmentBillList(
  complexId: string,
  apartmentId: string,
): ListDefinition<Bill> {
  return {
    queryKey: [APARTMENTS_KEY, apartmentId, 'bills'],
    collection: BILLS,
    filters: [where('complexId', '==', complexId), where('apartmentId', '==', apartmentId)],
    order: [['period', 'desc']],
  };
}

export function useApartmentBills(apartmentId: string): RemoteList<Bill> {
  return useLiveList(createApartmentBillList(useComplex().id, apartmentId));
}

export function useSaveBill(): Mutation<SaveBillInput, { billId: string }> {
  return useOperation(saveBillContract, [[APARTMENTS_KEY], [COMPLEX_KEY]]);
}

export function useWithdrawBill(): Mutation<WithdrawBillInput> {
  return useOperation(withdrawBillContract, [[APARTMENTS_KEY]]);
}

export function useWithdrawImport(): Mutation<WithdrawImportInput, ImportWithdrawal> {
  return useOperation(withdrawImportContract, [[APARTMENTS_KEY]]);
}
