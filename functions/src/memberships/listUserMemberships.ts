import type { Transaction } from 'firebase-admin/firestore';

import { type Membership, MEMBERSHIPS } from '@/domain/membership';
import type { ServerDependencies } from '@/functions/src/core/dependencies';
import { getCollection, listRecords } from '@/functions/src/core/records';

export function listUserMemberships(
  dependencies: ServerDependencies,
  userId: string,
  transaction: Transaction,
): Promise<Membership[]> {
  return listRecords(
    getCollection(dependencies, MEMBERSHIPS).where('userId', '==', userId),
    transaction,
  );
}
