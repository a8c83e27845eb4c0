import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RouteProps } from '@/app/navigation/types';
import { MeterHistoryView } from '@/app/shared/meters/MeterHistoryView';
import { MeterLoader } from '@/app/shared/meters/MeterLoader';
import { useCurrentPeriod } from '@/app/staff/useCurrentPeriod';
import { type ButtonProps, ButtonRow } from '@/components/Button';
import { useFormats } from '@/components/formats';
import { IconButton } from '@/components/IconButton';
import { canAdjustReading, findSummary } from '@/domain/consumption';
import type { Meter } from '@/domain/meter';

export function StaffMeterScreen({ route }: RouteProps<'StaffMeter'>): ReactElement {
  return <MeterLoader {...route.params}>{(meter) => <StaffMeter meter={meter} />}</MeterLoader>;
}

function StaffMeter({ meter }: { meter: Meter }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatPeriod } = useFormats();
  const currentPeriod = useCurrentPeriod();

  const meterParams = { meterId: meter.id, listedMeter: meter };
  const buttons: ButtonProps[] = [
    {
      label: t('meters.staff.replace'),
      variant: 'tonal',
      onPress: () => navigation.navigate('ReplaceMeter', { meter }),
    },
  ];
  if (!findSummary(meter, currentPeriod)) {
    buttons.push({
      label: t('meters.staff.record'),
      onPress: () => navigation.navigate('StaffReading', { ...meterParams, reading: null }),
    });
  }

  return (
    <MeterHistoryView
      meter={meter}
      footer={meter.isActive && <ButtonRow buttons={buttons} />}
      renderReadingAction={(reading) =>
        canAdjustReading(meter, reading) && (
          <IconButton
            icon="pencil-outline"
            label={`${t('meters.staff.adjust')}: ${formatPeriod(reading.period)}`}
            onPress={() => navigation.navigate('StaffReading', { ...meterParams, reading })}
          />
        )
      }
    />
  );
}
