import { where } from 'firebase/firestore';

import { ACTIVITY_ENTRIES, type ActivityEntry } from '@/domain/activity';
import {
  type ComplexSettings,
  getSetupStatusContract,
  saveComplexSettingsContract,
  type SetupStatus,
} from '@/domain/operations/complex';
import type { RemoteData, RemoteList } from '@/domain/remoteData';
import { useComplex } from '@/lib/session';

import { type ListDefinition, useLiveList } from './core/lists';
import { callOperation, type Mutation, useOperation } from './core/operations';
import { useRemoteData } from './core/queries';

export const COMPLEX_KEY = 'complex';

export type ActivityFilter = ActivityEntry['subject'] | 'all';

export function createActivityList(
  complexId: string,
  filter: ActivityFilter,
): ListDefinition<ActivityEntry> {
  return {
    queryKey: [COMPLEX_KEY, complexId, 'activity', filter],
    collection: ACTIVITY_ENTRIES,
    filters: [
      where('complexId', '==', complexId),
      ...(filter === 'all' ? [] : [where('subject', '==', filter)]),
    ],
    order: [['at', 'desc']],
  };
}

export function useActivityEntries(filter: ActivityFilter): RemoteList<ActivityEntry> {
  return useLiveList(createActivityList(useComplex().id, filter));
}

export function useSetupStatus(): RemoteData<SetupStatus> {
  const complexId = useComplex().id;
  return useRemoteData({
    queryKey: [COMPLEX_KEY, complexId, 'setup'],
    fetchData: (backend) => callOperation(backend, getSetupStatusContract, { complexId }),
  });
}

export function useSaveComplexSettings(): Mutation<ComplexSettings & { complexId: string }> {
  return useOperation(saveComplexSettingsContract);
}
