import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DraftActions } from '@/app/resident/drafts/DraftActions';
import { CATEGORY_ICONS } from '@/app/shared/requests/appearance';
import { RatingStars } from '@/app/shared/requests/RatingStars';
import { RequestStatusChip } from '@/app/shared/requests/RequestChips';
import { OrderSummaryRow } from '@/app/shared/shop/OrderParts';
import { Card } from '@/components/Card';
import { useFormats } from '@/components/formats';
import { ListRow } from '@/components/ListRow';
import { StatusChip } from '@/components/StatusChip';
import { Text } from '@/components/Text';
import type { DraftOfKind } from '@/domain/draft';
import { canRateRequest, type Request } from '@/domain/request';
import { useIsOnline } from '@/lib/useIsOnline';

import { RatingPrompt } from './RatingPrompt';

export function RequestCard({ request }: { request: Request }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormats();
  const { id: requestId, number, category, description, rating, orderSummary } = request;
  return (
    <Card
      onPress={() => navigation.navigate('RequestDetail', { requestId, listedRequest: request })}
      actions={canRateRequest(request) && <RatingPrompt requestId={requestId} />}
    >
      <ListRow
        icon={CATEGORY_ICONS[category]}
        title={orderSummary?.sellerName ?? t(`requests.categories.${category}`)}
        subtitle={`${t('requests.number', { number })} · ${formatDate(request.createdAt)}`}
        trailing={<RequestStatusChip request={request} />}
      />
      {description ? <Text numberOfLines={2}>{description}</Text> : null}
      {orderSummary && <OrderSummaryRow summary={orderSummary} />}
      {rating !== null && <RatingStars rating={rating} />}
    </Card>
  );
}

export function RequestDraftCard({ draft }: { draft: DraftOfKind<'request'> }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const waitingText = t(useIsOnline() ? 'drafts.sending' : 'drafts.waiting');
  const { category, description } = draft.request;
  return (
    <Card>
      <ListRow
        icon={CATEGORY_ICONS[category]}
        title={t(`requests.categories.${category}`)}
        subtitle={draft.refusal ? t('drafts.refused') : waitingText}
        trailing={<StatusChip tone="neutral" label={t('drafts.draft')} />}
      />
      <Text numberOfLines={2}>{description}</Text>
      <DraftActions
        draft={draft}
        onEdit={() => navigation.navigate('EditRequestDraft', { draft })}
      />
    </Card>
  );
}
