import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AssigneeActions } from '@/app/shared/requests/AssigneeActions';
import type { Order } from '@/domain/order';

export function OrderActions({
  order,
}: {
  order: Pick<Order, 'id' | 'number' | 'status'>;
}): ReactElement {
  const { t } = useTranslation();
  const reasons = Object.values(t('shop.reasons', { returnObjects: true }));
  return <AssigneeActions request={{ ...order, orderId: order.id }} rejectionReasons={reasons} />;
}
