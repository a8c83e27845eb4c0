import type { Topic } from '@/functions/src/core/operation';

import { checkPayment } from './checkPayment';
import { reconcilePayments } from './reconcilePayments';
import { remindOfDueBills } from './remindOfDueBills';
import { startPayment } from './startPayment';

export const paymentsTopic: Topic = {
  operations: [startPayment, checkPayment],
  frequentJobs: [reconcilePayments],
  hourlyJobs: [remindOfDueBills],
};
