import { type Day, getDay, type Instant, type Period, shiftPeriod } from './time';

const FIRST_DAY = 15;
const LAST_DAY = 25;

export interface ReadingWindow {
  period: Period;
  opensOn: Day;
  closesOn: Day;
  isOpen: boolean;
}

/** The window that is open at `now`, or else the next one. */
export function getReadingWindow(now: Instant, timezone: string): ReadingWindow {
  const today = getDay(now, timezone);
  const currentPeriod = today.slice(0, 7);
  const period =
    today > `${currentPeriod}-${LAST_DAY}` ? shiftPeriod(currentPeriod, 1) : currentPeriod;
  const opensOn = `${period}-${FIRST_DAY}`;
  return { period, opensOn, closesOn: `${period}-${LAST_DAY}`, isOpen: today >= opensOn };
}
