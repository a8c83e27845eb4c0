import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CATEGORY_ICONS } from '@/app/shared/requests/appearance';
import { AssigneeActions } from '@/app/shared/requests/AssigneeActions';
import { RatingStars } from '@/app/shared/requests/RatingStars';
import { EmergencyChip, OverdueChip, RequestStatusChip } from '@/app/shared/requests/RequestChips';
import { OrderSummaryRow } from '@/app/shared/shop/OrderParts';
import { Card } from '@/components/Card';
import { useFormats } from '@/components/formats';
import { ListRow } from '@/components/ListRow';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { isOpenRequest, isOverdueRequest, type Request } from '@/domain/request';
import { useDependencies } from '@/lib/dependencies';
import { spacing } from '@/styles/tokens';

export function StaffRequestActions({ request }: { request: Request }): ReactElement {
  const { t } = useTranslation();
  const reasons = Object.values(t('requests.queue.reasons', { returnObjects: true }));
  return <AssigneeActions request={request} rejectionReasons={reasons} />;
}

export function StaffRequestCard({ request }: { request: Request }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clock } = useDependencies();
  const { formatAddress, formatDate } = useFormats();
  const { id: requestId, number, category, description, closedAt, rating } = request;
  const isOpen = isOpenRequest(request);
  return (
    <Card
      onPress={() =>
        navigation.navigate('StaffRequestDetail', { requestId, listedRequest: request })
      }
      actions={isOpen && <StaffRequestActions request={request} />}
    >
      <ListRow
        icon={CATEGORY_ICONS[category]}
        tone={isOpen && request.isEmergency ? 'error' : undefined}
        title={t(`requests.categories.${category}`)}
        subtitle={formatAddress(request.address)}
        trailing={<RequestStatusChip request={request} />}
      />
      {description ? <Text numberOfLines={3}>{description}</Text> : null}
      {request.orderSummary && <OrderSummaryRow summary={request.orderSummary} />}
      <Row isWrapping gap={spacing.small}>
        {request.isEmergency && <EmergencyChip />}
        {isOverdueRequest(request, clock.getTime()) && <OverdueChip />}
        {rating !== null && <RatingStars rating={rating} />}
        <Text variant="caption" isSecondary>
          {t('requests.number', { number })} ·{' '}
          {closedAt === null
            ? t('requests.due', { date: formatDate(request.dueAt) })
            : formatDate(closedAt)}
        </Text>
      </Row>
    </Card>
  );
}
