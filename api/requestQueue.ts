import { type QueryConstraint, where } from 'firebase/firestore';

import { normalizeAddressPart } from '@/domain/apartment';
import { type Membership, MEMBERSHIPS } from '@/domain/membership';
import {
  type CallerRequest,
  type CreatedRequest,
  fileRequestContract,
} from '@/domain/operations/requests';
import type { RemoteData, RemoteList } from '@/domain/remoteData';
import {
  CLOSED_REQUEST_STATUSES,
  OPEN_REQUEST_STATUSES,
  type Request,
  REQUESTS,
} from '@/domain/request';
import { type Instant, MINUTE_MS } from '@/domain/time';
import { useDependencies } from '@/lib/dependencies';
import { useComplex } from '@/lib/session';

import { createLiveQuery, type ListDefinition, type RecordFilter, useLiveList } from './core/lists';
import { type Mutation, useOperation } from './core/operations';
import { type QueryDefinition, useRemoteData } from './core/queries';
import { REQUEST_COUNT_KEY, REQUESTS_KEY } from './requests';

export const QUEUE_FILTERS = ['open', 'new', 'overdue', 'closed'] as const;
export type QueueFilter = (typeof QUEUE_FILTERS)[number];

type Selection = Pick<RecordFilter<Request>, 'filters' | 'order'>;

const NEWEST_FIRST: Selection['order'] = [['createdAt', 'desc']];
const EMERGENCIES_FIRST: Selection['order'] = [['isEmergency', 'desc'], ...NEWEST_FIRST];

/** The requests that staff handle: neither shop orders nor paid services that await payment. */
function createStaffFilters(complexId: string): QueryConstraint[] {
  return [
    where('complexId', '==', complexId),
    where('register', '==', 'management'),
    where('isPaid', '==', true),
  ];
}

function createStaffList(
  complexId: string,
  keyParts: string[],
  { filters, order }: Selection,
): ListDefinition<Request> {
  return {
    queryKey: [REQUESTS_KEY, complexId, ...keyParts],
    collection: REQUESTS,
    filters: [...createStaffFilters(complexId), ...filters],
    order,
  };
}

export function createRequestQueueList(
  complexId: string,
  filter: QueueFilter,
  now: Instant,
): ListDefinition<Request> {
  const isOpen = where('status', 'in', OPEN_REQUEST_STATUSES);
  const selections: Record<QueueFilter, Selection> = {
    open: { filters: [isOpen], order: EMERGENCIES_FIRST },
    new: { filters: [where('status', '==', 'new')], order: EMERGENCIES_FIRST },
    overdue: { filters: [isOpen, where('dueAt', '<', now)], order: [['dueAt', 'asc']] },
    closed: {
      filters: [where('status', 'in', CLOSED_REQUEST_STATUSES)],
      order: [['closedAt', 'desc']],
    },
  };
  return createStaffList(complexId, ['queue', filter], selections[filter]);
}

function createQueueCountQuery(complexId: string): QueryDefinition<number> {
  return {
    queryKey: [...REQUEST_COUNT_KEY, complexId],
    refetchInterval: MINUTE_MS,
    fetchData: (backend) =>
      backend.countRecords(REQUESTS, [
        ...createStaffFilters(complexId),
        where('status', 'in', OPEN_REQUEST_STATUSES),
      ]),
  };
}

/** Six digits are a request's number; anything else is an apartment's number, in every building. */
export function createRequestSearchList(complexId: string, text: string): ListDefinition<Request> {
  const term = normalizeAddressPart(text);

  return createStaffList(
    complexId,
    ['search', term],
    /^\d{6}$/.test(term)
      ? { filters: [where('number', '==', Number(term))], order: [] }
      : { filters: [where('apartmentNumberKey', '==', term)], order: NEWEST_FIRST },
  );
}

export function createApartmentRequestList(
  complexId: string,
  apartmentId: string,
): ListDefinition<Request> {
  return createStaffList(complexId, ['apartment', apartmentId], {
    filters: [where('apartmentId', '==', apartmentId)],
    order: NEWEST_FIRST,
  });
}

export function useRequestQueue(filter: QueueFilter): RemoteList<Request> {
  return useLiveList(
    createRequestQueueList(useComplex().id, filter, useDependencies().clock.getTime()),
  );
}

export function useRequestQueueCount(): number | undefined {
  return useRemoteData(createQueueCountQuery(useComplex().id)).data;
}

export function useRequestSearch(text: string): RemoteList<Request> {
  return useLiveList(createRequestSearchList(useComplex().id, text));
}

export function useApartmentRequests(apartmentId: string): RemoteList<Request> {
  return useLiveList(createApartmentRequestList(useComplex().id, apartmentId));
}

/** The residents with an account, for whom staff can file a request. */
export function useApartmentResidents(apartmentId: string): RemoteData<Membership[]> {
  return useRemoteData(
    createLiveQuery({
      queryKey: [REQUESTS_KEY, apartmentId, 'residents'],
      collection: MEMBERSHIPS,
      filters: [
        where('complexId', '==', useComplex().id),
        where('apartmentId', '==', apartmentId),
        where('status', '==', 'approved'),
      ],
      order: [],
    }),
  );
}

export function useFileRequest(): Mutation<
  CallerRequest & { complexId: string; apartmentId: string },
  CreatedRequest
> {
  return useOperation(fileRequestContract, [REQUEST_COUNT_KEY]);
}
