import type { TFunction } from 'i18next';

import type { Bill, BillCategory } from '@/domain/bill';
import { getDefaultDueDate } from '@/domain/billIssuing';
import type { Language } from '@/domain/language';
import { formatMoney, parseMoney } from '@/domain/money';
import { createBillSchema, type SaveBillInput } from '@/domain/operations/bills';
import { createParsedSchema } from '@/domain/schemas';
import { type Day, type Period, shiftPeriod } from '@/domain/time';

export interface BillFormValues {
  apartmentId: string;
  period: Period;
  category: BillCategory;
  dueDate: Day;
  lines: { service: string; amount: string }[];
}

export type BillFormOutput = Omit<SaveBillInput, 'complexId' | 'isCorrection'>;

export const billFormSchema = createBillSchema(createParsedSchema(parseMoney, 'invalidBillAmount'));

export const EMPTY_LINE = { service: '', amount: '' };

/** The period's default due date, or the first later one that is not before `today`. */
export function getUpcomingDueDate(period: Period, today: Day): Day {
  const dueDate = getDefaultDueDate(period);
  return dueDate >= today ? dueDate : getUpcomingDueDate(shiftPeriod(period, 1), today);
}

export function getNewBillValues(apartmentId: string, period: Period, today: Day): BillFormValues {
  return {
    apartmentId,
    period,
    category: 'utilities',
    dueDate: getUpcomingDueDate(period, today),
    lines: [EMPTY_LINE],
  };
}

/** A bill that was imported with only a total is edited as one line. */
export function getStoredBillValues(bill: Bill, language: Language, t: TFunction): BillFormValues {
  const { apartmentId, period, category, dueDate, total } = bill;
  const lines =
    bill.lines.length > 0
      ? bill.lines
      : [{ service: t(`payments.categories.${category}`), amount: total }];
  return {
    apartmentId,
    period,
    category,
    dueDate,
    lines: lines.map(({ service, amount }) => ({
      service,
      amount: formatMoney(amount, language).replace(language === 'ru' ? /[\s₽]/g : /[\s₽,]/g, ''),
    })),
  };
}
