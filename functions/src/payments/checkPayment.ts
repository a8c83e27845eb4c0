import { checkPaymentContract } from '@/domain/operations/payments';
import { PAYMENTS } from '@/domain/payment';
import { hasRoleIn } from '@/domain/user';
import { assertAccess, requireMember } from '@/functions/src/core/access';
import { defineOperation } from '@/functions/src/core/operation';
import { getRecord } from '@/functions/src/core/records';

import { settlePayment } from './settlePayment';

export const checkPayment = defineOperation(checkPaymentContract, {
  async access(dependencies, user, { paymentId }) {
    const payment = await getRecord(dependencies, PAYMENTS, paymentId);
    if (!hasRoleIn(user, 'staff', payment.complexId)) {
      assertAccess(payment.userId === user.id, `the payer of payment ${paymentId}, or staff`);
      await requireMember(dependencies, user, payment);
    }
    return { payment };
  },
  handle: (dependencies, { payment }) => settlePayment(dependencies, payment),
});
