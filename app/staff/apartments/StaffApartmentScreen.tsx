import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApartment } from '@/api/apartments';
import { useApartmentResidents } from '@/api/memberships';
import { useApartmentBills } from '@/api/staffBills';
import type { RouteProps } from '@/app/navigation/types';
import { StaffBillCard } from '@/app/staff/bills/StaffBillCard';
import { Fab } from '@/components/Fab';
import { useFormats } from '@/components/formats';
import { MenuGroup } from '@/components/MenuGroup';
import { RecordList } from '@/components/RecordList';
import { Screen } from '@/components/Screen';

import { ApartmentResidents } from './ApartmentResidents';

export function StaffApartmentScreen({ route }: RouteProps<'StaffApartment'>): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { formatAddress, formatPeriod } = useFormats();
  const listedApartment = route.params.apartment;
  const apartment = useApartment(listedApartment.id).data ?? listedApartment;
  const { id: apartmentId, building, number, accountNumber } = apartment;
  const residents = useApartmentResidents(apartmentId);
  const bills = useApartmentBills(apartmentId);
  const routeParams = { apartmentId, building, number };
  return (
    <Screen
      title={formatAddress(apartment)}
      subtitle={t('apartments.account', { accountNumber })}
      actions={[
        {
          icon: 'pencil-outline',
          label: t('common.edit'),
          onPress: () => navigate('ApartmentForm', { apartment }),
        },
      ]}
    >
      <RecordList
        hasFab
        list={{ ...bills, refresh: () => Promise.all([bills.refresh(), residents.refresh()]) }}
        header={
          <>
            <ApartmentResidents residents={residents} />
            <MenuGroup
              items={[
                {
                  icon: 'gauge',
                  title: t('home.manage.meters'),
                  onPress: () => navigate('ApartmentMeters', routeParams),
                },
                {
                  icon: 'clipboard-text-outline',
                  title: t('common.tabs.requests'),
                  onPress: () => navigate('ApartmentRequests', routeParams),
                },
              ]}
            />
          </>
        }
        getSectionTitle={(bill) => formatPeriod(bill.period)}
        renderItem={(bill) => <StaffBillCard bill={bill} apartment={apartment} />}
        empty={{
          icon: 'receipt-text-outline',
          title: t('apartments.noBills'),
          message: t('apartments.noBillsHint'),
        }}
      />
      <Fab
        label={t('bills.form.createTitle')}
        onPress={() => navigate('BillForm', { apartment })}
      />
    </Screen>
  );
}
