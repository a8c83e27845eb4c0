import { where } from 'firebase/firestore';

import {
  getPartnerSalesContract,
  type PartnerContent,
  type PartnerInput,
  type PartnerSales,
  savePartnerContract,
  setPartnerActiveContract,
} from '@/domain/operations/shop';
import { type Partner, PARTNERS } from '@/domain/partner';
import type { RemoteData, RemoteList } from '@/domain/remoteData';
import { useDependencies } from '@/lib/dependencies';
import { useComplex, useSession } from '@/lib/session';

import { createPagedQuery, type ListDefinition, usePagedList } from './core/lists';
import {
  callOperation,
  type Mutation,
  useIdempotentMutation,
  useOperation,
} from './core/operations';
import { createRecordQuery, type QueryDefinition, useRemoteData } from './core/queries';
import { type FormPhoto, uploadPhotos } from './photos';

const PARTNERS_KEY = 'partners';

/** Residents list the `active` partners; staff list `all`. */
export function createPartnerList(
  complexId: string,
  scope: 'active' | 'all',
): ListDefinition<Partner> {
  return {
    queryKey: [PARTNERS_KEY, complexId, 'list', scope],
    collection: PARTNERS,
    filters: [
      where('complexId', '==', complexId),
      ...(scope === 'active' ? [where('active', '==', true)] : []),
    ],
    order: [['createdAt', 'asc']],
  };
}

export function usePartners(scope: 'active' | 'all'): RemoteList<Partner> {
  return usePagedList(createPagedQuery(createPartnerList(useComplex().id, scope)));
}

/** For the partner's screens, whose navigator is mounted only for an operator. */
export function useOwnPartnerId(): string {
  const { partnerId } = useSession().user;
  if (!partnerId) throw new Error('useOwnPartnerId was called while user.partnerId is null.');
  return partnerId;
}

export function useOwnPartner(): RemoteData<Partner> {
  const partnerId = useOwnPartnerId();
  return useRemoteData(
    createRecordQuery([PARTNERS_KEY, 'partner', partnerId], PARTNERS, partnerId),
  );
}

export function createPartnerSalesQuery(input: PartnerInput): QueryDefinition<PartnerSales> {
  return {
    queryKey: [PARTNERS_KEY, 'sales', input.partnerId],
    fetchData: (backend) => callOperation(backend, getPartnerSalesContract, input),
  };
}

/** The figures are read again each time that their screen becomes visible. */
export function usePartnerSales({ isVisible }: { isVisible: boolean }): RemoteData<PartnerSales> {
  return useRemoteData({
    ...createPartnerSalesQuery({ complexId: useComplex().id, partnerId: useOwnPartnerId() }),
    enabled: isVisible,
    staleTime: 0,
  });
}

export type PartnerDraft = PartnerContent & { photos: FormPhoto[] };

export function useSavePartner(
  partnerId: string | null,
): Mutation<PartnerDraft, { partnerId: string }> {
  const { backend } = useDependencies();
  const complexId = useComplex().id;
  return useIdempotentMutation(
    async ({ photos, ...content }: PartnerDraft, idempotencyKey) => {
      const [logoUrl = null] = await uploadPhotos(backend, photos, idempotencyKey);
      const input = { ...content, complexId, partnerId, logoUrl };
      return callOperation(backend, savePartnerContract, input, idempotencyKey);
    },
    [[PARTNERS_KEY]],
  );
}

export function useSetPartnerActive(): Mutation<PartnerInput & { active: boolean }> {
  return useOperation(setPartnerActiveContract, [[PARTNERS_KEY]]);
}
