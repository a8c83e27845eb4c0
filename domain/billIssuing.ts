import type { Bill, BillLine } from './bill';
import { type Kopecks, sumAmounts } from './money';
import { type Day, type Period, shiftPeriod } from './time';

export const MAXIMUM_LINE_COUNT = 50;
export const MAXIMUM_SERVICE_LENGTH = 120;

/** What staff decide about a bill. */
export type BillContent = Pick<Bill, 'period' | 'category' | 'lines' | 'total' | 'dueDate'>;

export function sumLines(lines: BillLine[]): Kopecks {
  return sumAmounts(lines.map((line) => line.amount));
}

export function getDefaultDueDate(period: Period): Day {
  return `${shiftPeriod(period, 1)}-15`;
}

export const OPEN_BILL_STATUSES: Bill['status'][] = ['unpaid', 'failed'];

/** Only an open bill can be changed or withdrawn. */
export function isOpenBill({ status }: Pick<Bill, 'status'>): boolean {
  return OPEN_BILL_STATUSES.includes(status);
}

function hasSameCharges(bill: Bill, content: BillContent): boolean {
  return (
    bill.total === content.total &&
    bill.lines.length === content.lines.length &&
    bill.lines.every(
      ({ service, amount }, index) =>
        service === content.lines[index]?.service && amount === content.lines[index].amount,
    )
  );
}

/** What issuing `content` does, given the stored bill of the same apartment, period and category. */
export function getIssueOutcome(
  storedBill: Bill | null,
  content: BillContent,
): 'created' | 'changed' | 'unchanged' | 'locked' | 'withdrawn' {
  if (!storedBill) return 'created';
  if (storedBill.status === 'withdrawn')
    return storedBill.withdrawalReason === 'issued_in_error' ? 'created' : 'withdrawn';
  if (!isOpenBill(storedBill)) return 'locked';
  return hasSameCharges(storedBill, content) && storedBill.dueDate === content.dueDate
    ? 'unchanged'
    : 'changed';
}
