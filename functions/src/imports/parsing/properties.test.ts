import fc from 'fast-check';
import iconv from 'iconv-lite';

import { IMPORT_KINDS } from '@/domain/import';
import { shiftDay } from '@/domain/time';
import { checkFile } from '@/functions/src/imports/checkFile';

import { listPossibleDays, listPossiblePeriods } from './dates';

const OPTIONS = { seed: 1, numRuns: 300 };
const SERVICES = ['Отопление', 'Водоснабжение', 'Перерасчёт'];

const day = fc.integer({ min: 0, max: 7000 }).map((offset) => shiftDay('2020-01-01', offset));
const bills = fc.uniqueArray(
  fc.record({
    accountNumber: fc.stringMatching(/^\d{4,12}$/),
    amounts: fc.array(fc.integer({ min: -1e9, max: 1e9 }), {
      minLength: SERVICES.length,
      maxLength: SERVICES.length,
    }),
  }),
  { minLength: 1, maxLength: 8, selector: (bill) => bill.accountNumber },
);
const dialect = fc.record({
  encoding: fc.constantFrom('utf8', 'utf16', 'windows-1251'),
  delimiter: fc.constantFrom(';', ',', '\t'),
  lineEnd: fc.constantFrom('\n', '\r\n'),
  decimalMark: fc.constantFrom(',', '.'),
  groupMark: fc.constantFrom('', ' ', '\u00A0'),
  titleRows: fc.subarray([['Реестр начислений'], [], ['# export']]),
  columnOrder: fc.shuffledSubarray([0, 1, 2, 3, 4], { minLength: 5 }),
});

function writeFile(
  records,
  { encoding, delimiter, lineEnd, decimalMark, groupMark, titleRows, columnOrder },
) {
  const formatAmount = (amount) =>
    (amount / 100)
      .toFixed(2)
      .replace(/\B(?=(\d{3})+\.)/g, groupMark)
      .replace('.', decimalMark);
  const rows = [
    ['Лицевой счёт', ...SERVICES, 'Итого'],
    ...records.map(({ accountNumber, amounts }) => [
      accountNumber,
      ...amounts.map(formatAmount),
      formatAmount(amounts.reduce((sum, amount) => sum + amount)),
    ]),
  ].map((cells) => columnOrder.map((index) => cells[index]));
  const text = [...titleRows, ...rows]
    .map((cells) =>
      cells.map((cell) => (cell.includes(delimiter) ? `"${cell}"` : cell)).join(delimiter),
    )
    .join(lineEnd);
  return iconv.encode(text, encoding);
}

test('bills survive any encoding, delimiter, number format and column order', () =>
  fc.assert(
    fc.asyncProperty(bills, dialect, async (expectedBills, fileDialect) => {
      const { records, errors } = await checkFile('bills', writeFile(expectedBills, fileDialect));

      expect(errors).toEqual([]);
      expect(
        records.map(({ accountNumber, lines }) => ({
          accountNumber,
          amounts: SERVICES.map((name) => lines.find(({ service }) => service === name).amount),
        })),
      ).toEqual(expectedBills);
    }),
    OPTIONS,
  ));

test('a damaged file gives records or named errors, never an exception', () =>
  fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...IMPORT_KINDS),
      bills,
      dialect,
      fc.nat(400),
      fc.uint8Array({ maxLength: 20 }),
      async (kind, records, fileDialect, offset, noise) => {
        const bytes = writeFile(records, fileDialect);

        const result = await checkFile(
          kind,
          Buffer.concat([bytes.subarray(0, offset), noise, bytes.subarray(offset + 5)]),
        );

        expect(result.records.length + result.errors.length).toBeGreaterThan(0);
      },
    ),
    OPTIONS,
  ));

test('every spelling of a month gives that month alone', () =>
  fc.assert(
    fc.property(day, (isoDay) => {
      const [year, month] = isoDay.split('-');
      const spellings = [
        `${month}.${year}`,
        `${year}-${month}`,
        month + year,
        year + month,
        month + year.slice(2),
        isoDay,
      ];

      expect(spellings.map(listPossiblePeriods)).toEqual(spellings.map(() => [`${year}-${month}`]));
    }),
    OPTIONS,
  ));

test('a dotted date is always day first', () =>
  fc.assert(
    fc.property(day, (isoDay) => {
      expect(listPossibleDays(isoDay.split('-').reverse().join('.'))).toEqual([isoDay]);
    }),
    OPTIONS,
  ));
