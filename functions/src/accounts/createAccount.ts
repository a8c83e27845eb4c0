import { listContacts, type User, USERS } from '@/domain/user';
import type { ServerDependencies } from '@/functions/src/core/dependencies';
import { getReference } from '@/functions/src/core/records';

import { claimAuthEmail, getContactId, ignoreAuthError, VERIFIED_CONTACTS } from './contacts';
import { setPassword } from './credentials';

/** Stores a user whose contacts are confirmed. The profile is written last: until then the account can do nothing. */
export async function createAccount(
  dependencies: ServerDependencies,
  user: User,
  password: string,
): Promise<void> {
  await dependencies.auth
    .createUser({ uid: user.id })
    .catch(ignoreAuthError('auth/uid-already-exists'));
  if (user.email) await claimAuthEmail(dependencies, user.id, user.email);
  await setPassword(dependencies, user.id, password);

  const batch = dependencies.firestore.batch();
  for (const id of listContacts(user).map(getContactId))
    batch.create(getReference(dependencies, VERIFIED_CONTACTS, id), { id, userId: user.id });
  await batch.set(getReference(dependencies, USERS, user.id), user).commit();
}
