import { BILLS, isPayable } from '@/domain/bill';
import { OPEN_BILL_STATUSES } from '@/domain/billIssuing';
import { shiftDay } from '@/domain/time';
import type { ServerDependencies } from '@/functions/src/core/dependencies';
import { getCollection, listRecords } from '@/functions/src/core/records';
import { sendApartmentReminders } from '@/functions/src/notifications/apartmentReminders';

const REMINDER_DAY_COUNT = 3;

export function remindOfDueBills(dependencies: ServerDependencies): Promise<void> {
  return sendApartmentReminders(dependencies, ({ id: complexId }, today) => {
    const dueDate = shiftDay(today, REMINDER_DAY_COUNT);
    return {
      message: {
        complexId,
        kind: 'bills',
        template: 'payments.notifications.billDue',
        params: { day: dueDate },
        link: { mode: 'resident', screen: 'Payments' },
      },
      async listApartmentIds() {
        const bills = await listRecords(
          getCollection(dependencies, BILLS)
            .where('complexId', '==', complexId)
            .where('dueDate', '==', dueDate)
            .where('status', 'in', OPEN_BILL_STATUSES),
        );
        return bills.filter(isPayable).map((bill) => bill.apartmentId);
      },
    };
  });
}
