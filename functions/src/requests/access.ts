import { getMembershipId, MEMBERSHIPS } from '@/domain/membership';
import type { RequestAction } from '@/domain/operations/requests';
import { type Request, REQUESTS } from '@/domain/request';
import { hasRoleIn, type User } from '@/domain/user';
import { assertAccess, createRecordRequirement } from '@/functions/src/core/access';
import type { ServerDependencies } from '@/functions/src/core/dependencies';
import { findRecord } from '@/functions/src/core/records';

function isAssignee(user: User, { complexId, partnerId, register, isPaid }: Request): boolean {
  if (!isPaid) return false;
  return register === 'management'
    ? hasRoleIn(user, 'staff', complexId)
    : hasRoleIn(user, 'partner', complexId) && user.partnerId === partnerId;
}

/** `isAuthor` holds while the request's author still lives in its apartment. */
async function readRequest(
  dependencies: ServerDependencies,
  userId: string,
  { requestId }: { requestId: string },
): Promise<{ request: Request | null; isAuthor: boolean }> {
  const request = await findRecord(dependencies, REQUESTS, requestId);
  if (request?.userId !== userId) return { request, isAuthor: false };
  const membership = await findRecord(
    dependencies,
    MEMBERSHIPS,
    getMembershipId(userId, request.apartmentId),
  );
  return { request, isAuthor: membership?.status === 'approved' };
}

export const requireAuthor = createRecordRequirement(
  readRequest,
  (_user, { isAuthor }, { requestId }) => {
    assertAccess(isAuthor, `the author of request ${requestId}`);
    return {};
  },
);

export const requireParty = createRecordRequirement(
  readRequest,
  (user, { request, isAuthor }, { requestId, party }: RequestAction): { request: Request } => {
    assertAccess(
      request !== null && (party === 'author' ? isAuthor : isAssignee(user, request)),
      `the ${party} of request ${requestId}`,
    );
    return { request };
  },
);
