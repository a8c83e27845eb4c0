import { type ColumnRole, IMPORT_FIELDS, type ImportField, type ImportKind } from '@/domain/import';

import { createSynonymLookup, normalizeLabel } from './cells';

const findField = createSynonymLookup<ImportField>({
  accountNumber: `лицевой счет, номер лицевого счета, лицевой счет номер, лиц счет, л счет, лицевой,
    лс, номер лс, лс номер, счет, номер счета, account, account no, account id, personal account`,
  building: 'дом, д, номер дома, корпус, дом корпус, здание, строение, house, building number',
  number: `квартира, кв, номер квартиры, номер кв, помещение, номер помещения, квартира помещение,
    apartment, apartment number, apartment no, apt, flat, unit`,
  period:
    'период, месяц, расчетный период, расчетный месяц, период начисления, период оплаты, month, billing period',
  category:
    'вид квитанции, тип квитанции, квитанция, категория, вид платежа, вид документа, bill type',
  dueDate: 'оплатить до, оплата до, срок оплаты, срок, срок платежа, due, pay by',
  service:
    'услуга, наименование услуги, название услуги, вид услуги, вид услуг, статья, service name',
  amount: 'сумма, начислено, начисление, сумма начисления, сумма начислений, sum, charged',
  total: `итого, итог, всего, к оплате, итого к оплате, всего к оплате, сумма к оплате, общая сумма,
    итого начислено, всего начислено, amount due, total due, total amount`,
  kind: 'тип счетчика, вид счетчика, тип прибора, тип прибора учета, тип пу, тип ипу, тип, ресурс, вид ресурса, meter type, type',
  serial: `номер счетчика, счетчик номер, заводской номер, серийный номер, номер прибора,
    номер прибора учета, номер пу, номер ипу, serial number, meter number`,
  reading: `показание, показания, показание 1, показания 1, начальное показание, начальные показания,
    текущие показания, показание т1, показания т1, показание день, показания день, т1, день, reading 1`,
  nightReading:
    'показание 2, показания 2, показание т2, показания т2, показание ночь, показания ночь, т2, ночь, reading 2',
  extraReading:
    'показание 3, показания 3, показание т3, показания т3, т3, показание 4, показания 4, третий тариф, reading 3, third tariff reading',
  tariffCount:
    'количество тарифов, кол во тарифов, число тарифов, тарифность, tariffs, number of tariffs',
});

const CURRENCY_SUFFIX =
  /[\s,]*(?:\((?:в )?(?:руб[а-я]*|р|₽|rub)\.?\)|[\s,](?:в )?(?:руб[а-я]*|р|₽|rub)\.?)$/i;
const UNIT_SUFFIX = /\s*(\(.*\)|,.*)$/;

// The next three patterns match the start of a word of a normalized label.
const QUANTITY_WORDS =
  / (тариф|ставка|объем|расход |норматив|показани|кол во|количество|гкал|квт|куб|кв м|м[23²³] |m[23²³] |rate |volume)/;
const SERVICE_WORDS =
  / (содерж|отопл|тепло|вод[аоы]|[хг]вс|газ|электро(?!н)|электрич|свет|ремонт|капремонт|взнос|тко|тбо|мусор|лифт|домофон|антенн|охран|консьерж|уборк|канализ|одн |квартплат|пен[ия] |перерасчет|жку|maintenance|heating|water|electricity|gas |waste|repair|penalt|recalculation)/;
const DESCRIPTIVE_WORDS =
  / (номер|п п |n |no |id |код |фио|ф и о|имя|фамилия|собственник|плательщик|адрес|улица|площадь|этаж|подъезд |комнат|прожива|зарегистр|пропис|телефон|инн |индекс|дата|год |примечан|коммент|name|owner|address|area|floor|phone|row|date|note|comment)/;

/** In `ХВС по нормативу`, the last word says how the charge is calculated, not what the column holds. */
const CALCULATION_BASIS = / по \S+/g;

/** The name of a charge column's service: its header without a currency. */
export function getServiceName(header: string): string {
  return header.replace(CURRENCY_SUFFIX, '');
}

export function findHeaderField(header: string): ImportField | null {
  const field =
    findField(header) ??
    findField(getServiceName(header)) ??
    findField(header.replace(UNIT_SUFFIX, ''));
  return field === 'charge' ? null : field;
}

/** What a header alone says about its column. */
export function getHeaderRole(kind: ImportKind, header: string): ColumnRole {
  const field = findHeaderField(header);
  const kindFields: readonly ImportField[] = IMPORT_FIELDS[kind];
  if (field) return kindFields.includes(field) ? field : 'ignored';
  if (kind !== 'bills') return 'ignored';

  const words = ` ${normalizeLabel(header)} `;
  if (QUANTITY_WORDS.test(words.replace(CALCULATION_BASIS, ''))) return 'ignored';
  if (SERVICE_WORDS.test(words)) return 'charge';
  return DESCRIPTIVE_WORDS.test(words) ? 'ignored' : 'unknown';
}
