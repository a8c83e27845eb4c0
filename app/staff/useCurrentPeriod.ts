import { getPeriod, type Period } from '@/domain/time';
import { useComplex } from '@/lib/session';
import { useCurrentTime } from '@/lib/useCurrentTime';

export function useCurrentPeriod(): Period {
  return getPeriod(useCurrentTime(), useComplex().timezone);
}
