import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDrafts } from '@/api/drafts';
import {
  REQUEST_FILTERS,
  type RequestFilter,
  useOpenOrderCount,
  useOwnRequests,
} from '@/api/requests';
import { useResidenceLabel } from '@/app/shared/useResidenceLabel';
import { ChoiceChips } from '@/components/ChoiceChips';
import type { EmptyStateProps } from '@/components/EmptyState';
import { Fab } from '@/components/Fab';
import { RecordList } from '@/components/RecordList';
import { Screen } from '@/components/Screen';
import { TopTabs } from '@/components/TopTabs';
import type { Draft, DraftOfKind } from '@/domain/draft';
import type { Request, RequestRegister } from '@/domain/request';

import { RequestCard, RequestDraftCard } from './RequestCards';

export function RequestsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('requests.title')} subtitle={useResidenceLabel()}>
      <TopTabs
        tabs={[
          {
            name: 'ManagementRequests',
            label: t('requests.registers.management'),
            content: <ManagementRegister />,
          },
          {
            name: 'ShopRequests',
            label: t('requests.registers.shop'),
            count: useOpenOrderCount(),
            content: <ShopRegister />,
          },
        ]}
      />
    </Screen>
  );
}

function ManagementRegister(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const newRequest = {
    label: t('requests.form.title'),
    onPress: () => navigation.navigate('NewRequest'),
  };
  return (
    <Register
      register="management"
      drafts={useDrafts('request').reverse()}
      fab={<Fab {...newRequest} />}
      empty={{
        icon: 'clipboard-text-outline',
        title: t('requests.empty'),
        message: t('requests.emptyHint'),
        action: newRequest,
      }}
    />
  );
}

function ShopRegister(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Register
      register="shop"
      empty={{
        icon: 'package-variant-closed',
        title: t('requests.noOrders'),
        message: t('requests.noOrdersHint'),
        action: {
          label: t('requests.openShop'),
          onPress: () => navigation.navigate('Tabs', { screen: 'Services' }),
        },
      }}
    />
  );
}

interface RegisterProps {
  register: RequestRegister;
  drafts?: DraftOfKind<'request'>[];
  empty: EmptyStateProps;
  fab?: ReactElement;
}

function isDraft(row: Request | Draft): row is Draft {
  return 'refusal' in row;
}

function Register({ register, drafts = [], empty, fab }: RegisterProps): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<RequestFilter>('all');
  const requests = useOwnRequests(register, filter);
  const rows = drafts.length > 0 ? [...drafts, ...(requests.data ?? [])] : requests.data;
  const isEmpty = filter === 'all' && rows?.length === 0;
  return (
    <>
      <RecordList<Request | DraftOfKind<'request'>>
        hasFab={!isEmpty && fab !== undefined}
        list={{
          ...requests,
          data: rows,
          error: requests.data || drafts.length === 0 ? requests.error : null,
        }}
        header={
          !isEmpty && (
            <ChoiceChips
              choices={REQUEST_FILTERS.map((value) => ({
                value,
                label: t(`requests.filters.${value}`),
              }))}
              value={filter}
              onChange={setFilter}
            />
          )
        }
        renderItem={(row) =>
          isDraft(row) ? <RequestDraftCard draft={row} /> : <RequestCard request={row} />
        }
        empty={
          isEmpty
            ? empty
            : {
                icon: 'filter-outline',
                title: t('requests.noMatches'),
                message: t('requests.noMatchesHint'),
              }
        }
      />
      {!isEmpty && fab}
    </>
  );
}
