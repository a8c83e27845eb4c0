import { keepPreviousData } from '@tanstack/react-query';
import { documentId, where } from 'firebase/firestore';
import { useMemo } from 'react';

import { type Complex, COMPLEXES } from '@/domain/complex';
import { type Membership, MEMBERSHIPS } from '@/domain/membership';
import type { RemoteData } from '@/domain/remoteData';
import { type User, USERS } from '@/domain/user';
import { SESSION_KEY } from '@/lib/queryCache';
import type { Account } from '@/lib/session';

import { createLiveQuery } from './core/lists';
import { createRecordQuery, type QueryDefinition, useRemoteData } from './core/queries';

const MEMBERSHIP_LIMIT = 100;
/** The most values that a Firestore `in` filter takes. */
const COMPLEX_LIMIT = 30;

export function createUserQuery(userId: string): QueryDefinition<User> {
  return createRecordQuery([SESSION_KEY, 'user'], USERS, userId);
}

export function createOwnMembershipsQuery(userId: string): QueryDefinition<Membership[]> {
  return createLiveQuery(
    {
      queryKey: [SESSION_KEY, 'memberships'],
      collection: MEMBERSHIPS,
      filters: [where('userId', '==', userId)],
      order: [['createdAt', 'desc']],
    },
    MEMBERSHIP_LIMIT,
  );
}

function createOwnComplexesQuery(user: User | undefined): QueryDefinition<Complex[]> {
  const complexIds = [
    ...new Set([...(user?.residentComplexIds ?? []), ...(user?.roleComplexIds ?? [])]),
  ].slice(0, COMPLEX_LIMIT);
  const queryKey = [SESSION_KEY, 'complexes', complexIds];
  if (complexIds.length === 0)
    return { queryKey, enabled: user !== undefined, fetchData: () => Promise.resolve([]) };
  return {
    ...createLiveQuery(
      {
        queryKey,
        collection: COMPLEXES,
        filters: [where(documentId(), 'in', complexIds)],
        order: [],
      },
      COMPLEX_LIMIT,
    ),
    placeholderData: keepPreviousData,
  };
}

/** The profile, memberships and complexes, live: an approval or a removed role takes effect at once. */
export function useAccount(userId: string): RemoteData<Account> {
  const user = useRemoteData(createUserQuery(userId));
  const memberships = useRemoteData(createOwnMembershipsQuery(userId));
  const complexes = useRemoteData(createOwnComplexesQuery(user.data));
  const account = useMemo(
    () =>
      user.data &&
      memberships.data &&
      complexes.data && {
        user: user.data,
        memberships: memberships.data,
        complexes: complexes.data,
      },
    [user.data, memberships.data, complexes.data],
  );
  return {
    data: account,
    error: user.error ?? memberships.error ?? complexes.error,
    updatedAt: user.updatedAt,
    refresh: () => Promise.all([user.refresh(), memberships.refresh(), complexes.refresh()]),
  };
}
