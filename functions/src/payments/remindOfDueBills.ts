import { BILLS, isPayable } from '@/domain/bill';
import { type Complex, COMPLEXES } from '@/domain/complex';
import { splitIntoChunks } from '@/domain/lists';
import { BROADCASTS } from '@/domain/notification';
import { getDay, getLocalHour, shiftDay } from '@/domain/time';
import type { ServerDependencies } from '@/functions/src/core/dependencies';
import { findRecord, getCollection, listRecords } from '@/functions/src/core/records';
import { enqueueBroadcast } from '@/functions/src/notifications/enqueue';

const REMINDER_DAY_COUNT = 3;
/** The local hours in which the reminder may go out. A missed run is made up by a later one. */
const FIRST_HOUR = 10;
const LAST_HOUR = 20;
/** Keeps a broadcast document far below the size limit of a trigger event. */
const APARTMENTS_PER_BROADCAST = 2000;

export async function remindOfDueBills(dependencies: ServerDependencies): Promise<void> {
  const complexes = await listRecords(getCollection(dependencies, COMPLEXES));
  await Promise.all(complexes.map((complex) => remindComplex(dependencies, complex)));
}

async function remindComplex(
  dependencies: ServerDependencies,
  { id: complexId, timezone }: Complex,
): Promise<void> {
  const now = dependencies.clock.getTime();
  const hour = getLocalHour(now, timezone);
  if (hour < FIRST_HOUR || hour > LAST_HOUR) return;
  const dueDate = shiftDay(getDay(now, timezone), REMINDER_DAY_COUNT);
  const getBroadcastId = (index: number): string => `billDue_${complexId}_${dueDate}_${index}`;
  if (await findRecord(dependencies, BROADCASTS, getBroadcastId(0))) return;

  const bills = await listRecords(
    getCollection(dependencies, BILLS)
      .where('complexId', '==', complexId)
      .where('dueDate', '==', dueDate)
      .where('status', 'in', ['unpaid', 'failed']),
  );
  const apartmentIds = [...new Set(bills.filter(isPayable).map((bill) => bill.apartmentId))];
  const batch = dependencies.firestore.batch();
  for (const [index, chunk] of splitIntoChunks(apartmentIds, APARTMENTS_PER_BROADCAST).entries()) {
    enqueueBroadcast(
      batch,
      dependencies,
      { type: 'apartments', apartmentIds: chunk },
      {
        complexId,
        kind: 'bills',
        template: 'payments.notifications.billDue',
        params: { day: dueDate },
        link: { mode: 'resident', screen: 'Payments' },
      },
      getBroadcastId(index),
    );
  }
  await batch.commit();
}
