import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePayment } from '@/api/payments';
import { MenuGroup } from '@/components/MenuGroup';
import { Notice } from '@/components/Notice';
import { hasReason } from '@/domain/errors';

export function ReceiptLink({ paymentId }: { paymentId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: payment, error } = usePayment(paymentId);
  if (hasReason(error, 'permissionDenied')) {
    return <Notice tone="info" message={t('payments.paidByAnotherResident')} />;
  }
  return (
    <MenuGroup
      items={[
        {
          icon: 'receipt-text-check-outline',
          title: t('payments.receipt.title'),
          subtitle: payment?.reference,
          onPress: () => navigation.navigate('Receipt', { paymentId, listedPayment: payment }),
        },
      ]}
    />
  );
}
