import { where } from 'firebase/firestore';

import { findSummary } from '@/domain/consumption';
import { MAXIMUM_METER_COUNT, type Meter, METER_KINDS, METERS } from '@/domain/meter';
import { type Reading, READINGS } from '@/domain/reading';
import { getReadingWindow, type ReadingWindow } from '@/domain/readingWindow';
import type { RemoteData, RemoteList } from '@/domain/remoteData';
import { useComplex, useMembership, useSession } from '@/lib/session';
import { useCurrentTime } from '@/lib/useCurrentTime';

import { createLiveQuery, type ListDefinition, useLiveList } from './core/lists';
import { createRecordQuery, type QueryDefinition, useRemoteData } from './core/queries';

export const METERS_KEY = 'meters';

export function createMetersQuery({
  complexId,
  apartmentId,
}: Pick<Meter, 'complexId' | 'apartmentId'>): QueryDefinition<Meter[]> {
  return createLiveQuery(
    {
      queryKey: [METERS_KEY, apartmentId, 'meters'],
      collection: METERS,
      filters: [
        where('complexId', '==', complexId),
        where('apartmentId', '==', apartmentId),
        where('isActive', '==', true),
      ],
      order: [],
    },
    MAXIMUM_METER_COUNT,
  );
}

/** The readings of a meter and of the meters that it replaced. */
export function createReadingHistoryList({
  complexId,
  apartmentId,
  seriesId,
}: Meter): ListDefinition<Reading> {
  return {
    queryKey: [METERS_KEY, apartmentId, 'history', seriesId],
    collection: READINGS,
    filters: [
      where('complexId', '==', complexId),
      where('apartmentId', '==', apartmentId),
      where('seriesId', '==', seriesId),
    ],
    order: [['submittedAt', 'desc']],
  };
}

function compareMeters(left: Meter, right: Meter): number {
  return (
    METER_KINDS.indexOf(left.kind) - METER_KINDS.indexOf(right.kind) ||
    left.serial.localeCompare(right.serial)
  );
}

/** An apartment's active meters, in the order of `METER_KINDS`. */
export function useMeters(apartmentId: string): RemoteData<Meter[]> {
  const remote = useRemoteData(createMetersQuery({ complexId: useComplex().id, apartmentId }));
  return { ...remote, data: remote.data && [...remote.data].sort(compareMeters) };
}

/** `listedMeter` is the row that was tapped: the meter opens at once, and offline too. */
export function useMeter(meterId: string, listedMeter?: Meter): RemoteData<Meter> {
  const apartmentId = useSession().membership?.apartmentId;
  return useRemoteData({
    ...createRecordQuery([METERS_KEY, apartmentId, 'meter', meterId], METERS, meterId),
    placeholderData: listedMeter,
  });
}

export function useReadingHistory(meter: Meter): RemoteList<Reading> {
  return useLiveList(createReadingHistoryList(meter));
}

export function useReadingWindow(): ReadingWindow {
  return getReadingWindow(useCurrentTime(), useComplex().timezone);
}

/** Meters that still need a reading. Outside the window it is zero and reads nothing. */
export function useUnsubmittedMeterCount(): number | undefined {
  const { period, isOpen } = useReadingWindow();
  const meters = useRemoteData({ ...createMetersQuery(useMembership()), enabled: isOpen }).data;
  return isOpen ? meters?.filter((meter) => !findSummary(meter, period)).length : 0;
}
