import { APARTMENTS } from '@/domain/apartment';
import { BILLS } from '@/domain/bill';
import { MEMBERSHIPS } from '@/domain/membership';
import { MAXIMUM_METER_COUNT, METERS } from '@/domain/meter';
import {
  getImportTemplateContract,
  previewImportContract,
  runImportContract,
} from '@/domain/operations/imports';
import { READINGS } from '@/domain/reading';
import { createHousehold, createRoleHolder } from '@/test/factories/core';
import { buildImportInput, buildTextFile, readSampleFile } from '@/test/factories/imports';
import { readLookupEntries, rebuildLookupEntries } from '@/test/support/lookups';
import { createTestServer } from '@/test/support/server';
import { loadWorkbook } from '@/test/support/workbooks';

let server;
let household;

beforeEach(async () => {
  server = await createTestServer();
  household = await createHousehold(server.database);
});

function importFile(kind, file, contract = runImportContract) {
  return server.callOperation(
    household.staff,
    contract,
    buildImportInput(household.complex, kind, file),
  );
}

describe('apartments', () => {
  const buildFile = (...rows) => buildTextFile(['Дом;Квартира;Лицевой счёт', ...rows]);

  test('apartment 7 and storeroom 7 are two units', async () => {
    const { counts } = await importFile('apartments', buildFile('5;7;1', '5;кл. 7;2'));

    expect(counts.created).toBe(2);
  });

  test('two simultaneous imports of one file create each apartment once', async () => {
    const file = readSampleFile('apartments.csv');

    await Promise.allSettled([importFile('apartments', file), importFile('apartments', file)]);

    expect(await server.database.listRecords(APARTMENTS)).toHaveLength(5);
  });

  test("a new account for a known address also reaches the residents' memberships", async () => {
    await importFile('apartments', buildFile('2;48;777'));

    expect(await server.database.listRecords(MEMBERSHIPS)).toMatchObject([
      { apartmentId: household.apartment.id, accountNumber: '777' },
    ]);
  });

  test.each([
    [['2;48;20048'], ['accountZerosDiffer']],
    [
      ['2;48;777', '2;49;0020048'],
      ['apartmentInOtherRow', 'apartmentInOtherRow'],
    ],
  ])('rows %j give the errors %j', async (rows, reasons) => {
    const { summary } = await importFile('apartments', buildFile(...rows), previewImportContract);

    expect(summary.errors.map(({ reason }) => reason)).toEqual(reasons);
  });

  test('added and changed apartments reach the lookups', async () => {
    await importFile('apartments', buildFile('2;48;777', '2;49;778'));

    expect(await readLookupEntries(server)).toEqual(await rebuildLookupEntries(server));
  });

  test("a row cannot take another apartment's account", async () => {
    await importFile('apartments', buildFile('2;49;0020049'));

    const { summary } = await importFile(
      'apartments',
      buildFile('2;49;0020048'),
      previewImportContract,
    );

    expect(summary.errors).toMatchObject([{ reason: 'accountOfOtherApartment' }]);
  });
});

describe('meters', () => {
  const buildFile = (reading) =>
    buildTextFile(['Л/С;Тип;Номер счётчика;Показание', `0020048;ХВС;7741;${reading}`]);

  test('a second import leaves the meter alone', async () => {
    await importFile('meters', buildFile('120'));

    expect((await importFile('meters', buildFile('120'))).counts).toMatchObject({
      created: 0,
      unchanged: 1,
    });
  });

  test('an added meter reaches the lookups', async () => {
    await importFile('meters', buildFile('120'));

    expect(await readLookupEntries(server)).toEqual(await rebuildLookupEntries(server));
  });

  test('a meter past the limit of an apartment is a row error', async () => {
    const rows = Array.from(
      { length: MAXIMUM_METER_COUNT + 1 },
      (_, index) => `0020048;ХВС;${index};0`,
    );

    const { summary } = await importFile(
      'meters',
      buildTextFile(['Л/С;Тип;Номер счётчика;Показание', ...rows]),
      previewImportContract,
    );

    expect(summary.errors).toMatchObject([
      { rowNumber: MAXIMUM_METER_COUNT + 2, reason: 'tooManyMeters' },
    ]);
  });

  test('an opening reading is corrected in place', async () => {
    await importFile('meters', buildFile('120'));
    await importFile('meters', buildFile('12,5'));

    expect(await server.database.listRecords(METERS)).toMatchObject([
      { openingThousandths: 12_500 },
    ]);
    expect(await server.database.listRecords(READINGS)).toMatchObject([
      { type: 'opening', valueThousandths: 12_500 },
    ]);
  });

  test.each(['0-replacement', 'z-replacement'])(
    'the first file does not overwrite meter %s, which has the serial number of the one it replaced',
    async (id) => {
      await importFile('meters', buildFile('120'));
      const [meter] = await server.database.listRecords(METERS);
      await server.database.putRecord(METERS, { ...meter, isActive: false });
      await server.database.putRecord(METERS, { ...meter, id, openingThousandths: 0 });

      await importFile('meters', buildFile('120'));

      expect(await server.database.findRecord(METERS, id)).toMatchObject({ openingThousandths: 0 });
    },
  );

  test('the opening reading of a meter with a monthly reading cannot change', async () => {
    await importFile('meters', buildFile('120'));
    const [meter] = await server.database.listRecords(METERS);
    const recentReadings = [
      {
        period: '2027-01',
        valueThousandths: 125_000,
        consumptionThousandths: 5000,
        isLocked: false,
      },
    ];
    await server.database.putRecord(METERS, { ...meter, recentReadings });

    const { summary } = await importFile('meters', buildFile('130'), previewImportContract);

    expect(summary.errors).toMatchObject([{ reason: 'meterHasReadings' }]);
  });
});

describe.each(['ru', 'en'])('a filled-in template in %s', (language) => {
  async function importTemplate(kind, values) {
    const staff = await createRoleHolder(server.database, household.complex, 'staff', { language });
    const template = await server.callOperation(staff, getImportTemplateContract, {
      complexId: household.complex.id,
      kind,
    });
    const workbook = await loadWorkbook(template);
    for (const [address, value] of Object.entries(values))
      workbook.worksheets[0].getCell(address).value = value;
    return importFile(kind, {
      name: template.name,
      base64: Buffer.from(await workbook.xlsx.writeBuffer()).toString('base64'),
    });
  }

  test('gives apartments', async () => {
    const { counts } = await importTemplate('apartments', { A3: '2', B3: '49', C3: '0020049' });

    expect(counts).toMatchObject({ created: 1, unchanged: 1 });
  });

  test('gives meters', async () => {
    const { counts } = await importTemplate('meters', {
      D2: 'ЭЛ',
      E2: '0042',
      F2: '10,5',
      G2: '3',
    });

    expect(counts.created).toBe(2);
  });

  test('gives bills', async () => {
    await importTemplate('bills', { G2: 100.5, H2: 20, I2: 3 });

    expect(await server.database.listRecords(BILLS)).toMatchObject([
      { period: '2026-12', category: 'utilities', dueDate: '2027-01-15', total: 12_350 },
    ]);
  });
});
