import type { TFunction } from 'i18next';

import type { IconName } from '@/components/Icon';
import type { BillCategory } from '@/domain/bill';
import type { Payment, PaymentStatus, PaymentSubject } from '@/domain/payment';
import type { Formats } from '@/locales/formats';
import { describeSubject } from '@/locales/paymentSubject';
import type { Tone } from '@/styles/palette';

const CATEGORY_ICONS: Record<BillCategory, IconName> = {
  utilities: 'home-city-outline',
  capital_repair: 'hammer-wrench',
  other: 'receipt-text-outline',
};

export const PAYMENT_TONES: Record<PaymentStatus, Tone> = {
  created: 'info',
  succeeded: 'success',
  failed: 'error',
  refunding: 'warning',
  refunded: 'neutral',
};

export function getSubjectIcon(subject: PaymentSubject): IconName {
  return subject.type === 'bill' ? CATEGORY_ICONS[subject.category] : 'package-variant-closed';
}

export interface ReceiptField {
  label: string;
  value: string;
}

/** The rows of a receipt, the same on screen and in the PDF. */
export function listReceiptFields(
  payment: Payment,
  t: TFunction,
  formats: Formats,
): ReceiptField[] {
  const { subject, accountNumber, paidAt, createdAt, reference, refundedAt } = payment;
  const fields: ReceiptField[] = [
    { label: t('payments.receipt.subject'), value: describeSubject(subject, t) },
    { label: t('payments.receipt.account'), value: accountNumber },
    { label: t('payments.receipt.date'), value: formats.formatFullDateTime(paidAt ?? createdAt) },
    { label: t('payments.receipt.reference'), value: reference },
  ];
  if (refundedAt !== null) {
    fields.push({
      label: t('payments.receipt.refundDate'),
      value: formats.formatFullDateTime(refundedAt),
    });
  }
  return fields;
}
