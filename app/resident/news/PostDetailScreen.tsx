import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useMarkPostRead, usePost } from '@/api/news';
import type { RouteProps } from '@/app/navigation/types';
import { FullPhoto } from '@/app/shared/Photos';
import { Card } from '@/components/Card';
import { useFormats } from '@/components/formats';
import { Screen } from '@/components/Screen';
import { RemoteContent } from '@/components/ScrollContent';
import { Row } from '@/components/Stack';
import { StatusChip } from '@/components/StatusChip';
import { Text } from '@/components/Text';
import { getPostImage, type Post } from '@/domain/post';
import { useComplex } from '@/lib/session';
import { createStyles } from '@/styles/theme';
import { radius } from '@/styles/tokens';

export function PostDetailScreen({ route }: RouteProps<'PostDetail'>): ReactElement {
  const { t } = useTranslation();
  const post = usePost(route.params.postId, route.params.listedPost);
  return (
    <Screen
      title={t(post.data?.isAlert ? 'news.alert' : 'news.title')}
      subtitle={useComplex().name}
    >
      <RemoteContent remote={post}>{(data) => <PostArticle post={data} />}</RemoteContent>
    </Screen>
  );
}

function PostArticle({ post }: { post: Post }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDateTime } = useFormats();
  const markPostRead = useMarkPostRead();
  const image = getPostImage(post);
  const { id, publishedAt, isAlert } = post;
  useEffect(
    () => markPostRead({ id, publishedAt, isAlert }),
    [markPostRead, id, publishedAt, isAlert],
  );

  return (
    <Card>
      {image && <FullPhoto photo={image} style={styles.image} />}
      <Row isSpread isWrapping>
        {isAlert && <StatusChip tone="error" icon="alert" label={t('news.alert')} />}
        <Text variant="caption" isSecondary>
          {formatDateTime(publishedAt)}
        </Text>
      </Row>
      <Text variant="heading">{post.title}</Text>
      <Text selectable style={styles.body}>
        {post.body}
      </Text>
      {post.alertEndsAt !== null && (
        <Text variant="caption" isSecondary>
          {t('news.until', { time: formatDateTime(post.alertEndsAt) })}
        </Text>
      )}
    </Card>
  );
}

const useStyles = createStyles(() => ({
  image: { width: '100%', aspectRatio: 4 / 3, borderRadius: radius.card },
  body: { fontSize: 16, lineHeight: 24 },
}));
