import { useQueryClient } from '@tanstack/react-query';
import { createContext, useEffect, useState, useSyncExternalStore } from 'react';

import type { Draft, DraftOfKind } from '@/domain/draft';
import { submitReadingsContract } from '@/domain/operations/meters';
import { createRequestContract } from '@/domain/operations/requests';
import type { PhotoContent } from '@/domain/photo';
import { useAccountStorage } from '@/lib/accountStorage';
import type { Backend } from '@/lib/backend';
import { useDependencies } from '@/lib/dependencies';
import { removeApartmentInput } from '@/lib/draftInputStorage';
import { DraftQueue } from '@/lib/draftQueue';
import { createDraftStorage } from '@/lib/draftStorage';
import { useMembership, useSession } from '@/lib/session';
import { useRequiredContext } from '@/lib/useRequiredContext';

import { callOperation } from './core/operations';
import { refetchQueries } from './core/refetchQueries';
import { uploadPhotos } from './photos';
import { REQUEST_COUNT_KEY } from './requests';

export async function sendDraft(
  backend: Backend,
  draft: Draft,
  photos: PhotoContent[],
): Promise<void> {
  const { id, apartmentId } = draft;
  const photoUrls = await uploadPhotos(backend, photos, id);
  if (draft.kind === 'request') {
    await callOperation(
      backend,
      createRequestContract,
      { ...draft.request, apartmentId, photoUrls },
      id,
    );
    return;
  }
  const readings = draft.readings.map(({ photoIndex, ...reading }) => ({
    ...reading,
    photoUrl: photoIndex === null ? null : (photoUrls[photoIndex] ?? null),
  }));
  await callOperation(
    backend,
    submitReadingsContract,
    { apartmentId, period: draft.period, readings },
    id,
  );
}

export const DraftQueueContext = createContext<DraftQueue | null>(null);

/** The signed-in account's queue, which runs while the calling component is mounted. */
export function useRunningDraftQueue(): DraftQueue {
  const dependencies = useDependencies();
  const accountStorage = useAccountStorage();
  const queryClient = useQueryClient();
  const [queue] = useState(
    () =>
      new DraftQueue({
        ...dependencies,
        storage: createDraftStorage(accountStorage),
        async sendDraft(draft, photos) {
          await sendDraft(dependencies.backend, draft, photos);
          void refetchQueries(queryClient, REQUEST_COUNT_KEY);
        },
      }),
  );
  useEffect(() => queue.start(), [queue]);

  // The server would refuse the drafts of an apartment that the user has left, and no screen shows them.
  const { memberships } = useSession();
  useEffect(() => {
    for (const { apartmentId, status } of memberships) {
      if (status === 'approved') continue;
      Promise.all([
        queue.removeApartmentDrafts(apartmentId),
        removeApartmentInput(accountStorage, apartmentId),
      ]).catch(dependencies.reportError);
    }
  }, [accountStorage, dependencies, memberships, queue]);

  return queue;
}

export function useDraftQueue(): DraftQueue {
  return useRequiredContext(DraftQueueContext, 'DraftQueueContext');
}

function useAllDrafts(): Draft[] {
  const queue = useDraftQueue();
  return useSyncExternalStore(queue.subscribe, queue.getDrafts);
}

/** The current apartment's drafts of one kind, oldest first. */
export function useDrafts<Kind extends Draft['kind']>(kind: Kind): DraftOfKind<Kind>[] {
  const { apartmentId } = useMembership();
  return useAllDrafts().filter(
    (draft): draft is DraftOfKind<Kind> => draft.kind === kind && draft.apartmentId === apartmentId,
  );
}

export function useUnsentDraftCount(): number {
  return useAllDrafts().length;
}
