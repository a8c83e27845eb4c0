import type { Transaction } from 'firebase-admin/firestore';

import { isActiveMembership, type Membership, MEMBERSHIPS } from '@/domain/membership';
import { USERS } from '@/domain/user';
import type { ServerDependencies } from '@/functions/src/core/dependencies';
import { getReference } from '@/functions/src/core/records';
import { archivePasses, readPassesToArchive } from '@/functions/src/passes/archivePasses';

import { listUserMemberships } from './updateProfile';

function listComplexIds(memberships: Membership[]): string[] {
  return [...new Set(memberships.map(({ complexId }) => complexId))];
}

/** Ends the user's access to the apartment and revokes their passes there. It reads, then writes. */
export async function endMembership(
  transaction: Transaction,
  dependencies: ServerDependencies,
  membership: Membership,
  outcome: { status: 'revoked' } | { status: 'rejected'; rejectionReason: string },
): Promise<void> {
  const [memberships, passes] = await Promise.all([
    listUserMemberships(dependencies, membership.userId, transaction),
    readPassesToArchive(transaction, dependencies, membership),
  ]);
  const remainingMemberships = memberships.filter(
    (other) => other.id !== membership.id && isActiveMembership(other),
  );
  transaction.update(getReference(dependencies, MEMBERSHIPS, membership.id), outcome);
  transaction.update(getReference(dependencies, USERS, membership.userId), {
    residentComplexIds: listComplexIds(remainingMemberships),
    approvedComplexIds: listComplexIds(
      remainingMemberships.filter(({ status }) => status === 'approved'),
    ),
  });
  archivePasses(transaction, dependencies, passes);
}
