import { defineCollection } from '@/domain/collection';
import { AppError } from '@/domain/errors';
import { type Instant, MINUTE_MS } from '@/domain/time';

import type { ServerDependencies } from './dependencies';
import { findRecord, getReference } from './records';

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

/** Counts one use of `counterId`, or throws `rateLimited`. The window starts at the first use. */
export async function consumeRateLimit(
  dependencies: ServerDependencies,
  counterId: string,
  { maximumCount, windowMs }: RateLimit,
): Promise<void> {
  await dependencies.firestore.runTransaction(async (transaction) => {
    const now = dependencies.clock.getTime();
    const counter = await findRecord(dependencies, RATE_LIMIT_COUNTERS, counterId, transaction);
    const { count, windowEndsAt } =
      counter && counter.windowEndsAt > now ? counter : { count: 0, windowEndsAt: now + windowMs };
    if (count >= maximumCount) throw createRateLimitError(counterId, windowEndsAt - now);
    transaction.set(getReference(dependencies, RATE_LIMIT_COUNTERS, counterId), {
      id: counterId,
      count: count + 1,
      windowEndsAt,
      deleteAt: new Date(windowEndsAt),
    });
  });
}
