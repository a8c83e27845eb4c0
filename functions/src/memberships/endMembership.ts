import type { Transaction } from 'firebase-admin/firestore';

import { isActiveMembership, type Membership, MEMBERSHIPS } from '@/domain/membership';
import { USERS } from '@/domain/user';
import type { ServerDependencies } from '@/functions/src/core/dependencies';
import { getReference } from '@/functions/src/core/records';

function listComplexIds(memberships: Membership[]): string[] {
  return [...new Set(memberships.map(({ complexId }) => complexId))];
}

/** Ends the user's access to the apartment. `userMemberships` are all of that user's, read in `transaction`. */
export function endMembership(
  transaction: Transaction,
  dependencies: ServerDependencies,
  { id, userId }: Membership,
  userMemberships: Membership[],
  outcome: { status: 'revoked' } | { status: 'rejected'; rejectionReason: string },
): void {
  const remainingMemberships = userMemberships.filter(
    (other) => other.id !== id && isActiveMembership(other),
  );
  transaction.update(getReference(dependencies, MEMBERSHIPS, id), outcome);
  transaction.update(getReference(dependencies, USERS, userId), {
    residentComplexIds: listComplexIds(remainingMemberships),
    approvedComplexIds: listComplexIds(
      remainingMemberships.filter(({ status }) => status === 'approved'),
    ),
  });
}
