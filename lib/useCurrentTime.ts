import { useEffect, useState } from 'react';

import { type Instant, SECOND_MS } from '@/domain/time';

import { useDependencies } from './dependencies';

/** The clock's time, refreshed every `intervalMs`, for states that depend on it, such as "expired". */
export function useCurrentTime(intervalMs = 30 * SECOND_MS): Instant {
  const { clock } = useDependencies();
  const [time, setTime] = useState(() => clock.getTime());
  useEffect(() => {
    const timer = setInterval(() => setTime(clock.getTime()), intervalMs);
    return () => clearInterval(timer);
  }, [clock, intervalMs]);
  return time;
}
