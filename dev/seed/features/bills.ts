import { GATEWAY_ATTEMPTS } from '@/dev/fakes/gatewayAttempt';
import type { SeedContext } from '@/dev/seed/context';
import type { Apartment } from '@/domain/apartment';
import { type Bill, type BillLine, BILLS } from '@/domain/bill';
import { type Payment, PAYMENTS } from '@/domain/payment';
import { DAY_MS, getDayStart, getPeriod, HOUR_MS, MINUTE_MS, shiftPeriod } from '@/domain/time';
import { getReference } from '@/functions/src/core/records';
import { buildBill } from '@/test/factories/bills';
import { buildPayment } from '@/test/factories/payments';

const MONTH_COUNT = 24;
/** Apartments without a test login get a shorter history, which keeps start-up quick. */
const SHORT_MONTH_COUNT = 6;
const SERVICE_AMOUNTS = {
  'Содержание жилья': 312_040,
  Отопление: 248_600,
  'Горячая вода': 61_230,
  'Холодная вода': 24_118,
  Водоотведение: 25_228,
  Электроэнергия: 98_450,
};

function buildLines(scale: number, variation: number): BillLine[] {
  return Object.entries(SERVICE_AMOUNTS).map(([service, amount], index) => ({
    service,
    amount: Math.round(amount * scale * (index === 0 ? 1 : 0.85 + ((variation * index) % 13) / 45)),
  }));
}

/** How many of its latest bills an apartment has not paid. */
function countUnpaidMonths(context: SeedContext, apartment: Apartment, index: number): number {
  if (apartment.id === context.apartment.id) return 1;
  if (apartment.id === context.neighbourApartment.id || index % 17 === 8) return 3;
  return index % 5 === 2 ? 1 : 0;
}

function buildHistory(
  context: SeedContext,
  apartment: Apartment,
  index: number,
): { bills: Bill[]; payments: Payment[] } {
  const { now, complex, users } = context;
  const isNeighbour = apartment.id === context.neighbourApartment.id;
  const testUser = isNeighbour
    ? users.neighbour
    : apartment.id === context.apartment.id && users.resident;
  const payer =
    testUser || context.otherResidents.find((other) => other.apartment.id === apartment.id)?.user;
  const bills: Bill[] = [];
  const payments: Payment[] = [];

  for (let age = 1; age <= (testUser ? MONTH_COUNT : SHORT_MONTH_COUNT); age += 1) {
    const period = shiftPeriod(getPeriod(now, complex.timezone), -age);
    const issuedAt = getDayStart(`${shiftPeriod(period, 1)}-01`, complex.timezone);
    const bill = buildBill(apartment, {
      period,
      issuedAt,
      dueDate: `${shiftPeriod(period, 1)}-25`,
      lines: buildLines(isNeighbour ? 1.4 : 0.7 + (index % 7) / 10, age + index),
    });
    if (age <= countUnpaidMonths(context, apartment, index)) {
      bills.push(bill);
    } else if (testUser && age === 4) {
      bills.push({ ...bill, status: 'withdrawn', withdrawalReason: 'paid_at_bank' });
    } else {
      const delayMs = (3 + ((index + age) % 14)) * DAY_MS + (540 + index * 7) * MINUTE_MS;
      const payment = buildPayment(apartment, bill, payer?.id ?? 'former-resident', {
        createdAt: Math.min(issuedAt + delayMs, now - HOUR_MS),
      });
      payments.push(payment);
      bills.push({ ...bill, status: 'paid', paymentId: payment.id, paidAt: payment.paidAt });
    }
  }
  return { bills, payments };
}

/** A declined payment for the resident, and for staff a refund, a failing refund and an attempt without an answer. */
function buildExceptions({ apartment, users, now, complex, otherResidents }: SeedContext): {
  bills: Bill[];
  payments: Payment[];
} {
  const month = getPeriod(now, complex.timezone);
  const fields: Partial<Bill> = {
    period: shiftPeriod(month, -1),
    category: 'capital_repair',
    lines: [{ service: 'Взнос на капитальный ремонт', amount: 113_000 }],
    dueDate: `${month}-15`,
  };
  const cases: [Partial<Bill>, Partial<Payment>][] = [
    [{ status: 'failed' }, { status: 'failed' }],
    [{ status: 'processing' }, { status: 'created' }],
    [
      { status: 'withdrawn', withdrawalReason: 'issued_in_error' },
      { status: 'refunding', refundReason: 'bill_withdrawn', refundFailureCount: 3 },
    ],
    [{}, { status: 'refunded', refundReason: 'amount_mismatch', refundedAt: now - 2 * DAY_MS }],
  ];
  const payers = [{ apartment, user: users.resident }, ...otherResidents];
  const records = cases.flatMap(([billFields, paymentFields], index) => {
    const payer = payers[index];
    if (!payer) return [];
    const bill = buildBill(payer.apartment, { ...fields, ...billFields });
    const payment = buildPayment(payer.apartment, bill, payer.user.id, {
      createdAt: now - 2 * DAY_MS - index * HOUR_MS,
      ...paymentFields,
    });
    return {
      bill: { ...bill, paymentId: bill.status === 'processing' ? payment.id : null },
      payment,
    };
  });
  return {
    bills: records.map(({ bill }) => bill),
    payments: records.map(({ payment }) => payment),
  };
}

export async function seedFeature(context: SeedContext): Promise<void> {
  const { apartments, dependencies } = context;
  const histories = [
    ...apartments.map((apartment, index) => buildHistory(context, apartment, index)),
    buildExceptions(context),
  ];
  const batch = dependencies.firestore.batch();
  for (const { bills, payments } of histories) {
    for (const bill of bills) batch.set(getReference(dependencies, BILLS, bill.id), bill);
    for (const payment of payments) {
      const { id, amount, createdAt, status } = payment;
      batch.set(getReference(dependencies, PAYMENTS, id), payment);
      if (status === 'refunding') {
        const attempt = { id, amount, createdAt, status: 'succeeded' } as const;
        batch.set(getReference(dependencies, GATEWAY_ATTEMPTS, id), attempt);
      }
    }
  }
  await batch.commit();
}
