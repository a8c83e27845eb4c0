import { AppError } from '@/domain/errors';
import { createExcerpt } from '@/domain/excerpt';
import type { NotificationMessage } from '@/domain/notification';
import { savePostContract } from '@/domain/operations/news';
import { getPinnedUntil, getPostImage, type Post, POSTS } from '@/domain/post';
import { requireStaff } from '@/functions/src/core/access';
import { commitTransaction } from '@/functions/src/core/commit';
import { defineOperation } from '@/functions/src/core/operation';
import { getComplexRecord, getReference } from '@/functions/src/core/records';
import { enqueueBroadcast } from '@/functions/src/notifications/enqueue';
import { replacePhoto } from '@/functions/src/photos/attachments';

export const savePost = defineOperation(savePostContract, {
  access: requireStaff,
  handle: (dependencies, caller, { complexId, postId, imageUrl, ...content }) =>
    commitTransaction(dependencies, caller, async (transaction) => {
      const now = dependencies.clock.getTime();
      const previousPost = postId
        ? await getComplexRecord(dependencies, POSTS, { id: postId, complexId }, transaction)
        : null;
      const alertEndsAt = content.isAlert ? content.alertEndsAt : null;
      if (alertEndsAt !== null && alertEndsAt !== previousPost?.alertEndsAt && alertEndsAt <= now) {
        throw new AppError('alertEndInPast', `alertEndsAt ${alertEndsAt} is not after ${now}.`);
      }

      const reference = getReference(dependencies, POSTS, previousPost?.id);
      const image = await replacePhoto(transaction, dependencies, caller, {
        parent: reference,
        currentPhoto: previousPost && getPostImage(previousPost),
        nextUrl: imageUrl,
      });
      const post: Post = {
        ...content,
        id: reference.id,
        complexId,
        alertEndsAt,
        pinnedUntil: getPinnedUntil(content),
        imageUrl: image?.url ?? null,
        thumbnail: image?.thumbnail ?? null,
        publishedAt: previousPost?.publishedAt ?? now,
        authorId: previousPost?.authorId ?? caller.user.id,
      };
      transaction.set(reference, post);
      if (post.isAlert && !previousPost?.isAlert) {
        enqueueBroadcast(
          transaction,
          dependencies,
          { type: 'residents' },
          createAlertMessage(post),
        );
      }
      return { postId: post.id };
    }),
});

function createAlertMessage({ id, complexId, title, body }: Post): NotificationMessage {
  return {
    complexId,
    kind: 'alerts',
    template: 'news.notifications.alert',
    params: { title, excerpt: createExcerpt(body) },
    link: { mode: 'resident', screen: 'PostDetail', params: { postId: id } },
  };
}
