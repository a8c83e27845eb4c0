import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApartmentRequests } from '@/api/requestQueue';
import type { RouteProps } from '@/app/navigation/types';
import { Fab } from '@/components/Fab';
import { useFormats } from '@/components/formats';
import { RecordList } from '@/components/RecordList';
import { Screen } from '@/components/Screen';

import { StaffRequestCard } from './StaffRequestCard';

export function ApartmentRequestsScreen({
  route: { params },
}: RouteProps<'ApartmentRequests'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title={t('requests.title')} subtitle={useFormats().formatAddress(params)}>
      <RecordList
        hasFab
        list={useApartmentRequests(params.apartmentId)}
        renderItem={(request) => <StaffRequestCard request={request} />}
        empty={{
          icon: 'clipboard-check-outline',
          title: t('requests.queue.empty'),
          message: t('requests.queue.apartmentEmptyHint'),
        }}
      />
      <Fab
        icon="phone-plus"
        label={t('requests.caller.title')}
        onPress={() => navigation.navigate('FileRequest', params)}
      />
    </Screen>
  );
}
