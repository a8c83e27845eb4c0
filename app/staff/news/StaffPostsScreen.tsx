import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePosts } from '@/api/news';
import { PostCard } from '@/app/shared/PostCard';
import { Fab } from '@/components/Fab';
import { RecordList } from '@/components/RecordList';
import { Screen } from '@/components/Screen';
import { isPinned } from '@/domain/post';
import { useComplex } from '@/lib/session';
import { useCurrentTime } from '@/lib/useCurrentTime';

export function StaffPostsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useCurrentTime();
  return (
    <Screen title={t('news.title')} subtitle={useComplex().name}>
      <RecordList
        hasFab
        list={usePosts()}
        renderItem={(post) => (
          <PostCard
            post={post}
            isPinned={isPinned(post, now)}
            onPress={() => navigation.navigate('PostForm', { post })}
          />
        )}
        empty={{
          icon: 'newspaper-variant-outline',
          title: t('news.empty'),
          message: t('news.staffEmptyHint'),
        }}
      />
      <Fab
        label={t('news.form.createTitle')}
        onPress={() => navigation.navigate('PostForm', { post: null })}
      />
    </Screen>
  );
}
