import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { useComplex } from '@/lib/session';

import { ApartmentMatches, ApartmentSearchField } from './ApartmentSearch';

export function ApartmentSearchScreen(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const [searchText, setSearchText] = useState('');
  return (
    <Screen
      title={t('apartments.search.title')}
      subtitle={useComplex().name}
      band={<ApartmentSearchField onSearch={setSearchText} />}
    >
      <ScrollContent>
        {searchText ? (
          <ApartmentMatches
            searchText={searchText}
            onSelect={(apartment) => navigate('StaffApartment', { apartment })}
          />
        ) : (
          <EmptyState
            icon="magnify"
            title={t('apartments.search.prompt')}
            message={t('apartments.search.hint')}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
