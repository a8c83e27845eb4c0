import type { IconName } from '@/components/Icon';
import type { Request, RequestCategory, RequestStatus } from '@/domain/request';
import type { Tone } from '@/styles/palette';

export const CATEGORY_ICONS: Record<RequestCategory, IconName> = {
  plumbing: 'pipe-leak',
  electrical: 'lightbulb-outline',
  heating: 'radiator',
  lift: 'elevator-passenger-outline',
  entrance: 'door',
  cleaning: 'broom',
  yard: 'tree-outline',
  other: 'message-text-outline',
  order: 'package-variant-closed',
};

export const STATUS_TONES: Record<RequestStatus, Tone> = {
  new: 'warning',
  accepted: 'info',
  in_progress: 'info',
  done: 'success',
  cancelled: 'neutral',
  rejected: 'error',
};

/** An order has its own status names, because in Russian they differ in gender from a request's. */
export function getStatusKey(
  { orderId }: Pick<Request, 'orderId'>,
  status: RequestStatus,
): `${'shop' | 'requests'}.statuses.${RequestStatus}` {
  return orderId ? `shop.statuses.${status}` : `requests.statuses.${status}`;
}
