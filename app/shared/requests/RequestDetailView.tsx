import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useRequest, useRequestEvents } from '@/api/requests';
import { PhotoStrip } from '@/app/shared/Photos';
import { formatResidence } from '@/app/shared/useResidenceLabel';
import { Card } from '@/components/Card';
import { DetailRow } from '@/components/DetailRow';
import { useFormats } from '@/components/formats';
import { ListRow } from '@/components/ListRow';
import { RetryNotice } from '@/components/RetryNotice';
import { Screen } from '@/components/Screen';
import { RemoteContent } from '@/components/ScrollContent';
import { Skeleton } from '@/components/Skeleton';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { isOpenRequest, isOverdueRequest, type Request, type RequestParty } from '@/domain/request';
import { useDependencies } from '@/lib/dependencies';
import { useComplex, useSession } from '@/lib/session';
import { spacing } from '@/styles/tokens';

import { CATEGORY_ICONS } from './appearance';
import { CommentBubble, CommentComposer } from './Comments';
import { RatingStars } from './RatingStars';
import { EmergencyChip, OverdueChip, RequestStatusChip } from './RequestChips';
import { StatusTimeline } from './StatusTimeline';

export interface RequestDetailParams {
  requestId: string;
  listedRequest?: Request;
}

interface RequestDetailViewProps extends RequestDetailParams {
  party: RequestParty;
  /** The role's own cards and buttons, between the summary and the timeline. */
  renderActions(request: Request): ReactNode;
}

/** A request's page for every role: summary, live timeline and comments. */
export function RequestDetailView({
  requestId,
  listedRequest,
  party,
  renderActions,
}: RequestDetailViewProps): ReactElement {
  const { t } = useTranslation();
  const { formatAddress } = useFormats();
  const complexName = useComplex().name;
  const { mode } = useSession();
  const remote = useRequest(requestId, listedRequest);
  const request = remote.data;
  return (
    <Screen
      title={
        request
          ? t(request.orderId ? 'shop.order.title' : 'requests.detail.numberedTitle', {
              number: request.number,
            })
          : t(mode === 'partner' ? 'requests.categories.order' : 'requests.detail.title')
      }
      subtitle={
        request ? formatResidence(complexName, formatAddress(request.address)) : complexName
      }
      footer={request?.userId ? <CommentComposer requestId={requestId} party={party} /> : null}
    >
      <RemoteContent remote={remote}>
        {(data) => (
          <RequestBody request={data} party={party}>
            {renderActions(data)}
          </RequestBody>
        )}
      </RemoteContent>
    </Screen>
  );
}

function RequestBody({
  request,
  party,
  children,
}: {
  request: Request;
  party: RequestParty;
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatDateTime } = useFormats();
  const { clock } = useDependencies();
  const { mode } = useSession();
  const remoteEvents = useRequestEvents(request);
  const events = remoteEvents.data ?? [];
  const comments = events.filter(({ type }) => type === 'comment').reverse();
  const { category, description, preferredTime, rating } = request;
  const isOverdue = mode === 'staff' && isOverdueRequest(request, clock.getTime());
  const hasWarningChips = request.isEmergency || isOverdue;
  return (
    <>
      <Card>
        <ListRow
          icon={CATEGORY_ICONS[category]}
          title={request.orderSummary?.sellerName ?? t(`requests.categories.${category}`)}
          subtitle={formatDateTime(request.createdAt)}
          trailing={!hasWarningChips && <RequestStatusChip request={request} />}
        />
        {hasWarningChips && (
          <Row isWrapping gap={spacing.small}>
            <RequestStatusChip request={request} />
            {request.isEmergency && <EmergencyChip />}
            {isOverdue && <OverdueChip />}
          </Row>
        )}
        {description ? <Text selectable>{description}</Text> : null}
        <PhotoStrip photos={events.flatMap(({ photos }) => photos)} />
        {preferredTime !== null && (
          <DetailRow label={t('requests.detail.visit')} value={formatDateTime(preferredTime)} />
        )}
        {isOpenRequest(request) && request.isPaid && request.register === 'management' && (
          <DetailRow label={t('requests.detail.dueDate')} value={formatDate(request.dueAt)} />
        )}
        {rating !== null && <RatingStars rating={rating} />}
      </Card>
      {children}
      <StatusTimeline request={request} />
      {!remoteEvents.data && !remoteEvents.error && <Skeleton cardCount={1} />}
      <RetryNotice remote={remoteEvents} message={t('requests.detail.eventsMissing')} />
      {comments.map((comment) => (
        <CommentBubble
          key={comment.id}
          comment={comment}
          register={request.register}
          isOwn={comment.party === party}
        />
      ))}
    </>
  );
}
