import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { useFormats } from '@/components/formats';
import { JpegImage } from '@/components/JpegImage';
import { Column, Row } from '@/components/Stack';
import { StatusChip } from '@/components/StatusChip';
import { Text } from '@/components/Text';
import { UnreadDot } from '@/components/UnreadDot';
import { useIsTextLarge } from '@/components/useIsTextLarge';
import type { Post } from '@/domain/post';
import { createStyles } from '@/styles/theme';
import { radius, spacing } from '@/styles/tokens';

interface PostCardProps {
  post: Post;
  isPinned: boolean;
  isUnread?: boolean;
  onPress(): void;
}

export function PostCard({ post, isPinned, isUnread, onPress }: PostCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate, formatDateTime } = useFormats();
  const isTextLarge = useIsTextLarge();
  const dateRow = (
    <Row gap={6}>
      {isUnread && <UnreadDot label={t('news.unread')} isAlert={isPinned} />}
      <Text variant="caption" isSecondary>
        {isPinned ? formatDateTime(post.publishedAt) : formatDate(post.publishedAt)}
      </Text>
    </Row>
  );
  return (
    <Card onPress={onPress} style={isPinned && styles.alertCard}>
      {isPinned && (
        <Row isSpread isWrapping>
          <StatusChip tone="error" icon="alert" label={t('news.alert')} />
          {dateRow}
        </Row>
      )}
      <Row style={isTextLarge && styles.stacked}>
        <Column isExpanded={!isTextLarge} gap={spacing.tiny}>
          <Text variant="title">{post.title}</Text>
          <Text isSecondary numberOfLines={2} style={styles.excerpt}>
            {post.body}
          </Text>
          {!isPinned && dateRow}
        </Column>
        {post.thumbnail && <JpegImage base64={post.thumbnail} style={styles.thumbnail} />}
      </Row>
    </Card>
  );
}

const useStyles = createStyles((palette) => ({
  alertCard: { backgroundColor: palette.alertCard, borderColor: palette.alertBorder },
  stacked: { flexDirection: 'column-reverse', alignItems: 'stretch' },
  excerpt: { fontSize: 14, lineHeight: 20 },
  thumbnail: { width: 76, height: 76, borderRadius: radius.card },
}));
