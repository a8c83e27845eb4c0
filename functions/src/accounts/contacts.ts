import { createHash } from 'node:crypto';

import { defineCollection } from '@/domain/collection';
import { USERS } from '@/domain/user';
import type { ServerDependencies } from '@/functions/src/core/dependencies';
import { findRecord } from '@/functions/src/core/records';

/** Who has confirmed a contact. Firebase Auth's own e-mail field proves nothing: anyone can set it. */
export const VERIFIED_CONTACTS = defineCollection<{ id: string; userId: string }>(
  'verifiedContacts',
);

/** A hash, because an e-mail address may contain characters that a document id may not. */
export function getContactId(contact: string): string {
  return createHash('sha256').update(contact).digest('hex');
}

export async function findContactOwnerId(
  dependencies: ServerDependencies,
  contact: string,
): Promise<string | null> {
  return (await findRecord(dependencies, VERIFIED_CONTACTS, getContactId(contact)))?.userId ?? null;
}

/** For `.catch`: turns the Auth error with `code` into null and rethrows any other. */
export function ignoreAuthError(code: string): (error: { code?: string }) => null {
  return (error) => {
    if (error.code !== code) throw error;
    return null;
  };
}

/** Gives a confirmed address to the user's Auth account, taking it from any account that set it unconfirmed. */
export async function claimAuthEmail(
  dependencies: ServerDependencies,
  userId: string,
  email: string,
): Promise<void> {
  const { auth } = dependencies;
  const holder = await auth.getUserByEmail(email).catch(ignoreAuthError('auth/user-not-found'));
  if (holder?.uid === userId) return;
  if (holder) {
    const hasProfile = (await findRecord(dependencies, USERS, holder.uid)) !== null;
    await (hasProfile
      ? auth.updateUser(holder.uid, { email: `${holder.uid}@accounts.invalid` })
      : auth.deleteUser(holder.uid));
  }
  await auth.updateUser(userId, { email, emailVerified: true });
}
