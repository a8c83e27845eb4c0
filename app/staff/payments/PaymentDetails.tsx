import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRequest } from '@/api/requests';
import { Receipt, ShareReceiptButton } from '@/app/shared/payments/Receipt';
import { RefundOrderButton } from '@/app/shared/shop/OrderParts';
import { Button } from '@/components/Button';
import { DetailRow } from '@/components/DetailRow';
import { useFormats } from '@/components/formats';
import { Sheet } from '@/components/Sheet';
import type { Payment } from '@/domain/payment';

interface PaymentDetailsProps {
  payment: Payment;
  onClose(): void;
}

export function PaymentDetails({ payment, onClose }: PaymentDetailsProps): ReactElement {
  const { t } = useTranslation();
  const { formatAddress } = useFormats();
  return (
    <Sheet onClose={onClose}>
      <Receipt payment={payment} />
      <DetailRow label={t('payments.receipt.address')} value={formatAddress(payment)} />
      <DetailRow
        label={t('payments.receipt.providerRef')}
        value={payment.providerRef ?? payment.id}
      />
      {payment.paidAt !== null && <ShareReceiptButton payment={payment} />}
      {payment.orderId && payment.status === 'succeeded' && (
        <OrderRefund orderId={payment.orderId} onRefunded={onClose} />
      )}
      <Button label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}

/** How staff refund a partner's order, which is not in their Queue. */
function OrderRefund({
  orderId,
  onRefunded,
}: {
  orderId: string;
  onRefunded(): void;
}): ReactElement | null {
  const request = useRequest(orderId).data;
  return request ? <RefundOrderButton request={request} onRefunded={onRefunded} /> : null;
}
