import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';

import { useAcceptReading, useFlaggedReadingCount, useFlaggedReadings } from '@/api/staffMeters';
import { METER_ICONS, useMeterFormats } from '@/app/shared/meters/appearance';
import { PhotoStrip } from '@/app/shared/Photos';
import { ButtonRow } from '@/components/Button';
import { Card } from '@/components/Card';
import { DetailRow } from '@/components/DetailRow';
import { useDialogs } from '@/components/Dialogs';
import { useFormats } from '@/components/formats';
import { ListRow } from '@/components/ListRow';
import { RecordList } from '@/components/RecordList';
import { Text } from '@/components/Text';
import type { TopTab } from '@/components/TopTabs';
import { getReadingPhotos, type Reading } from '@/domain/reading';

export function useReadingQueueTab(): TopTab {
  const { t } = useTranslation();
  return {
    name: 'ReadingQueue',
    label: t('meters.staff.queueTab'),
    count: useFlaggedReadingCount(),
    content: <ReadingQueue />,
  };
}

function ReadingQueue(): ReactElement {
  const { t } = useTranslation();
  return (
    <RecordList
      list={useFlaggedReadings()}
      renderItem={(reading) => <FlaggedReadingCard reading={reading} />}
      empty={{
        icon: 'gauge',
        title: t('meters.staff.queueEmpty'),
        message: t('meters.staff.queueEmptyHint'),
      }}
    />
  );
}

function FlaggedReadingCard({ reading }: { reading: Reading }): ReactElement {
  const { id: readingId, complexId, meterId, kind, serial } = reading;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showError, showToast } = useDialogs();
  const { formatAddress, formatPeriod } = useFormats();
  const { name, formatAmount } = useMeterFormats(kind);
  const acceptReading = useAcceptReading();
  return (
    <Card
      onPress={() => navigation.navigate('StaffMeter', { meterId })}
      actions={
        <>
          <PhotoStrip photos={getReadingPhotos(reading)} />
          <ButtonRow
            buttons={[
              {
                label: t('meters.staff.adjust'),
                variant: 'tonal',
                onPress: () => navigation.navigate('StaffReading', { meterId, reading }),
              },
              {
                label: t('meters.staff.accept'),
                isLoading: acceptReading.isPending,
                onPress: () =>
                  acceptReading
                    .mutateAsync({ complexId, readingId })
                    .then(() => showToast(t('meters.staff.accepted')), showError),
              },
            ]}
          />
        </>
      }
    >
      <ListRow
        icon={METER_ICONS[kind]}
        tone="warning"
        title={name}
        subtitle={`${formatAddress(reading.address)} · ${t('meters.serial', { serial })}`}
      />
      <DetailRow
        label={t('meters.staff.submittedValue')}
        value={formatAmount(reading.valueThousandths)}
      />
      <DetailRow
        isTotal
        label={t('meters.staff.consumption')}
        value={`+${formatAmount(reading.consumptionThousandths)}`}
      />
      <Divider />
      <Text variant="caption" isSecondary>
        {t('meters.staff.earlierConsumption')}
      </Text>
      {reading.earlierConsumptions.map(({ period, consumptionThousandths }) => (
        <DetailRow
          key={period}
          label={formatPeriod(period)}
          value={`+${formatAmount(consumptionThousandths)}`}
        />
      ))}
    </Card>
  );
}
