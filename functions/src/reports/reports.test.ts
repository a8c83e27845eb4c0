import { BILLS } from '@/domain/bill';
import {
  exportMonthlyReportContract,
  exportVoteResultsContract,
} from '@/domain/operations/reports';
import { PARTNERS } from '@/domain/partner';
import { PAYMENTS } from '@/domain/payment';
import { READINGS } from '@/domain/reading';
import { REQUESTS } from '@/domain/request';
import { DAY_MS, HOUR_MS } from '@/domain/time';
import { BALLOTS, VOTES } from '@/domain/vote';
import { buildBill } from '@/test/factories/bills';
import { createHousehold } from '@/test/factories/core';
import { buildMeterHistory, createMeter } from '@/test/factories/meters';
import { buildPayment } from '@/test/factories/payments';
import { buildRequest } from '@/test/factories/requests';
import { buildPartner } from '@/test/factories/shop';
import { buildBallot, buildVote } from '@/test/factories/votes';
import { createTestServer } from '@/test/support/server';
import { readWorkbookRows } from '@/test/support/workbooks';

let server;
let household;

beforeEach(async () => {
  server = await createTestServer();
  household = await createHousehold(server.database, { timezone: 'Asia/Vladivostok' });
});

async function exportReport(report, period = '2027-01') {
  const { staff, complex } = household;
  return readWorkbookRows(
    await server.callOperation(staff, exportMonthlyReportContract, {
      complexId: complex.id,
      report,
      period,
    }),
  );
}

function createPayment(fields) {
  const { apartment, resident } = household;
  return server.database.putRecord(
    PAYMENTS,
    buildPayment(apartment, buildBill(apartment), resident.id, fields),
  );
}

describe('payments', () => {
  test('a month and its times follow the timezone of the complex', async () => {
    await createPayment({ paidAt: Date.parse('2026-07-31T23:30:00+10:00') });
    await createPayment({ paidAt: Date.parse('2026-08-01T00:00:00+10:00') });

    const { Payments } = await exportReport('payments', '2026-07');

    expect(Payments).toMatchObject([
      { Date: new Date('2026-07-31T23:30:00Z') },
      { Date: 'Total', Amount: 6712.16 },
    ]);
  });

  test('an account keeps its leading zeros', async () => {
    await createPayment();

    expect((await exportReport('payments')).Payments[0]['Personal account']).toBe('0020048');
  });

  test('each partner has a total, net of the refunds of the month', async () => {
    const partner = await server.database.putRecord(
      PARTNERS,
      buildPartner(household.complex, { name: 'Spring Water' }),
    );
    const subject = { type: 'order', orderNumber: '1', sellerName: partner.name };
    const order = { partnerId: partner.id, subject };
    const now = server.clock.time;
    await Promise.all([
      createPayment({ amount: 10 }),
      createPayment({ ...order, amount: 20 }),
      createPayment({ ...order, amount: 100_000 }),
      createPayment({
        ...order,
        amount: 39_000,
        status: 'refunded',
        paidAt: now - 30 * DAY_MS,
        refundedAt: now,
      }),
      createPayment({ status: 'failed' }),
    ]);

    expect((await exportReport('payments')).Totals).toEqual([
      { Payee: 'Management company: bills', Received: 0.1, Refunded: 0, Net: 0.1 },
      { Payee: 'Spring Water', Received: 1000.2, Refunded: 390, Net: 610.2 },
      { Payee: 'Total', Received: 1000.3, Refunded: 390, Net: 610.3 },
    ]);
  });
});

describe('readings', () => {
  test('an adjusted reading shows the adjusted value and the reason', async () => {
    const { readings } = buildMeterHistory(household.apartment, { consumptions: [99_000] });
    await server.database.putRecord(READINGS, {
      ...readings[1],
      adjustment: { valueThousandths: 129_125, reason: 'Typo', staffId: 'staff', at: 0 },
    });

    expect((await exportReport('readings', '2026-12')).Readings).toMatchObject([
      { Reading: 129.125, Note: 'Adjusted: Typo' },
    ]);
  });

  test('only a meter without a reading of the month is listed as not submitted', async () => {
    const { database } = server;
    await createMeter(database, household.apartment, { serial: '00318', consumptions: [4000] });
    await createMeter(database, household.apartment, { serial: '00319' });

    expect((await exportReport('readings', '2026-12'))['Not submitted']).toMatchObject([
      { Apartment: '48', 'Serial number': '00319' },
    ]);
  });
});

test('a debtor owes the open bills up to the month', async () => {
  await Promise.all(
    [
      { period: '2026-09', total: 1, status: 'withdrawn' },
      { period: '2026-10', total: 20, status: 'paid' },
      { period: '2026-11', total: 300, dueDate: '2026-12-15' },
      { period: '2026-12', total: 4000, status: 'failed' },
      { period: '2027-01', total: 50_000 },
    ].map((fields) => server.database.putRecord(BILLS, buildBill(household.apartment, fields))),
  );

  const [debtor] = (await exportReport('debtors', '2026-12')).Debtors;

  expect(debtor).toMatchObject({
    'Oldest month': '2026-11',
    Bills: 2,
    'Days overdue': 34,
    'For this month': 40,
    Overdue: 3,
    'Total owed': 43,
  });
});

describe('requests', () => {
  async function exportRequest(fields) {
    await server.database.putRecord(
      REQUESTS,
      buildRequest(household.apartment, household.resident, fields),
    );
    return (await exportReport('requests')).Requests[0];
  }

  test('a finished request has its durations and rating', async () => {
    const createdAt = server.clock.time;

    const row = await exportRequest({
      createdAt,
      status: 'done',
      acceptedAt: createdAt + HOUR_MS / 2,
      closedAt: createdAt + DAY_MS,
      rating: 4,
    });

    expect(row).toMatchObject({ 'Hours to accept': 0.5, 'Hours to finish': 24, Rating: 4 });
  });

  test('a character that XML forbids does not damage the file', async () => {
    const row = await exportRequest({ description: 'Leak\u0007\uFFFF in 48' });

    expect(row.Description).toBe('Leak in 48');
  });

  test('a name that starts with = stays text', async () => {
    expect((await exportRequest({ contactName: '=1+1' })).From).toBe('=1+1');
  });
});

describe("a vote's results", () => {
  async function exportVote(closesAt) {
    const { complex, staff, resident, apartment } = household;
    const vote = await server.database.putRecord(
      VOTES,
      buildVote(complex, { options: ['Yes', 'No'], opensAt: 0, closesAt }),
    );
    await server.database.putRecord(
      BALLOTS,
      buildBallot(vote, { userId: resident.id, apartmentId: apartment.id }, 1),
    );
    return server.callOperation(staff, exportVoteResultsContract, {
      complexId: complex.id,
      voteId: vote.id,
    });
  }

  test('count the ballots of each option', async () => {
    expect(await readWorkbookRows(await exportVote(server.clock.time))).toMatchObject({
      Results: [
        { Option: 'Yes', Ballots: 0, Share: 0 },
        { Option: 'No', Ballots: 1, Share: 1 },
      ],
      Vote: [{ Ballots: 1, Turnout: 1 }],
    });
  });

  test('are refused while the vote is open', async () => {
    await expect(exportVote(server.clock.time + 1)).rejects.toMatchObject({
      reason: 'reportVoteNotClosed',
    });
  });
});
