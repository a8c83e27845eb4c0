import {
  createPayButtonPattern,
  decideOpenPayment,
  removeRecords,
  skipPaymentPage,
} from '@/dev/screenshots/paymentSteps';
import type { Scenario } from '@/dev/screenshots/types';
import { BILLS } from '@/domain/bill';
import { PAYMENTS } from '@/domain/payment';
import { getCollection, getReference, listRecords } from '@/functions/src/core/records';

export const scenarios: Scenario[] = [
  {
    name: 'payments',
    user: 'resident',
    async runSteps({ t, tapControl, captureStates }) {
      const openBills = (): Promise<void> => tapControl(t('common.tabs.payments'));
      await captureStates('payments', openBills, { isFaultFromStart: true });
      await captureStates('payments-history', async () => {
        await openBills();
        await tapControl(t('payments.history.title'));
      });
    },
  },
  {
    name: 'payments-bill',
    user: 'resident',
    runSteps: ({ t, tapControl, captureStates }) =>
      captureStates(
        'payments-bill',
        async () => {
          await tapControl(t('common.tabs.payments'));
          await tapControl(t('payments.statuses.unpaid'));
        },
        { canBeEmpty: false },
      ),
  },
  {
    name: 'payments-receipt',
    user: 'resident',
    async runSteps({ t, tapControl, captureScreen, captureStates }) {
      async function openPaidBill(): Promise<void> {
        await tapControl(t('common.tabs.payments'));
        // A pattern is case-sensitive, so it does not match the unpaid status.
        await tapControl(new RegExp(t('payments.statuses.paid')));
      }
      await openPaidBill();
      await captureScreen('payments-bill-paid');
      await captureStates(
        'payments-receipt',
        async () => {
          await openPaidBill();
          await tapControl(t('payments.receipt.title'));
        },
        // The bill's screen loads its payment.
        { faultyTapCount: 2, canBeEmpty: false },
      );
    },
  },
  {
    name: 'payments-other-apartment',
    user: 'resident',
    async runSteps({ t, tapControl, captureScreen }) {
      await tapControl('Берёзовая роща');
      await tapControl(t('common.apartmentAddress', { building: '1', number: '5' }));
      await tapControl(t('common.tabs.payments'));
      await captureScreen('payments-other-apartment');
    },
  },
  {
    name: 'payments-overdue',
    user: 'neighbour',
    async runSteps({ t, tapControl, captureScreen, setNetwork }) {
      await tapControl(t('common.tabs.payments'));
      await captureScreen('payments-overdue');
      await tapControl(createPayButtonPattern(t));
      await setNetwork('offline');
      await captureScreen('payments-sheet-offline');
    },
  },
  {
    name: 'payments-sheet',
    user: 'resident',
    async runSteps(driver) {
      const { t, dependencies, tapControl, captureScreen, waitForText } = driver;
      const startTime = dependencies.clock.getTime();
      const seededBills = await listRecords(
        getCollection(dependencies, BILLS).where('status', '==', 'failed'),
      );
      try {
        await skipPaymentPage(driver);
        await tapControl(t('payments.pay'));
        await captureScreen('payments-sheet-choice');
        await tapControl(createPayButtonPattern(t));
        await waitForText(t('payments.sheet.pendingHint'));
        await captureScreen('payments-sheet-processing');
        await decideOpenPayment(driver, 'failed');
        await waitForText(t('payments.declined'));
        await captureScreen('payments-sheet-declined');
        await tapControl(t('payments.sheet.payAgain'));
        await waitForText(t('payments.sheet.pendingHint'));
        await decideOpenPayment(driver, 'succeeded');
        await waitForText(t('payments.receipt.share'));
        await captureScreen('payments-sheet-paid');
      } finally {
        await removeRecords(driver, PAYMENTS, startTime);
        for (const bill of seededBills) await getReference(dependencies, BILLS, bill.id).set(bill);
      }
    },
  },
  {
    name: 'payments-staff',
    user: 'staff',
    async runSteps({ t, tapControl, captureScreen, captureStates }) {
      async function openPayments(): Promise<void> {
        await tapControl(t('common.tabs.manage'));
        await tapControl(t('home.manage.payments'));
      }
      await captureStates('payments-staff', openPayments);
      await openPayments();
      await tapControl(t('payments.staff.filters.refunds'));
      await captureScreen('payments-staff-refunds');
      await tapControl(t('payments.paymentStatuses.refunded'));
      await captureScreen('payments-staff-details');
    },
  },
];
