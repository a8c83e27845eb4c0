import { readdirSync, readFileSync } from 'node:fs';

import iconv from 'iconv-lite';

import { MAXIMUM_FILE_BYTES, MAXIMUM_ROW_COUNT } from '@/domain/import';

import { checkFile } from './checkFile';

const FIXTURE_DIRECTORY = 'test/fixtures/import';

function checkLines(kind, lines, roles = null) {
  return checkFile(kind, Buffer.from(lines.join('\n')), roles);
}

async function listErrors(kind, lines) {
  const { errors } = await checkLines(kind, lines);
  return errors.map(({ rowNumber, reason }) => [rowNumber, reason]);
}

describe.each(readdirSync(FIXTURE_DIRECTORY).filter((name) => name.endsWith('.csv')))(
  '%s',
  (name) => {
    const kind = name.split(/[-.]/)[0];
    const bytes = readFileSync(`${FIXTURE_DIRECTORY}/${name}`);
    const expected = JSON.parse(readFileSync(`${FIXTURE_DIRECTORY}/${name}.expected.json`, 'utf8'));
    const text = iconv.decode(bytes, bytes.toString().includes('\uFFFD') ? 'windows-1251' : 'utf8');

    test.each([
      ['as it is', bytes],
      ['in UTF-8 with a BOM', iconv.encode(text, 'utf8', { addBOM: true })],
      ['in Windows-1251', iconv.encode(text, 'windows-1251')],
      ['in UTF-16 with tabs', iconv.encode(text.replaceAll(';', '\t'), 'utf16')],
      ['with CR line ends', Buffer.from(text.replace(/\r?\n/g, '\r'))],
      ['with a footer', Buffer.from(`${text}\nГлавный бухгалтер Иванова\n# 3 records`)],
    ])('gives the expected result %s', async (_variant, variantBytes) => {
      const { records, errors } = await checkFile(kind, variantBytes);

      expect({ records, errorRowNumbers: errors.map(({ rowNumber }) => rowNumber) }).toMatchObject(
        expected,
      );
    });
  },
);

describe('a file without a header', () => {
  const lines = ['# Export', 'A1;Lenina street,12,1;294,55;0622'];

  test('is refused without a mapping', async () => {
    expect(await listErrors('bills', lines)).toEqual([[null, 'noHeader']]);
  });

  test('is read with the delimiter under which the mapped cells parse', async () => {
    const { records } = await checkLines('bills', lines, [
      'accountNumber',
      'ignored',
      'total',
      'period',
    ]);

    expect(records).toMatchObject([{ accountNumber: 'A1', total: 29_455, period: '2022-06' }]);
  });
});

describe('bill columns', () => {
  test.each([
    ['descriptive columns', '№;ФИО;Площадь, м2;Л/С;Отопление', '1;Иванов;54,2;7;100'],
    ['a volume of a service', 'Л/С;Отопление, Гкал;Отопление, руб.', '7;1,25;100'],
    ['an unfamiliar number that the total leaves out', 'Л/С;Секция;Отопление;Итого', '7;3;100;100'],
    ['a row that has only its row number', '№;Л/С;Отопление', '1;;\n2;7;100'],
    ['a row of units', 'Л/С;Площадь;Отопление', ';м2;руб.\n7;54;100'],
    ['a row of units and dashes', 'Л/С;Площадь;Отопление', '-;м2;-\n7;54;100'],
    ['empty columns left of the table', ';;Л/С;Отопление;Итого', ';;7;100;100'],
    ['empty columns inside the table', 'Л/С;;;Отопление', '7;;;100'],
    ['a volume by the norm', 'Л/С;ХВС по нормативу, м3;Отопление', '7;4;100'],
    ['an entrance and a code', 'Л/С;Подъезд;Код;Отопление', '7;2;15;100'],
  ])('%s are not billed', async (_name, header, row) => {
    expect(await checkLines('bills', [header, row])).toMatchObject({
      records: [{ lines: [{ service: 'Отопление', amount: 10_000 }] }],
      errors: [],
    });
  });

  test.each(['ХВС по нормативу', 'Электроэнергия по показаниям ОДПУ'])(
    'the service "%s" is not taken for a quantity',
    async (service) => {
      const { records } = await checkLines('bills', [`Л/С;Отопление;${service}`, '7;100;30']);

      expect(records[0].lines).toContainEqual({ service, amount: 3000 });
    },
  );

  test('an unfamiliar column that the total includes is a charge', async () => {
    const { records } = await checkLines('bills', ['Л/С;Шлагбаум;Отопление;Итого', '7;30;100;130']);

    expect(records[0].lines).toContainEqual({ service: 'Шлагбаум', amount: 3000 });
  });

  test.each([
    ['an unfamiliar column of amounts', 'Л/С;Шлагбаум;Отопление', '7;30;100'],
    ['an unfamiliar column of ambiguous numbers', 'Л/С;Шлагбаум;Отопление', '7;1,234;100'],
    ['a service that names the entrance', 'Л/С;Освещение подъездов;Отопление', '7;30;100'],
    ['a service that starts like "code"', 'Л/С;Кодовый замок;Отопление', '7;30;100'],
    ['a charge column beside a service column', 'Л/С;Услуга;Сумма;Перерасчёт', '7;Вода;100;-5'],
  ])('%s without a total is left to staff', async (_name, header, row) => {
    expect(await listErrors('bills', [header, row])).toEqual([[null, 'unknownColumn']]);
  });
});

test.each([
  '12.2026',
  '2026-12',
  '122026',
  '202612',
  '1226',
  'Декабрь 2026',
  'за декабрь 2026 г.',
  'дек.26',
  'Dec-26',
  '01.12.2026 0:00:00',
])('period %s is December 2026', async (period) => {
  const { records } = await checkLines('bills', ['Л/С;Период;Итого', `7;${period};1`]);

  expect(records).toMatchObject([{ period: '2026-12' }]);
});

test.each([
  '15.01.2027',
  '15.1.27',
  '2027-01-15T00:00:00',
  '20270115',
  '15/01/2027',
  '1/15/2027',
  '15 января 2027 г.',
  'Jan 15, 2027',
])('due date %s is 15 January 2027', async (dueDate) => {
  const { records } = await checkLines('bills', ['Л/С;Оплатить до;Итого', `7;${dueDate};1`]);

  expect(records).toMatchObject([{ dueDate: '2027-01-15' }]);
});

test.each([
  ['1,234', 'Л/С;Итого', '7;1,234', 'ambiguousAmount'],
  ['01/02/2027', 'Л/С;Оплатить до;Итого', '7;01/02/2027;1', 'ambiguousDate'],
  ['31 February', 'Л/С;Оплатить до;Итого', '7;31.02.2027;1', 'invalidDate'],
  ['an account in exponent form', 'Л/С;Итого', '1,23457E+11;1', 'convertedBySpreadsheet'],
  ['a decimal comma in a comma-separated file', 'Л/С,Итого', '7,100,50', 'extraCells'],
  ['an unknown bill type', 'Л/С;Вид квитанции;Итого', '7;Аренда;1', 'unknownCategory'],
  ['no amount', 'Л/С;Отопление', '7;', 'noAmount'],
])('%s is a row error', async (_name, header, row, reason) => {
  expect(await listErrors('bills', [header, row])).toEqual([[2, reason]]);
});

test('a totals row that disagrees with the rows is reported', async () => {
  expect(await listErrors('bills', ['Л/С;Итого', '1;10', '2;20', 'Итого;31'])).toEqual([
    [4, 'totalsRowMismatch'],
  ]);
});

test('subtotals and a grand total are skipped', async () => {
  const lines = [
    'Л/С;Итого',
    '1;10',
    'Итого по дому 1;10',
    '2;20',
    'Итого по дому 2;20',
    'Всего;30',
  ];

  expect(await listErrors('bills', lines)).toEqual([]);
});

test('two rows for one bill are both errors', async () => {
  expect(await listErrors('bills', ['Л/С;Итого', '7;10', '7;20'])).toEqual([
    [2, 'repeatedBill'],
    [3, 'repeatedBill'],
  ]);
});

test.each([
  ['amount', '7;12.2026;Вода;сто'],
  ['period', '7;13.2026;Вода;50'],
  ['account', ';12.2026;Вода;50'],
])('a service row with a bad %s leaves out its whole bill', async (_field, badRow) => {
  const lines = ['Л/С;Период;Услуга;Сумма', '7;12.2026;Отопление;100', badRow, '8;12.2026;Вода;50'];

  const { records } = await checkLines('bills', lines);

  expect(records.map(({ accountNumber }) => accountNumber)).toEqual(['8']);
});

test('one apartment with two accounts is an error in both rows', async () => {
  expect(await listErrors('apartments', ['Дом;Квартира;Л/С', '1;12А;1', '1;12a;2'])).toEqual([
    [2, 'repeatedAddress'],
    [3, 'repeatedAddress'],
  ]);
});

describe('meters', () => {
  const header = 'Л/С;Тип счётчика;Номер счётчика;Показание 1;Показание 2;Показание 3';

  test.each([
    [['7;ЭЛ;1;10;20;30'], [[2, 'tooManyTariffs']]],
    [['7;ХВС;1;10;20;'], [[2, 'secondTariffNotElectric']]],
    [['7;ХВС;1;10;0;0'], []],
    [
      ['7;ХВС;1;10;;', '7;Холодная вода;1;11;;'],
      [
        [2, 'repeatedMeter'],
        [3, 'repeatedMeter'],
      ],
    ],
  ])('rows %j give the errors %j', async (rows, expectedErrors) => {
    expect(await listErrors('meters', [header, ...rows])).toEqual(expectedErrors);
  });

  test.each([
    ['5,412', '1,870.5'],
    ['5.412', '1.870,5'],
  ])('reading %s is a row error in a file that groups digits as in %s', async (reading, other) => {
    const rows = [`7;ГАЗ;1;${reading};;`, `8;ГАЗ;2;${other};;`];

    expect(await listErrors('meters', [header, ...rows])).toEqual([[2, 'ambiguousReading']]);
  });

  test.each(['1 870,5', '1,870.5', '1.870,5'])('reading %s is 1870.5', async (reading) => {
    const { records } = await checkLines('meters', [header, `7;ГАЗ;1;${reading};;`]);

    expect(records).toMatchObject([{ valueThousandths: 1_870_500 }]);
  });
});

test.each([
  ['fileTooLarge', Buffer.alloc(MAXIMUM_FILE_BYTES + 1, 'a')],
  ['importTooManyRows', Buffer.from(`Л/С;Итого\n${'1;1\n'.repeat(MAXIMUM_ROW_COUNT + 1)}`)],
  ['importTooManyColumns', Buffer.from(`Л/С;Итого${';a'.repeat(300)}\n1;1`)],
  ['importPdf', Buffer.from('%PDF-1.7')],
  ['importLegacyExcel', Buffer.from('d0cf11e0a1b11ae1', 'hex')],
  ['importUnreadable', Buffer.from('PK\x03\x04 truncated')],
  ['importBrokenQuotes', Buffer.from('Л/С;Итого\n"1;1\n2;2')],
  ['importEmpty', Buffer.from('Л/С;Итого\n')],
])('a file is refused with %s', async (reason, bytes) => {
  expect((await checkFile('bills', bytes)).errors).toMatchObject([{ rowNumber: null, reason }]);
});
