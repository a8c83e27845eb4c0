import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { ru } from 'date-fns/locale/ru';
import { parseISO } from 'date-fns/parseISO';
import { formatInTimeZone } from 'date-fns-tz';
import type { TFunction } from 'i18next';

import type { Address } from '@/domain/apartment';
import type { Language } from '@/domain/language';
import { formatMoney, type Kopecks } from '@/domain/money';
import {
  type Clock,
  countDaysBetween,
  type Day,
  getDay,
  type Instant,
  type Period,
} from '@/domain/time';

const DATE_LOCALES = { ru, en: enGB };
const RELATIVE_DAY_KEYS = {
  '-1': 'common.yesterday',
  '0': 'common.today',
  '1': 'common.tomorrow',
} as const;

function formatCalendarDate(dayOrPeriod: string, language: Language, pattern: string): string {
  return format(parseISO(dayOrPeriod), pattern, { locale: DATE_LOCALES[language] });
}

function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** `December 2026`, `декабрь 2026`: the case that a month has inside a sentence. */
export function formatPeriod(period: Period, language: Language): string {
  return formatCalendarDate(period, language, 'LLLL yyyy');
}

/** `15 January` */
export function formatDay(day: Day, language: Language): string {
  return formatCalendarDate(day, language, 'd MMMM');
}

/** `18 January 2027, 09:41` */
export function formatFullDateTime(instant: Instant, language: Language, timezone: string): string {
  return formatInTimeZone(instant, timezone, 'd MMMM yyyy, HH:mm', {
    locale: DATE_LOCALES[language],
  });
}

/** `Building 2, apt 48`. A unit with its own label, such as `кл. 7`, is not called an apartment. */
export function formatAddress({ building, number }: Address, t: TFunction): string {
  return t(/^\d/.test(number) ? 'common.apartmentAddress' : 'common.unitAddress', {
    building,
    number,
  });
}

/** The formatters of one language and one complex's timezone. */
export interface Formats {
  language: Language;
  timezone: string;
  formatMoney(amount: Kopecks): string;
  formatAddress(address: Address): string;
  /** `December 2026` */
  formatPeriod(period: Period): string;
  /** `Dec` */
  formatShortMonth(period: Period): string;
  /** `15 January`, with the year when it is not the current one. */
  formatDay(day: Day): string;
  /** `Today`, `Yesterday`, `Tomorrow` or `15 January` */
  formatDate(instant: Instant): string;
  /** `09:41` */
  formatTime(instant: Instant): string;
  /** `Today, 09:41` */
  formatDateTime(instant: Instant): string;
  /** `today, 09:41`, for the middle of a sentence. */
  formatInlineDateTime(instant: Instant): string;
  /** `18 January 2027, 09:41` */
  formatFullDateTime(instant: Instant): string;
  /** `UTC+03:00` */
  formatUtcOffset(): string;
}

export function createFormats(
  language: Language,
  t: TFunction,
  timezone: string,
  clock: Clock,
): Formats {
  const getToday = (): Day => getDay(clock.getTime(), timezone);
  const formats: Formats = {
    language,
    timezone,
    formatMoney: (amount) => formatMoney(amount, language),
    formatAddress: (address) => formatAddress(address, t),
    formatPeriod: (period) => capitalizeText(formatPeriod(period, language)),
    formatShortMonth: (period) =>
      capitalizeText(formatCalendarDate(period, language, 'LLL').slice(0, 3)),
    formatDay(day) {
      const isCurrentYear = day.slice(0, 4) === getToday().slice(0, 4);
      return formatCalendarDate(day, language, isCurrentYear ? 'd\u00A0MMMM' : 'd\u00A0MMMM yyyy');
    },
    formatDate(instant) {
      const day = getDay(instant, timezone);
      const offset = countDaysBetween(getToday(), day);
      return offset === -1 || offset === 0 || offset === 1
        ? t(RELATIVE_DAY_KEYS[offset])
        : formats.formatDay(day);
    },
    formatTime: (instant) => formatInTimeZone(instant, timezone, 'HH:mm'),
    formatDateTime: (instant) => `${formats.formatDate(instant)}, ${formats.formatTime(instant)}`,
    formatInlineDateTime: (instant) =>
      formats.formatDateTime(instant).replace(/^./, (letter) => letter.toLowerCase()),
    formatFullDateTime: (instant) => formatFullDateTime(instant, language, timezone),
    formatUtcOffset: () => formatInTimeZone(clock.getTime(), timezone, "'UTC'xxx"),
  };
  return formats;
}
