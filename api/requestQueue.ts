import { type QueryConstraint, where } from 'firebase/firestore';

import { normalizeAddressPart } from '@/domain/apartment';
import {
  type CallerRequest,
  type CreatedRequest,
  fileRequestContract,
} from '@/domain/operations/requests';
import type { RemoteList } from '@/domain/remoteData';
import {
  CLOSED_REQUEST_STATUSES,
  OPEN_REQUEST_STATUSES,
  type Request,
  REQUESTS,
} from '@/domain/request';
import type { Instant } from '@/domain/time';
import { useDependencies } from '@/lib/dependencies';
import { useComplex } from '@/lib/session';

import { type ListDefinition, type RecordFilter, useLiveList } from './core/lists';
import { type Mutation, useOperation } from './core/operations';
import { useRemoteData } from './core/queries';
import { createCountQuery, useCountedList } from './counts';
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
  const { clock } = useDependencies();
  return useCountedList(
    REQUEST_COUNT_KEY,
    createRequestQueueList(useComplex().id, filter, clock.getTime()),
  );
}

export function useRequestQueueCount(): number | undefined {
  const { clock } = useDependencies();
  const complexId = useComplex().id;
  return useRemoteData(
    createCountQuery([...REQUEST_COUNT_KEY, complexId], () =>
      createRequestQueueList(complexId, 'open', clock.getTime()),
    ),
  ).data;
}

export function useRequestSearch(text: string): RemoteList<Request> {
  return useLiveList(createRequestSearchList(useComplex().id, text));
}

export function useApartmentRequests(apartmentId: string): RemoteList<Request> {
  return useLiveList(createApartmentRequestList(useComplex().id, apartmentId));
}

export function useFileRequest(): Mutation<
  CallerRequest & { complexId: string; apartmentId: string },
  CreatedRequest
> {
  return useOperation(fileRequestContract, [REQUEST_COUNT_KEY]);
}
