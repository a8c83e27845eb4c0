import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { METER_ICONS, useMeterFormats } from '@/app/shared/meters/appearance';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { Column, Row } from '@/components/Stack';
import { StatusChip } from '@/components/StatusChip';
import { Text } from '@/components/Text';
import { useIsTextLarge } from '@/components/useIsTextLarge';
import { getBaseline } from '@/domain/consumption';
import type { Meter, ReadingSummary } from '@/domain/meter';
import type { Thousandths } from '@/domain/reading';
import type { Period } from '@/domain/time';
import { useIsOnline } from '@/lib/useIsOnline';
import { size, spacing } from '@/styles/tokens';

export function MeterCard({
  meter,
  period,
  children,
}: {
  meter: Meter;
  period: Period;
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name, formatAmount } = useMeterFormats(meter.kind);
  const isTextLarge = useIsTextLarge();
  const historyLabel = t('meters.form.openHistory', { meter: name });

  function openHistory(): void {
    navigation.navigate('MeterHistory', { meterId: meter.id, listedMeter: meter });
  }

  return (
    <Card>
      <Row gap={0}>
        <Column isExpanded>
          <ListRow
            icon={METER_ICONS[meter.kind]}
            title={name}
            subtitle={t('meters.lastValue', {
              serial: meter.serial,
              value: formatAmount(getBaseline(meter, period)),
            })}
            reservedWidth={size.touchTarget}
          />
        </Column>
        {!isTextLarge && <IconButton icon="chart-bar" label={historyLabel} onPress={openHistory} />}
      </Row>
      {children}
      {isTextLarge && (
        <Button
          isCompact
          variant="text"
          label={t('meters.history.title')}
          accessibleName={historyLabel}
          onPress={openHistory}
        />
      )}
    </Card>
  );
}

interface SentValueProps {
  value: string;
  note: string;
  chip: ReactElement;
  children?: ReactNode;
}

function SentValue({ value, note, chip, children }: SentValueProps): ReactElement {
  return (
    <Row isSpread isWrapping gap={spacing.small}>
      <Column gap={2} style={{ flexShrink: 1 }}>
        <Row isWrapping gap={spacing.small}>
          <Text variant="section" role="none">
            {value}
          </Text>
          {chip}
        </Row>
        <Text variant="caption" isSecondary>
          {note}
        </Text>
      </Column>
      {children}
    </Row>
  );
}

export function QueuedValue({ meter, value }: { meter: Meter; value: Thousandths }): ReactElement {
  const { t } = useTranslation();
  return (
    <SentValue
      value={useMeterFormats(meter.kind).formatValue(value)}
      note={t(useIsOnline() ? 'drafts.sending' : 'drafts.waiting')}
      chip={<StatusChip tone="neutral" label={t('drafts.draft')} />}
    />
  );
}

interface SubmittedValueProps {
  meter: Meter;
  summary: ReadingSummary;
  /** Omitted outside the window. */
  onCorrect?(): void;
}

export function SubmittedValue({ meter, summary, onCorrect }: SubmittedValueProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, formatValue } = useMeterFormats(meter.kind);
  const usage = t('meters.used', { amount: formatAmount(summary.consumptionThousandths) });
  return (
    <SentValue
      value={formatValue(summary.valueThousandths)}
      note={summary.isLocked ? `${usage} · ${t('meters.form.locked')}` : usage}
      chip={<StatusChip tone="success" label={t('meters.form.submitted')} />}
    >
      {onCorrect && !summary.isLocked && (
        <Button isCompact variant="tonal" label={t('meters.form.correct')} onPress={onCorrect} />
      )}
    </SentValue>
  );
}
