import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePayOnGatewayPage } from '@/api/payments';
import { getSubjectIcon } from '@/app/shared/payments/paymentText';
import { Amount } from '@/components/Amount';
import { Button, type ButtonProps } from '@/components/Button';
import { DetailRow } from '@/components/DetailRow';
import { useFormats } from '@/components/formats';
import { MenuGroup } from '@/components/MenuGroup';
import { ErrorNotice, Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useMembership } from '@/lib/session';
import { useIsOnline } from '@/lib/useIsOnline';
import { describeSubject } from '@/locales/paymentSubject';

import { PaymentProgress } from './PaymentProgress';
import type { PaymentTarget } from './paymentTarget';

interface PaymentSheetProps {
  /** What the resident can pay, as it was when the sheet opened. The first is preselected. */
  targets: PaymentTarget[];
  /** For a screen that has already shown the total. */
  opensGatewayOnMount?: boolean;
  onClose(): void;
}

export function PaymentSheet({
  targets,
  opensGatewayOnMount = false,
  onClose,
}: PaymentSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatMoney } = useFormats();
  const { apartmentId } = useMembership();
  const isOnline = useIsOnline();
  const pay = usePayOnGatewayPage();
  const [remainingTargets, setRemainingTargets] = useState(targets);
  const [target, setTarget] = useState(targets[0]);

  function openGatewayPage(): void {
    if (!target) return;
    pay.mutate(
      { apartmentId, subjectType: target.subject.type, subjectId: target.id },
      { onSuccess: ({ paymentId }) => setTarget({ ...target, pendingPaymentId: paymentId }) },
    );
  }
  const handleMount = useEffectEvent(() => {
    if (opensGatewayOnMount) openGatewayPage();
  });
  useEffect(() => handleMount(), []);
  if (!target) return null;

  const otherTargets = remainingTargets.filter(({ id }) => id !== target.id);
  const nextTarget = otherTargets[0];
  const nextButton: ButtonProps | undefined = nextTarget && {
    label: t('payments.sheet.nextBill', { amount: nextTarget.total }),
    onPress() {
      setRemainingTargets(otherTargets);
      setTarget(nextTarget);
      pay.reset();
    },
  };

  function renderPayButton(label: string): ReactElement {
    return (
      <>
        {isOnline ? (
          <ErrorNotice error={pay.error} />
        ) : (
          <Notice tone="error" icon="cloud-off-outline" message={t('errors.offline')} />
        )}
        <Button
          label={label}
          isLoading={pay.isPending}
          isDisabled={!isOnline}
          onPress={openGatewayPage}
        />
      </>
    );
  }

  return (
    <Sheet onClose={onClose}>
      {target.pendingPaymentId ? (
        <PaymentProgress
          paymentId={target.pendingPaymentId}
          renderPayButton={renderPayButton}
          nextButton={nextButton}
          onClose={onClose}
        />
      ) : (
        <>
          <PaymentSummary target={target} targets={remainingTargets} onSelect={setTarget} />
          {renderPayButton(t('payments.payAmount', { amount: formatMoney(target.total) }))}
          <Text variant="caption" isSecondary isCentered>
            {t('payments.sheet.securityNote')}
          </Text>
        </>
      )}
    </Sheet>
  );
}

interface PaymentSummaryProps {
  target: PaymentTarget;
  targets: PaymentTarget[];
  onSelect(target: PaymentTarget): void;
}

function PaymentSummary({ target, targets, onSelect }: PaymentSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { formatAddress, formatMoney } = useFormats();
  const membership = useMembership();
  const hasChoice = targets.length > 1;
  return (
    <>
      <Text variant="section">
        {t(hasChoice ? 'payments.sheet.chooseBill' : 'payments.sheet.title')}
      </Text>
      {hasChoice ? (
        <MenuGroup
          items={targets.map((option) => ({
            icon: getSubjectIcon(option.subject),
            title: formatMoney(option.total),
            subtitle: describeSubject(option.subject, t),
            isSelected: option.id === target.id,
            onPress: () => onSelect(option),
          }))}
        />
      ) : (
        <>
          <Amount value={target.total} />
          <DetailRow
            label={t('payments.receipt.subject')}
            value={describeSubject(target.subject, t)}
          />
        </>
      )}
      <DetailRow label={t('payments.receipt.address')} value={formatAddress(membership)} />
      <DetailRow label={t('payments.receipt.account')} value={membership.accountNumber} />
    </>
  );
}
