import type { WriteBatch } from 'firebase-admin/firestore';

import { getMembershipId, MEMBERSHIPS } from '@/domain/membership';
import { checkPassContract, type PassCheck } from '@/domain/operations/passes';
import { getPassId, type Pass, PASS_ENTRIES, PASSES } from '@/domain/pass';
import { createEntry, getVerdict, type Verdict } from '@/domain/passRules';
import { type Instant, MINUTE_MS } from '@/domain/time';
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
import { readSnapshot } from '@/functions/src/core/readSnapshot';
import { findRecord, getReference } from '@/functions/src/core/records';
import { enqueueNotification } from '@/functions/src/notifications/enqueue';

import { convertToGuardPass } from './guardPass';
import { createPassMessage } from './messages';

/** What is kept for a retry: no guest's name or plate. */
type StoredCheck = Omit<PassCheck, 'pass'> & { checkedPassId: string | null };

/** Only unknown codes count, so a busy gate never reaches it. Once it is reached, every code is refused. */
const GUESS_LIMIT = { maximumCount: 20, windowMs: 10 * MINUTE_MS };

/**
 * Takes no lock: a single-use pass is marked used only if it is unchanged since it was read. A check
 * that loses that race reads the pass again, and finds it used or revoked.
 */
export const checkPass = defineOperation(checkPassContract, {
  access: requireGuardOrStaff,
  handle(dependencies, caller, { complexId, code }) {
    const passId = getPassId(complexId, code);
    return runCheck(dependencies, caller, passId).catch((error: unknown) =>
      isPreconditionError(error) ? runCheck(dependencies, caller, passId) : Promise.reject(error),
    );
  },
});

async function runCheck(
  dependencies: ServerDependencies,
  caller: Caller,
  passId: string,
): Promise<PassCheck> {
  const counterId = `passGuess_${caller.user.id}`;
  const [snapshot, guesses] = await Promise.all([
    readSnapshot(dependencies.firestore, getReference(dependencies, PASSES, passId)),
    findRecord(dependencies, RATE_LIMIT_COUNTERS, counterId),
  ]);
  const pass = snapshot.data();

  const { checkedPassId, ...outcome } = await commitBatch(
    dependencies,
    caller,
    async (batch): Promise<StoredCheck> => {
      const now = dependencies.clock.getTime();
      if (guesses && guesses.windowEndsAt > now && guesses.count >= GUESS_LIMIT.maximumCount) {
        throw createRateLimitError(counterId, guesses.windowEndsAt - now);
      }
      if (!pass) {
        await consumeRateLimit(dependencies, counterId, GUESS_LIMIT);
        return { checkedPassId: null, verdict: 'unknown', usedAt: null };
      }
      const verdict = await decideVerdict(dependencies, pass, now);
      if (verdict === 'valid') {
        if (!pass.multiUse)
          batch.update(
            snapshot.ref,
            { status: 'used', usedAt: now },
            { lastUpdateTime: snapshot.updateTime },
          );
        recordEntry(batch, dependencies, pass, caller.user.id);
      }
      return { checkedPassId: passId, verdict, usedAt: pass.usedAt };
    },
  );
  // A key that is reused with another code gets no pass, or it could guess past GUESS_LIMIT.
  return { ...outcome, pass: pass?.id === checkedPassId ? convertToGuardPass(pass) : null };
}

/** A pass ends with its author's membership, also before `archivePasses` has run. */
async function decideVerdict(
  dependencies: ServerDependencies,
  pass: Pass,
  now: Instant,
): Promise<Verdict> {
  const verdict = getVerdict(pass, now);
  if (verdict !== 'valid') return verdict;
  const membership = await findRecord(
    dependencies,
    MEMBERSHIPS,
    getMembershipId(pass.userId, pass.apartmentId),
  );
  return membership?.status === 'approved' ? 'valid' : 'revoked';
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
