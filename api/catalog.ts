import { where } from 'firebase/firestore';

import type { Cart } from '@/domain/cart';
import {
  type CatalogItemContent,
  type CatalogOwner,
  saveCatalogItemContract,
} from '@/domain/operations/shop';
import { MAXIMUM_ORDER_ITEM_COUNT } from '@/domain/order';
import { CATALOG_ITEMS, type CatalogItem } from '@/domain/partner';
import type { RemoteData, RemoteList } from '@/domain/remoteData';
import { useDependencies } from '@/lib/dependencies';
import { useComplex } from '@/lib/session';

import { createLiveQuery, type ListDefinition, useLiveList } from './core/lists';
import { callOperation, type Mutation, useIdempotentMutation } from './core/operations';
import { type QueryDefinition, useRemoteData } from './core/queries';
import { type FormPhoto, uploadPhotos } from './photos';

const CATALOG_KEY = 'catalog';

/** Residents list the `active` items; the seller lists `all`. */
export function createCatalogList(
  { complexId, partnerId }: CatalogOwner,
  scope: 'active' | 'all',
): ListDefinition<CatalogItem> {
  return {
    queryKey: [CATALOG_KEY, complexId, partnerId, scope],
    collection: CATALOG_ITEMS,
    filters: [
      where('complexId', '==', complexId),
      where('partnerId', '==', partnerId),
      ...(scope === 'active' ? [where('active', '==', true)] : []),
    ],
    order: [['title', 'asc']],
  };
}

export function useCatalog(
  partnerId: string | null,
  scope: 'active' | 'all',
): RemoteList<CatalogItem> {
  return useLiveList(createCatalogList({ complexId: useComplex().id, partnerId }, scope));
}

/** The current state of the cart's items, hidden ones included. */
export function createCartItemsQuery(
  owner: CatalogOwner,
  itemIds: string[],
): QueryDefinition<CatalogItem[]> {
  const list = createCatalogList(owner, 'all');
  return createLiveQuery(
    {
      ...list,
      queryKey: [...list.queryKey, itemIds],
      filters: [...list.filters, where('id', 'in', itemIds)],
      order: [],
    },
    MAXIMUM_ORDER_ITEM_COUNT,
  );
}

export function useCartCatalogItems({ partnerId, items }: Cart): RemoteData<CatalogItem[]> {
  const itemIds = items.map((item) => item.itemId);
  return useRemoteData(createCartItemsQuery({ complexId: useComplex().id, partnerId }, itemIds));
}

export type CatalogItemDraft = CatalogItemContent & { photos: FormPhoto[] };

export function useSaveCatalogItem(
  partnerId: string | null,
  itemId: string | null,
): Mutation<CatalogItemDraft, { itemId: string }> {
  const { backend } = useDependencies();
  const complexId = useComplex().id;
  return useIdempotentMutation(
    async ({ photos, ...content }: CatalogItemDraft, idempotencyKey) => {
      const [imageUrl = null] = await uploadPhotos(backend, photos, idempotencyKey);
      const input = { ...content, complexId, partnerId, itemId, imageUrl };
      return callOperation(backend, saveCatalogItemContract, input, idempotencyKey);
    },
    [[CATALOG_KEY]],
  );
}
