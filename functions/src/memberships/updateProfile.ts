import type { Transaction } from 'firebase-admin/firestore';

import { getResidentFields, MEMBERSHIPS } from '@/domain/membership';
import { type User, USERS } from '@/domain/user';
import type { ServerDependencies } from '@/functions/src/core/dependencies';
import { getReference } from '@/functions/src/core/records';

import { listActiveMemberships } from './listActiveMemberships';

/** Changes a name or contact, and its copies on the active memberships. It reads, then writes. */
export async function updateProfile(
  transaction: Transaction,
  dependencies: ServerDependencies,
  user: User,
  fields: Partial<Pick<User, 'name' | 'email' | 'phone'>>,
): Promise<void> {
  const memberships = await listActiveMemberships(dependencies, user.id, transaction);
  for (const { id } of memberships) {
    transaction.update(
      getReference(dependencies, MEMBERSHIPS, id),
      getResidentFields({ ...user, ...fields }),
    );
  }
  transaction.update(getReference(dependencies, USERS, user.id), fields);
}
