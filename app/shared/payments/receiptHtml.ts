import type { TFunction } from 'i18next';

import type { Complex } from '@/domain/complex';
import { escapeHtml } from '@/domain/escapeHtml';
import type { Payment } from '@/domain/payment';
import type { Operator } from '@/lib/dependencies';
import type { Formats } from '@/locales/formats';
import { createPalette } from '@/styles/palette';

import { listReceiptFields, PAYMENT_TONES, type ReceiptField } from './paymentText';

interface ReceiptContent {
  payment: Payment;
  complex: Complex;
  operator: Operator;
}

/** The page that the phone prints to PDF. Every value is escaped, since names come from users. */
export function renderReceiptHtml(
  { payment, complex, operator }: ReceiptContent,
  t: TFunction,
  formats: Formats,
): string {
  const palette = createPalette('resident', 'light');
  const fields: ReceiptField[] = [
    ...listReceiptFields(payment, t, formats),
    { label: t('payments.receipt.payee'), value: operator.name },
    {
      label: t('payments.receipt.address'),
      value: `${complex.name} · ${formats.formatAddress(payment)}`,
    },
    { label: t('payments.receipt.providerRef'), value: payment.providerRef ?? '' },
  ];
  const rows = fields.map(
    ({ label, value }) => `<tr><th>${escapeHtml(label)}</th><td>${escapeHtml(value)}</td></tr>`,
  );
  return `<!doctype html>
<html lang="${formats.language}">
<meta charset="utf-8">
<title>${escapeHtml(payment.reference)}</title>
<style>
  body { margin: 48px; font: 15px/1.4 -apple-system, Roboto, sans-serif; color: ${palette.text} }
  header { padding-bottom: 12px; border-bottom: 3px solid ${palette.primary}; font-size: 20px }
  header b { color: ${palette.primary} }
  h1 { margin: 28px 0 0; font-size: 36px }
  h2 { margin: 0 0 20px; font-size: 18px; color: ${palette.tones[PAYMENT_TONES[payment.status]].text} }
  table { width: 100%; border-collapse: collapse }
  th, td { padding: 10px 0; border-top: 1px solid ${palette.border}; vertical-align: top }
  th, footer { color: ${palette.secondaryText}; font-weight: 400; text-align: left }
  td { font-weight: 600; text-align: right; overflow-wrap: anywhere }
  footer { margin-top: 24px; font-size: 12px }
</style>
<header><b>${escapeHtml(t('common.appName'))}</b> · ${escapeHtml(t('payments.receipt.title'))}</header>
<h1>${formats.formatMoney(payment.amount)}</h1>
<h2>${escapeHtml(t(`payments.paymentStatuses.${payment.status}`))}</h2>
<table>${rows.join('')}</table>
<footer>${escapeHtml(t('payments.receipt.notFiscal'))}</footer>
</html>`;
}
