import { FEEDBACK } from '@/domain/feedback';
import {
  changeNameContract,
  changePasswordContract,
  confirmContactContract,
  deleteAccountContract,
  finishSignInContract,
} from '@/domain/operations/accounts';
import { USERS } from '@/domain/user';
import { ONE_TIME_CODES } from '@/functions/src/accounts/codes';
import { VERIFIED_CONTACTS } from '@/functions/src/accounts/contacts';
import { createAccount } from '@/functions/src/accounts/createAccount';
import { CREDENTIALS } from '@/functions/src/accounts/credentials';
import { LOGIN_ATTEMPTS } from '@/functions/src/accounts/loginLock';
import { OPERATION_RESULTS } from '@/functions/src/core/commit';
import { RATE_LIMIT_COUNTERS } from '@/functions/src/core/rateLimit';
import { createServerOnlyCase } from '@/test/access/commonCases';
import { type AccessCases, USER_ACTORS } from '@/test/access/types';
import { createRandomPhone, createRoleHolder } from '@/test/factories/core';
import { PASSWORD, receiveCode } from '@/test/support/accounts';

export const cases: AccessCases = {
  collections: [
    {
      collection: USERS,
      readers: ['approved', 'outdatedSession'],
      createRecord: async ({ users }) => users.approved,
      listFields: null,
    },
    ...[
      FEEDBACK,
      ONE_TIME_CODES,
      VERIFIED_CONTACTS,
      CREDENTIALS,
      LOGIN_ATTEMPTS,
      OPERATION_RESULTS,
      RATE_LIMIT_COUNTERS,
    ].map(createServerOnlyCase),
  ],
  operations: [
    {
      contract: deleteAccountContract,
      callers: USER_ACTORS,
      async createInput({ server }, caller) {
        await createAccount(server.dependencies, caller, PASSWORD);
        for (const id of caller.roleComplexIds)
          await createRoleHolder(server.database, { id }, 'staff');
        return { password: PASSWORD };
      },
    },
    { contract: finishSignInContract, callers: USER_ACTORS, createInput: () => ({}) },
    {
      contract: changeNameContract,
      callers: USER_ACTORS,
      createInput: () => ({ name: 'New name' }),
    },
    {
      contract: changePasswordContract,
      callers: USER_ACTORS,
      async createInput({ server }, caller) {
        await createAccount(server.dependencies, caller, PASSWORD);
        return { currentPassword: PASSWORD, password: 'another password' };
      },
    },
    {
      contract: confirmContactContract,
      callers: USER_ACTORS,
      async createInput({ server }, caller) {
        await createAccount(server.dependencies, caller, PASSWORD);
        const contact = createRandomPhone();
        return {
          contact,
          code: await receiveCode(
            server,
            { purpose: 'changeContact', contact, password: PASSWORD },
            caller.id,
          ),
        };
      },
    },
  ],
};
