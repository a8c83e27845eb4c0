import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormats } from '@/components/formats';
import { Row } from '@/components/Stack';
import { StatusChip } from '@/components/StatusChip';
import { Text } from '@/components/Text';
import { getPassStatus, type Pass, type PassStatus } from '@/domain/pass';
import type { GuardPass } from '@/domain/passRules';
import type { Instant } from '@/domain/time';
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

export function PassStatusChip({ pass, now }: { pass: Pass; now: Instant }): ReactElement {
  const { t } = useTranslation();
  const status = pass.rejectionReason === null ? getPassStatus(pass, now) : 'rejected';
  return <StatusChip tone={STATUS_TONES[status]} label={t(`passes.statuses.${status}`)} />;
}

/** The plate and `Today, 18:00 – 23:59`, for a list row. A long range wraps at its dash. */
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
      <Row accessible isWrapping gap={0} style={{ flexShrink: 1 }}>
        <Text>{`${formatDateTime(validFrom)} – `}</Text>
        <Text>{end}</Text>
      </Row>
    </Row>
  );
}
