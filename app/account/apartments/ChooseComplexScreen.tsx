import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useComplexSearch } from '@/api/memberships';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { RecordList } from '@/components/RecordList';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { useDebouncedValue } from '@/lib/useDebouncedValue';

export function ChooseComplexScreen(): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  return (
    <Screen
      title={t('memberships.link.chooseComplex')}
      band={<SearchField label={t('common.search')} value={searchText} onChange={setSearchText} />}
    >
      <ComplexList namePrefix={useDebouncedValue(searchText)} />
    </Screen>
  );
}

/** Memoised, so that a keystroke in the search field does not render it. */
const ComplexList = memo(function ComplexList({ namePrefix }: { namePrefix: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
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
  );
});
