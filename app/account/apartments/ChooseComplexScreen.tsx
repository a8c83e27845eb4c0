import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useComplexSearch } from '@/api/memberships';
import { DebouncedSearchField } from '@/app/shared/DebouncedSearchField';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { RecordList } from '@/components/RecordList';
import { Screen } from '@/components/Screen';

export function ChooseComplexScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [namePrefix, setNamePrefix] = useState('');
  return (
    <Screen
      title={t('memberships.link.chooseComplex')}
      band={<DebouncedSearchField label={t('common.search')} onSearch={setNamePrefix} />}
    >
      <RecordList
        list={useComplexSearch(namePrefix)}
        renderItem={(complex) => (
          <Card onPress={() => navigation.navigate('LinkApartment', { complex }, { pop: true })}>
            <ListRow icon="home-city-outline" title={complex.name} subtitle={complex.address} />
          </Card>
        )}
        empty={
          namePrefix
            ? {
                icon: 'magnify',
                title: t('common.nothingFound'),
                message: t('common.nothingFoundHint'),
              }
            : {
                icon: 'home-city-outline',
                title: t('memberships.link.noComplexes'),
                message: t('memberships.link.noComplexesHint'),
              }
        }
      />
    </Screen>
  );
}
