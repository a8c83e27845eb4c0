import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  STAFF_PAYMENT_FILTERS,
  type StaffPaymentFilter,
  useCheckPayment,
  useStaffPaymentCount,
  useStaffPayments,
} from '@/api/payments';
import type { RouteProps } from '@/app/navigation/types';
import { PaymentCard } from '@/app/shared/payments/PaymentCard';
import { Button } from '@/components/Button';
import { ChoiceChips } from '@/components/ChoiceChips';
import { useDialogs } from '@/components/Dialogs';
import { useFormats } from '@/components/formats';
import { Notice } from '@/components/Notice';
import { RecordList } from '@/components/RecordList';
import { Screen } from '@/components/Screen';
import { SummaryTiles } from '@/components/SummaryTiles';
import { useIsTextLarge } from '@/components/useIsTextLarge';
import { OPEN_PAYMENT_STATUSES, type Payment } from '@/domain/payment';
import { useComplex } from '@/lib/session';

import { PaymentDetails } from './PaymentDetails';

export function StaffPaymentsScreen({ route }: RouteProps<'StaffPayments'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAddress, formatDate } = useFormats();
  const isTextLarge = useIsTextLarge();
  const filter = route.params?.filter ?? 'paid';
  const failedRefundCount = useStaffPaymentCount('failedRefunds');
  const [openPayment, setOpenPayment] = useState<Payment | null>(null);

  function selectFilter(nextFilter: StaffPaymentFilter): void {
    navigation.navigate('StaffPayments', { filter: nextFilter });
  }

  return (
    <Screen
      title={t('common.tabs.payments')}
      subtitle={useComplex().name}
      band={
        <SummaryTiles
          tiles={[
            {
              value: failedRefundCount,
              label: t('payments.staff.failedRefundCount', { count: failedRefundCount ?? 0 }),
              onPress: () => selectFilter('failedRefunds'),
            },
            {
              value: useStaffPaymentCount('stale'),
              label: t('payments.staff.filters.stale'),
              onPress: () => selectFilter('stale'),
            },
          ]}
        />
      }
    >
      <RecordList
        list={useStaffPayments(filter)}
        header={
          <ChoiceChips
            isWrapping={!isTextLarge}
            choices={STAFF_PAYMENT_FILTERS.map((value) => ({
              value,
              label: t(`payments.staff.filters.${value}`),
            }))}
            value={filter}
            onChange={selectFilter}
          />
        }
        getSectionTitle={(payment) => formatDate(payment.createdAt)}
        renderItem={(payment) => (
          <PaymentCard
            payment={payment}
            subtitle={formatAddress(payment)}
            onPress={() => setOpenPayment(payment)}
            actions={
              OPEN_PAYMENT_STATUSES.includes(payment.status) && <CheckActions payment={payment} />
            }
          />
        )}
        empty={{
          icon: 'cash-check',
          title: t(`payments.staff.empty.${filter}`),
          message: t(`payments.staff.emptyHints.${filter}`),
        }}
      />
      {openPayment && <PaymentDetails payment={openPayment} onClose={() => setOpenPayment(null)} />}
    </Screen>
  );
}

function CheckActions({ payment }: { payment: Payment }): ReactElement {
  const { t } = useTranslation();
  const { showError, showToast } = useDialogs();
  const checkPayment = useCheckPayment();

  function requestCheck(): void {
    checkPayment
      .mutateAsync({ paymentId: payment.id })
      .then(({ status }) =>
        showToast(
          status === payment.status
            ? t('payments.staff.unchanged')
            : t(`payments.paymentStatuses.${status}`),
        ),
      )
      .catch(showError);
  }

  return (
    <>
      {payment.refundFailureCount > 0 && (
        <Notice
          tone="error"
          message={t('payments.staff.refundFailures', { count: payment.refundFailureCount })}
        />
      )}
      <Button
        label={t(
          payment.status === 'refunding' ? 'payments.staff.retryRefund' : 'payments.staff.check',
        )}
        variant="tonal"
        isCompact
        isLoading={checkPayment.isPending}
        onPress={requestCheck}
      />
    </>
  );
}
