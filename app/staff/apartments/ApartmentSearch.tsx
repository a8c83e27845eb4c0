import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type ApartmentMatch, useApartmentSearch } from '@/api/apartments';
import { DebouncedSearchField } from '@/app/shared/DebouncedSearchField';
import { EmptyState } from '@/components/EmptyState';
import { useFormats } from '@/components/formats';
import { MenuGroup } from '@/components/MenuGroup';
import { MissingData, StaleDataNote } from '@/components/RemoteStates';

export function ApartmentSearchField({ onSearch }: { onSearch(text: string): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <DebouncedSearchField autoFocus label={t('apartments.search.label')} onSearch={onSearch} />
  );
}

interface ApartmentMatchesProps {
  searchText: string;
  onSelect(apartment: ApartmentMatch): void;
}

/** The results of a search, for a scrolling screen or a sheet. */
export function ApartmentMatches({ searchText, onSelect }: ApartmentMatchesProps): ReactElement {
  const { t } = useTranslation();
  const { formatAddress } = useFormats();
  const matches = useApartmentSearch(searchText);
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
