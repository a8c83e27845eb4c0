import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useChangeRequestStatus } from '@/api/requests';
import type { RouteProps } from '@/app/navigation/types';
import { RequestDetailView } from '@/app/shared/requests/RequestDetailView';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { useDialogs } from '@/components/Dialogs';
import { canChangeStatus, canRateRequest, isOpenRequest, type Request } from '@/domain/request';

import { EmergencyAdvice } from './EmergencyAdvice';
import { RatingPrompt } from './RatingPrompt';

export function RequestDetailScreen({ route }: RouteProps<'RequestDetail'>): ReactElement {
  return (
    <RequestDetailView
      {...route.params}
      party="author"
      renderActions={(request) => <AuthorActions request={request} />}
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
  request: { id: requestId, status: fromStatus },
}: {
  request: Request;
}): ReactElement {
  const { t } = useTranslation();
  const { askConfirmation, showError, showToast } = useDialogs();
  const changeStatus = useChangeRequestStatus();

  async function confirmCancellation(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('requests.detail.cancelTitle'),
      message: t('requests.detail.cancelMessage'),
      confirmLabel: t('requests.detail.cancel'),
      cancelLabel: t('requests.detail.keep'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await changeStatus
      .mutateAsync({ requestId, party: 'author', fromStatus, toStatus: 'cancelled', reason: null })
      .then(() => showToast(t('requests.detail.cancelled')), showError);
  }

  return (
    <Button
      isCompact
      variant="danger"
      label={t('requests.detail.cancel')}
      isLoading={changeStatus.isPending}
      onPress={confirmCancellation}
    />
  );
}
