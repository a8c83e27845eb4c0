import type { RequestAction } from '@/domain/operations/requests';
import { type Request, REQUESTS } from '@/domain/request';
import { hasRoleIn, type User } from '@/domain/user';
import { assertAccess, requireMember } from '@/functions/src/core/access';
import type { ServerDependencies } from '@/functions/src/core/dependencies';
import { findRecord } from '@/functions/src/core/records';

function isAssignee(user: User, { complexId, partnerId, register, isPaid }: Request): boolean {
  if (!isPaid) return false;
  return register === 'management'
    ? hasRoleIn(user, 'staff', complexId)
    : hasRoleIn(user, 'partner', complexId) && user.partnerId === partnerId;
}

/** The caller is the request's author and still lives in its apartment, or is its assignee. */
export async function requireParty(
  dependencies: ServerDependencies,
  user: User,
  { requestId, party }: RequestAction,
): Promise<{ request: Request }> {
  const request = await findRecord(dependencies, REQUESTS, requestId);
  assertAccess(
    request !== null &&
      (party === 'author' ? request.userId === user.id : isAssignee(user, request)),
    `the ${party} of request ${requestId}`,
  );
  if (party === 'author') await requireMember(dependencies, user, request);
  return { request };
}
