import type { Clock } from '@/domain/time';

/** A running clock, `offsetMs` ahead of the system's. */
export function createShiftedClock(offsetMs: number): Clock {
  return { getTime: () => Date.now() + offsetMs };
}
