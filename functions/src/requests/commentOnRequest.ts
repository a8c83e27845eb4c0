import { createExcerpt } from '@/domain/excerpt';
import { commentOnRequestContract } from '@/domain/operations/requests';
import { HOUR_MS } from '@/domain/time';
import { commitBatch } from '@/functions/src/core/commit';
import { defineOperation } from '@/functions/src/core/operation';

import { requireParty } from './access';
import { writeEvent } from './events';
import { notifyAssignee, notifyAuthor } from './notify';

export const commentOnRequest = defineOperation(commentOnRequestContract, {
  access: requireParty,
  rateLimit: { maximumCount: 200, windowMs: HOUR_MS },
  handle: (dependencies, caller, { requestId, party, text }) =>
    commitBatch(dependencies, caller, (batch) => {
      writeEvent(batch, dependencies, {
        requestId,
        authorId: caller.user.id,
        party,
        type: 'comment',
        text,
        newStatus: null,
        photos: [],
      });
      const notifyOtherParty = party === 'author' ? notifyAssignee : notifyAuthor;
      notifyOtherParty(batch, dependencies, caller.request, 'requests.notifications.comment', {
        excerpt: createExcerpt(text),
      });
      return null;
    }),
});
