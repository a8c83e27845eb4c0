import { APARTMENTS } from '@/domain/apartment';
import { AppError } from '@/domain/errors';
import { createExcerpt } from '@/domain/excerpt';
import { getMembershipId, MEMBERSHIPS } from '@/domain/membership';
import { fileRequestContract } from '@/domain/operations/requests';
import { requireStaff } from '@/functions/src/core/access';
import { commitTransaction } from '@/functions/src/core/commit';
import { defineOperation } from '@/functions/src/core/operation';
import { findRecord, getComplexRecord } from '@/functions/src/core/records';

import { prepareRequest, writeNewRequest } from './newRequest';
import { notifyAuthor } from './notify';

/** A request that staff write down for someone who phoned in. */
export const fileRequest = defineOperation(fileRequestContract, {
  access: requireStaff,
  handle: (dependencies, caller, input) =>
    commitTransaction(dependencies, caller, async (transaction) => {
      const { complexId, apartmentId, userId } = input;
      const [{ building, number }, membership] = await Promise.all([
        getComplexRecord(dependencies, APARTMENTS, { id: apartmentId, complexId }),
        userId === null
          ? null
          : findRecord(dependencies, MEMBERSHIPS, getMembershipId(userId, apartmentId)),
      ]);
      if (userId !== null && membership?.status !== 'approved') {
        throw new AppError(
          'requestCallerNotResident',
          `userId ${userId} is not an approved member of apartment ${apartmentId}.`,
        );
      }
      const request = await prepareRequest(transaction, dependencies, {
        ...input,
        address: { building, number },
      });
      writeNewRequest(transaction, dependencies, caller.user, request);
      notifyAuthor(transaction, dependencies, request, 'requests.notifications.filed', {
        excerpt: createExcerpt(request.description),
      });
      return { requestId: request.id, number: request.number };
    }),
});
