import type { Topic } from '@/functions/src/core/operation';

import { deletePost } from './deletePost';
import { savePost } from './savePost';

export const newsTopic: Topic = { operations: [savePost, deletePost] };
