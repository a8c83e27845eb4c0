import { TEST_START_TIME } from '@/dev/services/environment';
import type { Apartment } from '@/domain/apartment';
import type { Bill } from '@/domain/bill';
import { getBillSubject, type Payment } from '@/domain/payment';

import { createRandomId } from './core';

/** The succeeded payment of `bill`, unless `fields` say otherwise. */
export function buildPayment(
  apartment: Apartment,
  bill: Bill,
  userId: string,
  fields: Partial<Payment> = {},
): Payment {
  const { id = createRandomId(), createdAt = TEST_START_TIME, status = 'succeeded' } = fields;
  const isCharged = status !== 'created' && status !== 'failed';
  const code = createRandomId().toUpperCase();
  return {
    id,
    complexId: apartment.complexId,
    apartmentId: apartment.id,
    accountNumber: apartment.accountNumber,
    building: apartment.building,
    number: apartment.number,
    userId,
    billId: bill.id,
    orderId: null,
    partnerId: null,
    subject: getBillSubject(bill),
    amount: bill.total,
    status,
    reference: `PAY-${code.slice(0, 4)}-${code.slice(4, 8)}`,
    providerRef: isCharged ? `fake-${id}` : null,
    createdAt,
    paidAt: isCharged ? createdAt : null,
    refundedAt: null,
    refundReason: null,
    refundFailureCount: 0,
    nextCheckAt: null,
    ...fields,
  };
}
