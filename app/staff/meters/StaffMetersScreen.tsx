import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useMissingMeters, useSubmissionProgress } from '@/api/staffMeters';
import { ApartmentPicker } from '@/app/staff/apartments/ApartmentPicker';
import { useCurrentPeriod } from '@/app/staff/useCurrentPeriod';
import { Fab } from '@/components/Fab';
import { useFormats } from '@/components/formats';
import { RecordList } from '@/components/RecordList';
import { Screen } from '@/components/Screen';
import { SummaryTiles } from '@/components/SummaryTiles';

import { StaffMeterCard } from './StaffMeterCard';

export function StaffMetersScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatPeriod } = useFormats();
  const period = useCurrentPeriod();
  const progress = useSubmissionProgress(period);
  const meters = useMissingMeters(period);
  const [isPickingApartment, setIsPickingApartment] = useState(false);
  return (
    <Screen
      title={t('meters.title')}
      subtitle={formatPeriod(period)}
      actions={[
        {
          icon: 'tray-arrow-up',
          label: t('imports.titles.meters'),
          onPress: () => navigation.navigate('Import', { kind: 'meters' }),
        },
      ]}
      band={
        <SummaryTiles
          tiles={[
            { value: progress.data?.submittedCount, label: t('meters.staff.submittedCount') },
            { value: progress.data?.missingCount, label: t('meters.staff.missingCount') },
          ]}
        />
      }
    >
      <RecordList
        hasFab
        list={{ ...meters, refresh: () => Promise.all([meters.refresh(), progress.refresh()]) }}
        getSectionTitle={() => t('meters.staff.missingTitle')}
        renderItem={(meter) => <StaffMeterCard meter={meter} />}
        empty={{
          icon: 'gauge',
          title: t('meters.staff.noneMissing'),
          message: t('meters.staff.noneMissingHint'),
        }}
      />
      <Fab
        icon="magnify"
        label={t('meters.staff.findApartment')}
        onPress={() => setIsPickingApartment(true)}
      />
      {isPickingApartment && (
        <ApartmentPicker
          onSelect={({ id: apartmentId, building, number }) =>
            navigation.navigate('ApartmentMeters', { apartmentId, building, number })
          }
          onClose={() => setIsPickingApartment(false)}
        />
      )}
    </Screen>
  );
}
