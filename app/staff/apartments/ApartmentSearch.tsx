import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type ApartmentMatch, useApartmentSearch } from '@/api/apartments';
import { DebouncedSearchField } from '@/app/shared/DebouncedSearchField';
import { EmptyState } from '@/components/EmptyState';
import { useFormats } from '@/components/formats';
import { MenuGroup } from '@/components/MenuGroup';
import { MissingData, StaleDataNote } from '@/components/RemoteStates';
import { Text } from '@/components/Text';

interface ApartmentSearchProps {
  onSelect(apartment: ApartmentMatch): void;
}

/** A search field and its results, for a scrolling screen or a sheet. */
export function ApartmentSearch({ onSelect }: ApartmentSearchProps): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  return (
    <>
      <DebouncedSearchField
        autoFocus
        label={t('apartments.search.label')}
        onSearch={setSearchText}
      />
      {searchText ? (
        <SearchResults text={searchText} onSelect={onSelect} />
      ) : (
        <Text isSecondary>{t('apartments.search.hint')}</Text>
      )}
    </>
  );
}

function SearchResults({ text, onSelect }: ApartmentSearchProps & { text: string }): ReactElement {
  const { t } = useTranslation();
  const { formatAddress } = useFormats();
  const matches = useApartmentSearch(text);
  if (!matches.data) return <MissingData remote={matches} />;
  return (
    <>
      <StaleDataNote remote={matches} />
      {matches.data.length === 0 ? (
        <EmptyState
          icon="magnify"
          title={t('common.nothingFound')}
          message={t('common.nothingFoundHint')}
        />
      ) : (
        <MenuGroup
          items={matches.data.map((match) => ({
            icon: match.residentName ? 'account-outline' : 'door',
            title: formatAddress(match),
            subtitle:
              match.residentName ?? t('apartments.account', { accountNumber: match.accountNumber }),
            onPress: () => onSelect(match),
          }))}
        />
      )}
    </>
  );
}
