import { useQueryClient } from '@tanstack/react-query';
import { limit, orderBy, type QueryConstraint, where } from 'firebase/firestore';
import { useCallback } from 'react';

import { deletePostContract, type PostContent, savePostContract } from '@/domain/operations/news';
import { type Post, POST_READS, POSTS } from '@/domain/post';
import type { RemoteData, RemoteList } from '@/domain/remoteData';
import type { Clock } from '@/domain/time';
import type { Backend } from '@/lib/backend';
import { useDependencies } from '@/lib/dependencies';
import { useComplex, useSession } from '@/lib/session';

import {
  createPagedQuery,
  fetchRecordPage,
  type ListDefinition,
  PAGE_SIZE,
  type PagedQuery,
  usePagedList,
} from './core/lists';
import {
  callOperation,
  type Mutation,
  useIdempotentMutation,
  useOperation,
} from './core/operations';
import { createRecordQuery, type QueryDefinition, useRemoteData } from './core/queries';
import { type FormPhoto, uploadPhotos } from './photos';

export interface FeedPost extends Post {
  isRead: boolean;
}

interface Reader {
  userId: string;
  complexId: string;
}

const NEWS_KEY = 'news';
const EXPECTED_ALERT_COUNT = 5;

export function createPostList(complexId: string): ListDefinition<Post> {
  return {
    queryKey: [NEWS_KEY, complexId, 'posts'],
    collection: POSTS,
    filters: [where('complexId', '==', complexId)],
    order: [['publishedAt', 'desc']],
  };
}

/**
 * Reads the newest `markLimit` read marks while the posts load, which saves a round trip. Only
 * unmarked posts that are no newer than the last mark of a full result need a second query.
 */
async function joinReadMarks(
  backend: Backend,
  { userId, complexId }: Reader,
  postsPromise: Promise<Post[]>,
  markFilters: QueryConstraint[],
  markLimit: number,
): Promise<FeedPost[]> {
  const ownMarkFilters = [where('userId', '==', userId), where('complexId', '==', complexId)];
  const [posts, marks] = await Promise.all([
    postsPromise,
    backend.getRecords(POST_READS, [
      ...ownMarkFilters,
      ...markFilters,
      orderBy('publishedAt', 'desc'),
      limit(markLimit),
    ]),
  ]);
  const oldestMark = marks[markLimit - 1];
  const uncheckedIds = posts
    .filter(
      (post) =>
        oldestMark &&
        post.publishedAt <= oldestMark.publishedAt &&
        !marks.some((mark) => mark.postId === post.id),
    )
    .map((post) => post.id);
  if (uncheckedIds.length > 0)
    marks.push(
      ...(await backend.getRecords(POST_READS, [
        ...ownMarkFilters,
        where('postId', 'in', uncheckedIds),
      ])),
    );
  return posts.map((post) => ({ ...post, isRead: marks.some((mark) => mark.postId === post.id) }));
}

export function createFeedQuery(reader: Reader): PagedQuery<FeedPost> {
  return {
    queryKey: [NEWS_KEY, reader.complexId, 'feed'],
    async fetchPage(backend, cursor) {
      const pagePromise = fetchRecordPage(backend, createPostList(reader.complexId), cursor);
      const markFilters = cursor ? [where('publishedAt', '<=', cursor[0])] : [];
      const items = await joinReadMarks(
        backend,
        reader,
        pagePromise.then((page) => page.items),
        markFilters,
        PAGE_SIZE,
      );
      return { ...(await pagePromise), items };
    },
  };
}

export function createPinnedAlertsQuery(reader: Reader, clock: Clock): QueryDefinition<FeedPost[]> {
  return {
    queryKey: [NEWS_KEY, reader.complexId, 'alerts'],
    async fetchData(backend) {
      const alertsPromise = backend.getRecords(POSTS, [
        where('complexId', '==', reader.complexId),
        where('pinnedUntil', '>', clock.getTime()),
        limit(PAGE_SIZE),
      ]);
      const alerts = await joinReadMarks(
        backend,
        reader,
        alertsPromise,
        [where('isAlert', '==', true)],
        EXPECTED_ALERT_COUNT,
      );
      return alerts.sort((left, right) => right.publishedAt - left.publishedAt);
    },
  };
}

function useReader(): Reader {
  return { userId: useSession().user.id, complexId: useComplex().id };
}

/** Its `refresh` refetches every mounted query, since the feed is the list that Home pulls down. */
export function useFeed(): RemoteList<FeedPost> {
  const queryClient = useQueryClient();
  return {
    ...usePagedList(createFeedQuery(useReader())),
    refresh: () => queryClient.refetchQueries({ type: 'active' }),
  };
}

export function usePinnedAlerts(): RemoteData<FeedPost[]> {
  return useRemoteData(createPinnedAlertsQuery(useReader(), useDependencies().clock));
}

export function usePosts(): RemoteList<Post> {
  return usePagedList(createPagedQuery(createPostList(useComplex().id)));
}

/** `listedPost` is the row that was tapped: the post opens at once, and offline too. */
export function usePost(postId: string, listedPost?: Post): RemoteData<Post> {
  return useRemoteData({
    ...createRecordQuery([NEWS_KEY, 'post', postId], POSTS, postId),
    placeholderData: listedPost,
  });
}

/** Updates the cached lists at once. The write is not awaited: offline, it waits in the SDK. */
export function useMarkPostRead(): (post: Pick<Post, 'id' | 'publishedAt' | 'isAlert'>) => void {
  const { backend, clock, reportError } = useDependencies();
  const { userId, complexId } = useReader();
  const queryClient = useQueryClient();

  return useCallback(
    ({ id: postId, publishedAt, isAlert }) => {
      const id = `${userId}_${postId}`;
      backend
        .mergeRecord(POST_READS, id, {
          id,
          postId,
          userId,
          complexId,
          publishedAt,
          isAlert,
          readAt: clock.getTime(),
        })
        .catch(reportError);
      const markPosts = (posts: FeedPost[]): FeedPost[] =>
        posts.map((post) => (post.id === postId ? { ...post, isRead: true } : post));
      queryClient.setQueryData<FeedPost[]>(
        [NEWS_KEY, complexId, 'alerts'],
        (alerts) => alerts && markPosts(alerts),
      );
      queryClient.setQueryData<{ pages: { items: FeedPost[] }[] }>(
        [NEWS_KEY, complexId, 'feed'],
        (feed) =>
          feed && {
            ...feed,
            pages: feed.pages.map((page) => ({ ...page, items: markPosts(page.items) })),
          },
      );
    },
    [backend, clock, complexId, queryClient, reportError, userId],
  );
}

export interface PostDraft extends PostContent {
  photos: FormPhoto[];
}

export function useSavePost(postId: string | null): Mutation<PostDraft, { postId: string }> {
  const { backend } = useDependencies();
  const complexId = useComplex().id;
  return useIdempotentMutation(
    async ({ photos, ...content }: PostDraft, idempotencyKey) => {
      const [imageUrl = null] = await uploadPhotos(backend, photos, idempotencyKey);
      return callOperation(
        backend,
        savePostContract,
        { ...content, complexId, postId, imageUrl },
        idempotencyKey,
      );
    },
    [[NEWS_KEY]],
  );
}

export function useDeletePost(): Mutation<{ complexId: string; postId: string }> {
  return useOperation(deletePostContract, [[NEWS_KEY]]);
}
