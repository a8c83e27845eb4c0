import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { useFormats } from '@/components/formats';
import { ListRow } from '@/components/ListRow';
import { StatusChip } from '@/components/StatusChip';
import { Text } from '@/components/Text';
import type { Payment } from '@/domain/payment';
import { describeSubject } from '@/locales/paymentSubject';

import { getSubjectIcon, PAYMENT_TONES } from './paymentText';

interface PaymentCardProps {
  payment: Payment;
  subtitle: string;
  onPress(): void;
  actions?: ReactNode;
}

export function PaymentCard({ payment, subtitle, ...card }: PaymentCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormats();
  const { amount, status, subject } = payment;
  return (
    <Card {...card}>
      <ListRow
        icon={getSubjectIcon(subject)}
        title={formatMoney(amount)}
        subtitle={subtitle}
        trailing={
          <StatusChip
            tone={PAYMENT_TONES[status]}
            label={t(`payments.paymentStatuses.${status}`)}
          />
        }
      />
      <Text>{describeSubject(subject, t)}</Text>
    </Card>
  );
}
