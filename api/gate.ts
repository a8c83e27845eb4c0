import { useMutation, useQueryClient } from '@tanstack/react-query';
import { where } from 'firebase/firestore';
import { useRef } from 'react';

import {
  checkPassContract,
  type GuestCursor,
  listExpectedGuestsContract,
  type PassCheck,
} from '@/domain/operations/passes';
import { PASS_ENTRIES, type PassEntry } from '@/domain/pass';
import { type ExpectedGuest, parsePassCode } from '@/domain/passRules';
import type { RemoteList } from '@/domain/remoteData';
import { SECOND_MS } from '@/domain/time';
import { useDependencies } from '@/lib/dependencies';
import { useComplex } from '@/lib/session';

import { type ListDefinition, type PagedQuery, useLiveList, usePagedList } from './core/lists';
import { callOperation } from './core/operations';
import { PASSES_KEY } from './passes';

const EXPECTED_GUESTS_KEY = [PASSES_KEY, 'expected'];
/** Guards may not read `passes`, so the list has no listener and is polled. */
export const EXPECTED_GUESTS_INTERVAL_MS = 30 * SECOND_MS;

export function createExpectedGuestsQuery(
  complexId: string,
  searchText: string,
): PagedQuery<ExpectedGuest> {
  return {
    queryKey: [...EXPECTED_GUESTS_KEY, complexId, searchText],
    refetchInterval: EXPECTED_GUESTS_INTERVAL_MS,
    meta: { isPersisted: searchText === '' },
    fetchPage: (backend, cursor) =>
      callOperation(backend, listExpectedGuestsContract, {
        complexId,
        searchText,
        cursor: cursor as GuestCursor | null,
      }),
  };
}

export function createEntryLogList(complexId: string): ListDefinition<PassEntry> {
  return {
    queryKey: [PASSES_KEY, complexId, 'log'],
    collection: PASS_ENTRIES,
    filters: [where('complexId', '==', complexId)],
    order: [['at', 'desc']],
  };
}

export function useExpectedGuests(searchText: string): RemoteList<ExpectedGuest> {
  return usePagedList(createExpectedGuestsQuery(useComplex().id, searchText));
}

export function useEntryLog(): RemoteList<PassEntry> {
  return useLiveList(createEntryLogList(useComplex().id));
}

export interface PassChecker {
  /** True from `startCheck` until `finishCheck`. */
  isActive: boolean;
  result: PassCheck | undefined;
  error: Error | null;
  /** Ignored while a check is active: the scanner repeats a code for as long as it is in view. */
  startCheck(text: string): void;
  /** Sends the same check again. If its reply was lost, the server repeats the verdict. */
  retryCheck(): void;
  finishCheck(): void;
}

export function usePassChecker(): PassChecker {
  const { backend, createId } = useDependencies();
  const complexId = useComplex().id;
  const queryClient = useQueryClient();
  const isLockedRef = useRef(false);
  const mutation = useMutation({
    async mutationFn({
      text,
      idempotencyKey,
    }: {
      text: string;
      idempotencyKey: string;
    }): Promise<PassCheck> {
      const code = parsePassCode(text);
      return code
        ? callOperation(backend, checkPassContract, { complexId, code }, idempotencyKey)
        : { verdict: 'unknown', usedAt: null, pass: null };
    },
    onSuccess: () =>
      void queryClient.invalidateQueries({ queryKey: EXPECTED_GUESTS_KEY, refetchType: 'none' }),
  });
  return {
    isActive: !mutation.isIdle,
    result: mutation.data,
    error: mutation.error,
    startCheck(text) {
      if (isLockedRef.current) return;
      isLockedRef.current = true;
      mutation.mutate({ text, idempotencyKey: createId() });
    },
    retryCheck: () => mutation.variables && mutation.mutate(mutation.variables),
    finishCheck() {
      mutation.reset();
      isLockedRef.current = false;
    },
  };
}
