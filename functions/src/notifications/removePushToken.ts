import { removePushTokenContract } from '@/domain/operations/notifications';
import { allowAnyUser } from '@/functions/src/core/access';
import { commitTransaction } from '@/functions/src/core/commit';
import { defineOperation } from '@/functions/src/core/operation';
import { findRecord, getReference } from '@/functions/src/core/records';
import { getPushTokenId, PUSH_TOKENS } from '@/functions/src/gateways/pushGateway';

export const removePushToken = defineOperation(removePushTokenContract, {
  access: allowAnyUser,
  handle: (dependencies, caller, { token }) =>
    commitTransaction(dependencies, caller, async (transaction) => {
      const deviceToken = await findRecord(
        dependencies,
        PUSH_TOKENS,
        getPushTokenId(token),
        transaction,
      );
      if (deviceToken?.userId === caller.user.id)
        transaction.delete(getReference(dependencies, PUSH_TOKENS, deviceToken.id));
      return null;
    }),
});
