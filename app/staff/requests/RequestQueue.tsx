import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  QUEUE_FILTERS,
  type QueueFilter,
  useRequestQueue,
  useRequestQueueCount,
} from '@/api/requestQueue';
import { ApartmentPicker } from '@/app/staff/apartments/ApartmentPicker';
import { ChoiceChips } from '@/components/ChoiceChips';
import { Fab } from '@/components/Fab';
import { RecordList } from '@/components/RecordList';
import type { TopTab } from '@/components/TopTabs';

import { StaffRequestCard } from './StaffRequestCard';

export function useRequestQueueTab(): TopTab {
  const { t } = useTranslation();
  return {
    name: 'RequestQueue',
    label: t('requests.title'),
    count: useRequestQueueCount(),
    content: <RequestQueue />,
  };
}

function RequestQueue(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [filter, setFilter] = useState<QueueFilter>('open');
  const [isPickingApartment, setIsPickingApartment] = useState(false);
  return (
    <>
      <RecordList
        hasFab
        list={useRequestQueue(filter)}
        header={
          <ChoiceChips
            choices={QUEUE_FILTERS.map((value) => ({
              value,
              label: t(`requests.filters.${value}`),
            }))}
            value={filter}
            onChange={setFilter}
          />
        }
        renderItem={(request) => <StaffRequestCard request={request} />}
        empty={{
          icon: 'clipboard-check-outline',
          title: t('requests.queue.empty'),
          message: t('requests.queue.emptyHint'),
        }}
      />
      <Fab
        icon="phone-plus"
        label={t('requests.caller.title')}
        onPress={() => setIsPickingApartment(true)}
      />
      {isPickingApartment && (
        <ApartmentPicker
          onSelect={({ id: apartmentId, building, number }) =>
            navigation.navigate('FileRequest', { apartmentId, building, number })
          }
          onClose={() => setIsPickingApartment(false)}
        />
      )}
    </>
  );
}
