import { APARTMENTS } from '@/domain/apartment';
import { AppError } from '@/domain/errors';
import { createExcerpt } from '@/domain/excerpt';
import { getMembershipId, MEMBERSHIPS } from '@/domain/membership';
import { fileRequestContract } from '@/domain/operations/requests';
import { hasRoleIn } from '@/domain/user';
import { assertAccess, createRecordRequirement } from '@/functions/src/core/access';
import { commitTransaction } from '@/functions/src/core/commit';
import { defineOperation } from '@/functions/src/core/operation';
import { findRecord } from '@/functions/src/core/records';

import { prepareRequest, writeNewRequest } from './newRequest';
import { notifyAuthor } from './notify';

/** Also gives the membership of the resident who phoned, if `userId` names one. */
const requireStaffOfApartment = createRecordRequirement(
  (
    dependencies,
    _staffId,
    { apartmentId, userId }: { complexId: string; apartmentId: string; userId: string | null },
  ) =>
    Promise.all([
      findRecord(dependencies, APARTMENTS, apartmentId),
      userId === null
        ? null
        : findRecord(dependencies, MEMBERSHIPS, getMembershipId(userId, apartmentId)),
    ]),
  (user, [apartment, residentMembership], { complexId, apartmentId }) => {
    assertAccess(
      apartment !== null &&
        apartment.complexId === complexId &&
        hasRoleIn(user, 'staff', complexId),
      `staff of the complex of apartment ${apartmentId}`,
    );
    return { apartment, residentMembership };
  },
);

/** A request that staff write down for someone who phoned in. */
export const fileRequest = defineOperation(fileRequestContract, {
  access: requireStaffOfApartment,
  handle: (dependencies, caller, input) =>
    commitTransaction(dependencies, caller, async (transaction) => {
      const { apartmentId, userId } = input;
      const { building, number } = caller.apartment;
      if (userId !== null && caller.residentMembership?.status !== 'approved') {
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
