import type { WriteBatch } from 'firebase-admin/firestore';

import { checkPassContract, type PassCheck } from '@/domain/operations/passes';
import { getPassId, type Pass, PASS_ENTRIES, PASSES } from '@/domain/pass';
import { createEntry, getVerdict } from '@/domain/passRules';
import { MINUTE_MS } from '@/domain/time';
import { requireGuardOrStaff } from '@/functions/src/core/access';
import { commitBatch } from '@/functions/src/core/commit';
import type { ServerDependencies } from '@/functions/src/core/dependencies';
import { isPreconditionError } from '@/functions/src/core/firestoreErrors';
import { type Caller, defineOperation } from '@/functions/src/core/operation';
import {
  consumeRateLimit,
  createRateLimitError,
  RATE_LIMIT_COUNTERS,
} from '@/functions/src/core/rateLimit';
import { findRecord, getReference } from '@/functions/src/core/records';
import { enqueueNotification } from '@/functions/src/notifications/enqueue';

import { convertToGuardPass } from './guardPass';
import { createPassMessage } from './messages';

/** Only unknown codes count, so a busy gate never reaches it. Once it is reached, every code is refused. */
const GUESS_LIMIT = { maximumCount: 20, windowMs: 10 * MINUTE_MS };

/**
 * Takes no lock: a single-use pass is marked used only if it is unchanged since it was read. A check
 * that loses that race reads the pass again, and finds it used or revoked.
 */
export const checkPass = defineOperation(checkPassContract, {
  access: requireGuardOrStaff,
  handle(dependencies, caller, { complexId, code }) {
    const runCheck = (): Promise<PassCheck> =>
      commitBatch(dependencies, caller, (batch) =>
        applyCheck(batch, dependencies, caller, getPassId(complexId, code)),
      );
    return runCheck().catch((error: unknown) =>
      isPreconditionError(error) ? runCheck() : Promise.reject(error),
    );
  },
});

async function applyCheck(
  batch: WriteBatch,
  dependencies: ServerDependencies,
  { user }: Caller,
  passId: string,
): Promise<PassCheck> {
  const counterId = `passGuess_${user.id}`;
  const [snapshot, guesses] = await Promise.all([
    getReference(dependencies, PASSES, passId).get(),
    findRecord(dependencies, RATE_LIMIT_COUNTERS, counterId),
  ]);
  const now = dependencies.clock.getTime();
  if (guesses && guesses.windowEndsAt > now && guesses.count >= GUESS_LIMIT.maximumCount) {
    throw createRateLimitError(counterId, guesses.windowEndsAt - now);
  }
  const pass = snapshot.data();
  if (!pass) {
    await consumeRateLimit(dependencies, counterId, GUESS_LIMIT);
    return { verdict: 'unknown', pass: null };
  }
  const verdict = getVerdict(pass, now);
  if (verdict === 'valid') {
    if (!pass.multiUse)
      batch.update(
        snapshot.ref,
        { status: 'used', usedAt: now },
        { lastUpdateTime: snapshot.updateTime },
      );
    recordEntry(batch, dependencies, pass, user.id);
  }
  return { verdict, pass: convertToGuardPass(pass) };
}

function recordEntry(
  batch: WriteBatch,
  dependencies: ServerDependencies,
  pass: Pass,
  guardId: string,
): void {
  const reference = getReference(dependencies, PASS_ENTRIES);
  batch.create(
    reference,
    createEntry(pass, { id: reference.id, guardId, at: dependencies.clock.getTime() }),
  );
  enqueueNotification(
    batch,
    dependencies,
    pass.userId,
    createPassMessage(pass, 'passes.notifications.entered'),
  );
}
