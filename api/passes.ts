import { where } from 'firebase/firestore';

import {
  createPassContract,
  type PassContent,
  reviewPassContract,
  type ReviewPassInput,
  revokePassContract,
} from '@/domain/operations/passes';
import { type Pass, PASS_ENTRIES, type PassEntry, PASSES } from '@/domain/pass';
import type { RemoteData, RemoteList } from '@/domain/remoteData';
import type { Instant } from '@/domain/time';
import { useDependencies } from '@/lib/dependencies';
import { useComplex, useMembership } from '@/lib/session';

import { createLiveQuery, type ListDefinition, useLiveList } from './core/lists';
import { type Mutation, useOperation } from './core/operations';
import { createRecordQuery, type QueryDefinition, useRemoteData } from './core/queries';
import { createCountQuery, useCountedList } from './counts';

export const PASSES_KEY = 'passes';
/** Lists and details are live; only the count needs refetching after a change. */
const COUNT_KEY = [PASSES_KEY, 'count'];

const ENTRY_LIMIT = 100;

export function createPassList(apartmentId: string): ListDefinition<Pass> {
  return {
    queryKey: [PASSES_KEY, apartmentId, 'list'],
    collection: PASSES,
    filters: [where('apartmentId', '==', apartmentId), where('isArchived', '==', false)],
    order: [['createdAt', 'desc']],
  };
}

export function createPendingPassList(complexId: string, now: Instant): ListDefinition<Pass> {
  return {
    queryKey: [PASSES_KEY, complexId, 'pending'],
    collection: PASSES,
    filters: [
      where('complexId', '==', complexId),
      where('status', '==', 'pending'),
      where('validTo', '>=', now),
    ],
    order: [['validTo', 'asc']],
  };
}

export function createPassEntriesQuery({
  id: passId,
  complexId,
  apartmentId,
}: Pass): QueryDefinition<PassEntry[]> {
  return createLiveQuery(
    {
      queryKey: [PASSES_KEY, apartmentId, 'entries', passId],
      collection: PASS_ENTRIES,
      filters: [where('complexId', '==', complexId), where('passId', '==', passId)],
      order: [['at', 'desc']],
    },
    ENTRY_LIMIT,
  );
}

export function usePasses(): RemoteList<Pass> {
  return useLiveList(createPassList(useMembership().apartmentId));
}

/** `listedPass` is the row that was tapped: the QR code opens at once, and offline too. */
export function usePass(passId: string, listedPass?: Pass): RemoteData<Pass> {
  return useRemoteData({
    ...createRecordQuery([PASSES_KEY, useMembership().apartmentId, 'pass', passId], PASSES, passId),
    placeholderData: listedPass,
  });
}

export function usePassEntries(pass: Pass): RemoteData<PassEntry[]> {
  return useRemoteData(createPassEntriesQuery(pass));
}

export function useCreatePass(): Mutation<
  PassContent & { apartmentId: string },
  { passId: string }
> {
  return useOperation(createPassContract);
}

export function useRevokePass(): Mutation<{ apartmentId: string; passId: string }> {
  return useOperation(revokePassContract);
}

export function usePendingPasses(): RemoteList<Pass> {
  const { clock } = useDependencies();
  return useCountedList(COUNT_KEY, createPendingPassList(useComplex().id, clock.getTime()));
}

export function usePendingPassCount(): number | undefined {
  const { clock } = useDependencies();
  const complexId = useComplex().id;
  return useRemoteData(
    createCountQuery([...COUNT_KEY, complexId], () =>
      createPendingPassList(complexId, clock.getTime()),
    ),
  ).data;
}

export function useReviewPass(): Mutation<ReviewPassInput> {
  return useOperation(reviewPassContract, [COUNT_KEY]);
}
