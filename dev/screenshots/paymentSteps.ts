import type { FakePaymentGateway } from '@/dev/fakes/paymentGateway';
import type { Collection, StoredRecord } from '@/domain/collection';
import { PAYMENTS } from '@/domain/payment';
import type { Instant } from '@/domain/time';
import { getCollection, listRecords } from '@/functions/src/core/records';
import { settlePayment } from '@/functions/src/payments/settlePayment';

import type { Driver } from './types';

/** Matches `Pay 1,130.00 ₽`, and neither `Pay` nor `Payment history`. */
export function createPayButtonPattern(t: Driver['t']): RegExp {
  return new RegExp(`^${t('payments.pay')} \\d`);
}

/** Makes the payer come back from the gateway's page without a decision. */
export async function skipPaymentPage({ page }: Driver): Promise<void> {
  await page.evaluate('window.preview.phone.visitPaymentPage = () => Promise.resolve(); null');
}

/** Decides the newest payment at the gateway and settles it, as the webhook would. */
export async function decideOpenPayment(
  { dependencies }: Driver,
  status: 'succeeded' | 'failed',
): Promise<void> {
  const [payment] = await listRecords(
    getCollection(dependencies, PAYMENTS).orderBy('createdAt', 'desc').limit(1),
  );
  if (!payment) throw new Error('The database has no payment to decide.');
  await (dependencies.paymentGateway as FakePaymentGateway).decidePayment(payment.id, status);
  await settlePayment(dependencies, payment);
}

/** Deletes what a scenario created at or after `startTime`. */
export async function removeRecords(
  { dependencies }: Driver,
  collection: Collection<StoredRecord & { createdAt: Instant }>,
  startTime: Instant,
): Promise<void> {
  const { docs } = await getCollection(dependencies, collection)
    .where('createdAt', '>=', startTime)
    .get();
  await Promise.all(docs.map((document) => document.ref.delete()));
}
