import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useOrder } from '@/api/orders';
import { PaymentSheet } from '@/app/resident/payments/PaymentSheet';
import { getOrderTarget, type PaymentTarget } from '@/app/resident/payments/paymentTarget';
import { ReceiptLink } from '@/app/resident/payments/ReceiptLink';
import { OrderCard } from '@/app/shared/shop/OrderParts';
import { Button } from '@/components/Button';
import { useFormats } from '@/components/formats';
import { Notice } from '@/components/Notice';
import type { Kopecks } from '@/domain/money';
import { isAwaitingPayment, type Order } from '@/domain/order';
import { isOpenRequest, type Request } from '@/domain/request';

import { useReplaceCart } from './CartControls';

interface OwnOrderProps {
  request: Request;
  /** The total that checkout showed. Set only when the order was placed just now. */
  checkoutTotal?: Kopecks;
}

/** An order on its author's request screen: items, payment, receipt and "Order again". */
export function OwnOrder({ request, checkoutTotal }: OwnOrderProps): ReactElement {
  const order = useOrder(request).data;
  return (
    <>
      <OrderCard request={request} />
      {order && <OwnOrderActions order={order} checkoutTotal={checkoutTotal} />}
    </>
  );
}

function OwnOrderActions({
  order,
  checkoutTotal,
}: {
  order: Order;
  checkoutTotal?: Kopecks;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useFormats();
  const replaceCart = useReplaceCart();
  const { partnerId, sellerName, items, total, paymentId, paymentStatus } = order;
  // A total that differs from checkout's is shown first, and the resident decides whether to pay.
  const [sheet, setSheet] = useState<{
    target: PaymentTarget;
    opensGatewayOnMount: boolean;
  } | null>(
    isAwaitingPayment(order) && checkoutTotal === total
      ? { target: getOrderTarget(order), opensGatewayOnMount: true }
      : null,
  );
  const isRepriced = checkoutTotal !== undefined && checkoutTotal !== total;
  const hasReceipt = order.isPaid || paymentStatus === 'refunding' || paymentStatus === 'refunded';

  async function repeatOrder(): Promise<void> {
    if (await replaceCart({ partnerId, sellerName, items })) navigation.navigate('Cart');
  }

  return (
    <>
      {isAwaitingPayment(order) && (
        <Notice
          tone="warning"
          message={
            isRepriced
              ? t('shop.order.repriced', { price: checkoutTotal, currentPrice: total })
              : t('shop.order.unpaidHint')
          }
        >
          <Button
            isCompact
            label={
              paymentStatus === 'processing'
                ? t('payments.continuePayment')
                : t('payments.payAmount', { amount: formatMoney(total) })
            }
            onPress={() => setSheet({ target: getOrderTarget(order), opensGatewayOnMount: false })}
          />
        </Notice>
      )}
      {hasReceipt && paymentId && <ReceiptLink paymentId={paymentId} />}
      {!isOpenRequest(order) && (
        <Button
          isCompact
          variant="tonal"
          icon="repeat"
          label={t('shop.order.repeat')}
          onPress={repeatOrder}
        />
      )}
      {sheet && (
        <PaymentSheet
          targets={[sheet.target]}
          opensGatewayOnMount={sheet.opensGatewayOnMount}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
}
