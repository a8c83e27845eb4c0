export const bills = {
  title: 'Bills',
  import: 'Import bills',
  single: 'Single bill',
  imports: 'Imported files',
  empty: 'No bills imported yet',
  emptyHint: 'Import the month’s charges from your accounting software. Residents are notified.',
  previousYear: 'Previous year',
  nextYear: 'Next year',
  run: {
    statuses: { running: 'Not finished', finished: 'Issued', withdrawn: 'Withdrawn' },
    unfinished:
      'Stored so far: {{storedCount}}. If it has stopped, import the same file again to finish it.',
    withdraw: 'Withdraw',
    withdrawTitle: 'Withdraw this import',
    withdrawHint:
      'Unpaid bills from “{{fileName}}” are withdrawn; paid ones stay. Residents see the reason.',
    withdrawn: 'Withdrawn: {{withdrawnCount}}. Paid or being paid: {{keptCount}}',
  },
  detail: {
    total: 'Total',
    correct: 'Correct',
    withdraw: 'Withdraw',
    withdrawTitle: 'Withdraw this bill',
    withdrawHint: 'The resident sees the reason and can no longer pay it.',
    withdrawn: 'Bill withdrawn',
  },
  form: {
    createTitle: 'New bill',
    editTitle: 'Correct the bill',
    apartment: 'Apartment',
    period: 'Month',
    category: 'Bill type',
    dueDate: 'Due date',
    dueDatePassed: 'This date has passed, so residents will see the bill as overdue.',
    service: 'Service {{position}}',
    amount: 'Amount {{position}}, ₽',
    addLine: 'Add a service',
    removeLine: 'Remove service {{position}}',
    issue: 'Issue the bill',
    issued: 'Bill issued',
  },
  notifications: {
    issued: { title: 'New bill', body: 'Your bill for {{period, period}} is ready' },
  },
  activity: {
    created: 'Issued a bill for {{period, period}}: {{address, address}}, {{total, money}}',
    changed:
      'Corrected the bill for {{period, period}}: {{address, address}}, from {{previousTotal, money}} to {{total, money}}',
    withdrawn:
      'Withdrew the bill for {{period, period}}: {{address, address}}, {{total, money}}. $t(payments.withdrawalReasons.{{reason}})',
    importWithdrawn:
      'Withdrew the unpaid bills from “{{fileName}}”. $t(payments.withdrawalReasons.{{reason}})',
  },
};

export const billsErrors = {
  billExists:
    'This apartment already has a bill of this type for this month. Correct it on the apartment’s page.',
  billLocked: 'This bill is paid or being paid, so it cannot be changed',
  billSettled:
    'This month’s bill was withdrawn as paid or carried forward, so it cannot be issued again',
  billAlreadyWithdrawn: 'This bill is already withdrawn',
  invalidBillAmount: 'Enter an amount, such as 1250.50',
};
