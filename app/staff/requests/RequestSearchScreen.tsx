import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRequestSearch } from '@/api/requestQueue';
import { DebouncedSearchField } from '@/app/shared/DebouncedSearchField';
import { EmptyState } from '@/components/EmptyState';
import { RecordList } from '@/components/RecordList';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { useComplex } from '@/lib/session';

import { StaffRequestCard } from './StaffRequestCard';

export function RequestSearchScreen(): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  return (
    <Screen
      title={t('requests.queue.searchTitle')}
      subtitle={useComplex().name}
      band={
        <DebouncedSearchField
          autoFocus
          label={t('requests.queue.searchLabel')}
          onSearch={setSearchText}
        />
      }
    >
      {searchText ? (
        <SearchResults text={searchText} />
      ) : (
        <ScrollContent>
          <EmptyState
            icon="magnify"
            title={t('requests.queue.searchPrompt')}
            message={t('requests.queue.searchHint')}
          />
        </ScrollContent>
      )}
    </Screen>
  );
}

function SearchResults({ text }: { text: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <RecordList
      list={useRequestSearch(text)}
      renderItem={(request) => <StaffRequestCard request={request} />}
      empty={{
        icon: 'magnify',
        title: t('common.nothingFound'),
        message: t('requests.queue.searchHint'),
      }}
    />
  );
}
