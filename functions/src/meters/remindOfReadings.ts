import { METERS } from '@/domain/meter';
import { getReadingWindow } from '@/domain/readingWindow';
import type { ServerDependencies } from '@/functions/src/core/dependencies';
import { getCollection, listRecords } from '@/functions/src/core/records';
import { sendApartmentReminders } from '@/functions/src/notifications/apartmentReminders';

/** On the window's first and last day, reminds each apartment that has a meter without a reading. */
export function remindOfReadings(dependencies: ServerDependencies): Promise<void> {
  return sendApartmentReminders(dependencies, ({ id: complexId, timezone }, today) => {
    const { period, opensOn, closesOn } = getReadingWindow(dependencies.clock.getTime(), timezone);
    if (today !== opensOn && today !== closesOn) return null;
    return {
      message: {
        complexId,
        kind: 'meters',
        template:
          today === opensOn ? 'meters.notifications.windowOpened' : 'meters.notifications.lastDay',
        params: { day: closesOn },
        link: { mode: 'resident', screen: 'Meters' },
      },
      async listApartmentIds() {
        const meters = await listRecords(
          getCollection(dependencies, METERS)
            .where('complexId', '==', complexId)
            .where('isActive', '==', true)
            .where('lastPeriod', '<', period)
            .select('apartmentId'),
        );
        return meters.map(({ apartmentId }) => apartmentId);
      },
    };
  });
}
