import type { ScreenMap } from '@/app/navigation/types';
import type { Post } from '@/domain/post';

import { PostFormScreen } from './PostFormScreen';
import { StaffPostsScreen } from './StaffPostsScreen';

export type StaffNewsRoutes = {
  StaffPosts: undefined;
  PostForm: { post: Post | null };
};

export const staffNewsScreens: ScreenMap<StaffNewsRoutes> = {
  StaffPosts: StaffPostsScreen,
  PostForm: PostFormScreen,
};
