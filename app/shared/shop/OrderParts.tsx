import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';

import { useOrder, useRefundOrder } from '@/api/orders';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { DetailRow } from '@/components/DetailRow';
import { useDialogs } from '@/components/Dialogs';
import { useFormats } from '@/components/formats';
import { ErrorNotice, Notice } from '@/components/Notice';
import { ReasonSheet } from '@/components/ReasonSheet';
import { Skeleton } from '@/components/Skeleton';
import { Row } from '@/components/Stack';
import { StatusChip } from '@/components/StatusChip';
import { Text } from '@/components/Text';
import {
  canRefundOrder,
  getOrderTotal,
  type Order,
  type OrderItem,
  type OrderPaymentStatus,
  type OrderSummary,
} from '@/domain/order';
import type { Request } from '@/domain/request';
import type { Tone } from '@/styles/palette';

const PAYMENT_STATUS_TONES: Record<OrderPaymentStatus, Tone> = {
  unpaid: 'warning',
  processing: 'info',
  failed: 'error',
  paid: 'success',
  refunding: 'warning',
  refunded: 'neutral',
};

export function OrderPaymentChip({ status }: { status: OrderPaymentStatus }): ReactElement {
  const { t } = useTranslation();
  return (
    <StatusChip tone={PAYMENT_STATUS_TONES[status]} label={t(`shop.paymentStatuses.${status}`)} />
  );
}

/** An order's total and payment status, for the card of its request. */
export function OrderSummaryRow({ summary }: { summary: OrderSummary }): ReactElement {
  const { formatMoney } = useFormats();
  return (
    <Row isSpread isWrapping>
      <Text variant="title">{formatMoney(summary.total)}</Text>
      <OrderPaymentChip status={summary.paymentStatus} />
    </Row>
  );
}

export function OrderLines({ items }: { items: OrderItem[] }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormats();
  return (
    <>
      {items.map(({ itemId, title, qty, price }) => (
        <DetailRow key={itemId} label={`${qty}\u00A0× ${title}`} value={formatMoney(qty * price)} />
      ))}
      <DetailRow isTotal label={t('payments.total')} value={formatMoney(getOrderTotal(items))} />
    </>
  );
}

interface OrderCardProps {
  request: Request;
  listedOrder?: Order;
}

/** The items, payment status and comment of a request's order. */
export function OrderCard({ request, listedOrder }: OrderCardProps): ReactElement {
  const { t } = useTranslation();
  const { data: order, error } = useOrder(request, listedOrder);
  if (!order) return error ? <ErrorNotice error={error} /> : <Skeleton cardCount={1} />;
  return (
    <Card>
      <Row isSpread isWrapping>
        <Text variant="title">{t('shop.order.items')}</Text>
        <OrderPaymentChip status={order.paymentStatus} />
      </Row>
      <Divider />
      <OrderLines items={order.items} />
      <OrderComment order={order} />
    </Card>
  );
}

export function OrderComment({ order: { comment } }: { order: Order }): ReactElement | null {
  return comment ? <Notice tone="neutral" icon="message-text-outline" message={comment} /> : null;
}

interface RefundOrderButtonProps {
  request: Request;
  onRefunded?(): void;
}

/** Draws nothing unless the request is a paid order that was accepted. */
export function RefundOrderButton({
  request,
  onRefunded,
}: RefundOrderButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const { showToast } = useDialogs();
  const refundOrder = useRefundOrder();
  const [isAskingReason, setIsAskingReason] = useState(false);
  const { id: orderId, status, orderSummary } = request;
  if (!orderSummary || !canRefundOrder(status, orderSummary)) return null;

  async function submitRefund(reason: string): Promise<void> {
    await refundOrder.mutateAsync({ orderId, reason });
    showToast(t('shop.refund.done'));
    onRefunded?.();
  }

  return (
    <>
      <Button
        label={t('shop.refund.open')}
        variant="danger"
        isCompact
        onPress={() => setIsAskingReason(true)}
      />
      {isAskingReason && (
        <ReasonSheet
          title={t('shop.refund.title')}
          presetReasons={Object.values(t('shop.reasons', { returnObjects: true }))}
          submitLabel={t('shop.refund.submit', { amount: orderSummary.total })}
          onSubmit={submitRefund}
          onClose={() => setIsAskingReason(false)}
        />
      )}
    </>
  );
}
