import type { Address } from './apartment';
import { defineCollection } from './collection';
import { type Kopecks, sumAmounts } from './money';
import type { PaymentSubject } from './payment';
import type { RequestRegister, RequestStatus } from './request';
import type { Instant } from './time';

/** The most values that a Firestore `in` filter takes, so that one query checks a cart. */
export const MAXIMUM_ORDER_ITEM_COUNT = 30;
export const MAXIMUM_QUANTITY = 99;

export type OrderPaymentStatus =
  'unpaid' | 'processing' | 'failed' | 'paid' | 'refunding' | 'refunded';

export interface OrderItem {
  itemId: string;
  title: string;
  qty: number;
  /** The price of one unit. */
  price: Kopecks;
}

/** The part of an order that its request repeats for list rows. Staff can read it, so it names no items. */
export interface OrderSummary {
  sellerName: string;
  total: Kopecks;
  paymentStatus: OrderPaymentStatus;
}

export interface Order extends OrderSummary {
  /** Equal to `requestId`. */
  id: string;
  requestId: string;
  number: number;
  complexId: string;
  apartmentId: string;
  address: Address;
  userId: string;
  register: RequestRegister;
  /** Null for a paid service of the management company. */
  partnerId: string | null;
  items: OrderItem[];
  comment: string;
  preferredTime: Instant | null;
  /** Copied from the request, so that a partner's list needs one query. */
  status: RequestStatus;
  /** True from the first confirmed payment on, also after a refund. */
  isPaid: boolean;
  /** The attempt that locks or paid the order, or the last one that failed. */
  paymentId: string | null;
  createdAt: Instant;
}

export const ORDERS = defineCollection<Order>('orders');

export function getOrderTotal(items: OrderItem[]): Kopecks {
  return sumAmounts(items.map(({ qty, price }) => qty * price));
}

export function getOrderSubject({ number, sellerName }: Order): PaymentSubject {
  return { type: 'order', orderNumber: String(number), sellerName };
}

export function isAwaitingPayment({ status, isPaid }: Pick<Order, 'status' | 'isPaid'>): boolean {
  return status === 'new' && !isPaid;
}

/** A new order is refunded by cancelling or rejecting it instead. */
export function canRefundOrder(status: RequestStatus, { paymentStatus }: OrderSummary): boolean {
  return paymentStatus === 'paid' && (status === 'accepted' || status === 'in_progress');
}
