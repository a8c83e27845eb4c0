import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { METER_ICONS, useMeterFormats } from '@/app/shared/meters/appearance';
import { Card } from '@/components/Card';
import { DetailRow } from '@/components/DetailRow';
import { useFormats } from '@/components/formats';
import { ListRow } from '@/components/ListRow';

import { getLastValue } from '@/domain/consumption';
import type { Meter } from '@/domain/meter';

export function StaffMeterCard({ meter }: { meter: Meter }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAddress, formatPeriod } = useFormats();
  const { name, formatAmount } = useMeterFormats(meter.kind);
  const { id: meterId, serial, lastPeriod } = meter;
  return (
    <Card onPress={() => navigation.navigate('StaffMeter', { meterId, listedMeter: meter })}>
      <ListRow
        icon={METER_ICONS[meter.kind]}
        title={name}
        subtitle={`${formatAddress(meter.address)} · ${t('meters.serial', { serial })}`}
      />
      <DetailRow
        label={lastPeriod ? formatPeriod(lastPeriod) : t('meters.staff.neverRead')}
        value={formatAmount(getLastValue(meter))}
      />
    </Card>
  );
}
