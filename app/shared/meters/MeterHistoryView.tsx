import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useReadingHistory } from '@/api/meters';
import { useFormats } from '@/components/formats';
import { RecordList } from '@/components/RecordList';
import { Screen } from '@/components/Screen';
import { SummaryTiles } from '@/components/SummaryTiles';
import { getLastValue } from '@/domain/consumption';
import type { Meter } from '@/domain/meter';
import type { Reading } from '@/domain/reading';

import { METER_ICONS, useMeterFormats } from './appearance';
import { ConsumptionChart } from './ConsumptionChart';
import { ReadingRow } from './ReadingRow';

interface MeterHistoryViewProps {
  meter: Meter;
  footer?: ReactNode;
  renderReadingAction?(reading: Reading): ReactNode;
}

/** A meter's chart and readings, for residents and, with their controls, for staff. */
export function MeterHistoryView({
  meter,
  footer,
  renderReadingAction,
}: MeterHistoryViewProps): ReactElement {
  const { t } = useTranslation();
  const { formatAddress, formatPeriod } = useFormats();
  const { name, unit, formatValue } = useMeterFormats(meter.kind);
  const readings = useReadingHistory(meter);
  const tiles = [
    { value: formatValue(getLastValue(meter)), label: t('meters.history.lastReading', { unit }) },
    ...meter.recentReadings.slice(0, 1).map(({ period, consumptionThousandths }) => ({
      value: formatValue(consumptionThousandths),
      label: t('meters.history.monthlyUse', { period: formatPeriod(period) }),
    })),
  ];
  return (
    <Screen
      title={name}
      subtitle={`${t('meters.serial', { serial: meter.serial })} · ${formatAddress(meter.address)}`}
      band={<SummaryTiles tiles={tiles} />}
      footer={footer}
    >
      <RecordList
        list={readings}
        header={readings.data && <ConsumptionChart kind={meter.kind} readings={readings.data} />}
        getSectionTitle={() => t('meters.history.title')}
        renderItem={(reading) => (
          <ReadingRow reading={reading} action={renderReadingAction?.(reading)} />
        )}
        empty={{
          icon: METER_ICONS[meter.kind],
          title: t('meters.history.empty'),
          message: t('meters.history.emptyHint'),
        }}
      />
    </Screen>
  );
}
