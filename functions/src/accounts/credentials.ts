import { defineCollection } from '@/domain/collection';
import { AppError } from '@/domain/errors';
import type { User } from '@/domain/user';
import type { ServerDependencies } from '@/functions/src/core/dependencies';
import { findRecord, getReference } from '@/functions/src/core/records';

import { hashPassword, matchesPasswordHash } from './hashes';
import { countAttempt, uncountAttempt } from './loginLock';

/** Phone sign-in has no Firebase password check, so the server keeps a hash of its own. The id is the user's. */
export const CREDENTIALS = defineCollection<{ id: string; passwordHash: string }>('credentials');

/** The only function that sets a password, in Firebase Auth and in `credentials`. */
export async function setPassword(
  dependencies: ServerDependencies,
  userId: string,
  password: string,
): Promise<void> {
  const [passwordHash] = await Promise.all([
    hashPassword(password),
    dependencies.auth.updateUser(userId, { password }),
  ]);
  await getReference(dependencies, CREDENTIALS, userId).set({ id: userId, passwordHash });
}

/** Counts against the lock of `login`. `userId` is null when the login has no account. */
export async function isPasswordCorrect(
  dependencies: ServerDependencies,
  login: string,
  userId: string | null,
  password: string,
): Promise<boolean> {
  await countAttempt(dependencies, login);
  const credential = await findRecord(dependencies, CREDENTIALS, userId ?? 'none');
  const isCorrect = await matchesPasswordHash(password, credential?.passwordHash);
  if (isCorrect) await uncountAttempt(dependencies, login);
  return isCorrect;
}

export async function assertCurrentPassword(
  dependencies: ServerDependencies,
  user: User,
  password: string,
): Promise<void> {
  if (!(await isPasswordCorrect(dependencies, user.id, user.id, password))) {
    throw new AppError('wrongPassword', 'The current password does not match.');
  }
}
