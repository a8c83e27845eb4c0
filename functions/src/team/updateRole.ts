import type { Transaction } from 'firebase-admin/firestore';

import { type User, USERS } from '@/domain/user';
import { type Database, getReference } from '@/functions/src/core/records';
import { updateLookups } from '@/functions/src/lookups/updateLookups';

type RoleFields = Pick<User, 'role' | 'partnerId' | 'roleComplexIds'>;

export const NO_ROLE: RoleFields = { role: 'resident', partnerId: null, roleComplexIds: [] };

/** `user` must have been read in `transaction`. */
export function updateRole(
  transaction: Transaction,
  database: Database,
  user: User,
  fields: Partial<RoleFields>,
): void {
  transaction.update(getReference(database, USERS, user.id), fields);
  updateLookups(transaction, database, USERS, { before: user, after: { ...user, ...fields } });
}
