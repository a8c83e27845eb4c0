import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { useComplex } from '@/lib/session';

import { ApartmentSearch } from './ApartmentSearch';

export function ApartmentSearchScreen(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <Screen title={t('apartments.search.title')} subtitle={useComplex().name}>
      <ScrollContent>
        <ApartmentSearch onSelect={(apartment) => navigate('StaffApartment', { apartment })} />
      </ScrollContent>
    </Screen>
  );
}
