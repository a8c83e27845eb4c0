import { GATEWAY_ATTEMPTS } from '@/dev/fakes/gatewayAttempt';
import { TEST_START_TIME } from '@/dev/services/environment';
import type { Apartment } from '@/domain/apartment';
import type { Complex } from '@/domain/complex';
import { getOrderSubject, getOrderTotal, type Order, ORDERS } from '@/domain/order';
import { CATALOG_ITEMS, type CatalogItem, type Partner, PARTNERS } from '@/domain/partner';
import { type Payment, PAYMENTS } from '@/domain/payment';
import { type Request, REQUESTS } from '@/domain/request';
import type { User } from '@/domain/user';
import type { TestDatabase } from '@/test/support/database';

import { buildBill } from './bills';
import { createRandomId, createRoleHolder } from './core';
import { buildPayment } from './payments';
import { buildRequest } from './requests';

export function buildPartner(complex: Complex, fields: Partial<Partner> = {}): Partner {
  return {
    id: createRandomId(),
    complexId: complex.id,
    name: 'Spring Water',
    description: 'Drinking water',
    logoUrl: null,
    thumbnail: null,
    active: true,
    createdAt: TEST_START_TIME,
    ...fields,
  };
}

export function buildCatalogItem(
  complex: Complex,
  partnerId: string | null,
  fields: Partial<CatalogItem> = {},
): CatalogItem {
  return {
    id: createRandomId(),
    complexId: complex.id,
    partnerId,
    title: 'Water, 19 l',
    description: 'Delivered to your door.',
    price: 39_000,
    isService: false,
    active: true,
    imageUrl: null,
    thumbnail: null,
    ...fields,
  };
}

interface Shop {
  partner: Partner;
  operator: User;
  /** Water, 390.00 ₽. */
  item: CatalogItem;
}

export async function createShop(
  database: TestDatabase,
  complex: Complex,
  fields: Partial<Partner> = {},
): Promise<Shop> {
  const partner = buildPartner(complex, fields);
  const [operator, item] = await Promise.all([
    createRoleHolder(database, complex, 'partner', { partnerId: partner.id }),
    database.putRecord(CATALOG_ITEMS, buildCatalogItem(complex, partner.id)),
    database.putRecord(PARTNERS, partner),
  ]);
  return { partner, operator, item };
}

interface OrderRecords {
  order: Order;
  request: Request;
  /** Null for an unpaid order. */
  payment: Payment | null;
}

/** A new, paid order of two units of `item`, unless `fields` say otherwise. */
export function buildOrder(
  apartment: Apartment,
  author: User,
  item: CatalogItem,
  fields: Partial<Request> = {},
): OrderRecords {
  const { partnerId } = item;
  const register = partnerId ? 'shop' : 'management';
  const request = buildRequest(apartment, author, {
    category: 'order',
    description: '',
    register,
    partnerId,
    ...fields,
  });
  const { id, number, complexId, address, status, isPaid, preferredTime, createdAt } = request;
  const items = [{ itemId: item.id, title: item.title, qty: 2, price: item.price }];
  const orderSummary = {
    sellerName: 'Spring Water',
    total: getOrderTotal(items),
    paymentStatus: isPaid ? 'paid' : 'unpaid',
  } as const;
  const paymentId = createRandomId();
  const order: Order = {
    ...orderSummary,
    id,
    requestId: id,
    number,
    complexId,
    apartmentId: apartment.id,
    address,
    userId: author.id,
    register,
    partnerId,
    items,
    comment: '',
    preferredTime,
    status,
    isPaid,
    paymentId: isPaid ? paymentId : null,
    createdAt,
  };
  const payment = buildPayment(apartment, buildBill(apartment), author.id, {
    id: paymentId,
    billId: null,
    orderId: id,
    partnerId,
    subject: getOrderSubject(order),
    amount: order.total,
    createdAt,
  });
  return {
    order,
    request: { ...request, orderId: id, orderSummary },
    payment: isPaid ? payment : null,
  };
}

/** Stores the records, and the charge at the fake gateway so that it can be refunded. */
export async function storeOrder(
  database: TestDatabase,
  records: OrderRecords,
): Promise<OrderRecords> {
  const { order, request, payment } = records;
  await Promise.all([database.putRecord(ORDERS, order), database.putRecord(REQUESTS, request)]);
  if (payment) {
    const { id, amount, createdAt } = await database.putRecord(PAYMENTS, payment);
    await database.putRecord(GATEWAY_ATTEMPTS, { id, amount, createdAt, status: 'succeeded' });
  }
  return records;
}
