import type { IconName } from '@/components/Icon';
import type { RequestCategory, RequestStatus } from '@/domain/request';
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
