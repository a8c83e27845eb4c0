import type { TFunction } from 'i18next';

import type { PaymentSubject } from '@/domain/payment';

/** `Utilities, December 2026` or `Order № 1045, Spring Water` */
export function describeSubject(subject: PaymentSubject, t: TFunction): string {
  return subject.type === 'bill'
    ? t('payments.billSubject', {
        category: t(`payments.categories.${subject.category}`),
        period: subject.period,
      })
    : t('payments.orderSubject', { number: subject.orderNumber, seller: subject.sellerName });
}
