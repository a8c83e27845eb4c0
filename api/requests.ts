import { type QueryConstraint, where } from 'firebase/firestore';

import {
  changeRequestStatusContract,
  commentOnRequestContract,
  rateRequestContract,
  type RequestAction,
  type StatusChangeInput,
} from '@/domain/operations/requests';
import type { RemoteData, RemoteList } from '@/domain/remoteData';
import {
  OPEN_REQUEST_STATUSES,
  type Request,
  REQUEST_EVENTS,
  REQUEST_STATUSES,
  type RequestEvent,
  type RequestRegister,
  REQUESTS,
} from '@/domain/request';
import type { Membership } from '@/domain/membership';
import { useMembership, useSession } from '@/lib/session';

import { createLiveQuery, type ListDefinition } from './core/lists';
import { type Mutation, useOperation } from './core/operations';
import { createRecordQuery, type QueryDefinition, useRemoteData } from './core/queries';
import { useCountedList } from './counts';

export const REQUESTS_KEY = 'requests';
/** Lists and details are live; only the counts need refetching after a change. */
export const REQUEST_COUNT_KEY = [REQUESTS_KEY, 'count'];

const EVENT_LIMIT = 500;

export const REQUEST_FILTERS = ['all', 'open', 'done', 'cancelled'] as const;
export type RequestFilter = (typeof REQUEST_FILTERS)[number];

const STATUSES_BY_FILTER = {
  all: REQUEST_STATUSES,
  open: OPEN_REQUEST_STATUSES,
  done: ['done'],
  cancelled: ['cancelled', 'rejected'],
};

type Author = Pick<Membership, 'userId' | 'apartmentId'>;

function createAuthorFilters(
  { userId, apartmentId }: Author,
  filter: RequestFilter,
): QueryConstraint[] {
  return [
    where('userId', '==', userId),
    where('apartmentId', '==', apartmentId),
    where('status', 'in', STATUSES_BY_FILTER[filter]),
  ];
}

export function createOwnRequestList(
  author: Author,
  register: RequestRegister,
  filter: RequestFilter,
): ListDefinition<Request> {
  return {
    queryKey: [REQUESTS_KEY, author.apartmentId, 'own', register, filter],
    collection: REQUESTS,
    filters: [...createAuthorFilters(author, filter), where('register', '==', register)],
    order: [['createdAt', 'desc']],
  };
}

export function createOpenRequestCountQuery(author: Author): QueryDefinition<number> {
  return {
    queryKey: [...REQUEST_COUNT_KEY, author.apartmentId],
    fetchData: (backend) => backend.countRecords(REQUESTS, createAuthorFilters(author, 'open')),
  };
}

export function createRequestEventsQuery({
  id: requestId,
  apartmentId,
}: Request): QueryDefinition<RequestEvent[]> {
  return createLiveQuery(
    {
      queryKey: [REQUESTS_KEY, apartmentId, 'events', requestId],
      collection: REQUEST_EVENTS,
      filters: [where('requestId', '==', requestId)],
      order: [['at', 'desc']],
    },
    EVENT_LIMIT,
  );
}

export function useOwnRequests(
  register: RequestRegister,
  filter: RequestFilter,
): RemoteList<Request> {
  return useCountedList(REQUEST_COUNT_KEY, createOwnRequestList(useMembership(), register, filter));
}

export function useOpenRequestCount(): number | undefined {
  return useRemoteData(createOpenRequestCountQuery(useMembership())).data;
}

export function useOpenOrderCount(): number | undefined {
  const membership = useMembership();
  return useRemoteData({
    queryKey: [...REQUEST_COUNT_KEY, membership.apartmentId, 'shop'],
    fetchData: (backend) =>
      backend.countRecords(REQUESTS, createOwnRequestList(membership, 'shop', 'open').filters),
  }).data;
}

/** `listedRequest` is the row that was tapped: the request opens at once, and offline too. */
export function useRequest(requestId: string, listedRequest?: Request): RemoteData<Request> {
  const apartmentId = useSession().membership?.apartmentId;
  return useRemoteData({
    ...createRecordQuery([REQUESTS_KEY, apartmentId, 'request', requestId], REQUESTS, requestId),
    placeholderData: listedRequest,
  });
}

/** Newest first. */
export function useRequestEvents(request: Request): RemoteData<RequestEvent[]> {
  return useRemoteData(createRequestEventsQuery(request));
}

export function useChangeRequestStatus(): Mutation<StatusChangeInput> {
  return useOperation(changeRequestStatusContract, [REQUEST_COUNT_KEY]);
}

export function useCommentOnRequest(): Mutation<RequestAction & { text: string }> {
  return useOperation(commentOnRequestContract);
}

export function useRateRequest(): Mutation<{ requestId: string; rating: number }> {
  return useOperation(rateRequestContract);
}
