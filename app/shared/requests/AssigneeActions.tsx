import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useChangeRequestStatus } from '@/api/requests';
import { type ButtonProps, ButtonRow } from '@/components/Button';
import { useDialogs } from '@/components/Dialogs';
import { ReasonSheet } from '@/components/ReasonSheet';
import { canChangeStatus, type Request, type RequestStatus } from '@/domain/request';

import { getStatusKey } from './appearance';

const FORWARD_STATUSES = ['accepted', 'in_progress', 'done'] as const;

interface AssigneeActionsProps {
  request: Pick<Request, 'id' | 'number' | 'status' | 'orderId'>;
  rejectionReasons: string[];
}

/** One tap to the next status, and Reject while that is allowed. Draws nothing for a closed request. */
export function AssigneeActions({
  request,
  rejectionReasons,
}: AssigneeActionsProps): ReactElement | null {
  const { t } = useTranslation();
  const { showError, showToast } = useDialogs();
  const mutation = useChangeRequestStatus();
  const [isRejecting, setIsRejecting] = useState(false);
  const { id: requestId, number, status: fromStatus } = request;
  const nextStatus = FORWARD_STATUSES.find((status) =>
    canChangeStatus(fromStatus, status, 'assignee'),
  );
  if (!nextStatus) return null;

  async function changeStatus(toStatus: RequestStatus, reason: string | null): Promise<void> {
    await mutation.mutateAsync({ requestId, party: 'assignee', fromStatus, toStatus, reason });
    showToast(t('requests.queue.changed', { number, status: t(getStatusKey(request, toStatus)) }));
  }

  const canReject = canChangeStatus(fromStatus, 'rejected', 'assignee');
  const nextButton: ButtonProps = {
    label: t(`requests.actions.${nextStatus}`),
    variant: canReject ? 'primary' : 'tonal',
    isLoading: mutation.isPending && !isRejecting,
    onPress: () => changeStatus(nextStatus, null).catch(showError),
  };
  const rejectButton: ButtonProps = {
    label: t('common.reject'),
    variant: 'tonal',
    onPress: () => setIsRejecting(true),
  };
  return (
    <>
      <ButtonRow buttons={canReject ? [rejectButton, nextButton] : [nextButton]} />
      {isRejecting && (
        <ReasonSheet
          title={t('requests.queue.rejectTitle')}
          presetReasons={rejectionReasons}
          submitLabel={t('common.reject')}
          onSubmit={(reason) => changeStatus('rejected', reason)}
          onClose={() => setIsRejecting(false)}
        />
      )}
    </>
  );
}
