import Joi from 'joi';

import type { Kopecks } from '@/domain/money';
import { PAYMENT_RETURN_URL } from '@/domain/payment';

import { type GatewaySettings, postToGateway } from './httpsClient';

interface CreatedPayment {
  providerRef: string;
  confirmationUrl: string;
}

export type GatewayPaymentStatus =
  | { status: 'not_found' }
  | {
      status: 'pending' | 'succeeded' | 'failed' | 'refunded';
      amount: Kopecks;
      providerRef: string;
    };

/** Each method is idempotent for one `paymentId`. */
export interface PaymentGateway {
  createPayment(amount: Kopecks, paymentId: string): Promise<CreatedPayment>;
  getPaymentStatus(paymentId: string): Promise<GatewayPaymentStatus>;
  refundPayment(paymentId: string): Promise<void>;
}

const providerRefSchema = Joi.string().max(200);
const createdPaymentSchema = Joi.object<CreatedPayment>({
  providerRef: providerRefSchema,
  confirmationUrl: Joi.string().uri({ scheme: 'https' }).max(2000),
});
const absentWhenNotFound = { is: 'not_found', then: Joi.optional() };
const paymentStatusSchema = Joi.object<GatewayPaymentStatus>({
  status: Joi.valid('not_found', 'pending', 'succeeded', 'failed', 'refunded'),
  amount: Joi.number().integer().when('status', absentWhenNotFound),
  providerRef: providerRefSchema.when('status', absentWhenNotFound),
});

export function createHttpsPaymentGateway(settings: GatewaySettings): PaymentGateway {
  return {
    createPayment: (amount, paymentId) =>
      postToGateway(
        settings,
        '/payments/create',
        { paymentId, amount, currency: 'RUB', returnUrl: PAYMENT_RETURN_URL },
        createdPaymentSchema,
      ),
    getPaymentStatus: (paymentId) =>
      postToGateway(settings, '/payments/status', { paymentId }, paymentStatusSchema),
    async refundPayment(paymentId) {
      await postToGateway(
        settings,
        '/payments/refund',
        { paymentId },
        Joi.object({ status: Joi.valid('refunded') }),
      );
    },
  };
}
