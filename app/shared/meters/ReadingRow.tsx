import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PhotoStrip } from '@/app/shared/Photos';
import { Card } from '@/components/Card';
import { useFormats } from '@/components/formats';
import { Column, Row } from '@/components/Stack';
import { StatusChip } from '@/components/StatusChip';
import { Text } from '@/components/Text';
import { getEffectiveValue, getReadingPhotos, type Reading } from '@/domain/reading';
import { getDay } from '@/domain/time';
import { createStyles } from '@/styles/theme';
import { spacing } from '@/styles/tokens';

import { useMeterFormats } from './appearance';

/** `action` is a control at the end of the row. */
export function ReadingRow({
  reading,
  action,
}: {
  reading: Reading;
  action?: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDay, timezone } = useFormats();
  const { formatAmount, formatValue } = useMeterFormats(reading.kind);
  const { type, serial, adjustment } = reading;
  const notes = [
    type === 'opening' && t('meters.history.opening', { serial }),
    reading.isRollover && t('meters.history.rollover'),
    adjustment &&
      t('meters.history.adjusted', {
        value: formatValue(reading.valueThousandths),
        reason: adjustment.reason,
      }),
  ].filter(Boolean);
  return (
    <Card>
      <Row gap={spacing.small}>
        <Row accessible isExpanded isWrapping gap={spacing.small}>
          <Column gap={spacing.tiny} style={styles.date}>
            <Text>{formatDay(getDay(reading.submittedAt, timezone))}</Text>
            {reading.needsReview && (
              <StatusChip tone="warning" label={t('meters.history.needsReview')} />
            )}
          </Column>
          <Column gap={0} style={styles.values}>
            <Text variant="title">{formatValue(getEffectiveValue(reading))}</Text>
            {type === 'monthly' && (
              <Text variant="caption" isSecondary>
                +{formatAmount(reading.consumptionThousandths)}
              </Text>
            )}
          </Column>
        </Row>
        {action}
      </Row>
      {notes.length > 0 && (
        <Text variant="caption" isSecondary>
          {notes.join('\n')}
        </Text>
      )}
      <PhotoStrip photos={getReadingPhotos(reading)} />
    </Card>
  );
}

const useStyles = createStyles(() => ({
  date: { flexGrow: 1, flexShrink: 1, alignItems: 'flex-start' },
  values: { marginLeft: 'auto', alignItems: 'flex-end' },
}));
