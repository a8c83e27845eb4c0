import type { Transaction } from 'firebase-admin/firestore';

import type { Membership } from '@/domain/membership';
import type { ServerDependencies } from '@/functions/src/core/dependencies';
import { ACTIVE_MEMBERSHIPS_BY_USER } from '@/functions/src/lookups/definitions';
import { readLookup } from '@/functions/src/lookups/readLookup';

export type ActiveMembership = Pick<Membership, 'id' | 'complexId' | 'status'>;

export function listActiveMemberships(
  dependencies: ServerDependencies,
  userId: string,
  transaction: Transaction,
): Promise<ActiveMembership[]> {
  return readLookup(dependencies, ACTIVE_MEMBERSHIPS_BY_USER, [userId], transaction);
}
