import { BROADCASTS, NOTIFICATIONS } from '@/domain/notification';
import {
  markInboxReadContract,
  registerPushTokenContract,
  removePushTokenContract,
} from '@/domain/operations/notifications';
import { PUSH_TOKENS } from '@/functions/src/gateways/pushGateway';
import { createServerOnlyCase } from '@/test/access/commonCases';
import { type AccessCases, USER_ACTORS } from '@/test/access/types';

export const cases: AccessCases = {
  collections: [
    {
      collection: NOTIFICATIONS,
      readers: ['approved'],
      createRecord: ({ server, complex, users }) =>
        server.database.putRecord(NOTIFICATIONS, {
          id: 'notification',
          userId: users.approved.id,
          complexId: complex.id,
        }),
      listFields: ['userId', 'complexId'],
    },
    ...[BROADCASTS, PUSH_TOKENS].map(createServerOnlyCase),
  ],
  operations: [
    {
      contract: registerPushTokenContract,
      callers: USER_ACTORS,
      createInput: () => ({ token: 'token', platform: 'ios' }),
    },
    {
      contract: removePushTokenContract,
      callers: USER_ACTORS,
      createInput: () => ({ token: 'token' }),
    },
    { contract: markInboxReadContract, callers: USER_ACTORS, createInput: () => ({}) },
  ],
};
