import { COMPLEXES } from '@/domain/complex';
import { AppError } from '@/domain/errors';
import {
  type CatalogOwner,
  placeOrderContract,
  type PlaceOrderInput,
} from '@/domain/operations/shop';
import { getOrderTotal, type Order, type OrderItem, ORDERS } from '@/domain/order';
import { CATALOG_ITEMS } from '@/domain/partner';
import { DAY_MS } from '@/domain/time';
import { requireMember } from '@/functions/src/core/access';
import { commitTransaction } from '@/functions/src/core/commit';
import type { ServerDependencies } from '@/functions/src/core/dependencies';
import { defineOperation } from '@/functions/src/core/operation';
import { findRecord, getRecord, getReference } from '@/functions/src/core/records';
import { prepareRequest, writeNewRequest } from '@/functions/src/requests/newRequest';

import { getActivePartner } from './getActivePartner';
import { getOrderSummary } from './orderRecords';

export const placeOrder = defineOperation(placeOrderContract, {
  access: requireMember,
  rateLimit: { maximumCount: 50, windowMs: DAY_MS },
  handle: (dependencies, caller, { apartmentId, partnerId, comment, preferredTime, items }) =>
    commitTransaction(dependencies, caller, async (transaction) => {
      const { user, membership } = caller;
      const { complexId } = membership;
      const sharedFields = {
        complexId,
        apartmentId,
        partnerId,
        preferredTime,
        address: { building: membership.building, number: membership.number },
        userId: user.id,
        register: partnerId ? 'shop' : 'management',
        isPaid: false,
      } as const;
      // The catalogue is read outside the transaction, so that simultaneous orders do not lock it.
      const [sellerName, pricedItems, request] = await Promise.all([
        getSellerName(dependencies, sharedFields),
        Promise.all(items.map((item) => priceItem(dependencies, sharedFields, item))),
        prepareRequest(transaction, dependencies, {
          ...sharedFields,
          contactName: user.name,
          contactPhone: user.phone,
          category: 'order',
          description: '',
          isEmergency: false,
        }),
      ]);
      const order: Order = {
        ...sharedFields,
        id: request.id,
        requestId: request.id,
        number: request.number,
        sellerName,
        items: pricedItems,
        total: getOrderTotal(pricedItems),
        comment,
        status: request.status,
        paymentStatus: 'unpaid',
        paymentId: null,
        createdAt: request.createdAt,
      };
      transaction.create(getReference(dependencies, ORDERS, order.id), order);
      writeNewRequest(transaction, dependencies, user, {
        ...request,
        orderId: order.id,
        orderSummary: getOrderSummary(order),
      });
      return { orderId: order.id };
    }),
});

async function getSellerName(
  dependencies: ServerDependencies,
  { complexId, partnerId }: CatalogOwner,
): Promise<string> {
  const seller = partnerId
    ? await getActivePartner(dependencies, complexId, partnerId)
    : await getRecord(dependencies, COMPLEXES, complexId);
  return seller.name;
}

async function priceItem(
  dependencies: ServerDependencies,
  { complexId, partnerId }: CatalogOwner,
  { itemId, qty }: PlaceOrderInput['items'][number],
): Promise<OrderItem> {
  const item = await findRecord(dependencies, CATALOG_ITEMS, itemId);
  if (!item?.active || item.complexId !== complexId || item.partnerId !== partnerId) {
    throw new AppError(
      'orderItemUnavailable',
      `Item ${itemId} is not sold by partner ${partnerId}.`,
    );
  }
  return { itemId, title: item.title, qty, price: item.price };
}
