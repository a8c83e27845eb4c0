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

async function isResidentAuthor(
  dependencies: ServerDependencies,
  userId: string,
  request: Request | null,
): Promise<boolean> {
  if (request?.userId !== userId) return false;
  const membership = await findRecord(
    dependencies,
    MEMBERSHIPS,
    getMembershipId(userId, request.apartmentId),
  );
  return membership?.status === 'approved';
}

/** The caller is the request's author and still lives in its apartment, or is its assignee. */
export const requireParty = createRecordRequirement(
  async (dependencies, userId, { requestId }: RequestAction) => {
    const request = await findRecord(dependencies, REQUESTS, requestId);
    return { request, isAuthor: await isResidentAuthor(dependencies, userId, request) };
  },
  (user, { request, isAuthor }, { requestId, party }): { request: Request } => {
    assertAccess(
      request !== null && (party === 'author' ? isAuthor : isAssignee(user, request)),
      `the ${party} of request ${requestId}`,
    );
    return { request };
  },
);
