import { randomInt } from 'node:crypto';

import { defineCollection } from '@/domain/collection';
import { AppError } from '@/domain/errors';
import { CODE_LENGTH, type CodePurpose } from '@/domain/operations/accounts';
import { type Instant, MINUTE_MS } from '@/domain/time';
import type { ServerDependencies } from '@/functions/src/core/dependencies';
import { findRecord, getReference } from '@/functions/src/core/records';

import { computeKeyedHash } from './hashes';
import { clearAttempts, countAttempt } from './loginLock';

interface OneTimeCode {
  id: string;
  codeHash: string;
  /** The account that the code is for. For a registration, the id that the new account will get. */
  userId: string | null;
  expiresAt: Instant;
  failedCount: number;
  /** The call that used the code. Only a retry of that call may use it again. */
  usedByKey: string | null;
  deleteAt: Date;
}

export const ONE_TIME_CODES = defineCollection<OneTimeCode>('oneTimeCodes');

const CODE_LIFETIME_MS = 10 * MINUTE_MS;
const MAXIMUM_FAILED_COUNT = 5;

interface CodeSubject {
  purpose: CodePurpose;
  contact: string;
}

/** Replaces any earlier code for this purpose and contact. */
export async function issueCode(
  dependencies: ServerDependencies,
  { purpose, contact }: CodeSubject,
  userId: string | null,
): Promise<string> {
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const id = computeKeyedHash(dependencies, purpose, contact);
  const expiresAt = dependencies.clock.getTime() + CODE_LIFETIME_MS;
  await getReference(dependencies, ONE_TIME_CODES, id).set({
    id,
    codeHash: computeKeyedHash(dependencies, id, code),
    userId,
    expiresAt,
    failedCount: 0,
    usedByKey: null,
    deleteAt: new Date(expiresAt),
  });
  return code;
}

/** Marks a correct code used and returns its `userId`. A wrong one counts against the contact's lock. */
export async function consumeCode(
  dependencies: ServerDependencies,
  {
    purpose,
    contact,
    code,
    idempotencyKey,
  }: CodeSubject & { code: string; idempotencyKey: string },
): Promise<string | null> {
  await countAttempt(dependencies, contact);
  const id = computeKeyedHash(dependencies, purpose, contact);
  const matchedCode = await dependencies.firestore.runTransaction(async (transaction) => {
    const storedCode = await findRecord(dependencies, ONE_TIME_CODES, id, transaction);
    const isUsable =
      storedCode &&
      storedCode.expiresAt > dependencies.clock.getTime() &&
      storedCode.failedCount < MAXIMUM_FAILED_COUNT &&
      (storedCode.usedByKey ?? idempotencyKey) === idempotencyKey;
    if (!isUsable)
      throw new AppError('codeExpired', `No usable ${purpose} code exists for the contact.`);
    const isCorrect = storedCode.codeHash === computeKeyedHash(dependencies, id, code);
    transaction.update(
      getReference(dependencies, ONE_TIME_CODES, id),
      isCorrect ? { usedByKey: idempotencyKey } : { failedCount: storedCode.failedCount + 1 },
    );
    return isCorrect ? storedCode : null;
  });
  if (!matchedCode) throw new AppError('wrongCode', `The ${purpose} code does not match.`);
  await clearAttempts(dependencies, contact);
  return matchedCode.userId;
}
