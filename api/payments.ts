import { useMutation, useQueryClient } from '@tanstack/react-query';
import { where } from 'firebase/firestore';

import {
  checkPaymentContract,
  type StartedPayment,
  startPaymentContract,
  type StartPaymentInput,
} from '@/domain/operations/payments';
import { type Payment, PAYMENTS, STALE_ATTEMPT_AGE_MS } from '@/domain/payment';
import type { RemoteData, RemoteList } from '@/domain/remoteData';
import { type Clock, SECOND_MS } from '@/domain/time';
import { useDependencies } from '@/lib/dependencies';
import { useComplex, useMembership } from '@/lib/session';

import { BILLS_KEY } from './bills';
import { createPagedQuery, type ListDefinition, usePagedList } from './core/lists';
import { callOperation, type Mutation } from './core/operations';
import { createRecordQuery, type QueryDefinition, useRemoteData } from './core/queries';
import { refetchQueries } from './core/refetchQueries';

export const PAYMENTS_KEY = 'payments';
const CHECK_INTERVAL_MS = 5 * SECOND_MS;

export function createPaymentHistoryList(
  userId: string,
  apartmentId: string,
): ListDefinition<Payment> {
  return {
    queryKey: [PAYMENTS_KEY, apartmentId, 'history'],
    collection: PAYMENTS,
    filters: [where('userId', '==', userId), where('apartmentId', '==', apartmentId)],
    order: [['createdAt', 'desc']],
  };
}

export function usePaymentHistory(): RemoteList<Payment> {
  const { userId, apartmentId } = useMembership();
  return usePagedList(createPagedQuery(createPaymentHistoryList(userId, apartmentId)));
}

function createPaymentQuery(apartmentId: string, paymentId: string): QueryDefinition<Payment> {
  return createRecordQuery([PAYMENTS_KEY, apartmentId, 'payment', paymentId], PAYMENTS, paymentId);
}

/** Fails with `permissionDenied` for a payment that another resident of the apartment made. */
export function usePayment(paymentId: string, listedPayment?: Payment): RemoteData<Payment> {
  return useRemoteData({
    ...createPaymentQuery(useMembership().apartmentId, paymentId),
    placeholderData: listedPayment,
  });
}

/** `usePayment` that also has the server ask the gateway, again and again while the attempt is pending. */
export function useCheckedPayment(paymentId: string): RemoteData<Payment> {
  const queryClient = useQueryClient();
  const { apartmentId } = useMembership();
  return useRemoteData<Payment>({
    ...createPaymentQuery(apartmentId, paymentId),
    async fetchData(backend) {
      const payment = await callOperation(backend, checkPaymentContract, { paymentId });
      if (payment.status !== 'created') {
        void refetchQueries(queryClient, [BILLS_KEY, apartmentId]);
        void refetchQueries(queryClient, [PAYMENTS_KEY, apartmentId, 'history']);
      }
      return payment;
    },
    staleTime: 0,
    refetchInterval: ({ state }) =>
      (state.data?.status ?? 'created') === 'created' && CHECK_INTERVAL_MS,
  });
}

/**
 * Starts or continues an attempt and shows the gateway's page. It resolves when the payer is back in
 * the app. Each call has a new key: the lock makes a repeat harmless, and an old key would return an expired attempt.
 */
export function usePayOnGatewayPage(): Mutation<StartPaymentInput, StartedPayment> {
  const { backend, createId, links } = useDependencies();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn(input) {
      const started = await callOperation(backend, startPaymentContract, input, createId());
      await links.openPaymentPage(started.confirmationUrl);
      return started;
    },
    onSettled: () => void refetchQueries(queryClient, [PAYMENTS_KEY]),
  });
}

export const STAFF_PAYMENT_FILTERS = ['paid', 'refunds', 'failedRefunds', 'stale'] as const;
export type StaffPaymentFilter = (typeof STAFF_PAYMENT_FILTERS)[number];

export function createStaffPaymentList(
  complexId: string,
  filter: StaffPaymentFilter,
  clock: Clock,
): ListDefinition<Payment> {
  const statusFilters = {
    paid: [where('status', '==', 'succeeded')],
    refunds: [where('status', 'in', ['refunding', 'refunded'])],
    failedRefunds: [where('status', '==', 'refunding'), where('refundFailureCount', '>', 0)],
    stale: [
      where('status', '==', 'created'),
      where('createdAt', '<', clock.getTime() - STALE_ATTEMPT_AGE_MS),
    ],
  }[filter];
  return {
    queryKey: [PAYMENTS_KEY, complexId, 'staff', filter],
    collection: PAYMENTS,
    filters: [where('complexId', '==', complexId), ...statusFilters],
    order: [[filter === 'failedRefunds' ? 'refundFailureCount' : 'createdAt', 'desc']],
  };
}

export function useStaffPayments(filter: StaffPaymentFilter): RemoteList<Payment> {
  const { clock } = useDependencies();
  return usePagedList(createPagedQuery(createStaffPaymentList(useComplex().id, filter, clock)));
}

export function useStaffPaymentCount(filter: StaffPaymentFilter): number | undefined {
  const { clock } = useDependencies();
  const { queryKey, filters } = createStaffPaymentList(useComplex().id, filter, clock);
  return useRemoteData({
    queryKey: [...queryKey, 'count'],
    fetchData: (backend) => backend.countRecords(PAYMENTS, filters),
  }).data;
}

/** Has the server ask the gateway about a pending attempt, or retry a refund, at once. */
export function useCheckPayment(): Mutation<{ paymentId: string }, Payment> {
  const { backend } = useDependencies();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input) => callOperation(backend, checkPaymentContract, input),
    onSuccess: () => void refetchQueries(queryClient, [PAYMENTS_KEY]),
  });
}
