import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { PhotoStrip } from '@/app/shared/Photos';
import { Card } from '@/components/Card';
import { useFormats } from '@/components/formats';
import { Column, Row } from '@/components/Stack';
import { StatusChip } from '@/components/StatusChip';
import { Text } from '@/components/Text';
import { getEffectiveValue, getReadingPhotos, type Reading } from '@/domain/reading';
import { getDay } from '@/domain/time';
import { createStyles } from '@/styles/theme';
import { size, spacing } from '@/styles/tokens';

import { useMeterFormats } from './appearance';

/** The window width at which a date and a seven-digit value fit side by side. */
const MINIMUM_LINE_WIDTH = 300;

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
  const { width, fontScale } = useWindowDimensions();
  const isStacked = width - (action ? size.touchTarget : 0) < MINIMUM_LINE_WIDTH * fontScale;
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
        <Column accessible isExpanded gap={spacing.tiny} style={!isStacked && styles.line}>
          <Text style={!isStacked && styles.date}>
            {formatDay(getDay(reading.submittedAt, timezone))}
          </Text>
          <Column gap={0} style={!isStacked && styles.values}>
            <Text variant="title">{formatValue(getEffectiveValue(reading))}</Text>
            {type === 'monthly' && (
              <Text variant="caption" isSecondary>
                +{formatAmount(reading.consumptionThousandths)}
              </Text>
            )}
          </Column>
        </Column>
        {action}
      </Row>
      {reading.needsReview && (
        <Row>
          <StatusChip tone="warning" label={t('meters.history.needsReview')} />
        </Row>
      )}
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
  line: { flexDirection: 'row', alignItems: 'center' },
  date: { flex: 1 },
  values: { alignItems: 'flex-end' },
}));
