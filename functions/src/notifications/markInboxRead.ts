import { markInboxReadContract } from '@/domain/operations/notifications';
import { USERS } from '@/domain/user';
import { allowAnyUser } from '@/functions/src/core/access';
import { commitBatch } from '@/functions/src/core/commit';
import { defineOperation } from '@/functions/src/core/operation';
import { getReference } from '@/functions/src/core/records';

export const markInboxRead = defineOperation(markInboxReadContract, {
  access: allowAnyUser,
  handle: (dependencies, caller) =>
    commitBatch(dependencies, caller, (batch) => {
      batch.update(getReference(dependencies, USERS, caller.user.id), {
        inboxReadAt: dependencies.clock.getTime(),
      });
      return null;
    }),
});
