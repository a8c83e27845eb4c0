import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';

import { type OrderStage, usePartnerOrderCount, usePartnerOrders } from '@/api/orders';
import { useOwnPartner } from '@/api/partners';
import { useInboxAction } from '@/app/account/inbox/useInboxAction';
import { RequestStatusChip } from '@/app/shared/requests/RequestChips';
import { OrderComment, OrderLines, OrderPaymentChip } from '@/app/shared/shop/OrderParts';
import { Card } from '@/components/Card';
import { DetailRow } from '@/components/DetailRow';
import { useFormats } from '@/components/formats';
import { ListRow } from '@/components/ListRow';
import { RecordList } from '@/components/RecordList';
import { Screen } from '@/components/Screen';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { TopTabs } from '@/components/TopTabs';
import type { Order } from '@/domain/order';
import { isOpenRequest } from '@/domain/request';
import { spacing } from '@/styles/tokens';

import { OrderActions } from './OrderActions';

export function OrdersScreen(): ReactElement {
  const { t } = useTranslation();
  const counts = {
    new: usePartnerOrderCount('new'),
    inProgress: usePartnerOrderCount('inProgress'),
    closed: undefined,
  };
  return (
    <Screen
      title={t('common.tabs.orders')}
      subtitle={useOwnPartner().data?.name}
      actions={[useInboxAction()]}
    >
      <TopTabs
        tabs={(['new', 'inProgress', 'closed'] as const).map((stage) => ({
          name: `Orders-${stage}`,
          label: t(`shop.orders.stages.${stage}`),
          count: counts[stage],
          content: <OrderList stage={stage} />,
        }))}
      />
    </Screen>
  );
}

function OrderList({ stage }: { stage: OrderStage }): ReactElement {
  const { t } = useTranslation();
  return (
    <RecordList
      list={usePartnerOrders(stage)}
      renderItem={(order) => <PartnerOrderCard order={order} />}
      empty={{
        icon: 'package-variant-closed',
        title: t(`shop.orders.empty.${stage}`),
        message: t(`shop.orders.emptyHints.${stage}`),
      }}
    />
  );
}

function PartnerOrderCard({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAddress, formatDateTime, formatInlineDateTime } = useFormats();
  const { status, paymentStatus, preferredTime } = order;
  const isOpen = isOpenRequest(order);
  return (
    <Card
      onPress={() =>
        navigation.navigate('PartnerOrder', { requestId: order.requestId, listedOrder: order })
      }
      actions={isOpen && <OrderActions order={order} />}
    >
      <ListRow
        icon="package-variant-closed"
        title={t('shop.order.title', { number: order.number })}
        subtitle={formatAddress(order.address)}
        trailing={<OrderPaymentChip status={paymentStatus} />}
      />
      <Divider />
      <OrderLines items={order.items} />
      {isOpen && preferredTime !== null && (
        <DetailRow label={t('shop.checkout.preferredTime')} value={formatDateTime(preferredTime)} />
      )}
      {isOpen && <OrderComment order={order} />}
      <Row isWrapping gap={spacing.small}>
        {status !== 'new' && <RequestStatusChip request={{ orderId: order.id, status }} />}
        <Text variant="caption" isSecondary>
          {t('shop.order.placedAt', { time: formatInlineDateTime(order.createdAt) })}
        </Text>
      </Row>
    </Card>
  );
}
