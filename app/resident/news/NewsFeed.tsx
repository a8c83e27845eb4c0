import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type FeedPost, useFeed, usePinnedAlerts } from '@/api/news';
import { PostCard } from '@/app/shared/PostCard';
import { RecordList } from '@/components/RecordList';
import { Text } from '@/components/Text';

/** Pinned alerts, then the news, newest first. */
export function NewsFeed({ band, header }: { band?: ReactNode; header: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const feed = useFeed();
  const alerts = usePinnedAlerts().data ?? [];
  const posts = feed.data?.filter((post) => !alerts.some((alert) => alert.id === post.id));

  function renderPost(post: FeedPost, isPinned: boolean): ReactElement {
    return (
      <PostCard
        key={post.id}
        post={post}
        isPinned={isPinned}
        isUnread={!post.isRead}
        onPress={() => navigation.navigate('PostDetail', { postId: post.id, listedPost: post })}
      />
    );
  }

  return (
    <RecordList
      list={{ ...feed, data: posts }}
      band={band}
      header={
        <>
          {header}
          {alerts.map((alert) => renderPost(alert, true))}
          {posts?.length ? <Text variant="section">{t('news.title')}</Text> : null}
        </>
      }
      renderItem={(post) => renderPost(post, false)}
      empty={
        alerts.length > 0
          ? null
          : {
              icon: 'newspaper-variant-outline',
              title: t('news.empty'),
              message: t('news.emptyHint'),
            }
      }
    />
  );
}
