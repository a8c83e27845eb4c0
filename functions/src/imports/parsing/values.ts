import type { BillCategory } from '@/domain/bill';
import type { MeterKind } from '@/domain/meter';
import { type Kopecks, parseMoney } from '@/domain/money';
import { parseReading, type Thousandths } from '@/domain/reading';

import { type Cell, createSynonymLookup, getCellText, isNumberCell } from './cells';

const KOPECK_FORMAT = /0\.00(?![0#])/;

/** A number with fractions of a kopeck counts only when the spreadsheet displays it rounded to kopecks. */
export function parseAmountCell(cell: Cell): Kopecks | null {
  const text = getCellText(cell);
  if (isNumberCell(cell) && KOPECK_FORMAT.test(cell.format)) {
    const kopecks = Math.round(Number(`${Math.abs(Number(text))}e2`));
    return parseMoney(`${cell.value < 0 ? '-' : ''}${(kopecks / 100).toFixed(2)}`);
  }
  // Accountants write a negative amount in brackets, and some software puts the minus last.
  return parseMoney(text.replace(/^\((.+)\)$/, '-$1').replace(/^(.*\d)-$/, '-$1'));
}

/** The digit group mark of `1,870.5` or `1.870,5`. Null unless `text` has both marks. */
export function findGroupMark(text: string): string | null {
  return /^\d{1,3}([.,])\d{3}(?:\1\d{3})?(?!\1)[.,]\d+$/.exec(text)?.[1] ?? null;
}

/** `parseReading`, also for `1,870.5` and `1.870,5`. */
export function parseGroupedReading(text: string): Thousandths | null {
  const groupMark = findGroupMark(text);
  return parseReading(groupMark ? text.replaceAll(groupMark, '') : text);
}

export const findBillCategory = createSynonymLookup<BillCategory>({
  utilities: `жку, жкх, ку, епд, квартплата, коммунальные, коммунальные услуги, коммунальные платежи,
    жилищно коммунальные услуги, utility`,
  capital_repair:
    'капремонт, кр, капитальный ремонт, взнос на капремонт, взнос на капитальный ремонт, взносы на капитальный ремонт',
  other: 'прочее, прочие, прочие услуги, прочие начисления, другое, иное',
});

export const findMeterKind = createSynonymLookup<MeterKind>({
  cold_water: 'хвс, хв, холодная вода, холодное водоснабжение, вода холодная, хол вода',
  hot_water: 'гвс, гв, горячая вода, горячее водоснабжение, вода горячая, гор вода',
  electricity_day: `эл, ээ, электричество, электроэнергия, электроснабжение, электрическая энергия,
    эл энергия, свет, эл день, эл т1, электричество день, электроэнергия день, electricity`,
  electricity_night: 'эл ночь, эл т2, электричество ночь, электроэнергия ночь',
  gas: 'газ, газоснабжение, природный газ',
  heat: 'тепло, отопление, теплоснабжение, тепловая энергия, теплоэнергия, heating',
});
