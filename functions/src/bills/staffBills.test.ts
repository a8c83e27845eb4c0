import { ACTIVITY_ENTRIES } from '@/domain/activity';
import { BILLS } from '@/domain/bill';
import { IMPORTS } from '@/domain/import';
import { BROADCASTS } from '@/domain/notification';
import {
  saveBillContract,
  withdrawBillContract,
  withdrawImportContract,
} from '@/domain/operations/bills';
import { createTranslator } from '@/locales/createTranslator';
import { buildBill } from '@/test/factories/bills';
import { createHousehold } from '@/test/factories/core';
import { buildImportRun } from '@/test/factories/imports';
import { createTestServer } from '@/test/support/server';

let server;
let household;

beforeEach(async () => {
  server = await createTestServer();
  household = await createHousehold(server.database);
});

function callAsStaff(contract, input) {
  return server.callOperation(household.staff, contract, {
    complexId: household.complex.id,
    ...input,
  });
}

function saveBill(fields = {}) {
  return callAsStaff(saveBillContract, {
    apartmentId: household.apartment.id,
    period: '2026-12',
    category: 'utilities',
    dueDate: '2027-01-25',
    lines: [
      { service: 'Heating', amount: 10_000 },
      { service: 'Recalculation', amount: -250 },
    ],
    isCorrection: false,
    ...fields,
  });
}

function createBill(fields) {
  return server.database.putRecord(BILLS, buildBill(household.apartment, fields));
}

test('a single bill totals its lines', async () => {
  const { billId } = await saveBill();

  expect(await server.database.findRecord(BILLS, billId)).toMatchObject({
    total: 9750,
    status: 'unpaid',
  });
});

test('a bill is announced once, however often it is corrected', async () => {
  await saveBill();
  await saveBill({ isCorrection: true, lines: [{ service: 'Heating', amount: 1 }] });

  expect(await server.database.listRecords(BROADCASTS)).toHaveLength(1);
});

test.each([
  [{}, false, 'billExists'],
  [{ status: 'paid' }, true, 'billLocked'],
  [{ status: 'processing' }, true, 'billLocked'],
  [{ status: 'withdrawn', withdrawalReason: 'paid_at_bank' }, false, 'billSettled'],
])(
  'saving over a bill with %j and isCorrection %s fails with %s',
  async (fields, isCorrection, reason) => {
    await createBill(fields);

    await expect(saveBill({ isCorrection })).rejects.toMatchObject({ reason });
  },
);

test("another complex's apartment cannot be billed", async () => {
  const { apartment } = await createHousehold(server.database);

  await expect(saveBill({ apartmentId: apartment.id })).rejects.toMatchObject({
    reason: 'notFound',
  });
});

test.each(['paid', 'processing'])('a %s bill cannot be withdrawn', async (status) => {
  const bill = await createBill({ status });

  await expect(
    callAsStaff(withdrawBillContract, { billId: bill.id, reason: 'paid_at_bank' }),
  ).rejects.toMatchObject({ reason: 'billLocked' });
});

test('the activity log says who withdrew which bill and why', async () => {
  const bill = await createBill();

  await callAsStaff(withdrawBillContract, { billId: bill.id, reason: 'paid_at_bank' });

  const [{ actorName, template, params }] = await server.database.listRecords(ACTIVITY_ENTRIES);
  expect([actorName, createTranslator('en').t(template, { replace: params })]).toEqual([
    'Olga Petrova',
    'Withdrew the bill for December 2026: Building 2, apt 48, 6,712.16\u00A0₽. Paid at the bank',
  ]);
});

test('withdrawing an import takes only its own open bills', async () => {
  const { id: importId } = await server.database.putRecord(
    IMPORTS,
    buildImportRun(household.complex),
  );
  await Promise.all([
    createBill({ period: '2026-09', importId, status: 'paid' }),
    createBill({ period: '2026-10', importId, status: 'failed' }),
    createBill({ period: '2026-11', importId }),
    createBill({ period: '2026-12', importId: 'other' }),
  ]);

  const counts = await callAsStaff(withdrawImportContract, { importId, reason: 'issued_in_error' });

  expect(counts).toEqual({ withdrawnCount: 2, keptCount: 1 });
  expect((await server.database.listRecords(BILLS)).map(({ status }) => status)).toEqual([
    'paid',
    'withdrawn',
    'withdrawn',
    'unpaid',
  ]);
});
