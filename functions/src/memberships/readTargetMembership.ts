import type { Transaction } from 'firebase-admin/firestore';

import { AppError } from '@/domain/errors';
import { getMembershipUserId, type Membership } from '@/domain/membership';
import type { MembershipTarget } from '@/domain/operations/memberships';
import type { ServerDependencies } from '@/functions/src/core/dependencies';

import { listUserMemberships } from './listUserMemberships';

/** The membership that staff act on and all of its user's, in one query. Throws `notFound` also for one of another complex. */
export async function readTargetMembership(
  transaction: Transaction,
  dependencies: ServerDependencies,
  { complexId, membershipId }: MembershipTarget,
): Promise<{ membership: Membership; userMemberships: Membership[] }> {
  const userId = getMembershipUserId(membershipId);
  const userMemberships = await listUserMemberships(dependencies, userId, transaction);
  const membership = userMemberships.find(({ id }) => id === membershipId);
  if (membership?.complexId !== complexId)
    throw new AppError(
      'notFound',
      `Membership ${membershipId} does not exist in complex ${complexId}.`,
    );
  return { membership, userMemberships };
}
