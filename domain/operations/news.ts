import Joi from 'joi';

import type { Post } from '@/domain/post';
import { createTextSchema, idSchema, instantSchema } from '@/domain/schemas';

import { defineMutation } from './contract';
import { photoUrlSchema } from './photos';

export type PostContent = Pick<Post, 'title' | 'body' | 'isAlert' | 'alertEndsAt'>;

export const postContentSchema = Joi.object({
  title: createTextSchema(120),
  body: createTextSchema(8000),
  isAlert: Joi.boolean(),
  alertEndsAt: instantSchema.allow(null),
});

interface SavePostInput extends PostContent {
  complexId: string;
  /** Null publishes a new post. */
  postId: string | null;
  imageUrl: string | null;
}

export const savePostContract = defineMutation<SavePostInput, { postId: string }>(
  'savePost',
  postContentSchema.keys({
    complexId: idSchema,
    postId: idSchema.allow(null),
    imageUrl: photoUrlSchema.allow(null),
  }),
);

export const deletePostContract = defineMutation<{ complexId: string; postId: string }>(
  'deletePost',
  Joi.object({ complexId: idSchema, postId: idSchema }),
);
