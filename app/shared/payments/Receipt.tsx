import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { Amount } from '@/components/Amount';
import { Button, type ButtonVariant } from '@/components/Button';
import { DetailRow } from '@/components/DetailRow';
import { useDialogs } from '@/components/Dialogs';
import { useFormats } from '@/components/formats';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Notice } from '@/components/Notice';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import type { Payment, PaymentStatus } from '@/domain/payment';
import { useDependencies } from '@/lib/dependencies';
import { useComplex } from '@/lib/session';
import { spacing } from '@/styles/tokens';

import { listReceiptFields, PAYMENT_TONES } from './paymentText';
import { renderReceiptHtml } from './receiptHtml';

const STATUS_ICONS: Record<PaymentStatus, IconName> = {
  created: 'clock-outline',
  succeeded: 'check-bold',
  failed: 'close-thick',
  refunding: 'cash-refund',
  refunded: 'cash-refund',
};

/** The status icon, the status and the amount, centred. */
export function PaymentHeading({ payment }: { payment: Payment }): ReactElement {
  const { t } = useTranslation();
  const { status, amount } = payment;
  return (
    <Column gap={spacing.tiny} aria-live="polite" style={{ alignItems: 'center' }}>
      <Animated.View key={status} entering={ZoomIn}>
        <IconTile icon={STATUS_ICONS[status]} tone={PAYMENT_TONES[status]} size={64} isRound />
      </Animated.View>
      <Text variant="section" isCentered style={{ marginTop: spacing.tiny }}>
        {t(status === 'failed' ? 'payments.declined' : `payments.paymentStatuses.${status}`)}
      </Text>
      <Amount value={amount} />
    </Column>
  );
}

export function Receipt({ payment }: { payment: Payment }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  return (
    <Column>
      <PaymentHeading payment={payment} />
      {payment.refundReason && (
        <Notice tone="info" message={t(`payments.refundReasons.${payment.refundReason}`)} />
      )}
      <Divider />
      {listReceiptFields(payment, t, formats).map((field) => (
        <DetailRow key={field.label} {...field} />
      ))}
    </Column>
  );
}

export function ShareReceiptButton({
  payment,
  variant = 'tonal',
}: {
  payment: Payment;
  variant?: ButtonVariant;
}): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const complex = useComplex();
  const { documents, operator } = useDependencies();
  const { showError } = useDialogs();

  function shareReceipt(): void {
    const html = renderReceiptHtml({ payment, complex, operator }, t, formats);
    documents.sharePdf(`${payment.reference}.pdf`, html).catch(showError);
  }

  return (
    <Button
      label={t('payments.receipt.share')}
      icon="share-variant-outline"
      variant={variant}
      onPress={shareReceipt}
    />
  );
}
