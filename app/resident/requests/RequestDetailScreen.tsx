import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useChangeRequestStatus } from '@/api/requests';
import type { RouteProps } from '@/app/navigation/types';
import { OwnOrder } from '@/app/resident/services/OwnOrder';
import { RequestDetailView } from '@/app/shared/requests/RequestDetailView';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { useDialogs } from '@/components/Dialogs';
import { canChangeStatus, canRateRequest, isOpenRequest, type Request } from '@/domain/request';

import { EmergencyAdvice } from './EmergencyAdvice';
import { RatingPrompt } from './RatingPrompt';

export function RequestDetailScreen({ route }: RouteProps<'RequestDetail'>): ReactElement {
  const { checkoutTotal, ...params } = route.params;
  return (
    <RequestDetailView
      {...params}
      party="author"
      renderActions={(request) => (
        <>
          {request.orderId && <OwnOrder request={request} checkoutTotal={checkoutTotal} />}
          <AuthorActions request={request} />
        </>
      )}
    />
  );
}

function AuthorActions({ request }: { request: Request }): ReactElement {
  return (
    <>
      {request.isEmergency && isOpenRequest(request) && <EmergencyAdvice />}
      {canRateRequest(request) && (
        <Card>
          <RatingPrompt requestId={request.id} />
        </Card>
      )}
      {canChangeStatus(request.status, 'cancelled', 'author') && <CancelButton request={request} />}
    </>
  );
}

function CancelButton({
  request: { id: requestId, status: fromStatus, orderId },
}: {
  request: Request;
}): ReactElement {
  const { t } = useTranslation();
  const { askConfirmation, showError, showToast } = useDialogs();
  const changeStatus = useChangeRequestStatus();
  const getText = (name: 'cancel' | 'cancelTitle' | 'cancelMessage' | 'cancelled'): string =>
    t(orderId ? `shop.order.${name}` : `requests.detail.${name}`);

  async function confirmCancellation(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: getText('cancelTitle'),
      message: getText('cancelMessage'),
      confirmLabel: getText('cancel'),
      cancelLabel: t('requests.detail.keep'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await changeStatus
      .mutateAsync({ requestId, party: 'author', fromStatus, toStatus: 'cancelled', reason: null })
      .then(() => showToast(getText('cancelled')), showError);
  }

  return (
    <Button
      isCompact
      variant="danger"
      label={getText('cancel')}
      isLoading={changeStatus.isPending}
      onPress={confirmCancellation}
    />
  );
}
