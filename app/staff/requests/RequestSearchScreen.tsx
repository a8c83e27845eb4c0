import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRequestSearch } from '@/api/requestQueue';
import { EmptyState } from '@/components/EmptyState';
import { RecordList } from '@/components/RecordList';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { SearchField } from '@/components/SearchField';
import { useComplex } from '@/lib/session';
import { useDebouncedValue } from '@/lib/useDebouncedValue';

import { StaffRequestCard } from './StaffRequestCard';

export function RequestSearchScreen(): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const searchText = useDebouncedValue(text.trim());
  return (
    <Screen
      title={t('requests.queue.searchTitle')}
      subtitle={useComplex().name}
      band={
        <SearchField
          autoFocus
          label={t('requests.queue.searchLabel')}
          value={text}
          onChange={setText}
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
