import { where } from 'firebase/firestore';

import {
  placeOrderContract,
  type PlaceOrderInput,
  refundOrderContract,
} from '@/domain/operations/shop';
import { type Order, ORDERS } from '@/domain/order';
import type { RemoteData, RemoteList } from '@/domain/remoteData';
import { CLOSED_REQUEST_STATUSES, type Request } from '@/domain/request';

import { type ListDefinition, PAGE_SIZE, useLiveList } from './core/lists';
import { type Mutation, useOperation } from './core/operations';
import { createRecordQuery, useRemoteData } from './core/queries';
import { useOwnPartnerId } from './partners';
import { PAYMENTS_KEY } from './payments';
import { REQUEST_COUNT_KEY } from './requests';

const ORDERS_KEY = 'orders';

const STATUSES_BY_STAGE = {
  new: ['new'],
  inProgress: ['accepted', 'in_progress'],
  closed: CLOSED_REQUEST_STATUSES,
};
export type OrderStage = keyof typeof STATUSES_BY_STAGE;

export function createPartnerOrderList(
  partnerId: string,
  stage: OrderStage,
): ListDefinition<Order> {
  return {
    queryKey: [ORDERS_KEY, partnerId, stage],
    collection: ORDERS,
    filters: [
      where('partnerId', '==', partnerId),
      where('isPaid', '==', true),
      where('status', 'in', STATUSES_BY_STAGE[stage]),
    ],
    order: [['createdAt', 'desc']],
  };
}

export function usePartnerOrders(stage: OrderStage): RemoteList<Order> {
  return useLiveList(createPartnerOrderList(useOwnPartnerId(), stage));
}

/** Counts the live first page of the stage's list, so a full page reads `20+`. */
export function usePartnerOrderCount(stage: OrderStage): number | string | undefined {
  const orderCount = usePartnerOrders(stage).data?.length;
  return orderCount === PAGE_SIZE ? `${PAGE_SIZE}+` : orderCount;
}

/** The order of a request that has one. They share their id. */
export function useOrder({ id, apartmentId }: Request, listedOrder?: Order): RemoteData<Order> {
  return useRemoteData({
    ...createRecordQuery([ORDERS_KEY, apartmentId, 'order', id], ORDERS, id),
    placeholderData: listedOrder,
  });
}

export function usePlaceOrder(): Mutation<PlaceOrderInput, { orderId: string }> {
  return useOperation(placeOrderContract, [REQUEST_COUNT_KEY]);
}

export function useRefundOrder(): Mutation<{ orderId: string; reason: string }> {
  return useOperation(refundOrderContract, [REQUEST_COUNT_KEY, [PAYMENTS_KEY]]);
}
