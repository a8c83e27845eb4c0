import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePaymentHistory } from '@/api/payments';
import { PaymentCard } from '@/app/shared/payments/PaymentCard';
import { useResidenceLabel } from '@/app/shared/useResidenceLabel';
import { useFormats } from '@/components/formats';
import { RecordList } from '@/components/RecordList';
import { Screen } from '@/components/Screen';
import { getPeriod } from '@/domain/time';

export function PaymentHistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime, formatPeriod, timezone } = useFormats();
  return (
    <Screen title={t('payments.history.title')} subtitle={useResidenceLabel()}>
      <RecordList
        list={usePaymentHistory()}
        getSectionTitle={(payment) => formatPeriod(getPeriod(payment.createdAt, timezone))}
        renderItem={(payment) => (
          <PaymentCard
            payment={payment}
            subtitle={formatDateTime(payment.createdAt)}
            onPress={() =>
              navigation.navigate('Receipt', { paymentId: payment.id, listedPayment: payment })
            }
          />
        )}
        empty={{
          icon: 'history',
          title: t('payments.history.empty'),
          message: t('payments.history.emptyHint'),
        }}
      />
    </Screen>
  );
}
