import { keepPreviousData } from '@tanstack/react-query';
import { orderBy, where } from 'firebase/firestore';

import { type Notification, type NotificationKind, NOTIFICATIONS } from '@/domain/notification';
import { markInboxReadContract } from '@/domain/operations/notifications';
import type { RemoteList } from '@/domain/remoteData';
import { type User, USERS } from '@/domain/user';
import { useDependencies } from '@/lib/dependencies';
import { useSession } from '@/lib/session';

import { createLiveQuery, type ListDefinition, useLiveList } from './core/lists';
import { type Mutation, useOperation } from './core/operations';
import { type QueryDefinition, useRemoteData } from './core/queries';

export function createInboxList(userId: string): ListDefinition<Notification> {
  return {
    queryKey: ['inbox', 'messages'],
    collection: NOTIFICATIONS,
    filters: [where('userId', '==', userId)],
    order: [['createdAt', 'desc']],
  };
}

function createUnreadList({ id, inboxReadAt }: User): ListDefinition<Notification> {
  const list = createInboxList(id);
  return {
    ...list,
    queryKey: ['inbox', 'unread', inboxReadAt],
    filters: [...list.filters, where('createdAt', '>', inboxReadAt)],
  };
}

export function createUnreadCountQuery(user: User): QueryDefinition<number> {
  const { queryKey, filters } = createUnreadList(user);
  return {
    queryKey: [...queryKey, 'count'],
    meta: { isPersisted: false },
    fetchData: (backend) =>
      backend.countRecords(NOTIFICATIONS, [...filters, orderBy('createdAt', 'desc')]),
  };
}

export function useInbox(): RemoteList<Notification> {
  return useLiveList(createInboxList(useSession().user.id));
}

/** Firestore cannot listen to a count, so each new unread message triggers a `count()`. */
export function useUnreadCount(): number {
  const { user } = useSession();
  const newestId = useRemoteData({
    ...createLiveQuery(createUnreadList(user), 1),
    meta: { isPersisted: false },
  }).data?.[0]?.id;
  const countQuery = createUnreadCountQuery(user);
  const count = useRemoteData({
    ...countQuery,
    queryKey: [...countQuery.queryKey, newestId],
    enabled: newestId !== undefined,
    placeholderData: keepPreviousData,
  }).data;
  return newestId === undefined ? 0 : (count ?? 0);
}

export function useMarkInboxRead(): Mutation<object> {
  return useOperation(markInboxReadContract);
}

/** The write is not awaited: offline, it waits in the SDK. */
export function useSaveMutedKinds(): (mutedNotificationKinds: NotificationKind[]) => void {
  const { backend, reportError } = useDependencies();
  const userId = useSession().user.id;
  return (mutedNotificationKinds) =>
    void backend.mergeRecord(USERS, userId, { mutedNotificationKinds }).catch(reportError);
}
