import { useTranslation } from 'react-i18next';

import { useFormats } from '@/components/formats';
import type { IconName } from '@/components/Icon';
import { METER_UNITS, type MeterKind } from '@/domain/meter';
import { formatReading, type Thousandths } from '@/domain/reading';

export const METER_ICONS: Record<MeterKind, IconName> = {
  cold_water: 'water-outline',
  hot_water: 'water-thermometer-outline',
  electricity_day: 'flash-outline',
  electricity_night: 'weather-night',
  gas: 'fire',
  heat: 'radiator',
};

interface MeterFormats {
  name: string;
  unit: string;
  /** `120.000` */
  formatValue(value: Thousandths): string;
  /** `120.000 m³`, which never wraps. */
  formatAmount(value: Thousandths): string;
}

export function useMeterFormats(kind: MeterKind): MeterFormats {
  const { t } = useTranslation();
  const { language } = useFormats();
  const unit = t(`meters.units.${METER_UNITS[kind]}`);
  return {
    name: t(`meters.kinds.${kind}`),
    unit,
    formatValue: (value) => formatReading(value, language),
    formatAmount: (value) => `${formatReading(value, language)}\u00A0${unit}`,
  };
}
