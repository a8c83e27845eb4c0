import type { Query } from 'firebase-admin/firestore';

import { type Bill, BILLS } from '@/domain/bill';
import { COMPLEXES } from '@/domain/complex';
import type { MonthSelection } from '@/domain/operations/apartments';
import { type Day, getDay, getPeriod, type Period, shiftPeriod } from '@/domain/time';
import type { ServerDependencies } from '@/functions/src/core/dependencies';
import { getCollection, getRecord, listRecords } from '@/functions/src/core/records';

/** Without a chosen period: the newest finished month that has bills, since a month is billed after it ends. */
export async function selectMonthBills(
  dependencies: ServerDependencies,
  { complexId, period: chosenPeriod }: MonthSelection,
): Promise<{ period: Period; today: Day; bills: Query<Bill> }> {
  const { timezone } = await getRecord(dependencies, COMPLEXES, complexId);
  const now = dependencies.clock.getTime();
  const lastPeriod = shiftPeriod(getPeriod(now, timezone), -1);
  const complexBills = getCollection(dependencies, BILLS).where('complexId', '==', complexId);
  const [newestBill] = chosenPeriod
    ? []
    : await listRecords(
        complexBills.where('period', '<=', lastPeriod).orderBy('period', 'desc').limit(1),
      );
  const period = chosenPeriod ?? newestBill?.period ?? lastPeriod;
  return {
    period,
    today: getDay(now, timezone),
    bills: complexBills.where('period', '==', period),
  };
}
