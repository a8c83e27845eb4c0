import { type Day, isValidDay, type Period } from '@/domain/time';

const MONTH_PATTERNS = [
  /^(янв|jan)/,
  /^(фев|feb)/,
  /^(мар|mar)/,
  /^(апр|apr)/,
  /^(ма[йя]|may)/,
  /^(июн|jun)/,
  /^(июл|jul)/,
  /^(авг|aug)/,
  /^(сен|sep)/,
  /^(окт|oct)/,
  /^(ноя|nov)/,
  /^(дек|dec)/,
];

/** Matched after `cleanDateText`. A `month` is a number or a name. */
const PERIOD_PATTERNS = [
  /^(?<year>20\d\d)[-./ ]?(?<month>\d\d)$/,
  /^(?<year>20\d\d)[-./ ]+(?<month>\d|\p{L}+)$/u,
  /^(?<month>\d\d?|\p{L}+)[-./, ]*(?<year>20\d\d)$/u,
  /^(?<month>\d\d?|\p{L}+)[-./' ]*(?<year>[2-9]\d)$/u,
];
const DAY_PATTERNS = [
  /^(?<year>20\d\d)[-./ ]+(?<month>\d\d?)[-./ ]+(?<day>\d\d?)$/,
  /^(?<year>20\d\d)(?<month>\d\d)(?<day>\d\d)$/,
  /^(?<day>\d\d?)[-./ ]+(?<month>\d\d?|\p{L}+)[-./, ]+(?<year>(20)?\d\d)$/u,
  /^(?<month>\p{L}+)[. ]+(?<day>\d\d?)(st|nd|rd|th)?[, ]+(?<year>20\d\d)$/u,
  /^(?<month>\d\d?)[-/](?<day>\d\d?)[-/](?<year>(20)?\d\d)$/,
];

/** Drops a time of day and the Russian `за … г.` around a date. */
function cleanDateText(text: string): string {
  return text
    .toLowerCase()
    .replace(/[ t]\d\d?:\d\d(:\d\d(\.\d+)?)?( ?[ap]m|z)?$/, '')
    .replace(/^(за|до) | ?(г\.?|года?)$/g, '');
}

function buildPeriod({ year = '', month = '' }: Record<string, string>): Period | null {
  const monthNumber = Number(month) || MONTH_PATTERNS.findIndex((name) => name.test(month)) + 1;
  if (monthNumber < 1 || monthNumber > 12) return null;
  return `${year.padStart(4, '20')}-${String(monthNumber).padStart(2, '0')}`;
}

/** Every day that `text` can mean: none, one or, for `01/02/2027`, two. */
export function listPossibleDays(text: string): Day[] {
  const dateText = cleanDateText(text);
  const days = DAY_PATTERNS.flatMap((pattern) => {
    const parts = pattern.exec(dateText)?.groups;
    const day = parts && `${buildPeriod(parts)}-${parts.day?.padStart(2, '0')}`;
    return day && isValidDay(day) ? [day] : [];
  });
  return [...new Set(days)];
}

/** Every month that `text` can mean. A full date stands for its month. */
export function listPossiblePeriods(text: string): Period[] {
  const dateText = cleanDateText(text);
  const periods = PERIOD_PATTERNS.flatMap((pattern) => {
    const parts = pattern.exec(dateText)?.groups;
    return (parts && buildPeriod(parts)) ?? [];
  });
  const days = periods.length > 0 ? [] : listPossibleDays(text);
  return [...new Set([...periods, ...days.map((day) => day.slice(0, 7))])];
}
