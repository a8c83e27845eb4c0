import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormats } from '@/components/formats';
import { Row } from '@/components/Stack';
import { StatusChip } from '@/components/StatusChip';
import { Text } from '@/components/Text';
import type { PassStatus } from '@/domain/pass';
import type { GuardPass } from '@/domain/passRules';
import type { Tone } from '@/styles/palette';
import { spacing } from '@/styles/tokens';

import { PlateBadge } from './PlateBadge';

const STATUS_TONES: Record<PassStatus | 'rejected', Tone> = {
  pending: 'warning',
  active: 'success',
  used: 'info',
  expired: 'neutral',
  revoked: 'neutral',
  rejected: 'error',
};

export function PassStatusChip({
  status,
  isRejected,
}: {
  status: PassStatus;
  isRejected?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const shownStatus = isRejected ? 'rejected' : status;
  return (
    <StatusChip tone={STATUS_TONES[shownStatus]} label={t(`passes.statuses.${shownStatus}`)} />
  );
}

/** The plate and `Today, 18:00 – 23:59`, for a list row. */
export function PassSummary({
  pass: { plate, validFrom, validTo },
}: {
  pass: GuardPass;
}): ReactElement {
  const { formatDate, formatDateTime, formatTime } = useFormats();
  const end =
    formatDate(validFrom) === formatDate(validTo) ? formatTime(validTo) : formatDateTime(validTo);
  return (
    <Row isWrapping gap={spacing.small}>
      {plate && <PlateBadge plate={plate} />}
      <Text>{`${formatDateTime(validFrom)} – ${end}`}</Text>
    </Row>
  );
}
