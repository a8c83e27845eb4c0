import type { ScreenMap } from '@/app/navigation/types';
import type { Post } from '@/domain/post';

import { PostDetailScreen } from './PostDetailScreen';

export type ResidentNewsRoutes = {
  PostDetail: { postId: string; listedPost?: Post };
};

export const residentNewsScreens: ScreenMap<ResidentNewsRoutes> = { PostDetail: PostDetailScreen };
