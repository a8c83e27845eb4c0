import { APARTMENTS } from '@/domain/apartment';
import { BILLS } from '@/domain/bill';
import { IMPORTS } from '@/domain/import';
import { BROADCASTS } from '@/domain/notification';
import { previewImportContract, runImportContract } from '@/domain/operations/imports';
import { buildBill } from '@/test/factories/bills';
import { buildApartment, createHousehold } from '@/test/factories/core';
import { buildImportInput, buildTextFile } from '@/test/factories/imports';
import { createTestServer } from '@/test/support/server';

import { DOCUMENTS_PER_BATCH } from './writeRecords';

const HEADER = 'Лицевой счёт;Период;Вид квитанции;Итого';

let server;
let household;

beforeEach(async () => {
  server = await createTestServer();
  household = await createHousehold(server.database);
});

function callWithLines(contract, lines, fields, idempotencyKey) {
  const input = buildImportInput(household.complex, 'bills', buildTextFile(lines), fields);
  return server.callOperation(household.staff, contract, input, idempotencyKey);
}

function importTotal(total, idempotencyKey) {
  return callWithLines(
    runImportContract,
    [HEADER, `0020048;12.2026;ЖКУ;${total}`],
    {},
    idempotencyKey,
  );
}

function listBills() {
  return server.database.listRecords(BILLS);
}

/** Runs `handleCommit` before the server's batch commit number `commitNumber`, counted from 1. */
function interceptCommit(commitNumber, handleCommit) {
  const { firestore } = server.dependencies;
  const createBatch = firestore.batch.bind(firestore);
  let commitCount = 0;
  jest.spyOn(firestore, 'batch').mockImplementation(() => {
    const batch = createBatch();
    const commit = batch.commit.bind(batch);
    batch.commit = async () => {
      commitCount += 1;
      if (commitCount === commitNumber) await handleCommit();
      return commit();
    };
    return batch;
  });
}

afterEach(() => jest.restoreAllMocks());

test('a preview writes nothing', async () => {
  const collectionsBefore = await server.dependencies.firestore.listCollections();

  const { summary } = await callWithLines(previewImportContract, [
    HEADER,
    '0020048;12.2026;ЖКУ;3 100,00',
  ]);

  expect(summary).toMatchObject({ counts: { created: 1 }, controlTotal: 310_000 });
  expect(await server.dependencies.firestore.listCollections()).toHaveLength(
    collectionsBefore.length,
  );
});

test('a corrected file leaves one bill with the new total', async () => {
  await importTotal('3 100,00');
  await importTotal('3 450,00');

  expect(await listBills()).toMatchObject([
    { total: 345_000, status: 'unpaid', dueDate: '2027-01-15' },
  ]);
});

test('a late retry of an earlier import does not undo a correction', async () => {
  await importTotal('3 100,00', 'first');
  await importTotal('3 450,00');

  await importTotal('3 100,00', 'first');

  expect(await listBills()).toMatchObject([{ total: 345_000 }]);
});

describe('utilities and capital repair of one month', () => {
  beforeEach(() =>
    callWithLines(runImportContract, [
      HEADER,
      '0020048;04.2026;ЖКУ;100',
      '0020048;04.2026;Капремонт;50',
    ]),
  );

  test('are two bills', async () => {
    expect(await listBills()).toHaveLength(2);
  });

  test('cause one notification', async () => {
    expect(await server.database.listRecords(BROADCASTS)).toMatchObject([
      { audience: { apartmentIds: [household.apartment.id] } },
    ]);
  });
});

test.each([
  [{ status: 'paid' }, 'locked'],
  [{ status: 'processing' }, 'locked'],
  [{ status: 'withdrawn', withdrawalReason: 'paid_at_bank' }, 'withdrawn'],
  [{ status: 'withdrawn', withdrawalReason: 'carried_forward' }, 'withdrawn'],
])('a bill with %j is left alone as %s', async (fields, outcome) => {
  const bill = await server.database.putRecord(BILLS, buildBill(household.apartment, fields));

  const { counts } = await importTotal('1,00');

  expect(counts[outcome]).toBe(1);
  expect(await listBills()).toEqual([bill]);
});

test('a bill that was issued in error is revived', async () => {
  await server.database.putRecord(
    BILLS,
    buildBill(household.apartment, { status: 'withdrawn', withdrawalReason: 'issued_in_error' }),
  );

  await importTotal('1,00');

  expect(await listBills()).toMatchObject([
    { status: 'unpaid', withdrawalReason: null, total: 100 },
  ]);
});

test('a bill whose payment starts during the import is not changed, and its batch is still stored', async () => {
  const bill = await server.database.putRecord(BILLS, buildBill(household.apartment));
  const lockedBill = { ...bill, status: 'processing', paymentId: 'payment' };
  // Commit 1 starts the run; commit 2 holds the bills.
  interceptCommit(2, () => server.database.putRecord(BILLS, lockedBill));

  const { counts } = await callWithLines(runImportContract, [
    HEADER,
    '0020048;12.2026;ЖКУ;1',
    '0020048;12.2026;Капремонт;2',
  ]);

  expect(counts).toMatchObject({ locked: 1, changed: 0, created: 1 });
  expect(await server.database.findRecord(BILLS, bill.id)).toEqual(lockedBill);
});

describe('an interrupted import', () => {
  const billCount = DOCUMENTS_PER_BATCH + 1;
  let lines;

  beforeEach(async () => {
    const apartments = Array.from({ length: billCount }, (_, index) =>
      buildApartment(household.complex, { number: `${index}A`, accountNumber: `A${index}` }),
    );
    const batch = server.dependencies.firestore.batch();
    for (const apartment of apartments)
      batch.set(server.dependencies.firestore.doc(`${APARTMENTS.name}/${apartment.id}`), apartment);
    await batch.commit();
    lines = [HEADER, ...apartments.map(({ accountNumber }) => `${accountNumber};12.2026;ЖКУ;10`)];
    interceptCommit(3, () => Promise.reject(new Error('The instance stopped.')));
    await expect(callWithLines(runImportContract, lines)).rejects.toThrow('The instance stopped.');
  });

  test('is reported by the next preview', async () => {
    const { summary } = await callWithLines(previewImportContract, lines);

    expect(summary).toMatchObject({
      isInterrupted: true,
      counts: { created: 1, unchanged: DOCUMENTS_PER_BATCH },
    });
  });

  test('is finished as the same run by importing again', async () => {
    await callWithLines(runImportContract, lines);

    expect(await server.database.listRecords(IMPORTS)).toMatchObject([
      { status: 'finished', recordCount: billCount, total: billCount * 1000 },
    ]);
  });

  test('notifies every apartment once', async () => {
    await callWithLines(runImportContract, lines);

    const apartmentIds = (await server.database.listRecords(BROADCASTS)).flatMap(
      ({ audience }) => audience.apartmentIds,
    );
    expect([apartmentIds.length, new Set(apartmentIds).size]).toEqual([billCount, billCount]);
  });
});

describe('a file with errors', () => {
  const lines = [HEADER, '0020048;12.2026;ЖКУ;1', '20048;11.2026;ЖКУ;1', '999;12.2026;ЖКУ;1'];

  test('names an unknown account, and one that lost its leading zeros', async () => {
    const { summary } = await callWithLines(previewImportContract, lines);

    expect(summary.errors).toMatchObject([
      {
        rowNumber: 3,
        column: 'Лицевой счёт',
        reason: 'accountZerosDiffer',
        params: { knownAccount: '0020048' },
      },
      { rowNumber: 4, column: 'Лицевой счёт', reason: 'unknownAccount' },
    ]);
  });

  test('writes nothing unless staff leave the errors out', async () => {
    await expect(callWithLines(runImportContract, lines)).rejects.toMatchObject({
      reason: 'importHasErrors',
    });

    expect(await listBills()).toEqual([]);
  });

  test('gives its valid bills when staff leave the errors out', async () => {
    const result = await callWithLines(runImportContract, lines, { skipsErrors: true });

    expect(result).toMatchObject({ counts: { created: 1 }, skippedRowCount: 2 });
  });
});

test('a file without period and due date takes those that staff chose', async () => {
  await callWithLines(runImportContract, ['Л/С;Итого', '0020048;1'], {
    period: '2026-10',
    dueDate: '2026-11-20',
  });

  expect(await listBills()).toMatchObject([{ period: '2026-10', dueDate: '2026-11-20' }]);
});

test.each([
  ['a corrected column', ['Л/С;Шлагбаум', '0020048;30'], ['accountNumber', 'charge']],
  ['a file without a header', ['0020048;x;30'], ['accountNumber', 'ignored', 'total']],
])('the mapping of %s is remembered', async (_name, lines, roles) => {
  await callWithLines(runImportContract, lines, { roles });

  const { columns } = await callWithLines(previewImportContract, lines);

  expect(columns.map(({ role }) => role)).toEqual(roles);
});
