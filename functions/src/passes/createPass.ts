import { AppError } from '@/domain/errors';
import { MEMBERSHIPS } from '@/domain/membership';
import { createPassContract } from '@/domain/operations/passes';
import { getPassId, type Pass, PASS_CODE_LENGTH, PASSES } from '@/domain/pass';
import { getGuestSearchKeys, PASS_RETENTION_MS } from '@/domain/passRules';
import { DAY_MS } from '@/domain/time';
import { assertAccess, requireMember } from '@/functions/src/core/access';
import { commitTransaction } from '@/functions/src/core/commit';
import { defineOperation } from '@/functions/src/core/operation';
import { findUnusedNumber } from '@/functions/src/core/randomNumbers';
import { findRecord, getReference } from '@/functions/src/core/records';
import { enqueueBroadcast } from '@/functions/src/notifications/enqueue';

import { createPassMessage } from './messages';

export const createPass = defineOperation(createPassContract, {
  access: requireMember,
  rateLimit: { maximumCount: 100, windowMs: DAY_MS },
  handle: (dependencies, caller, input) =>
    commitTransaction(dependencies, caller, async (transaction) => {
      const now = dependencies.clock.getTime();
      if (input.validTo <= now)
        throw new AppError('passEndsInPast', `validTo ${input.validTo} is not after ${now}.`);
      const { id: membershipId, complexId, building, number } = caller.membership;
      const [membership, code] = await Promise.all([
        // Read again under a lock: a move-out revokes only the passes that exist when it commits.
        findRecord(dependencies, MEMBERSHIPS, membershipId, transaction),
        findUnusedNumber(transaction, dependencies, {
          collection: PASSES,
          digitCount: PASS_CODE_LENGTH,
          getId: (candidate) => getPassId(complexId, String(candidate)),
        }).then(String),
      ]);
      assertAccess(membership?.status === 'approved', 'an approved member of the apartment');

      const pass: Pass = {
        ...input,
        id: getPassId(complexId, code),
        complexId,
        address: { building, number },
        userId: caller.user.id,
        code,
        searchKeys: getGuestSearchKeys(input),
        status: input.type === 'vehicle' ? 'pending' : 'active',
        rejectionReason: null,
        usedAt: null,
        isArchived: false,
        createdAt: now,
        deleteAt: new Date(input.validTo + PASS_RETENTION_MS),
      };
      transaction.create(getReference(dependencies, PASSES, pass.id), pass);
      if (pass.status === 'pending') {
        enqueueBroadcast(
          transaction,
          dependencies,
          { type: 'staff' },
          {
            ...createPassMessage(pass, 'passes.notifications.requested'),
            link: { mode: 'staff', screen: 'Queue', params: { screen: 'PassQueue' } },
          },
        );
      }
      return { passId: pass.id };
    }),
});
