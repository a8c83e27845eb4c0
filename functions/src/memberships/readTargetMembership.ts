import type { Transaction } from 'firebase-admin/firestore';

import { getMembershipUserId, type Membership, MEMBERSHIPS } from '@/domain/membership';
import type { MembershipTarget } from '@/domain/operations/memberships';
import type { ServerDependencies } from '@/functions/src/core/dependencies';
import { getComplexRecord } from '@/functions/src/core/records';

import { type ActiveMembership, listActiveMemberships } from './listActiveMemberships';

/** The membership that staff act on, and its user's active ones. */
export async function readTargetMembership(
  transaction: Transaction,
  dependencies: ServerDependencies,
  { complexId, membershipId }: MembershipTarget,
): Promise<{ membership: Membership; activeMemberships: ActiveMembership[] }> {
  const [membership, activeMemberships] = await Promise.all([
    getComplexRecord(dependencies, MEMBERSHIPS, { id: membershipId, complexId }, transaction),
    listActiveMemberships(dependencies, getMembershipUserId(membershipId), transaction),
  ]);
  return { membership, activeMemberships };
}
