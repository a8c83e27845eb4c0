import { changeNameContract } from '@/domain/operations/accounts';
import { allowAnyUser } from '@/functions/src/core/access';
import { commitTransaction } from '@/functions/src/core/commit';
import { defineOperation } from '@/functions/src/core/operation';
import { updateProfile } from '@/functions/src/memberships/updateProfile';

export const changeName = defineOperation(changeNameContract, {
  access: allowAnyUser,
  handle: (dependencies, caller, { name }) =>
    commitTransaction(dependencies, caller, async (transaction) => {
      await updateProfile(transaction, dependencies, caller.user, { name });
      return null;
    }),
});
