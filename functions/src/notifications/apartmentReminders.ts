import { type Complex, COMPLEXES } from '@/domain/complex';
import { BROADCASTS, type NotificationMessage } from '@/domain/notification';
import { type Day, getDay, getLocalHour } from '@/domain/time';
import type { ServerDependencies } from '@/functions/src/core/dependencies';
import { findRecord, getCollection, listRecords } from '@/functions/src/core/records';

import { enqueueBroadcast } from './enqueue';

/** The local hours in which a reminder may go out. A missed run is made up by a later one. */
const FIRST_HOUR = 10;
const LAST_HOUR = 20;
/** Keeps a broadcast document far below the size limit of a trigger event. */
const APARTMENTS_PER_BROADCAST = 2000;

export interface ApartmentReminder {
  message: NotificationMessage;
  listApartmentIds(): Promise<string[]>;
}

/** For an hourly job. Sends each complex the reminder that `getReminder` returns for its local day, once that day. */
export async function sendApartmentReminders(
  dependencies: ServerDependencies,
  getReminder: (complex: Complex, today: Day) => ApartmentReminder | null,
): Promise<void> {
  const now = dependencies.clock.getTime();
  const complexes = await listRecords(getCollection(dependencies, COMPLEXES));
  await Promise.all(
    complexes.map(async (complex) => {
      const hour = getLocalHour(now, complex.timezone);
      const today = getDay(now, complex.timezone);
      const reminder = hour >= FIRST_HOUR && hour <= LAST_HOUR && getReminder(complex, today);
      if (reminder)
        await sendOnce(
          dependencies,
          `${reminder.message.template}_${complex.id}_${today}`,
          reminder,
        );
    }),
  );
}

async function sendOnce(
  dependencies: ServerDependencies,
  idPrefix: string,
  { message, listApartmentIds }: ApartmentReminder,
): Promise<void> {
  const getBroadcastId = (offset: number): string => `${idPrefix}_${offset}`;
  if (await findRecord(dependencies, BROADCASTS, getBroadcastId(0))) return;
  const allApartmentIds = [...new Set(await listApartmentIds())];
  const batch = dependencies.firestore.batch();
  for (let offset = 0; offset < allApartmentIds.length; offset += APARTMENTS_PER_BROADCAST) {
    const apartmentIds = allApartmentIds.slice(offset, offset + APARTMENTS_PER_BROADCAST);
    enqueueBroadcast(
      batch,
      dependencies,
      { type: 'apartments', apartmentIds },
      message,
      getBroadcastId(offset),
    );
  }
  await batch.commit();
}
