import { BILLS } from '@/domain/bill';
import { checkPaymentContract, startPaymentContract } from '@/domain/operations/payments';
import { PAYMENTS } from '@/domain/payment';
import { type AccessCases, MEMBERS } from '@/test/access/types';
import { buildBill } from '@/test/factories/bills';
import { buildPayment } from '@/test/factories/payments';

function createBill({ server, apartment }) {
  return server.database.putRecord(BILLS, buildBill(apartment));
}

async function createPayment(fixture) {
  const { server, apartment, users } = fixture;
  const payment = buildPayment(apartment, await createBill(fixture), users.approved.id);
  return server.database.putRecord(PAYMENTS, payment);
}

export const cases: AccessCases = {
  collections: [
    {
      collection: BILLS,
      readers: [...MEMBERS, 'staff'],
      createRecord: createBill,
      listFields: ['complexId', 'apartmentId'],
    },
    {
      collection: PAYMENTS,
      readers: ['approved', 'staff'],
      createRecord: createPayment,
      listFields: ['complexId', 'apartmentId', 'userId'],
    },
  ],
  operations: [
    {
      description: 'a bill',
      contract: startPaymentContract,
      callers: MEMBERS,
      createInput: async (fixture) => ({
        apartmentId: fixture.apartment.id,
        subjectType: 'bill',
        subjectId: (await createBill(fixture)).id,
      }),
    },
    {
      contract: checkPaymentContract,
      callers: ['approved', 'staff'],
      createInput: async (fixture) => ({ paymentId: (await createPayment(fixture)).id }),
    },
  ],
};
