import { AppError } from '@/domain/errors';
import { getMembershipId, type Membership, MEMBERSHIPS } from '@/domain/membership';
import { hasRoleIn, type User } from '@/domain/user';

import type { ServerDependencies } from './dependencies';
import type { AccessRequirement } from './operation';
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

/** A requirement whose `readRecord` starts in the same round trip as the read of the caller's profile. */
export function createRecordRequirement<Input, T, Grant>(
  readRecord: (dependencies: ServerDependencies, userId: string, input: Input) => Promise<T>,
  grantAccess: (user: User, record: T, input: Input) => Grant,
): AccessRequirement<Input, Grant> {
  async function checkEarly(
    dependencies: ServerDependencies,
    userId: string,
    userPromise: Promise<User>,
    input: Input,
  ): Promise<Grant> {
    const [user, record] = await Promise.all([
      userPromise,
      readRecord(dependencies, userId, input),
    ]);
    return grantAccess(user, record, input);
  }
  return Object.assign(
    (dependencies: ServerDependencies, user: User, input: Input) =>
      checkEarly(dependencies, user.id, Promise.resolve(user), input),
    { checkEarly },
  );
}

export const requireMember = createRecordRequirement(
  (dependencies, userId, { apartmentId }: { apartmentId: string }) =>
    findRecord(dependencies, MEMBERSHIPS, getMembershipId(userId, apartmentId)),
  (_user, membership): { membership: Membership } => {
    assertAccess(membership?.status === 'approved', 'an approved member of the apartment');
    return { membership };
  },
);
