import { AppError } from '@/domain/errors';
import { getMembershipId, type Membership, MEMBERSHIPS } from '@/domain/membership';
import { hasRoleIn, type User } from '@/domain/user';

import type { ServerDependencies } from './dependencies';
import { findRecord } from './records';

/** Throws `permissionDenied` unless `isAllowed`. */
export function assertAccess(isAllowed: boolean, requirement: string): asserts isAllowed {
  if (!isAllowed) throw new AppError('permissionDenied', `The caller must be ${requirement}.`);
}

/** For an operation on the caller's own account, or one that decides access from the record that it reads. */
export function allowAnyUser(): object {
  return {};
}

export function requireStaff(
  _dependencies: ServerDependencies,
  user: User,
  { complexId }: { complexId: string },
): object {
  assertAccess(hasRoleIn(user, 'staff', complexId), `staff of complex ${complexId}`);
  return {};
}

export function requireGuardOrStaff(
  _dependencies: ServerDependencies,
  user: User,
  { complexId }: { complexId: string },
): object {
  assertAccess(
    hasRoleIn(user, 'guard', complexId) || hasRoleIn(user, 'staff', complexId),
    `a guard or staff of complex ${complexId}`,
  );
  return {};
}

export async function requireMember(
  dependencies: ServerDependencies,
  user: User,
  { apartmentId }: { apartmentId: string },
): Promise<{ membership: Membership }> {
  const membership = await findRecord(
    dependencies,
    MEMBERSHIPS,
    getMembershipId(user.id, apartmentId),
  );
  assertAccess(membership?.status === 'approved', `an approved member of apartment ${apartmentId}`);
  return { membership };
}
