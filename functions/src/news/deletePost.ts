import { deletePostContract } from '@/domain/operations/news';
import { POSTS } from '@/domain/post';
import { requireStaff } from '@/functions/src/core/access';
import { commitTransaction } from '@/functions/src/core/commit';
import { defineOperation } from '@/functions/src/core/operation';
import { getComplexRecord, getReference } from '@/functions/src/core/records';
import { deletePhoto } from '@/functions/src/photos/attachments';

export const deletePost = defineOperation(deletePostContract, {
  access: requireStaff,
  handle: (dependencies, caller, { complexId, postId }) =>
    commitTransaction(dependencies, caller, async (transaction) => {
      const post = await getComplexRecord(
        dependencies,
        POSTS,
        { id: postId, complexId },
        transaction,
      );
      transaction.delete(getReference(dependencies, POSTS, post.id));
      deletePhoto(transaction, dependencies, post.imageUrl);
      return null;
    }),
});
