import { defineCollection } from '@/domain/collection';
import { AppError } from '@/domain/errors';
import { type Instant, MINUTE_MS } from '@/domain/time';
import type { ServerDependencies } from '@/functions/src/core/dependencies';
import { findRecord, getReference } from '@/functions/src/core/records';

import { computeKeyedHash } from './hashes';

interface LoginAttempts {
  id: string;
  count: number;
  expiresAt: Instant;
  deleteAt: Date;
}

export const LOGIN_ATTEMPTS = defineCollection<LoginAttempts>('loginAttempts');

const MAXIMUM_ATTEMPT_COUNT = 5;
const LOCK_DURATION_MS = 15 * MINUTE_MS;

export function getLoginAttemptsId(dependencies: ServerDependencies, login: string): string {
  return computeKeyedHash(dependencies, 'login', login);
}

async function changeAttemptCount(
  dependencies: ServerDependencies,
  login: string,
  change: 1 | -1,
): Promise<void> {
  const id = getLoginAttemptsId(dependencies, login);
  await dependencies.firestore.runTransaction(async (transaction) => {
    const now = dependencies.clock.getTime();
    const storedAttempts = await findRecord(dependencies, LOGIN_ATTEMPTS, id, transaction);
    const attempts = storedAttempts && storedAttempts.expiresAt > now ? storedAttempts : null;
    if (attempts && attempts.count + change > MAXIMUM_ATTEMPT_COUNT) {
      throw new AppError('loginLocked', `The login is locked until ${attempts.expiresAt}.`, {
        minutes: Math.ceil((attempts.expiresAt - now) / MINUTE_MS),
      });
    }
    const reference = getReference(dependencies, LOGIN_ATTEMPTS, id);
    const count = (attempts?.count ?? 0) + change;
    const expiresAt = now + LOCK_DURATION_MS;
    if (count > 0)
      transaction.set(reference, { id, count, expiresAt, deleteAt: new Date(expiresAt) });
    else transaction.delete(reference);
  });
}

/** Counts an attempt before its secret is checked, so that parallel guesses cannot outrun the lock. */
export function countAttempt(dependencies: ServerDependencies, login: string): Promise<void> {
  return changeAttemptCount(dependencies, login, 1);
}

/** Takes back one correct attempt. Earlier failures still count. */
export function uncountAttempt(dependencies: ServerDependencies, login: string): Promise<void> {
  return changeAttemptCount(dependencies, login, -1);
}

export async function clearAttempts(
  dependencies: ServerDependencies,
  login: string,
): Promise<void> {
  await getReference(
    dependencies,
    LOGIN_ATTEMPTS,
    getLoginAttemptsId(dependencies, login),
  ).delete();
}
