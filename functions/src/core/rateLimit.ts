import { defineCollection } from '@/domain/collection';
import { AppError } from '@/domain/errors';
import { type Instant, MINUTE_MS } from '@/domain/time';

import type { ServerDependencies } from './dependencies';
import { isAlreadyExistsError, isPreconditionError } from './firestoreErrors';
import { readSnapshot } from './readSnapshot';
import { getReference } from './records';

export interface RateLimit {
  maximumCount: number;
  windowMs: number;
}

interface RateLimitCounter {
  id: string;
  count: number;
  windowEndsAt: Instant;
  deleteAt: Date;
}

export const RATE_LIMIT_COUNTERS = defineCollection<RateLimitCounter>('rateLimitCounters');

export function createRateLimitError(counterId: string, remainingMs: number): AppError {
  return new AppError('rateLimited', `Rate limit ${counterId} is exhausted.`, {
    minutes: Math.ceil(remainingMs / MINUTE_MS),
  });
}

/**
 * Counts one use of `counterId`, or throws `rateLimited`. The window starts at the first use. The write
 * has a precondition and takes no lock, since simultaneous transactions on one counter wait for seconds.
 */
export async function consumeRateLimit(
  dependencies: ServerDependencies,
  counterId: string,
  limit: RateLimit,
): Promise<void> {
  const reference = getReference(dependencies, RATE_LIMIT_COUNTERS, counterId);
  const snapshot = await readSnapshot(dependencies.firestore, reference);
  const storedCounter = snapshot.data();
  const now = dependencies.clock.getTime();
  const { count, windowEndsAt } =
    storedCounter && storedCounter.windowEndsAt > now
      ? storedCounter
      : { count: 0, windowEndsAt: now + limit.windowMs };
  if (count >= limit.maximumCount) throw createRateLimitError(counterId, windowEndsAt - now);

  const counter = {
    id: counterId,
    count: count + 1,
    windowEndsAt,
    deleteAt: new Date(windowEndsAt),
  };
  try {
    await (snapshot.exists
      ? reference.update(counter, { lastUpdateTime: snapshot.updateTime })
      : reference.create(counter));
  } catch (error) {
    if (!isPreconditionError(error) && !isAlreadyExistsError(error)) throw error;
    // Another call was counted in between, so the retries end at `limit.maximumCount`.
    await consumeRateLimit(dependencies, counterId, limit);
  }
}
