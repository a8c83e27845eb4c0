import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';

import { useCheckedPayment } from '@/api/payments';
import { PaymentHeading, Receipt, ShareReceiptButton } from '@/app/shared/payments/Receipt';
import { Button, type ButtonProps } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { hasReason } from '@/domain/errors';
import { useDependencies } from '@/lib/dependencies';
import { spacing } from '@/styles/tokens';

interface PaymentProgressProps {
  paymentId: string;
  renderPayButton(label: string): ReactElement;
  /** Offers another unpaid bill once this one is settled. */
  nextButton?: ButtonProps;
  onClose(): void;
}

/** The payment sheet's content from the start of an attempt until its receipt. */
export function PaymentProgress({
  paymentId,
  renderPayButton,
  nextButton,
  onClose,
}: PaymentProgressProps): ReactElement {
  const { t } = useTranslation();
  const { playHaptic } = useDependencies();
  const { data: payment, error } = useCheckedPayment(paymentId);
  const status = payment?.status;
  useEffect(() => {
    if (status === 'succeeded') playHaptic('success');
    if (status === 'failed') playHaptic('error');
  }, [status, playHaptic]);

  const closeButton = <Button label={t('common.close')} variant="text" onPress={onClose} />;

  if (!payment) {
    const isOfAnotherResident = hasReason(error, 'permissionDenied');
    return (
      <>
        <Column style={{ alignItems: 'center', paddingVertical: spacing.page }}>
          {!error && <ActivityIndicator size="large" />}
          <Text variant="section" isCentered>
            {t(error ? 'payments.paymentStatuses.created' : 'payments.sheet.checking')}
          </Text>
        </Column>
        {error && (
          <Notice
            tone="info"
            title={hasReason(error, 'offline') ? t('errors.offline') : undefined}
            message={t(
              isOfAnotherResident ? 'errors.paymentInProgress' : 'payments.sheet.noAnswer',
            )}
          />
        )}
        {isOfAnotherResident && nextButton && <Button variant="tonal" {...nextButton} />}
        {closeButton}
      </>
    );
  }

  if (status === 'created' || status === 'failed') {
    const isFailed = status === 'failed';
    return (
      <>
        <PaymentHeading payment={payment} />
        <Text role={isFailed ? 'alert' : undefined} isSecondary isCentered>
          {t(isFailed ? 'payments.sheet.declinedHint' : 'payments.sheet.pendingHint')}
        </Text>
        {renderPayButton(t(isFailed ? 'payments.sheet.payAgain' : 'payments.continuePayment'))}
        {!isFailed && nextButton && <Button variant="tonal" {...nextButton} />}
        {closeButton}
      </>
    );
  }

  return (
    <>
      <Receipt payment={payment} />
      <ShareReceiptButton payment={payment} />
      {nextButton && <Button variant="tonal" {...nextButton} />}
      <Button label={t('common.done')} onPress={onClose} />
    </>
  );
}
