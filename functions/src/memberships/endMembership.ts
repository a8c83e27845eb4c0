import type { Transaction } from 'firebase-admin/firestore';

import { type Membership, MEMBERSHIPS } from '@/domain/membership';
import { USERS } from '@/domain/user';
import type { ServerDependencies } from '@/functions/src/core/dependencies';
import { getReference } from '@/functions/src/core/records';
import { updateLookups } from '@/functions/src/lookups/updateLookups';
import { enqueueTask } from '@/functions/src/tasks/enqueueTask';

import type { ActiveMembership } from './listActiveMemberships';

function listComplexIds(memberships: ActiveMembership[]): string[] {
  return [...new Set(memberships.map(({ complexId }) => complexId))];
}

/** Ends the user's access to the apartment. `activeMemberships` are that user's, read in `transaction`. */
export function endMembership(
  transaction: Transaction,
  dependencies: ServerDependencies,
  membership: Membership,
  activeMemberships: ActiveMembership[],
  outcome: { status: 'revoked' } | { status: 'rejected'; rejectionReason: string },
): void {
  const { id, userId, apartmentId } = membership;
  const remainingMemberships = activeMemberships.filter((other) => other.id !== id);
  transaction.update(getReference(dependencies, MEMBERSHIPS, id), outcome);
  updateLookups(transaction, dependencies, MEMBERSHIPS, {
    before: membership,
    after: { ...membership, ...outcome },
  });
  transaction.update(getReference(dependencies, USERS, userId), {
    residentComplexIds: listComplexIds(remainingMemberships),
    approvedComplexIds: listComplexIds(
      remainingMemberships.filter(({ status }) => status === 'approved'),
    ),
  });
  if (membership.status === 'approved')
    enqueueTask(transaction, dependencies, { type: 'archivePasses', userId, apartmentId });
}
