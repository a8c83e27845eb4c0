import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePayment } from '@/api/payments';
import type { RouteProps } from '@/app/navigation/types';
import { Receipt, ShareReceiptButton } from '@/app/shared/payments/Receipt';
import { useResidenceLabel } from '@/app/shared/useResidenceLabel';
import { Card } from '@/components/Card';
import { Screen } from '@/components/Screen';
import { RemoteContent } from '@/components/ScrollContent';

export function ReceiptScreen({ route }: RouteProps<'Receipt'>): ReactElement {
  const { t } = useTranslation();
  const remote = usePayment(route.params.paymentId, route.params.listedPayment);
  const chargedPayment = remote.data?.paidAt ? remote.data : null;
  return (
    <Screen
      title={t(chargedPayment ? 'payments.receipt.title' : 'payments.sheet.title')}
      subtitle={useResidenceLabel()}
      footer={chargedPayment && <ShareReceiptButton payment={chargedPayment} variant="primary" />}
    >
      <RemoteContent remote={remote}>
        {(payment) => (
          <Card>
            <Receipt payment={payment} />
          </Card>
        )}
      </RemoteContent>
    </Screen>
  );
}
