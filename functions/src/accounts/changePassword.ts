import { changePasswordContract } from '@/domain/operations/accounts';
import { allowAnyUser } from '@/functions/src/core/access';
import { commitBatch } from '@/functions/src/core/commit';
import { defineOperation } from '@/functions/src/core/operation';

import { assertCurrentPassword, setPassword } from './credentials';
import { sendSecurityNotice } from './sendSecurityNotice';

export const changePassword = defineOperation(changePasswordContract, {
  access: allowAnyUser,
  async handle(dependencies, caller, { currentPassword, password }) {
    const { user } = caller;
    // On a retry the old password no longer matches, and the stored result answers instead.
    await commitBatch(dependencies, caller, async () => {
      await assertCurrentPassword(dependencies, user, currentPassword);
      await setPassword(dependencies, user.id, password);
    });
    await sendSecurityNotice(dependencies, user, 'passwordChanged');
    return { customToken: await dependencies.auth.createCustomToken(user.id) };
  },
});
