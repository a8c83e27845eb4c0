export const payments = {
  categories: { utilities: 'Utilities', capital_repair: 'Capital repair', other: 'Other charges' },
  statuses: {
    unpaid: 'Unpaid',
    processing: 'Processing',
    paid: 'Paid',
    failed: 'Failed',
    withdrawn: 'Withdrawn',
  },
  paymentStatuses: {
    created: 'Processing',
    succeeded: 'Paid',
    failed: 'Failed',
    refunding: 'Refund on its way',
    refunded: 'Refunded',
  },
  withdrawalReasons: {
    paid_at_bank: 'Paid at a bank',
    carried_forward: 'Carried forward to the next bill',
    issued_in_error: 'Issued in error',
  },
};

export const paymentsErrors = {};
