import { formatInTimeZone, fromZonedTime } from 'date-fns-tz';

/** Milliseconds since the Unix epoch. */
export type Instant = number;
/** A calendar day in a complex's timezone, as YYYY-MM-DD. */
export type Day = string;
/** A calendar month in a complex's timezone, as YYYY-MM. */
export type Period = string;

export interface Clock {
  getTime(): Instant;
}

export const systemClock: Clock = { getTime: () => Date.now() };

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function getDay(instant: Instant, timezone: string): Day {
  return formatInTimeZone(instant, timezone, 'yyyy-MM-dd');
}

export function getPeriod(instant: Instant, timezone: string): Period {
  return formatInTimeZone(instant, timezone, 'yyyy-MM');
}

export function getLocalHour(instant: Instant, timezone: string): number {
  return Number(formatInTimeZone(instant, timezone, 'H'));
}

export function getDayStart(day: Day, timezone: string): Instant {
  return fromZonedTime(`${day}T00:00:00`, timezone).getTime();
}

/** The last millisecond of `day`. */
export function getDayEnd(day: Day, timezone: string): Instant {
  return getDayStart(shiftDay(day, 1), timezone) - 1;
}

export function shiftDay(day: Day, dayCount: number): Day {
  return new Date(Date.parse(day) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function shiftPeriod(period: Period, monthCount: number): Period {
  const date = new Date(`${period}-01`);
  date.setUTCMonth(date.getUTCMonth() + monthCount);
  return date.toISOString().slice(0, 7);
}

/** Negative when `toDay` is before `fromDay`. */
export function countDaysBetween(fromDay: Day, toDay: Day): number {
  return (Date.parse(toDay) - Date.parse(fromDay)) / DAY_MS;
}

export function isValidDay(text: string): boolean {
  const instant = Date.parse(text);
  return !Number.isNaN(instant) && new Date(instant).toISOString().slice(0, 10) === text;
}
