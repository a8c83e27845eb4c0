import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMeters } from '@/api/meters';
import type { RouteProps } from '@/app/navigation/types';
import { Fab } from '@/components/Fab';
import { useFormats } from '@/components/formats';
import { RecordList } from '@/components/RecordList';
import { Screen } from '@/components/Screen';

import { StaffMeterCard } from './StaffMeterCard';

export function ApartmentMetersScreen({
  route: { params },
}: RouteProps<'ApartmentMeters'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title={t('meters.title')} subtitle={useFormats().formatAddress(params)}>
      <RecordList
        hasFab
        list={useMeters(params.apartmentId)}
        renderItem={(meter) => <StaffMeterCard meter={meter} />}
        empty={{
          icon: 'gauge',
          title: t('meters.staff.apartmentEmpty'),
          message: t('meters.staff.apartmentEmptyHint'),
        }}
      />
      <Fab label={t('meters.staff.add')} onPress={() => navigation.navigate('AddMeter', params)} />
    </Screen>
  );
}
