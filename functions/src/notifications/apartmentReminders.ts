import { type Complex, COMPLEXES } from '@/domain/complex';
import { splitIntoChunks } from '@/domain/lists';
import { BROADCASTS, type NotificationMessage } from '@/domain/notification';
import { type Day, getDay, getLocalHour } from '@/domain/time';
import { logFailure } from '@/functions/src/core/callable';
import type { ServerDependencies } from '@/functions/src/core/dependencies';
import { findRecord, getCollection, listRecords } from '@/functions/src/core/records';

import { enqueueBroadcast } from './enqueue';

/** The local hours in which a reminder may go out. A missed run is made up by a later one. */
const FIRST_HOUR = 10;
const LAST_HOUR = 20;
/** Keeps a broadcast document far below the size limit of a trigger event. */
const APARTMENTS_PER_BROADCAST = 2000;
/** Bounds the job's memory: a reminder reads a record for each bill or meter of its complex. */
const CONCURRENT_COMPLEX_COUNT = 5;

interface ApartmentReminder {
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
  async function remindComplex(complex: Complex): Promise<void> {
    const hour = getLocalHour(now, complex.timezone);
    if (hour < FIRST_HOUR || hour > LAST_HOUR) return;
    const today = getDay(now, complex.timezone);
    const reminder = getReminder(complex, today);
    if (!reminder) return;
    await sendOnce(dependencies, `${reminder.message.template}_${complex.id}_${today}`, reminder);
  }

  for (const chunk of splitIntoChunks(complexes, CONCURRENT_COMPLEX_COUNT)) {
    await Promise.all(
      chunk.map((complex) =>
        remindComplex(complex).catch((error: unknown) =>
          logFailure(`The reminder for complex ${complex.id}`, error),
        ),
      ),
    );
  }
}

async function sendOnce(
  dependencies: ServerDependencies,
  idPrefix: string,
  { message, listApartmentIds }: ApartmentReminder,
): Promise<void> {
  const getBroadcastId = (index: number): string => `${idPrefix}_${index}`;
  if (await findRecord(dependencies, BROADCASTS, getBroadcastId(0))) return;

  const batch = dependencies.firestore.batch();
  const chunks = splitIntoChunks([...new Set(await listApartmentIds())], APARTMENTS_PER_BROADCAST);
  chunks.forEach((apartmentIds, index) =>
    enqueueBroadcast(
      batch,
      dependencies,
      { type: 'apartments', apartmentIds },
      message,
      getBroadcastId(index),
    ),
  );
  await batch.commit();
}
