import { checkPaymentContract } from '@/domain/operations/payments';
import { PAYMENTS } from '@/domain/payment';
import { hasRoleIn } from '@/domain/user';
import { assertAccess, createRecordRequirement, requireMember } from '@/functions/src/core/access';
import { defineOperation } from '@/functions/src/core/operation';
import { getRecord } from '@/functions/src/core/records';

import { settlePayment } from './settlePayment';

const requirePayerOrStaff = createRecordRequirement(
  (dependencies, _userId, { paymentId }: { paymentId: string }) =>
    getRecord(dependencies, PAYMENTS, paymentId),
  (user, payment) => {
    const isStaff = hasRoleIn(user, 'staff', payment.complexId);
    assertAccess(
      isStaff || payment.userId === user.id,
      `the payer of payment ${payment.id}, or staff`,
    );
    return { payment, isStaff };
  },
);

export const checkPayment = defineOperation(checkPaymentContract, {
  access: requirePayerOrStaff,
  async handle(dependencies, { user, payment, isStaff }) {
    // Anyone may cause a settlement, as the webhook does. Only the reply needs a current membership.
    const [settledPayment] = await Promise.all([
      settlePayment(dependencies, payment),
      isStaff || requireMember(dependencies, user, payment),
    ]);
    return settledPayment;
  },
});
