import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusChip } from '@/components/StatusChip';
import type { Request } from '@/domain/request';

import { getStatusKey, STATUS_TONES } from './appearance';

export function RequestStatusChip({
  request,
}: {
  request: Pick<Request, 'orderId' | 'status'>;
}): ReactElement {
  const { status } = request;
  const { t } = useTranslation();
  return <StatusChip tone={STATUS_TONES[status]} label={t(getStatusKey(request, status))} />;
}

export function EmergencyChip(): ReactElement {
  const { t } = useTranslation();
  return <StatusChip tone="error" icon="alert" label={t('requests.emergency')} />;
}

export function OverdueChip(): ReactElement {
  const { t } = useTranslation();
  return <StatusChip tone="warning" icon="clock-alert-outline" label={t('requests.overdue')} />;
}
