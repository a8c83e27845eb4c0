import Joi from 'joi';

import type { Payment, PaymentSubject } from '@/domain/payment';
import { idSchema } from '@/domain/schemas';

import { defineMutation, defineQuery } from './contract';

export interface StartPaymentInput {
  apartmentId: string;
  subjectType: PaymentSubject['type'];
  /** The id of the bill or the order. */
  subjectId: string;
}

export interface StartedPayment {
  paymentId: string;
  confirmationUrl: string;
}

/** Starts an attempt, or continues the caller's pending one. */
export const startPaymentContract = defineMutation<StartPaymentInput, StartedPayment>(
  'startPayment',
  Joi.object({
    apartmentId: idSchema,
    subjectType: Joi.valid('bill', 'order'),
    subjectId: idSchema,
  }),
);

/** Asks the gateway about a payment and returns it settled. Repeating it is harmless, so it takes no key. */
export const checkPaymentContract = defineQuery<{ paymentId: string }, Payment>(
  'checkPayment',
  Joi.object({ paymentId: idSchema }),
);
