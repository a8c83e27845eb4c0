import { finishSignInContract } from '@/domain/operations/accounts';
import { allowAnyUser } from '@/functions/src/core/access';
import { commitBatch } from '@/functions/src/core/commit';
import { defineOperation } from '@/functions/src/core/operation';
import { getReference } from '@/functions/src/core/records';

import { getLoginAttemptsId, LOGIN_ATTEMPTS } from './loginLock';

export const finishSignIn = defineOperation(finishSignInContract, {
  access: allowAnyUser,
  handle: (dependencies, caller) =>
    commitBatch(dependencies, caller, (batch) => {
      const { email } = caller.user;
      if (email)
        batch.delete(
          getReference(dependencies, LOGIN_ATTEMPTS, getLoginAttemptsId(dependencies, email)),
        );
      return null;
    }),
});
